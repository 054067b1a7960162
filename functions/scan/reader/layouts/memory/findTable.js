import { mapValues } from '../../../readings.js';
import { Cell } from '../../table/Cell.js';
import { PITCH_PX } from '../../table/straightenBlock.js';
import { findColumns } from './findColumns.js';
import { findHeader } from './findHeader.js';
import { REST_METRES_FORMAT, REST_TIME_FORMAT } from './formats.js';

// The units are the same in every language, and "meter" nearly so.
const HEADING_PATTERN = /met[er]|[05]00m.*m|watt|cal.?h|rpm/i;
// Apps print such tables too, under headings that a monitor never uses.
const APP_HEADING_PATTERN = /pace|dist|split|lap|spm|avg|rate/i;
const HEADING_OFFSET_PX = 1.2 * PITCH_PX;
// Lines further apart than this have an unread line between them.
const MAX_ADJACENT_DISTANCE_PX = 1.75 * PITCH_PX;
const MAX_TABLE_HEIGHT_PX = 9.3 * PITCH_PX;
const LINES_PER_PAGE = 8;

const countDigits = ({ text }) => text.replace(/\D/g, '').length;

/** 'work', 'rest' (after a variable interval), 'restTotal' (after fixed intervals) or null. */
function classifyRow({ time, metres, pace, rate }) {
  const filledCount = [time, metres, pace, rate].filter((cell) => countDigits(cell) >= 2).length;
  const hasWorkTime = /^[^r]*\d\d[.,]\d$/.test(time.text);
  if (filledCount >= 2 && (hasWorkTime || countDigits(pace) >= 2)) return 'work';
  if (hasWorkTime && countDigits(metres) > 0) return 'work';
  if (!hasWorkTime && time.readValue(REST_TIME_FORMAT) !== null) return 'rest';
  return metres.readValue(REST_METRES_FORMAT) === null ? null : 'restTotal';
}

function createRow(line, columns) {
  const cells = mapValues(columns, (column) => new Cell(line, column));
  return { ...cells, y: line.y, kind: classifyRow(cells) };
}

function findSummary(rows, heading, columns) {
  const isWork = ({ kind }) => kind === 'work';
  if (!heading) return rows.find(isWork);
  const below = rows.filter(({ y }) => y > heading.y && y - heading.y < MAX_ADJACENT_DISTANCE_PX);
  return below.find(isWork) ?? below.at(-1) ?? createRow({ y: heading.y + HEADING_OFFSET_PX }, columns);
}

/** The work rows, each with its `rest` row if one follows, and the y of a row directly above it. */
function linkWorkRows(body) {
  const areAdjacent = (upper, lower) =>
    Boolean(upper && lower) && lower.y - upper.y < MAX_ADJACENT_DISTANCE_PX;
  return body.flatMap((row, index) => {
    if (row.kind !== 'work') return [];
    const [previous, next] = [body[index - 1], body[index + 1]];
    const rest = areAdjacent(row, next) && next.kind === 'rest' ? next : null;
    return [{ ...row, rest, previousY: areAdjacent(previous, row) ? previous.y : null }];
  });
}

/** Cuts a panel into the cells of a memory screen. Null if it is some other screen. */
export function findTable(panel) {
  const { columns, firstCleanRowY } = findColumns(panel) ?? {};
  if (!columns) return null;
  const linesAbove = panel.lines.filter(({ y }) => y < firstCleanRowY);
  if (APP_HEADING_PATTERN.test(linesAbove.at(-1)?.text ?? '')) return null;

  const heading = linesAbove.findLast(({ text }) => HEADING_PATTERN.test(text) && !text.includes(':'));
  const allRows = panel.lines.map((line) => createRow(line, columns));
  const summary = findSummary(allRows, heading, columns);
  if (!summary) return null;

  const body = allRows.filter(({ y, kind }) => kind && y > summary.y && y - summary.y < MAX_TABLE_HEIGHT_PX);
  return {
    ...findHeader(panel.lines, columns, summary.y),
    headingText: heading?.text ?? '',
    summary,
    rows: linkWorkRows(body),
    restTotal: body.at(-1)?.kind === 'restTotal' ? body.at(-1).metres : null,
    isPageFull: body.length >= LINES_PER_PAGE,
  };
}
