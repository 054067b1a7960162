import {
  completeWork,
  computeTarget,
  parseOutline,
  RACE_DISTANCE_M,
  roundToTenth,
  SECONDS_PER_MINUTE,
  sumIntervalWork,
  toPieceKey,
} from '@bowball/domain';
import { NOTES_BY_TYPE } from './programme.js';

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const DAILY_SPLIT_SPREAD_SEC = 1.6;
const DRAG_FACTOR = 125;
const BASE_HEART_RATE_BPM = 112;
const HEART_RATE_BPM_PER_RPE = 7;

// A quick start, a slower middle and a sprint finish.
const PACING = [
  { splitOffsetSec: -0.6, rateOffsetSpm: 0 },
  { splitOffsetSec: 0.5, rateOffsetSpm: -1 },
  { splitOffsetSec: 1.1, rateOffsetSpm: 0 },
  { splitOffsetSec: -1, rateOffsetSpm: 1 },
];

/** The session fields of `workout` done by a rower whose 2k time is `current2kSec`. */
export function simulateResult(workout, { current2kSec, sessionIndex }) {
  // Multiples of the golden ratio spread evenly over 0 to 1, which varies results deterministically.
  const variation = (sessionIndex * GOLDEN_RATIO) % 1;
  const { type, intervalOutline, plannedMin, plannedRpe } = workout;
  const notes = NOTES_BY_TYPE[type];
  const result = { type, rpe: plannedRpe, notes: notes[Math.floor(variation * notes.length)] };

  const outline = parseOutline(intervalOutline, type);
  if (!outline) return { ...result, durationSec: plannedMin * SECONDS_PER_MINUTE };

  const reference = { distanceM: RACE_DISTANCE_M, durationSec: current2kSec };
  const offsetSec = workout.paceOffsetSec + variation * DAILY_SPLIT_SPREAD_SEC;
  const pieces = outline.intervals.map((interval) => {
    const pieceKey = toPieceKey({ distanceM: interval.workM, durationSec: interval.workSec });
    return { ...interval, splitSec: computeTarget(reference, pieceKey).splitSec + offsetSec };
  });
  return { ...result, ...simulateRowing(workout, pieces) };
}

function simulateRowing({ type, plannedRpe, rateSpm }, pieces) {
  const isContinuous = pieces.length === 1;
  const rows = isContinuous ? divideIntoSplits(pieces[0]) : pieces;
  const intervals = rows.map((row, index) => applyPacing({ ...row, rateSpm }, PACING[index % PACING.length]));
  const { durationSec, distanceM } = sumIntervalWork(intervals);
  const totals = { durationSec, distanceM, avgRateSpm: rateSpm };
  if (type === 'water') return totals;
  return {
    ...totals,
    structure: isContinuous ? 'splits' : 'intervals',
    intervals,
    heartRateBpm: BASE_HEART_RATE_BPM + plannedRpe * HEART_RATE_BPM_PER_RPE,
    dragFactor: DRAG_FACTOR,
  };
}

function divideIntoSplits({ workSec, workM, splitSec }) {
  const splitCount = PACING.length;
  return PACING.map(() => ({
    workSec: workSec && workSec / splitCount,
    workM: workM && workM / splitCount,
    splitSec,
  }));
}

function applyPacing(interval, { splitOffsetSec, rateOffsetSpm }) {
  const { durationSec, distanceM, splitSec } = completeWork({
    durationSec: interval.workSec,
    distanceM: interval.workM,
    splitSec: roundToTenth(interval.splitSec + splitOffsetSec),
  });
  return {
    ...interval,
    workSec: durationSec,
    workM: distanceM,
    splitSec,
    rateSpm: interval.rateSpm + rateOffsetSpm,
  };
}
