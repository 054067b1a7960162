import { maxBy } from '../../statistics.js';
import {
  getCenterY,
  getHeight,
  getHorizontalGap,
  getUnion,
  groupItems,
  sortFromLeft,
} from '../figures/bounds.js';
import { isWord } from '../figures/tokens.js';
import { createPhrase, isLabel } from './elements.js';

// In text heights.
const MAX_HEADING_DISTANCE = 3.5;
const MAX_HEADING_OFFSET = 2;

/** Lists the labels that can be headings, lowest first. A phrase that spans columns is several headings. */
function listHeadings(elements, columns) {
  const spansColumns = (phrase) =>
    columns.filter((column) => getHorizontalGap(column, phrase) < 0).length > 1;
  return elements
    .filter(isWord)
    .flatMap((phrase) => (spansColumns(phrase) ? phrase.words.map((word) => createPhrase([word])) : phrase))
    .filter(isLabel)
    .sort((first, second) => second.bottom - first.bottom);
}

function isHeadingOf(heading, column, columns) {
  const textHeight = getHeight(heading.words[0]);
  return (
    getCenterY(heading) < column.top &&
    column.top - heading.bottom < MAX_HEADING_DISTANCE * textHeight &&
    getHorizontalGap(column, heading) < MAX_HEADING_OFFSET * textHeight &&
    maxBy(columns, (other) => -getHorizontalGap(other, heading)) === column
  );
}

/** Returns the bounds of each set of `figures` that stand above one another. */
export function listColumns(figures) {
  const isInColumn = (cells, figure) => cells.some((cell) => getHorizontalGap(cell, figure) < 0);
  return groupItems(sortFromLeft(figures), isInColumn).map(getUnion);
}

/** Groups a table's `figures` into columns. Returns the bounds and `heading` of each that has one. */
export function listHeadedColumns(figures, elements) {
  const columns = listColumns(figures);
  const headings = listHeadings(elements, columns);
  return columns
    .map((column) => ({ ...column, heading: headings.find((label) => isHeadingOf(label, column, columns)) }))
    .filter(({ heading }) => heading);
}
