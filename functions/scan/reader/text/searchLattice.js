// Connectionist temporal classification (CTC): the probability of a text is the sum over every way of
// spreading its characters over the steps of a lattice, with blanks between them.
import { keepBest } from '../statistics.js';

const BEAM_WIDTH = 6;
const DIGITS = [...'0123456789'];

// In a prefix, index n of `onCharacter` and `onBlank` is the probability that the first n steps spell
// `text` and end on its last character or on a blank.
function createEmptyPrefix(getEmissions) {
  const onBlank = [1];
  for (const probability of getEmissions()) onBlank.push(onBlank.at(-1) * probability);
  return { text: '', onBlank, onCharacter: onBlank.map(() => 0) };
}

/** The probability that a new `character` can start at `step`. A repeat needs a blank before it. */
const measureOpening = ({ text, onBlank, onCharacter }, character, step) =>
  onBlank[step] + (text[text.length - 1] === character ? 0 : onCharacter[step]);

/** The probability that the text starts with `prefix` and then `character`, whatever follows. */
function scoreExtension(getEmissions, prefix, character) {
  return getEmissions(character).reduce(
    (total, emission, step) => total + measureOpening(prefix, character, step) * emission,
    0,
  );
}

function extendPrefix(getEmissions, prefix, character) {
  const emissions = getEmissions(character);
  const blanks = getEmissions();
  const onCharacter = [0];
  const onBlank = [0];
  for (let step = 0; step < blanks.length; step += 1) {
    onCharacter.push((measureOpening(prefix, character, step) + onCharacter[step]) * emissions[step]);
    onBlank.push((onBlank[step] + onCharacter[step]) * blanks[step]);
  }
  return { text: prefix.text + character, onCharacter, onBlank };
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
    (key === '#' ? DIGITS : [key]).map((character) => ({
      node: child,
      prefix,
      character,
      score: scoreExtension(getEmissions, prefix, character),
    })),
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
    beam = keepBest(extensions, BEAM_WIDTH).map(({ node, prefix, character }) => ({
      node,
      prefix: extendPrefix(getEmissions, prefix, character),
    }));
  }
  return keepBest(texts, BEAM_WIDTH).map(({ text }) => text);
}
