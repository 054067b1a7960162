import { completeWork, formatDuration, getResultField, parsePieceKey } from '@bowball/domain';
import { useWatch } from 'react-hook-form';
import { DurationField, NumberField } from '#shared/components';
import { createGoalFormSchema, getTargetName } from '../utils/goalForm.js';

export function GoalTargetField({ distanceUnit }) {
  const values = useWatch({ name: 'goal' });
  const targetName = getTargetName(values.kind, values.subjects[values.kind]);
  const fieldProps = { name: `goal.targets.${targetName}`, hint: getHint(values, distanceUnit) };

  if (targetName === 'distancePb')
    return <DurationField label="Target time" bareUnit="minutes" {...fieldProps} />;
  const label = targetName === 'minutes' ? 'Target minutes' : `Target distance (${distanceUnit})`;
  return <NumberField key={targetName} label={label} {...fieldProps} />;
}

function getHint(values, distanceUnit) {
  if (values.kind === 'weeklyVolume') return 'Every session counts, Monday to Sunday';
  const { data: goal } = createGoalFormSchema({ distanceUnit }).safeParse(values);
  if (!goal) return 'The result that you want to row';

  const work = { ...parsePieceKey(goal.pieceKey), [getResultField(goal.pieceKey)]: goal.targetValue };
  return `That is ${formatDuration(completeWork(work).splitSec)} per 500 m`;
}
