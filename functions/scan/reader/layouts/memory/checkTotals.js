import { sum } from '../../statistics.js';

const RESOLUTIONS = { workSec: 0.1, workM: 1 };
const EXCESS_SCORE = -10;
const ONE_TOTAL_OFF_SCORE = -7;
// Rows are missing from a page that has room for them: the photo is cropped, or glare hides one.
const MISSING_ROWS_SCORE = -4;

/** -1, 0 or 1 as the rows add up to less than the summary, to the same or to more. */
function compareTotal({ summary, readings }, field) {
  const difference = sum(readings.map((reading) => reading[field])) - summary[field];
  // Each row and the summary are rounded on their own, so each can be off by its last digit.
  const isRounding = Math.round(Math.abs(difference) / RESOLUTIONS[field]) <= readings.length + 1;
  return isRounding ? 0 : Math.sign(difference);
}

/** Compares the rows' sum with the summary: `{ score, isComplete, isPartial, isExceeded }`. */
export function checkTotals(hypothesis, isPageFull) {
  const comparisons = Object.keys(RESOLUTIONS).map((field) => compareTotal(hypothesis, field));
  const isComplete = comparisons.every((comparison) => comparison === 0);
  const isExceeded = comparisons.every((comparison) => comparison > 0);
  const isPartial = comparisons.every((comparison) => comparison < 0);

  let score = ONE_TOTAL_OFF_SCORE;
  if (isComplete) score = 0;
  if (isExceeded) score = EXCESS_SCORE;
  if (isPartial) score = isPageFull ? 0 : MISSING_ROWS_SCORE;
  return { score, isComplete, isPartial, isExceeded };
}
