import { SECONDS_PER_MINUTE, toTenths } from './duration.js';

const MAX_EASY_RPE = 4;
const MAX_MODERATE_RPE = 7;

export function getEffortBand(rpe) {
  if (rpe <= MAX_EASY_RPE) return 'easy';
  return rpe <= MAX_MODERATE_RPE ? 'moderate' : 'hard';
}

/** Load points of a session: minutes of work × RPE, rounded to the tenth. */
export function computeLoad({ durationSec, rpe }) {
  return Math.round((toTenths(durationSec) * rpe) / SECONDS_PER_MINUTE) / 10;
}

export function computePlannedLoad({ plannedMin, plannedRpe }) {
  return plannedMin * plannedRpe;
}
