import { addDays } from './calendar.js';
import { roundToTenth } from './duration.js';
import { isInRange, RANGES } from './limits.js';
import { listPieces, parsePieceKey } from './pieces.js';
import { convertSplitToWatts, convertWattsToSplit, SPLIT_DISTANCE_M } from './split.js';

export const RACE_DISTANCE_M = 2000;

export const REFERENCE_WINDOW_DAYS = 180;
// Paul's law: the split slows by five seconds each time the distance doubles.
const SPLIT_SEC_PER_DOUBLING = 5;
// Each iteration cuts the error at least eightfold, so this many converge to well under a metre.
const SOLVER_ITERATION_COUNT = 10;
const TRAINING_POWER_PERCENT = { easy: { min: 55, max: 65 }, moderate: { min: 65, max: 85 } };

/**
 * The result that targets come from, as `{ distanceM, durationSec, session }`, or null without one.
 * `session` is null for the baseline 2k.
 */
export function findTargetReference(sessions, { today, baseline2kSec }) {
  const firstDate = addDays(today, -REFERENCE_WINDOW_DAYS);
  const pieces = sessions
    .filter((session) => session.localDate >= firstDate)
    .flatMap(listPieces)
    .filter((piece) => isInRange(piece.splitSec, RANGES.splitSec));
  if (pieces.length > 0)
    return pieces.reduce((best, piece) => (isBetterReference(piece, best) ? piece : best));
  return baseline2kSec ? { distanceM: RACE_DISTANCE_M, durationSec: baseline2kSec, session: null } : null;
}

// Sprints overestimate endurance, so below the race distance the longer piece always wins.
function isBetterReference(piece, other) {
  const extraDistanceM =
    Math.min(piece.distanceM, RACE_DISTANCE_M) - Math.min(other.distanceM, RACE_DISTANCE_M);
  if (extraDistanceM !== 0) return extraDistanceM > 0;
  return predictSplitSec(piece, RACE_DISTANCE_M) < predictSplitSec(other, RACE_DISTANCE_M);
}

function predictSplitSec(reference, distanceM) {
  const referenceSplitSec = (reference.durationSec * SPLIT_DISTANCE_M) / reference.distanceM;
  const splitSec = referenceSplitSec + SPLIT_SEC_PER_DOUBLING * Math.log2(distanceM / reference.distanceM);
  return Math.max(splitSec, RANGES.splitSec.min);
}

// The split depends on the distance and the distance on the split, so iterate to the fixed point.
function predictDistanceM(reference, durationSec) {
  let distanceM = reference.distanceM;
  for (let iteration = 0; iteration < SOLVER_ITERATION_COUNT; iteration++) {
    distanceM = (durationSec * SPLIT_DISTANCE_M) / predictSplitSec(reference, distanceM);
  }
  return distanceM;
}

/** The all-out `{ splitSec, distanceM, durationSec }` that `reference` predicts for a piece. */
export function computeTarget(reference, pieceKey) {
  const piece = parsePieceKey(pieceKey);
  const distanceM = piece.distanceM ?? predictDistanceM(reference, piece.durationSec);
  const splitSec = predictSplitSec(reference, distanceM);
  return {
    splitSec: roundToTenth(splitSec),
    distanceM: Math.round(distanceM),
    durationSec: piece.durationSec ?? roundToTenth((splitSec * distanceM) / SPLIT_DISTANCE_M),
  };
}

/** The 2k split, by which rowers pace hard repeats of a shorter piece. Null for any other piece. */
export function computeRepeatSplitSec(reference, pieceKey) {
  if (computeTarget(reference, pieceKey).distanceM >= RACE_DISTANCE_M) return null;
  return roundToTenth(predictSplitSec(reference, RACE_DISTANCE_M));
}

/** The splits to train at in an effort band, from a percentage of 2k watts. Null for the hard band. */
export function computeTrainingRange(reference, effortBand) {
  const powerPercent = TRAINING_POWER_PERCENT[effortBand];
  if (!powerPercent) return null;
  const wattsPerPercent = convertSplitToWatts(predictSplitSec(reference, RACE_DISTANCE_M)) / 100;
  return {
    powerPercent,
    fastestSplitSec: roundToTenth(convertWattsToSplit(wattsPerPercent * powerPercent.max)),
    slowestSplitSec: roundToTenth(convertWattsToSplit(wattsPerPercent * powerPercent.min)),
  };
}
