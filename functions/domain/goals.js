import { getWeekStart } from './calendar.js';
import { roundToTenth } from './duration.js';
import { parsePieceKey } from './pieces.js';
import { compareSessions } from './sessions.js';
import { RACE_DISTANCE_M } from './targets.js';
import { filterSessionsByWeek, sumVolume } from './volume.js';

/**
 * A goal's `{ startValue, currentValue, remainingValue, fraction, achievedOn }`. Values have the unit
 * of `goal.targetValue` and are null while the goal's piece has no result. `fraction` is 0 to 1.
 */
export function computeGoalProgress(goal, { sessions, bests, baseline2kSec, today }) {
  return goal.kind === 'weeklyVolume'
    ? computeVolumeProgress(goal, filterSessionsByWeek(sessions, getWeekStart(today)))
    : computePieceProgress(goal, bests.attemptsByKey[goal.pieceKey] ?? [], baseline2kSec);
}

function computeVolumeProgress(goal, weekSessions) {
  const orderedSessions = [...weekSessions].sort(compareSessions);
  const achievingSession = orderedSessions.find(
    (_, index) => sumVolume(orderedSessions.slice(0, index + 1))[goal.volumeUnit] >= goal.targetValue,
  );
  return {
    ...measureProgress(goal, 0, sumVolume(weekSessions)[goal.volumeUnit]),
    achievedOn: achievingSession?.localDate ?? null,
  };
}

// Progress starts at the best before the goal was set. Measured from zero, a 7:20 would already
// be 95% of a 7:00, and months of training would barely move the bar.
function computePieceProgress(goal, attempts, baseline2kSec) {
  const valueField = goal.kind === 'distancePb' ? 'durationSec' : 'distanceM';
  const results = attempts
    .filter((attempt) => attempt.isPb)
    .map((attempt) => ({ value: attempt[valueField], date: attempt.session.localDate }));
  const baselineValue = getBaselineValue(goal, baseline2kSec);

  const currentValue = results.at(-1)?.value ?? baselineValue;
  if (!currentValue) {
    return { startValue: null, currentValue: null, remainingValue: null, fraction: 0, achievedOn: null };
  }
  const earlierResult = results.findLast(({ date }) => date < goal.createdOn);
  const startValue = earlierResult?.value ?? baselineValue ?? results[0].value;
  const achievingResult = results.find(({ value }) => computeRemainingValue(goal, value) === 0);
  return { ...measureProgress(goal, startValue, currentValue), achievedOn: achievingResult?.date ?? null };
}

// The baseline is not a logged result, so it can start a 2k goal but never achieve one.
function getBaselineValue({ pieceKey, targetValue }, baseline2kSec) {
  const isRaceDistance = parsePieceKey(pieceKey).distanceM === RACE_DISTANCE_M;
  return isRaceDistance && baseline2kSec > targetValue ? baseline2kSec : null;
}

function measureProgress(goal, startValue, currentValue) {
  const remainingValue = computeRemainingValue(goal, currentValue);
  const totalValue = Math.max(computeRemainingValue(goal, startValue), remainingValue);
  const fraction = remainingValue === 0 ? 1 : 1 - remainingValue / totalValue;
  return { startValue, currentValue, remainingValue, fraction };
}

function computeRemainingValue({ kind, targetValue }, value) {
  return Math.max(0, roundToTenth(kind === 'distancePb' ? value - targetValue : targetValue - value));
}
