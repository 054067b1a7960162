import { completeWork, SPLIT_DISTANCE_M } from '@bowball/domain';
import { mapValues } from '../../../readings.js';

// A BikeErg's split is for 1000 m.
const SPLIT_LENGTH_FACTORS = { row: 1, ski: 1, bike: 2 };

/** True when all three readings are printed, and agree to within the rounding of their last digits. */
export function isConsistent({ time, distance, pace }, machine) {
  const isPrinted = (reading) => reading?.resolution !== undefined;
  if (![time, distance, pace].every(isPrinted)) return false;
  const splitDistanceM = SPLIT_DISTANCE_M * SPLIT_LENGTH_FACTORS[machine];
  const fastestSec =
    (splitDistanceM * (time.value - time.resolution)) / (distance.value + distance.resolution);
  const slowestSec =
    (splitDistanceM * (time.value + time.resolution)) / (distance.value - distance.resolution);
  return pace.value + pace.resolution > fastestSec && pace.value - pace.resolution < slowestSec;
}

/** Computes the missing one of the readings `time`, `distance` and `pace`, and gives it `confidence`. */
export function completeReadings({ time, distance, pace }, machine, confidence) {
  const factor = SPLIT_LENGTH_FACTORS[machine];
  const { durationSec, distanceM, splitSec } = completeWork({
    durationSec: time?.value,
    distanceM: distance ? distance.value / factor : null,
    splitSec: pace?.value,
  });
  return {
    time: time ?? { value: durationSec, confidence },
    distance: distance ?? { value: distanceM && distanceM * factor, confidence },
    pace: pace ?? { value: splitSec, confidence },
  };
}

/** Gives `confidence` to every reading of `record`. A missing reading stays missing. */
export function setConfidence(record, confidence) {
  return mapValues(record, (reading) => reading && { ...reading, confidence });
}

export function toSummaryRecord({ time, distance, pace }) {
  return { durationSec: time, distanceM: distance, avgSplitSec: pace };
}

/** True when two readings are one value, printed with the same or a different number of digits. */
export function isSameValue(first, second) {
  if (!first || !second) return false;
  return Math.abs(first.value - second.value) <= Math.max(first.resolution, second.resolution);
}
