import {
  countDaysBetween,
  formatDistanceParts,
  formatDuration,
  formatNumber,
  formatPieceKey,
  formatShortDuration,
  roundTotalMetres,
  SECONDS_PER_MINUTE,
} from '@bowball/domain';
import { formatCount, formatDate, joinDetails } from '#shared/utils';

/** The `{ value, unit }` of an `amount` that has the unit of the goal's target. A time has no unit. */
export function formatGoalValueParts({ kind, volumeUnit }, amount, distanceUnit) {
  if (kind === 'distancePb') return { value: formatDuration(amount) };
  if (kind === 'timePb') return formatDistanceParts(amount, distanceUnit);
  return volumeUnit === 'minutes'
    ? { value: formatNumber(amount), unit: 'min' }
    : formatDistanceParts(roundTotalMetres(amount, distanceUnit), distanceUnit);
}

export function formatGoalValue(goal, amount, distanceUnit) {
  const { value, unit } = formatGoalValueParts(goal, amount, distanceUnit);
  return unit ? `${value} ${unit}` : value;
}

/** The goal in words. In metres, this is the stored title of a goal that the rower did not name. */
export function describeGoal(goal, distanceUnit = 'm') {
  const target = formatGoalValue(goal, goal.targetValue, distanceUnit);
  if (goal.kind === 'weeklyVolume') return `${target} a week`;
  const piece = formatPieceKey(goal.pieceKey, distanceUnit);
  return goal.kind === 'timePb'
    ? `${target} in ${piece}`
    : `${piece} in ${formatShortDuration(goal.targetValue)}`;
}

export function hasCustomTitle(goal) {
  return goal.title !== describeGoal(goal);
}

export function describeGoalStatus(goal, progress, { today, distanceUnit }) {
  if (progress.achievedOn) {
    return goal.kind === 'weeklyVolume'
      ? 'Achieved this week'
      : `Achieved on ${formatDate(progress.achievedOn)}`;
  }
  return joinDetails(
    describeRemainingValue(goal, progress.remainingValue, distanceUnit),
    goal.deadline && describeDeadline(goal.deadline, today),
  );
}

function describeRemainingValue(goal, remainingValue, distanceUnit) {
  if (remainingValue === null)
    return `Log ${formatPieceKey(goal.pieceKey, distanceUnit)} on the erg to start`;
  const isSeconds = goal.kind === 'distancePb' && remainingValue < SECONDS_PER_MINUTE;
  const amount = isSeconds
    ? `${remainingValue.toFixed(1)} s`
    : formatGoalValue(goal, remainingValue, distanceUnit);
  return goal.kind === 'weeklyVolume' ? `${amount} to go this week` : `${amount} to go`;
}

function describeDeadline(deadline, today) {
  const dayCount = countDaysBetween(today, deadline);
  if (dayCount < 0) return `was due ${formatDate(deadline)}`;
  return dayCount === 0 ? 'due today' : `${formatCount(dayCount, 'day')} left`;
}
