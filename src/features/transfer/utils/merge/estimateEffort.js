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
  const summaryByMonthKey = new Map();
  await mapInChunks(sessions.filter(hasPace), (session) => {
    const monthKey = getMonthKey(session, 0);
    const summary = { ...measurePerformance(session), sessionCount: 1 };
    summaryByMonthKey.set(monthKey, mergeSummaries(summary, summaryByMonthKey.get(monthKey)));
  });

  return function estimateRpe(session) {
    if (!hasPace(session)) return DEFAULT_RPE;
    const performance = measurePerformance(session);
    const best = PERIOD_MONTH_OFFSETS.map((offset) =>
      summaryByMonthKey.get(getMonthKey(session, offset)),
    ).reduce(mergeSummaries, { ...performance, sessionCount: 0 });
    if (best.sessionCount < MIN_PERIOD_SESSIONS) return DEFAULT_RPE;
    return RPE_THRESHOLDS.find(({ minPowerRatio }) => performance.watts / best.watts >= minPowerRatio).rpe;
  };
}

function hasPace({ type, machine, distanceM }) {
  return Boolean(distanceM && (isRowingType(type) || machine));
}

function getMonthKey(session, monthOffset) {
  const [year, month] = session.localDate.split('-').map(Number);
  return `${getActivityKey(session)}|${year * MONTHS_PER_YEAR + month + monthOffset}`;
}

function measurePerformance(session) {
  const scale = session.structure === 'intervals' && session.intervals.length !== 1 ? INTERVAL_SCALE : 1;
  const distanceM = session.distanceM * scale * (session.machine === 'bike' ? BIKE_DISTANCE_SCALE : 1);
  const piece = { distanceM, durationSec: session.durationSec * scale };
  const { splitSec } = computeTarget(piece, toPieceKey({ distanceM: RACE_DISTANCE_M }));
  return { watts: convertSplitToWatts(splitSec), isSprint: distanceM < RACE_DISTANCE_M };
}

// Sprints overestimate endurance, so a sprint is the best only in a period with nothing longer.
function mergeSummaries(summary, other) {
  if (!other) return summary;
  const isBetter = summary.isSprint === other.isSprint ? summary.watts > other.watts : other.isSprint;
  return { ...(isBetter ? summary : other), sessionCount: summary.sessionCount + other.sessionCount };
}
