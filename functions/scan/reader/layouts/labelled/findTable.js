import { maxBy } from '../../statistics.js';
import {
  getCenterY,
  getHeight,
  getHorizontalGap,
  getUnion,
  groupItems,
  isSameLine,
} from '../figures/bounds.js';
import { isFigure, isWord } from '../figures/tokens.js';
import { createPhrase, isLabel } from './elements.js';
import { parseQuantity } from './vocabulary.js';

const WORK_QUANTITIES = ['time', 'distance', 'pace'];
const MIN_WORK_COLUMNS = 2;
const MIN_ROWS = 2;
// In text heights.
const MAX_HEADING_DISTANCE = 3.5;
const MAX_HEADING_OFFSET = 2;

const REST_WORD = /^(r|rest|recovery)$/;
const TOTAL_WORD = /^(totals?|summary|overall)$/;

const hasWord = (line, pattern) => line.some(({ text }) => pattern.test(text));

const isRestLine = (line) => hasWord(line, REST_WORD) && line.some(isFigure);

function isWorkLine(line) {
  const hasTime = line.some(({ kind }) => kind === 'time');
  return hasTime && line.filter(isFigure).length >= MIN_WORK_COLUMNS && !isRestLine(line);
}

/** Lists the runs of consecutive lines that can be a table's rows. */
function listRowRuns(elements) {
  const fromTop = elements.toSorted((first, second) => getCenterY(first) - getCenterY(second));
  const lines = groupItems(fromTop, (line, element) => isSameLine(line[0], element)).filter((line) =>
    line.some((element) => isFigure(element) || isLabel(element)),
  );
  const rowLines = lines.filter((line) => isWorkLine(line) || isRestLine(line));
  return groupItems(rowLines, (run, line) => lines.indexOf(line) === lines.indexOf(run.at(-1)) + 1);
}

function listColumns(figures) {
  const fromLeft = figures.toSorted((first, second) => first.left - second.left);
  return groupItems(fromLeft, (cells, figure) => getHorizontalGap(getUnion(cells), figure) < 0).map(
    (cells) => ({ cells, ...getUnion(cells) }),
  );
}

/** Lists the labels just above `firstLine`, lowest first. A phrase that spans columns is several headings. */
function listHeadings(elements, [firstCell], columns) {
  const isJustAbove = ({ bottom }) =>
    bottom < getCenterY(firstCell) && firstCell.top - bottom < MAX_HEADING_DISTANCE * getHeight(firstCell);
  const spansColumns = (phrase) =>
    columns.filter((column) => getHorizontalGap(column, phrase) < 0).length > 1;
  return elements
    .filter((element) => isWord(element) && isJustAbove(element))
    .flatMap((phrase) => (spansColumns(phrase) ? phrase.words.map((word) => createPhrase([word])) : phrase))
    .filter(isLabel)
    .sort((first, second) => second.bottom - first.bottom);
}

function findHeading(column, columns, headings) {
  return headings.find(
    (heading) =>
      maxBy(columns, (other) => -getHorizontalGap(other, heading)) === column &&
      getHorizontalGap(column, heading) < MAX_HEADING_OFFSET * getHeight(heading),
  );
}

/** Reads `[figure, label]` pairs into a record by quantity. The leftmost column of a quantity wins. */
function readCells(pairs) {
  const entries = pairs.map(([figure, label]) => [label.quantity, figure && parseQuantity(figure, label)]);
  return Object.fromEntries(entries.filter(([, reading]) => reading).reverse());
}

function readRows(lines, columns) {
  const rows = [];
  for (const line of lines) {
    const findCell = (column) => line.find((cell) => isFigure(cell) && getHorizontalGap(cell, column) < 0);
    const cells = readCells(columns.map((column) => [findCell(column), column.heading]));
    if (isWorkLine(line)) rows.push({ cells, isTotal: hasWord(line, TOTAL_WORD) });
    else if (rows.length > 0)
      Object.assign(rows.at(-1).cells, { restTime: cells.time, restDistance: cells.distance });
  }
  return rows;
}

function hasWork({ cells }) {
  return WORK_QUANTITIES.filter((quantity) => cells[quantity]).length >= MIN_WORK_COLUMNS;
}

function readTable(lines, elements) {
  const columns = listColumns(lines.filter(isWorkLine).flat().filter(isFigure));
  const headings = listHeadings(elements, lines[0], columns);
  const headedColumns = columns
    .map((column) => ({ ...column, heading: findHeading(column, columns, headings) }))
    .filter(({ heading }) => heading);
  return {
    rows: readRows(lines, headedColumns).filter(hasWork),
    bounds: getUnion([...lines.flat(), ...headedColumns.map(({ heading }) => heading)]),
  };
}

/**
 * Finds the longest table of splits under headings, in any column order. Returns `{ rows, bounds }`, where
 * a row is `{ cells, isTotal }` and `cells` has its readings by quantity, or undefined if there is none.
 */
export function findTable(elements) {
  const tables = listRowRuns(elements).map((lines) => readTable(lines, elements));
  return maxBy(
    tables.filter(({ rows }) => rows.length >= MIN_ROWS),
    ({ rows }) => rows.length,
  );
}
