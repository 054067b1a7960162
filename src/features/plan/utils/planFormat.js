import {
  formatDistance,
  formatPieceKey,
  formatShortDuration,
  getEffortBand,
  getPlannedPieceKey,
  parsePlannedOutline,
  RACE_DISTANCE_M,
  toPieceKey,
} from '@bowball/domain';
import { EFFORT_LABELS, SESSION_TYPE_LABELS } from '#shared/copy';
import { joinDetails } from '#shared/utils';

export function describePlannedSession({ type, plannedMin, plannedRpe }) {
  return joinDetails(
    SESSION_TYPE_LABELS[type],
    `${plannedMin} min`,
    EFFORT_LABELS[getEffortBand(plannedRpe)],
  );
}

export function describeResult({ distanceM, durationSec }, distanceUnit) {
  const time = formatShortDuration(durationSec);
  return distanceM ? `${formatDistance(distanceM, distanceUnit)} in ${time}` : time;
}

/** A parsed outline in full, so that the rower can check how it was read. */
export function describeOutline({ intervals, rateSpm }, distanceUnit) {
  const pieces = intervals.map(({ workM, workSec }) =>
    formatPieceKey(toPieceKey({ distanceM: workM, durationSec: workSec }), distanceUnit),
  );
  const isRepeated = pieces.length > 1 && new Set(pieces).size === 1;
  const rests = [...new Set(intervals.map((interval) => interval.restSec))].filter(Boolean);
  return joinDetails(
    isRepeated ? `${pieces.length} × ${pieces[0]}` : pieces.join(', '),
    rests.length > 0 && `${rests.map(formatShortDuration).join(' and ')} rest`,
    rateSpm && `rate ${rateSpm}`,
  );
}

/** The `{ pieceKey, effortBand, hasHardRepeats }` of a planned session's targets, or null without any. */
export function getTargetSubject(plannedSession) {
  if (plannedSession.type !== 'erg') return null;
  const effortBand = getEffortBand(plannedSession.plannedRpe);
  // Hard work has no training range, and without a named piece rowers pace it from their 2k.
  const defaultPieceKey = effortBand === 'hard' ? toPieceKey({ distanceM: RACE_DISTANCE_M }) : null;
  const hasHardRepeats = effortBand === 'hard' && parsePlannedOutline(plannedSession)?.intervals.length > 1;
  return { pieceKey: getPlannedPieceKey(plannedSession) ?? defaultPieceKey, effortBand, hasHardRepeats };
}
