import { CONFIDENCE, mapValues } from '../../../readings.js';
import { computePosterior } from '../../statistics.js';
import { checkLegibility, isVerified } from './verifyReading.js';

/**
 * The time, metres and split of one row, each `{ value, confidence }`. `selectReading` picks that row's
 * reading from a hypothesis. Confidence is the share of the hypotheses that agree. A value is doubtful
 * if it stands in for an illegible cell, or if neither the row's pace nor the totals confirm it.
 */
export function readWork(hypotheses, selectReading) {
  const [best] = hypotheses;
  const reading = selectReading(best);
  const legibility = checkLegibility(reading, best.display);
  const isConfirmed = best.totals.isComplete || isVerified(reading, best.display);
  return mapValues(legibility, (isLegible, field) => {
    const posterior = computePosterior(hypotheses, (other) => selectReading(other)[field] === reading[field]);
    const ceiling = isLegible && isConfirmed ? CONFIDENCE.verified : CONFIDENCE.doubtful;
    return { value: reading[field], confidence: Math.min(posterior, ceiling) };
  });
}
