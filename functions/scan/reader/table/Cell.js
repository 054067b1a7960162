import { keepBest, mean } from '../statistics.js';
import { decodeGreedy, joinText } from '../text/decodeGreedy.js';
import { createEmissions } from '../text/emissions.js';
import { scoreText, searchLattice } from '../text/searchLattice.js';
import { PASSES } from './readPanel.js';

// However badly a value fits, the cell may be hidden by glare. This is the log likelihood of that.
const UNREADABLE_SCORE = -16;
// A value that scores less is not what the cell shows: it can only stand in for it.
const MIN_LEGIBLE_SCORE = -7;
const MAX_CANDIDATE_COUNT = 4;

/**
 * One value on the screen, with every recognition pass over it. A format says what the cell can hold:
 * `{ templateTrie, parse(text), print(value) }`, where `parse` gives undefined for an impossible text.
 */
export class Cell {
  #passes = new Map();
  #scoresByText = new Map();
  #candidatesByFormat = new Map();

  /** The first pass is the part of the line's lattice between `left` and `right`. */
  constructor({ y, lattice = [] }, { left, right }) {
    const steps = lattice.filter(({ x }) => x >= left && x < right);
    this.position = { y, left, right };
    this.text = joinText(decodeGreedy(steps));
    if (this.text !== '') this.addPass(PASSES.line, steps);
  }

  hasPass(pass) {
    return this.#passes.has(pass);
  }

  addPass(pass, lattice) {
    this.#passes.set(pass, createEmissions(lattice));
    this.#scoresByText.clear();
    this.#candidatesByFormat.clear();
  }

  #scorePasses(text) {
    if (!this.#scoresByText.has(text)) {
      const scores = [...this.#passes.values()].map((pass) =>
        Math.max(UNREADABLE_SCORE, scoreText(pass, text)),
      );
      this.#scoresByText.set(text, scores.length > 0 ? scores : [UNREADABLE_SCORE]);
    }
    return this.#scoresByText.get(text);
  }

  /** The log likelihood that the cell shows `value`. */
  scoreValue(format, value) {
    return mean(this.#scorePasses(format.print(value)));
  }

  /** The mean probability that the passes give `value`. One pass that disagrees lowers it. */
  measureAgreement(format, value) {
    return mean(this.#scorePasses(format.print(value)).map(Math.exp));
  }

  isShowing(format, value) {
    return Math.max(...this.#scorePasses(format.print(value))) > MIN_LEGIBLE_SCORE;
  }

  /** The likeliest values, `{ value, score }`, best first. Empty for an unreadable cell. */
  listCandidates(format) {
    if (!this.#candidatesByFormat.has(format)) {
      const texts = new Set(
        [...this.#passes.values()].flatMap((pass) => searchLattice(pass, format.templateTrie)),
      );
      const candidates = [...texts]
        .map((text) => format.parse(text))
        .filter((value) => value !== undefined)
        .map((value) => ({ value, score: this.scoreValue(format, value) }))
        .filter(({ score }) => score > UNREADABLE_SCORE);
      this.#candidatesByFormat.set(format, keepBest(candidates, MAX_CANDIDATE_COUNT));
    }
    return this.#candidatesByFormat.get(format);
  }

  /** The likeliest value on this cell's own evidence, or null if it is illegible. */
  readValue(format) {
    const [best] = this.listCandidates(format);
    return best && this.isShowing(format, best.value) ? best.value : null;
  }
}
