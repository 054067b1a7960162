import { maxBy } from '../../statistics.js';
import {
  getCenterY,
  getHorizontalGap,
  getUnion,
  groupItems,
  isSameLine,
  sortFromLeft,
} from '../figures/bounds.js';
import { isFigure } from '../figures/tokens.js';
import { listColumns, listHeadedColumns } from './columns.js';
import { isLabel } from './elements.js';
import { parseQuantity, WORK_QUANTITIES } from './vocabulary.js';

const MIN_WORK_COLUMNS = 2;
const MIN_ROWS = 2;

const REST_WORD = /^(r|rest|recovery)$/;
const ROW_KIND_WORDS = { total: /^(totals?|summary|overall)$/, average: /^(avg|average)$/ };

const hasWord = (line, pattern) => line.some(({ text }) => pattern.test(text));

const isRestLine = (line) => hasWord(line, REST_WORD) && line.some(isFigure);

function isWorkLine(line) {
  const hasTime = line.some(({ kind }) => kind === 'time');
  return hasTime && line.filter(isFigure).length >= MIN_WORK_COLUMNS && !isRestLine(line);
}

/** Follows each line from left to right, so that a slight tilt does not break up a wide one. */
function listLines(elements) {
  return groupItems(sortFromLeft(elements), (line, element) => isSameLine(line.at(-1), element)).sort(
    ([first], [second]) => getCenterY(first) - getCenterY(second),
  );
}

/** Lists the runs of consecutive lines that can be a table's rows. */
function listRowRuns(elements) {
  const lines = listLines(elements).filter((line) => line.some(isFigure) || line.some(isLabel));
  const rowLines = lines.filter((line) => isWorkLine(line) || isRestLine(line));
  return groupItems(rowLines, (run, line) => lines.indexOf(line) === lines.indexOf(run.at(-1)) + 1);
}

/** Reads `line` into a record by quantity. The leftmost column of a quantity wins. */
function readCells(line, columns) {
  const entries = columns.map(({ heading, ...bounds }) => {
    const figure = line.find((element) => isFigure(element) && getHorizontalGap(element, bounds) < 0);
    return [heading.quantity, figure && parseQuantity(figure, heading)];
  });
  return Object.fromEntries(entries.filter(([, reading]) => reading).reverse());
}

function readRows(lines, columns) {
  return lines.filter(isWorkLine).map((line) => {
    const nextLine = lines[lines.indexOf(line) + 1] ?? [];
    const rest = isRestLine(nextLine) ? readCells(nextLine, columns) : {};
    return {
      cells: { restTime: rest.time, restDistance: rest.distance, ...readCells(line, columns) },
      kind: Object.keys(ROW_KIND_WORDS).find((kind) => hasWord(line, ROW_KIND_WORDS[kind])),
    };
  });
}

function hasWork({ cells }) {
  return WORK_QUANTITIES.filter((quantity) => cells[quantity]).length >= MIN_WORK_COLUMNS;
}

function readTable(lines, elements) {
  const columns = listHeadedColumns(lines.filter(isWorkLine).flat().filter(isFigure), elements);
  const rows = readRows(lines, columns).filter(hasWork);
  const namedRowCount = rows.filter(({ kind }) => kind).length + lines.filter(isRestLine).length;
  return {
    rows,
    bounds: getUnion([...lines.flat(), ...columns.map(({ heading }) => heading)]),
    cellCount: namedRowCount + lines.flatMap((line) => Object.keys(readCells(line, columns))).length,
  };
}

/** Lists the whole screen and the parts to either side of each gap between figures, smallest first. */
function listPanes(elements) {
  const sidePanes = listColumns(elements.filter(isFigure)).flatMap(({ left, right }) => [
    elements.filter((element) => element.right > left),
    elements.filter((element) => element.left < right),
  ]);
  return [...sidePanes, elements].sort((first, second) => first.length - second.length);
}

/**
 * Finds the largest table of splits under headings, in any column order, also beside a sidebar. Returns
 * `{ rows, bounds }`, or null. A row has `cells`, its readings by quantity, and the `kind` "total" if
 * it is named so.
 */
export function findTable(elements) {
  const tables = listPanes(elements)
    .flatMap((pane) => listRowRuns(pane).map((lines) => readTable(lines, pane)))
    .filter(({ rows }) => rows.length >= MIN_ROWS);
  if (tables.length === 0) return null;
  const table = maxBy(tables, ({ cellCount }) => cellCount);
  return { rows: table.rows.filter(({ kind }) => kind !== 'average'), bounds: table.bounds };
}

/** True when lines of bare figures follow one another, as in a table whose headings were not read. */
export function hasUnlabelledRows(elements) {
  const isUnlabelled = (line) => !line.some(isLabel);
  return listRowRuns(elements).some((lines) => lines.filter(isUnlabelled).length >= MIN_ROWS);
}
