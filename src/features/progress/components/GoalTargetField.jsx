import {
  completeWork,
  computeGoalProgress,
  formatDuration,
  formatPieceResult,
  getResultField,
  parsePieceKey,
} from '@bowball/domain';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { DurationField, NumberField } from '#shared/components';
import { selectBests } from '#shared/state';
import { createGoalFormSchema, getTargetName } from '../utils/goalForm.js';

export function GoalTargetField({ distanceUnit }) {
  const values = useWatch({ name: 'goal' });
  const bests = useSelector(selectBests);
  const targetName = getTargetName(values.kind, values.subjects[values.kind]);
  const fieldProps = { name: `goal.targets.${targetName}`, hint: getHint(values, bests, distanceUnit) };

  if (targetName === 'distancePb')
    return <DurationField label="Target time" bareUnit="minutes" {...fieldProps} />;
  const label = targetName === 'minutes' ? 'Target minutes' : `Target distance (${distanceUnit})`;
  return <NumberField key={targetName} label={label} {...fieldProps} />;
}

function getHint(values, bests, distanceUnit) {
  if (values.kind === 'weeklyVolume') return 'Every session counts, Monday to Sunday';
  const { data: goal } = createGoalFormSchema({ distanceUnit }).safeParse(values);
  const targetHint = goal ? describeGoalSplit(goal) : 'The result that you want to row';
  const pieceKey = values.subjects[values.kind];
  const best = bests.bestByKey[pieceKey];
  if (!best) return targetHint;

  const bestText = formatPieceResult(best, pieceKey, distanceUnit);
  const isAchieved = goal && computeGoalProgress(goal, { bests }).achievedOn;
  return `${targetHint}. Your best is ${bestText}${isAchieved ? ', which already meets it' : ''}.`;
}

function describeGoalSplit(goal) {
  const work = { ...parsePieceKey(goal.pieceKey), [getResultField(goal.pieceKey)]: goal.targetValue };
  return `That is ${formatDuration(completeWork(work).splitSec)} per 500 m`;
}
