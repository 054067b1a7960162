import { toReadings } from '../readings.js';
import { compareRecords } from './records.js';

const WORK_FIELDS = ['durationSec', 'distanceM', 'avgSplitSec'];
// The split is left out: a page in watts derives it, which can move it by a tenth.
const IDENTIFYING_FIELDS = ['machine', 'date', 'durationSec', 'distanceM', 'avgRateSpm'];
// Any two of time, distance and split determine the third.
const MIN_EQUAL_WORK_FIELDS = 2;

/** True when two results share a summary. A cell that either has low confidence in may differ. */
export function isSameWorkout(firstResult, secondResult) {
  if (!firstResult.parsed || !secondResult.parsed) return false;
  const [first, second] = [firstResult, secondResult].map((result) => toReadings(result).summary);
  return (
    compareRecords(first, second, IDENTIFYING_FIELDS).conflicting.length === 0 &&
    compareRecords(first, second, WORK_FIELDS).equal.length >= MIN_EQUAL_WORK_FIELDS
  );
}
