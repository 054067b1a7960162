import { useController } from 'react-hook-form';
import { EffortField } from '#shared/components';

export function SessionEffortField() {
  const { field: estimateFlag } = useController({ name: 'isRpeEstimated' });
  return (
    <EffortField
      name="rpe"
      hint={estimateFlag.value ? 'Estimated from your pace. Choose how it really felt.' : undefined}
      onEdit={() => estimateFlag.onChange(false)}
    />
  );
}
