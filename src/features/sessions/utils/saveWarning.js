import { getIntervalWork, hasSplitMismatch, SECONDS_PER_MINUTE } from '@bowball/domain';
import { describeMismatch } from './mismatch.js';

// Under this, a session with nothing but a time was probably typed as hours and minutes.
const MIN_PLAUSIBLE_DURATION_SEC = 5 * SECONDS_PER_MINUTE;

/** The `{ title, message }` that the user must confirm before the parsed form `fields` are saved, or null. */
export function findSaveWarning(fields, distanceUnit) {
  const mismatch = findMismatch(fields, distanceUnit);
  if (mismatch) {
    const message = `${mismatch} If you save, the split is worked out from the time and distance.`;
    return { title: 'Check the split', message };
  }

  const { durationSec, distanceM, intervals } = fields;
  if (durationSec < MIN_PLAUSIBLE_DURATION_SEC && !distanceM && intervals.length === 0) {
    const message = 'This session is under 5 minutes long. For an hour and a half, type 90 or 1.30.00.';
    return { title: 'Check the time', message };
  }
  return null;
}

function findMismatch({ durationSec, distanceM, typedSplitSec, intervals }, distanceUnit) {
  const works = [{ durationSec, distanceM, splitSec: typedSplitSec }, ...intervals.map(getIntervalWork)];
  return works.map((work) => describeMismatch(work, distanceUnit)).find(Boolean);
}

/** The session fields to save once any warning is confirmed: time and distance override a typed split. */
export function toSessionFields({ typedSplitSec, intervals, ...fields }) {
  const omitMismatchedSplit = (interval) =>
    hasSplitMismatch(getIntervalWork(interval)) ? { ...interval, splitSec: null } : interval;
  return { ...fields, intervals: intervals.map(omitMismatchedSplit) };
}
