import { keepBest, mean, sum } from '../statistics.js';
import { decodeGreedy, joinText } from '../text/decodeGreedy.js';
import { createEmissions } from '../text/emissions.js';
import { scoreText, searchLattice } from '../text/searchLattice.js';

// However badly a value fits, the cell may be hidden by glare. This is the log likelihood of that.
const UNREADABLE_SCORE = -16;
// A value that scores less is not what the cell shows: it can only stand in for it.
const MIN_LEGIBLE_SCORE = -7;
const MAX_CANDIDATE_COUNT = 4;
// Stands for "none of the candidates", so that the best of several bad fits is not taken as certain.
const MISREAD_LIKELIHOOD = 0.003;

/**
 * One value on the screen, with every recognition pass over it. A format says what the cell can hold:
 * `{ templateTrie, parse(text), print(value) }`, where `parse` gives undefined for an impossible text.
 */
export class Cell {
  #passes = [];
  #scoresByText = new Map();
  #candidatesByFormat = new Map();

  /** The first pass is the part of the line's lattice between `left` and `right`. */
  constructor({ y, lattice = [] }, { left, right }) {
    this.position = { y, left, right };
    this.text = joinText(decodeGreedy(this.#cropLattice(lattice)));
    if (this.text !== '') this.addPass(lattice);
  }

  #cropLattice(lattice) {
    return lattice.filter(({ x }) => x >= this.position.left && x < this.position.right);
  }

  addPass(lattice) {
    this.#passes.push(createEmissions(this.#cropLattice(lattice)));
    this.#scoresByText.clear();
    this.#candidatesByFormat.clear();
  }

  #scorePasses(text) {
    if (!this.#scoresByText.has(text)) {
      const scores = this.#passes.map((pass) => Math.max(UNREADABLE_SCORE, scoreText(pass, text)));
      this.#scoresByText.set(text, scores.length > 0 ? scores : [UNREADABLE_SCORE]);
    }
    return this.#scoresByText.get(text);
  }

  /** The log likelihood that the cell shows `value`. */
  scoreValue(format, value) {
    return mean(this.#scorePasses(format.print(value)));
  }

  /** The probability of `value` among the possible values, averaged over the passes. */
  measureAgreement(format, value) {
    const values = [value, ...this.listCandidates(format).map((candidate) => candidate.value)];
    const likelihoods = [...new Set(values.map(format.print))].map((text) =>
      this.#scorePasses(text).map(Math.exp),
    );
    const sumPass = (passIndex) => sum(likelihoods.map((byPass) => byPass[passIndex])) + MISREAD_LIKELIHOOD;
    return mean(likelihoods[0].map((likelihood, passIndex) => likelihood / sumPass(passIndex)));
  }

  isShowing(format, value) {
    return Math.max(...this.#scorePasses(format.print(value))) > MIN_LEGIBLE_SCORE;
  }

  /** The likeliest values, `{ value, score }`, best first. Empty for an unreadable cell. */
  listCandidates(format) {
    if (!this.#candidatesByFormat.has(format)) {
      const texts = new Set(this.#passes.flatMap((pass) => searchLattice(pass, format.templateTrie)));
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
