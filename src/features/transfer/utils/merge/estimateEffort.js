import {
  computeTarget,
  convertSplitToWatts,
  isRowingType,
  RACE_DISTANCE_M,
  toPieceKey,
} from '@bowball/domain';
import { mapInChunks } from '../mapInChunks.js';
import { getActivityKey } from '../sessionIdentity.js';

/** The estimate for a session that has no pace, or too little to compare its pace with. */
export const DEFAULT_RPE = 5;

const MONTHS_PER_YEAR = 12;
// A session's period is its own calendar month and three months either side.
const PERIOD_MONTH_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];
const MIN_PERIOD_SESSIONS = 2;
// With rest, a rower holds the pace of a piece half as long: 8 × 500 m goes at 2k pace.
const INTERVAL_SCALE = 0.5;
// A BikeErg covers twice the distance of a rowing machine at the same power.
const BIKE_DISTANCE_SCALE = 0.5;
// The scale stops at 9, because the best of a period was not always an all-out effort.
const RPE_THRESHOLDS = [
  { minPowerRatio: 0.96, rpe: 9 },
  { minPowerRatio: 0.91, rpe: 8 },
  { minPowerRatio: 0.86, rpe: 7 },
  { minPowerRatio: 0.81, rpe: 6 },
  { minPowerRatio: 0.76, rpe: 5 },
  { minPowerRatio: 0.66, rpe: 4 },
  { minPowerRatio: 0.55, rpe: 3 },
  { minPowerRatio: 0, rpe: 2 },
];

/**
 * Returns `estimateRpe(session)`, which compares a session's 2k-equivalent power with the best of
 * `sessions` on the same machine in the same period.
 */
export async function createEffortEstimator(sessions) {
  const periodByMonthKey = new Map();
  await mapInChunks(sessions.filter(hasPace), (session) => {
    const result = measureResult(session);
    for (const monthOffset of PERIOD_MONTH_OFFSETS) {
      const monthKey = getMonthKey(session, monthOffset);
      const period = periodByMonthKey.get(monthKey) ?? { best: result, sessionCount: 0 };
      if (isBetterReference(result, period.best)) period.best = result;
      period.sessionCount++;
      periodByMonthKey.set(monthKey, period);
    }
  });

  return function estimateRpe(session) {
    const period = hasPace(session) && periodByMonthKey.get(getMonthKey(session, 0));
    if (!period || period.sessionCount < MIN_PERIOD_SESSIONS) return DEFAULT_RPE;
    const powerRatio = measureResult(session).watts / period.best.watts;
    return RPE_THRESHOLDS.find(({ minPowerRatio }) => powerRatio >= minPowerRatio).rpe;
  };
}

function hasPace({ type, machine, distanceM }) {
  return Boolean(distanceM && (isRowingType(type) || machine));
}

function getMonthKey(session, monthOffset) {
  const year = Number(session.localDate.slice(0, 4));
  const month = Number(session.localDate.slice(5, 7));
  return `${getActivityKey(session)}|${year * MONTHS_PER_YEAR + month + monthOffset}`;
}

function measureResult(session) {
  const scale = session.structure === 'intervals' && session.intervals.length !== 1 ? INTERVAL_SCALE : 1;
  const distanceM = session.distanceM * scale * (session.machine === 'bike' ? BIKE_DISTANCE_SCALE : 1);
  const piece = { distanceM, durationSec: session.durationSec * scale };
  const { splitSec } = computeTarget(piece, toPieceKey({ distanceM: RACE_DISTANCE_M }));
  return { watts: convertSplitToWatts(splitSec), isSprint: distanceM < RACE_DISTANCE_M };
}

// Sprints overestimate endurance, so a sprint is the best only in a period with nothing longer.
function isBetterReference(result, other) {
  return result.isSprint === other.isSprint ? result.watts > other.watts : other.isSprint;
}
