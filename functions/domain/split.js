import { toTenths } from './duration.js';

export const SPLIT_DISTANCE_M = 500;

const SPLIT_TOLERANCE_TENTHS = 10;
// Concept2's constant in watts = 2.80 / pace³, with pace in seconds per metre.
const POWER_COEFFICIENT = 2.8;

/** Seconds per 500 m, truncated to the tenth as a monitor shows it. */
export function computeSplitSec(durationSec, distanceM) {
  return Math.floor((toTenths(durationSec) * SPLIT_DISTANCE_M) / distanceM) / 10;
}

/** Rounds up, so that `computeSplitSec` on the result truncates back to `splitSec`. */
export function computeDurationSec(distanceM, splitSec) {
  return Math.ceil((toTenths(splitSec) * distanceM) / SPLIT_DISTANCE_M) / 10;
}

/** Rounds down, so that `computeSplitSec` on the result is never faster than `splitSec`. */
export function computeDistanceM(durationSec, splitSec) {
  return Math.floor((toTenths(durationSec) * SPLIT_DISTANCE_M) / toTenths(splitSec));
}

/** Given any two of duration, distance and split, computes the third. Unknown values are null. */
export function completeWork({ durationSec = null, distanceM = null, splitSec = null }) {
  return {
    durationSec: durationSec ?? (distanceM && splitSec ? computeDurationSec(distanceM, splitSec) : null),
    distanceM: distanceM ?? (durationSec && splitSec ? computeDistanceM(durationSec, splitSec) : null),
    splitSec: splitSec ?? (durationSec && distanceM ? computeSplitSec(durationSec, distanceM) : null),
  };
}

/** True when `splitSec` is more than 1 s from the split that duration and distance give. */
export function hasSplitMismatch({ durationSec, distanceM, splitSec }) {
  if (!durationSec || !distanceM || !splitSec) return false;
  const exactSplitTenths = (toTenths(durationSec) * SPLIT_DISTANCE_M) / distanceM;
  return Math.abs(exactSplitTenths - toTenths(splitSec)) > SPLIT_TOLERANCE_TENTHS;
}

export function convertSplitToWatts(splitSec) {
  return POWER_COEFFICIENT / (splitSec / SPLIT_DISTANCE_M) ** 3;
}

export function convertWattsToSplit(watts) {
  return SPLIT_DISTANCE_M * Math.cbrt(POWER_COEFFICIENT / watts);
}
