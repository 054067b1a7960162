import { toTenths } from './duration.js';
import { completeWork } from './split.js';

export const SESSION_TYPES = ['erg', 'water', 'gym', 'other'];

/** Only these types have a split and a stroke rate. */
export function isRowingType(type) {
  return type === 'erg' || type === 'water';
}

/** Sort comparator, oldest first. The id breaks ties, so every device gets the same order. */
export function compareSessions(first, second) {
  if (first.localDate !== second.localDate) return first.localDate < second.localDate ? -1 : 1;
  if (first.startedAt !== second.startedAt) return first.startedAt - second.startedAt;
  if (first.id === second.id) return 0;
  return first.id < second.id ? -1 : 1;
}

/** An interval's `{ durationSec, distanceM, splitSec }`, with any two completing the third. */
export function getIntervalWork({ workSec, workM, splitSec }) {
  return completeWork({ durationSec: workSec, distanceM: workM, splitSec });
}

/** Total work of `intervals`. A total is null unless every interval has that figure. */
export function sumIntervalWork(intervals) {
  const works = intervals.map(getIntervalWork);
  return completeWork({
    durationSec: sumIfComplete(works.map((work) => work.durationSec)),
    distanceM: sumIfComplete(works.map((work) => work.distanceM)),
  });
}

function sumIfComplete(values) {
  if (values.length === 0 || values.includes(null)) return null;
  return values.reduce((total, value) => total + toTenths(value), 0) / 10;
}

/** `session.restSec` is set only when the source gives a total instead of each interval's rest. */
export function getTotalRestSec(session) {
  return session.restSec ?? sumIfComplete(session.intervals.map((interval) => interval.restSec)) ?? 0;
}

/** Volume includes the metres rowed during rest, as the Concept2 Logbook does. */
export function getVolumeM(session) {
  return (session.distanceM ?? 0) + (session.restM ?? 0);
}

export function hasEqualWork(first, second) {
  return first.durationSec === second.durationSec && first.distanceM === second.distanceM;
}
