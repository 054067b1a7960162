import { BLANK } from './alphabet.js';

// No reading is impossible, so that the monitor's arithmetic can overrule the recogniser.
const MIN_PROBABILITY = 2e-5;
const NOTHING = String.fromCharCode(BLANK);
const LOOKALIKE_WEIGHT = 0.5;
const RARE_WEIGHT = 0.03;

// For a printed character: what the recogniser often returns instead, and what it sometimes does.
const CONFUSIONS = {
  [NOTHING]: { often: `.,:;'"-_|!()[]`, rarely: 'AVlI' },
  0: { often: 'OoDQU' },
  1: { often: 'lIi', rarely: '|!' },
  2: { often: 'Zz' },
  5: { often: 'Ss' },
  6: { often: 'bG' },
  8: { often: 'B', rarely: 'S' },
  9: { often: 'gq' },
  ':': { often: ';.,i', rarely: `1 ${NOTHING}` },
  '.': { often: ',:', rarely: ` ${NOTHING}` },
  '/': { often: 'jfJ', rarely: `17l ${NOTHING}` },
  l: { often: '1Ii|' },
  o: { often: '0' },
  s: { often: '5' },
  g: { often: '9q' },
  r: { often: 't', rarely: `1${NOTHING}` },
  x: { often: '*%' },
};

/** Upper and lower case count as one character, and a space counts as a blank. */
function listSources(character) {
  const { often = '', rarely = '' } = CONFUSIONS[character] ?? {};
  const weigh = (characters, weight) =>
    [...characters].map((text) => ({ symbol: text.charCodeAt(0), weight }));
  const equivalents = new Set([character, character === NOTHING ? ' ' : character.toUpperCase()]);
  return [...weigh(equivalents, 1), ...weigh(often, LOOKALIKE_WEIGHT), ...weigh(rarely, RARE_WEIGHT)];
}

/**
 * Returns a function that gives, for each step of `lattice`, the probability that the monitor printed
 * a lower-case character there. Without a character it gives the probabilities of a blank.
 */
export function createEmissions(lattice) {
  const cache = new Map();
  return function getEmissions(character = NOTHING) {
    if (!cache.has(character)) {
      const sources = listSources(character);
      const sumSources = ({ probabilities }) =>
        sources.reduce(
          (total, { symbol, weight }) => total + weight * probabilities[symbol],
          MIN_PROBABILITY,
        );
      cache.set(character, lattice.map(sumSources));
    }
    return cache.get(character);
  };
}
