// An element is a date token, a figure token with its `unit`, or a phrase of words.
// A phrase that is a label also has the `quantity`, `rank` and `unit` from classifyLabel.
import { joinText } from '../../text/decodeGreedy.js';
import {
  getHeight,
  getHorizontalGap,
  getUnion,
  getVerticalGap,
  groupItems,
  isSameLine,
  listFollowing,
  sortFromLeft,
} from '../figures/bounds.js';
import { isFigure, isWord } from '../figures/tokens.js';
import { classifyLabel, parseUnit } from './vocabulary.js';

// In text heights.
const MAX_UNIT_GAP = 0.9;
const MAX_WORD_GAP = 0.65;
const MAX_WRAPPED_LINE_GAP = 0.4;

export function createPhrase(words) {
  const text = joinText(words, ' ');
  return { kind: 'word', text, words, ...getUnion(words), ...classifyLabel(text) };
}

function findUnitWord(figure, tokens) {
  const [next] = listFollowing(figure, tokens);
  const isAdjacent = next && getHorizontalGap(figure, next) < MAX_UNIT_GAP * getHeight(figure);
  return isAdjacent && isWord(next) && parseUnit(next.text) ? next : null;
}

function attachUnit(figure, unitWord) {
  return unitWord ? { ...figure, unit: parseUnit(unitWord.text), right: unitWord.right } : figure;
}

function isNextWord(words, word) {
  const previous = words.at(-1);
  return isSameLine(previous, word) && getHorizontalGap(previous, word) < MAX_WORD_GAP * getHeight(word);
}

/** Joins a label that wraps, such as "Max" above "Stroke Rate". Rows of a list have figures, and stay apart. */
function joinWrappedLabels(phrases, figures) {
  const hasFigureBeside = (phrase) => figures.some((figure) => isSameLine(figure, phrase));
  const isNextLine = (lines, phrase) =>
    getHorizontalGap(lines.at(-1), phrase) < 0 &&
    getVerticalGap(lines.at(-1), phrase) < MAX_WRAPPED_LINE_GAP * getHeight(phrase) &&
    ![lines.at(-1), phrase].some(hasFigureBeside) &&
    classifyLabel(joinText([...lines, phrase])) !== null;
  const fromTop = phrases.toSorted((first, second) => first.top - second.top);
  return groupItems(fromTop, isNextLine).map((lines) => createPhrase(lines.flatMap(({ words }) => words)));
}

export function listElements(tokens) {
  const bareFigures = tokens.filter(isFigure);
  const unitWords = bareFigures.map((figure) => findUnitWord(figure, tokens));
  const figures = bareFigures.map((figure, index) => attachUnit(figure, unitWords[index]));
  const words = sortFromLeft(tokens.filter((token) => isWord(token) && !unitWords.includes(token)));
  const phrases = joinWrappedLabels(groupItems(words, isNextWord).map(createPhrase), figures);
  return [...tokens.filter(({ kind }) => kind === 'date'), ...figures, ...phrases];
}

export const isLabel = (element) => 'quantity' in element;
