import { BLANK } from './alphabet.js';

/** The likeliest symbol of each step, without blanks and repeats: `[{ text, x, confidence }]`. */
export function decodeGreedy(lattice) {
  const characters = [];
  let previousSymbol = BLANK;
  for (const { x, probabilities } of lattice) {
    const confidence = probabilities.reduce((highest, probability) => Math.max(highest, probability));
    const symbol = probabilities.indexOf(confidence);
    if (symbol !== BLANK && symbol !== previousSymbol) {
      characters.push({ text: String.fromCharCode(symbol), x, confidence });
    }
    previousSymbol = symbol;
  }
  const isVisible = ({ text }) => text !== ' ';
  return characters.slice(characters.findIndex(isVisible), characters.findLastIndex(isVisible) + 1);
}

export const joinText = (items, separator = '') => items.map(({ text }) => text).join(separator);
