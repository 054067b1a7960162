import { maxBy } from '../../statistics.js';
import { Cell } from '../../table/Cell.js';
import { PITCH_PX } from '../../table/straightenBlock.js';

// Typical distances above the summary row and the date. They vary with firmware and viewing angle.
const DATE_OFFSET_PX = 2.2 * PITCH_PX;
const TITLE_OFFSET_PX = 1.05 * PITCH_PX;
const MAX_LINE_ERROR_PX = 0.5 * PITCH_PX;
// A month and a year, but not a title such as "4x2000m".
const DATE_TEXT_PATTERN = /^(?!\d+x|v\d).*[a-z].*20\d\d/i;
// From the start of the metres column, in its widths. "Total Time" or a verification code stands to the right.
const HEADER_START_WIDTHS = -1.45;
const DATE_END_WIDTHS = 0.8;
const TITLE_END_WIDTHS = 1.35;
const TOTAL_TIME_START_WIDTHS = 1.4;

/** The line at `y`. Text too faint for the detector may still be read there, so there always is one. */
function findLineAt(lines, y) {
  const nearby = lines.filter((line) => Math.abs(line.y - y) < MAX_LINE_ERROR_PX);
  return maxBy(nearby, (line) => -Math.abs(line.y - y)) ?? { y, left: Infinity, right: Infinity };
}

/** The cells above the table: `title`, `date` and `totalTime`. */
export function findHeader(allLines, { metres, heartRate }, summaryY) {
  const toX = (widths) => metres.left + widths * (metres.right - metres.left);
  const lines = allLines.filter(({ y, left }) => y < summaryY && left < metres.left);
  const dateLine =
    lines.findLast(({ text }) => DATE_TEXT_PATTERN.test(text)) ??
    findLineAt(lines, summaryY - DATE_OFFSET_PX);
  const createLeftCell = (line, endWidths) =>
    new Cell(line, {
      left: Math.min(line.left, toX(HEADER_START_WIDTHS)),
      right: Math.max(metres.left, Math.min(line.right, toX(endWidths))),
    });
  return {
    title: createLeftCell(findLineAt(lines, dateLine.y - TITLE_OFFSET_PX), TITLE_END_WIDTHS),
    date: createLeftCell(dateLine, DATE_END_WIDTHS),
    totalTime: new Cell(dateLine, { left: toX(TOTAL_TIME_START_WIDTHS), right: heartRate.right }),
  };
}
