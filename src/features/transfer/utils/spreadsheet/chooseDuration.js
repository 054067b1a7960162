import {
  completeWork,
  computeSplitSec,
  hasSplitMismatch,
  isInRange,
  isRowingType,
  RANGES,
  roundToTenth,
  SECONDS_PER_HOUR,
} from '@bowball/domain';

// The readings of a time differ by a factor of at least 24, so at most one fits a range of splits.
const CROSS_TRAINING_SPLIT_SEC = { min: 30, max: 700 };
// `1:00` is a minute on the erg, but an hour in the gym or on the water.
const TYPICAL_ERG_DURATION_SEC = { min: RANGES.durationSec.min, max: 3.5 * SECONDS_PER_HOUR };
const TYPICAL_DURATION_SEC = { min: 181, max: 8 * SECONDS_PER_HOUR };

/** Selects the one of a time cell's `durations` that fits the row's other figures, else the literal one. */
export function chooseDuration(durations, { type, distanceM, splitSec }) {
  const [literalSec] = durations;
  if (!literalSec) return null;
  if (!distanceM) {
    const typicalRange = type === 'erg' ? TYPICAL_ERG_DURATION_SEC : TYPICAL_DURATION_SEC;
    return durations.find((seconds) => isInRange(seconds, typicalRange)) ?? literalSec;
  }

  const agreesWithSplit = (durationSec) => !hasSplitMismatch({ durationSec, distanceM, splitSec });
  const confirmedSec =
    splitSec && [...durations, restoreHours(literalSec, { distanceM, splitSec })].find(agreesWithSplit);
  if (confirmedSec) return confirmedSec;

  const splitRange = isRowingType(type) ? RANGES.splitSec : CROSS_TRAINING_SPLIT_SEC;
  return (
    durations.find((seconds) => isInRange(computeSplitSec(seconds, distanceM), splitRange)) ?? literalSec
  );
}

// Excel saves 1:02:03.4 as 02:03.4. Distance and split show how many hours it dropped.
function restoreHours(durationSec, figures) {
  const hourCount = Math.round((completeWork(figures).durationSec - durationSec) / SECONDS_PER_HOUR);
  return roundToTenth(durationSec + Math.max(hourCount, 0) * SECONDS_PER_HOUR);
}
