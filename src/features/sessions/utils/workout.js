// A workout is what the rower set out to do (8 × 500 m); a session is one result of it.
import {
  compareSessions,
  formatPieceKey,
  listStandardKeys,
  parsePieceKey,
  SECONDS_PER_MINUTE,
  toPieceKey,
} from '@bowball/domain';
import { MACHINE_LABELS, SESSION_TYPE_LABELS } from '#shared/copy';
import { formatCount } from '#shared/utils';
import { doIntervalsMatchTotals } from './totals.js';

const ROUND_DISTANCE_M = 50;
const PRESET_DISTANCE_M = 1000;
const ROUND_DURATION_SEC = 5;

/** A record does not say whether time or distance was set on the monitor, so the rounder one is used. */
export function inferPieceKey({ durationSec, distanceM }) {
  if (!durationSec || !distanceM) return toPieceKey({ durationSec, distanceM });
  const [standardKey] = listStandardKeys({ durationSec, distanceM });
  if (standardKey) return standardKey;

  const isWholeMinutes = durationSec % SECONDS_PER_MINUTE === 0 && distanceM % PRESET_DISTANCE_M !== 0;
  const isRoundSeconds = durationSec % ROUND_DURATION_SEC === 0 && distanceM % ROUND_DISTANCE_M !== 0;
  return toPieceKey(isWholeMinutes || isRoundSeconds ? { durationSec } : { distanceM });
}

function areAllEqual(values) {
  return values.every((value) => value !== null && value === values[0]);
}

/** The piece key of each interval, or the single key of a continuous session. */
function listWorkoutKeys(session) {
  if (session.structure === 'splits') return [inferPieceKey(session)];
  const { intervals } = session;
  const hasFixedDistance = areAllEqual(intervals.map((interval) => interval.workM));
  const hasFixedDuration = areAllEqual(intervals.map((interval) => interval.workSec));
  return intervals.map(({ workSec: durationSec, workM: distanceM }) => {
    if (hasFixedDistance === hasFixedDuration) return inferPieceKey({ durationSec, distanceM });
    return toPieceKey(hasFixedDistance ? { distanceM } : { durationSec });
  });
}

// Counted from the totals, because a scan can be saved without some of its rows.
function countRepetitions(session, pieceKey) {
  const { distanceM, durationSec } = parsePieceKey(pieceKey);
  return distanceM ? session.distanceM / distanceM : session.durationSec / durationSec;
}

/** "2000 m", "30 min", "8 × 500 m", "5 intervals", or "Intervals" when their number is unknown. */
export function formatWorkout(session, distanceUnit) {
  const workoutKeys = listWorkoutKeys(session);
  const [firstKey] = workoutKeys;
  if (session.structure === 'splits') return formatPieceKey(firstKey, distanceUnit);
  if (!firstKey) return 'Intervals';

  const hasEveryRow = doIntervalsMatchTotals(session);
  if (!areAllEqual(workoutKeys))
    return hasEveryRow ? formatCount(workoutKeys.length, 'interval') : 'Intervals';
  const count = hasEveryRow ? workoutKeys.length : countRepetitions(session, firstKey);
  return Number.isInteger(count) ? `${count} × ${formatPieceKey(firstKey, distanceUnit)}` : 'Intervals';
}

/** The key of the session's longest piece. Undefined for an interval session without rows. */
export function findLongestPieceKey(session) {
  const workoutKeys = listWorkoutKeys(session);
  if (session.structure === 'splits') return workoutKeys[0];
  const hasEveryDistance = session.intervals.every((interval) => interval.workM);
  const lengths = session.intervals.map(({ workM, workSec }) => (hasEveryDistance ? workM : workSec) ?? 0);
  return workoutKeys[lengths.indexOf(Math.max(...lengths))];
}

export function formatSessionType({ type, machine }) {
  return MACHINE_LABELS[machine] ?? SESSION_TYPE_LABELS[type];
}

function getWorkoutSignature(session) {
  const firstRestSec = session.structure === 'intervals' ? session.intervals[0]?.restSec : null;
  return [session.type, session.machine, firstRestSec, ...listWorkoutKeys(session)].join();
}

/** The latest earlier session of the same workout. `sessions` is sorted newest first. */
export function findPreviousAttempt(session, sessions) {
  if (listWorkoutKeys(session).length === 0) return undefined;
  const signature = getWorkoutSignature(session);
  return sessions.find(
    (other) =>
      other.avgSplitSec !== null &&
      compareSessions(other, session) < 0 &&
      getWorkoutSignature(other) === signature,
  );
}

/** A draft of the same workout, without the results. */
export function createRepeatDraft(session) {
  const { type, machine, structure, dragFactor } = session;
  const pieces = listWorkoutKeys(session).map(parsePieceKey);
  if (structure === 'splits') return { type, machine, dragFactor, ...pieces[0] };

  const intervals = pieces.map(({ durationSec, distanceM }, index) => ({
    workSec: durationSec,
    workM: distanceM,
    restSec: session.intervals[index].restSec,
  }));
  return { type, machine, dragFactor, structure, intervals };
}
