import {
  formatDuration,
  formatShortDuration,
  parseDistance,
  parseDuration,
  parsePieceKey,
  sumIntervalWork,
  toLocalDate,
  toLocalTime,
} from '@bowball/domain';
import { formatDistanceValue } from '#shared/utils';
import { inferPieceKey } from './workout.js';

/** Blank totals follow the interval rows. */
export const BLANK_TOTALS = { durationSec: '', distanceM: '', avgSplitSec: '' };

function toText(value, format = String) {
  return value ? format(value) : '';
}

/** Fills in what `draft` leaves open. A session today starts at `now`; on another day, its time is unknown. */
export function applyDraftDefaults(draft, now) {
  const today = toLocalDate(now);
  const localDate = draft.localDate ?? today;
  const start = localDate === today ? { localTime: toLocalTime(now), startedAt: now } : { localTime: null };
  return { type: 'erg', structure: 'splits', intervals: [], ...start, ...draft, localDate };
}

export function toIntervalValues(interval) {
  return {
    workSec: toText(interval.workSec, formatDuration),
    workM: toText(interval.workM),
    splitSec: toText(interval.splitSec, formatDuration),
    rateSpm: toText(interval.rateSpm),
    restSec: toText(interval.restSec, formatShortDuration),
    heartRateBpm: interval.heartRateBpm ?? null,
  };
}

function hasSummedTotals({ id, structure, intervals, durationSec, distanceM }) {
  if (!id || structure !== 'intervals') return false;
  const intervalTotals = sumIntervalWork(intervals);
  return intervalTotals.durationSec === durationSec && intervalTotals.distanceM === distanceM;
}

export function toFormValues(session, distanceUnit) {
  return {
    type: session.type,
    machine: session.machine ?? null,
    localDate: session.localDate,
    localTime: session.localTime,
    durationSec: toText(session.durationSec, formatDuration),
    distanceM: toText(session.distanceM, (distanceM) => formatDistanceValue(distanceM, distanceUnit)),
    avgSplitSec: toText(session.avgSplitSec, formatDuration),
    avgRateSpm: toText(session.avgRateSpm),
    rpe: session.rpe ?? null,
    isRpeEstimated: session.isRpeEstimated ?? false,
    structure: session.structure,
    intervals: session.intervals.map((interval, draftIndex) => ({
      ...toIntervalValues(interval),
      draftIndex,
    })),
    restM: toText(session.restM),
    heartRateBpm: toText(session.heartRateBpm),
    dragFactor: toText(session.dragFactor),
    notes: session.notes ?? '',
    ...(hasSummedTotals(session) && BLANK_TOTALS),
  };
}

/** A new row repeats the set length and the rest of the row before it, without its results. */
export function createNextIntervalValues(previousValues = toIntervalValues({})) {
  const durationSec = parseDuration(previousValues.workSec).value;
  const distanceM = parseDistance(previousValues.workM).value;
  const piece = durationSec || distanceM ? parsePieceKey(inferPieceKey({ durationSec, distanceM })) : {};
  const values = toIntervalValues({ workSec: piece.durationSec, workM: piece.distanceM });
  return { ...values, restSec: previousValues.restSec };
}
