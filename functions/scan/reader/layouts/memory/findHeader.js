import { maxBy } from '../../statistics.js';
import { Cell } from '../../table/Cell.js';
import { PITCH_PX } from '../../table/straightenBlock.js';

// Distances above the summary row. Firmware versions differ by a fifth of a line.
const DATE_OFFSET_PX = 2.3 * PITCH_PX;
const TITLE_OFFSET_PX = 3.45 * PITCH_PX;
const MAX_LINE_ERROR_PX = 0.55 * PITCH_PX;
// Relative to the end of the metres column. "Total Time" or a verification code stands further right.
const DATE_END_PX = -0.6 * PITCH_PX;
const TITLE_END_PX = 0.6 * PITCH_PX;
const FALLBACK_MARGIN_PX = 0.7 * PITCH_PX;

/** The line nearest to `y`. Text too faint for the detector may still be read at `y` itself. */
function findLineAt(lines, y, columns) {
  const nearby = lines.filter(
    (line) => Math.abs(line.y - y) < MAX_LINE_ERROR_PX && line.left < columns.time.right,
  );
  const fallback = { y, left: columns.time.left - FALLBACK_MARGIN_PX, right: Infinity };
  return maxBy(nearby, (line) => -Math.abs(line.y - y)) ?? fallback;
}

/** The cells above the table: `title`, `date` and `totalTime`. */
export function findHeader(lines, columns, summaryY) {
  const dateLine = findLineAt(lines, summaryY - DATE_OFFSET_PX, columns);
  const titleLine = findLineAt(lines, dateLine.y + DATE_OFFSET_PX - TITLE_OFFSET_PX, columns);
  const createLeftCell = (line, endPx) =>
    new Cell(line, {
      left: Math.min(line.left, columns.time.left),
      right: Math.max(columns.time.right, Math.min(line.right, columns.metres.right + endPx)),
    });
  return {
    title: createLeftCell(titleLine, TITLE_END_PX),
    date: createLeftCell(dateLine, DATE_END_PX),
    totalTime: new Cell(dateLine, {
      left: columns.pace.left + 2 * TITLE_END_PX,
      right: columns.heartRate.right,
    }),
  };
}
