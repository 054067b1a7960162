import { maxBy, sum } from '../statistics.js';

// A shorter stripe is a lone character or an icon, and its angle means nothing.
const MIN_WORD_ELONGATION = 2.5;
// Perspective fans the lines of one screen by up to this angle.
const MAX_DEVIATION_RAD = 0.3;

/** The angle from `angleRad` to the stripe, which is the same after half a turn. */
const measureDeviation = (stripe, angleRad) => Math.atan(Math.tan(stripe.angleRad - angleRad));

/** Whether the stripe is a run of several characters in the direction `angleRad`. */
export const isWordAlong = (stripe, angleRad, minElongation = MIN_WORD_ELONGATION) =>
  stripe.length > minElongation * stripe.thickness &&
  Math.abs(measureDeviation(stripe, angleRad)) < MAX_DEVIATION_RAD;

/**
 * The direction in which most text runs, `angleRad`, and the summed length of that text, `textLength`.
 * It cannot tell upright from upside down.
 */
export function findTextDirection(stripes) {
  const sumLengths = (group) => sum(group.map(({ length }) => length));
  const groups = stripes.map(({ angleRad }) => stripes.filter((stripe) => isWordAlong(stripe, angleRad)));
  const words = maxBy(groups, sumLengths) ?? [];
  if (words.length === 0) return { angleRad: 0, textLength: 0 };
  const [{ angleRad }] = words;
  const textLength = sumLengths(words);
  const meanDeviation = sum(words.map((word) => word.length * measureDeviation(word, angleRad))) / textLength;
  return { angleRad: angleRad + meanDeviation, textLength };
}
