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
const MAX_HEADING_STAGGER = 1.6;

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

function getHeadingDistance({ top, heading }) {
  return (top - heading.bottom) / getHeight(heading.words[0]);
}

function isHeadingOf(heading, column, columns) {
  return (
    getCenterY(heading) < column.top &&
    getHeadingDistance({ ...column, heading }) < MAX_HEADING_DISTANCE &&
    getHorizontalGap(column, heading) < MAX_HEADING_OFFSET * getHeight(heading.words[0]) &&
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
  const headedColumns = columns
    .map((column) => ({ ...column, heading: headings.find((label) => isHeadingOf(label, column, columns)) }))
    .filter(({ heading }) => heading);
  // Where a heading was not read, the label found instead stands well above the other headings.
  const nearestDistance = Math.min(...headedColumns.map(getHeadingDistance));
  return headedColumns.filter((column) => getHeadingDistance(column) < nearestDistance + MAX_HEADING_STAGGER);
}
