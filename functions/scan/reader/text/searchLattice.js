// Connectionist temporal classification (CTC): the probability of a text is the sum over every way of
// spreading its characters over the steps of a lattice, with blanks between them.
import { keepBest } from '../statistics.js';

const BEAM_WIDTH = 6;
const DIGITS = [...'0123456789'];

// In a prefix, index n of `onCharacter` and `onBlank` is the probability that the first n steps spell
// `text` and end on its last character or on a blank. `score` is the probability of starting so.
function createEmptyPrefix(getEmissions) {
  const onBlank = [1];
  for (const probability of getEmissions()) onBlank.push(onBlank.at(-1) * probability);
  return { text: '', onBlank, onCharacter: onBlank.map(() => 0), score: 1 };
}

function extendPrefix(getEmissions, prefix, character) {
  const emissions = getEmissions(character);
  const blanks = getEmissions();
  const isRepeat = prefix.text.endsWith(character);
  const onCharacter = [0];
  const onBlank = [0];
  let score = 0;
  for (let step = 0; step < blanks.length; step += 1) {
    const entering = prefix.onBlank[step] + (isRepeat ? 0 : prefix.onCharacter[step]);
    score += entering * emissions[step];
    onCharacter.push((entering + onCharacter[step]) * emissions[step]);
    onBlank.push((onBlank[step] + onCharacter[step]) * blanks[step]);
  }
  return { text: prefix.text + character, onCharacter, onBlank, score };
}

const scoreWholeText = ({ onCharacter, onBlank }) =>
  Math.min(0, Math.log(onCharacter.at(-1) + onBlank.at(-1)));

/** The log likelihood that the lattice shows exactly `text`. */
export function scoreText(getEmissions, text) {
  const extend = (prefix, character) => extendPrefix(getEmissions, prefix, character);
  return scoreWholeText([...text].reduce(extend, createEmptyPrefix(getEmissions)));
}

/** Builds a trie from templates such as `#:##.#`, in which `#` is any digit. */
export function compileTemplates(templates) {
  const createNode = () => ({ children: new Map(), isEnd: false });
  const root = createNode();
  for (const template of templates) {
    let node = root;
    for (const character of template) {
      if (!node.children.has(character)) node.children.set(character, createNode());
      node = node.children.get(character);
    }
    node.isEnd = true;
  }
  return root;
}

function listExtensions(getEmissions, { node, prefix }) {
  return [...node.children].flatMap(([key, child]) =>
    (key === '#' ? DIGITS : [key]).map((character) => {
      const extended = extendPrefix(getEmissions, prefix, character);
      return { node: child, prefix: extended, score: extended.score };
    }),
  );
}

/** Beam search for the likeliest texts that fit one of the compiled templates. */
export function searchLattice(getEmissions, templateTrie) {
  const texts = [];
  let beam = [{ node: templateTrie, prefix: createEmptyPrefix(getEmissions) }];
  while (beam.length > 0) {
    for (const { prefix } of beam.filter(({ node }) => node.isEnd)) {
      texts.push({ text: prefix.text, score: scoreWholeText(prefix) });
    }
    const extensions = beam.flatMap((entry) => listExtensions(getEmissions, entry));
    beam = keepBest(extensions, BEAM_WIDTH);
  }
  return keepBest(texts, BEAM_WIDTH).map(({ text }) => text);
}
