import { mapValues } from '../../../readings.js';
import { NUMBER_FORMAT, TIME_FORMAT } from './formats.js';

const MIN_CLEAR_AGREEMENT = 0.5;
// Any two of time, metres and pace give the third.
const MIN_CLEAR_CELL_COUNT = 2;

/** Calls `transform(cell, format, value)` for the cell behind each field of a row's reading. */
export function mapCells({ row, printed }, display, transform) {
  const cells = {
    workSec: [row.time, TIME_FORMAT, printed.workSec],
    workM: [row.metres, NUMBER_FORMAT, printed.workM],
    splitSec: [row.pace, display.format, printed.pace],
  };
  return mapValues(cells, (cellArguments) => transform(...cellArguments));
}

/** Which cells of its row show what a reading says they do, by field. */
export const checkLegibility = (reading, display) =>
  mapCells(reading, display, (cell, format, value) => value !== null && cell.isShowing(format, value));

/**
 * Whether a row proves its reading. Blurred cells allow so many values that some three always agree,
 * so two of them must also be clear on their own.
 */
export function isVerified(reading, display) {
  const agreements = mapCells(reading, display, (cell, format, value) =>
    cell.measureAgreement(format, value),
  );
  const clearCount = Object.values(agreements).filter((agreement) => agreement >= MIN_CLEAR_AGREEMENT).length;
  return (
    clearCount >= MIN_CLEAR_CELL_COUNT && Object.values(checkLegibility(reading, display)).every(Boolean)
  );
}
