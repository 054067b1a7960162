import { useWatch } from 'react-hook-form';
import { ChoiceField } from '#shared/components';
import { MACHINE_LABELS, SESSION_TYPE_LABELS } from '#shared/copy';
import { toOptions } from '#shared/utils';

const TYPE_OPTIONS = toOptions(SESSION_TYPE_LABELS);
const MACHINE_OPTIONS = [{ value: null, label: 'None' }, ...toOptions(MACHINE_LABELS)];

export function TypeFields({ getFieldProps }) {
  const type = useWatch({ name: 'type' });
  return (
    <>
      <ChoiceField {...getFieldProps('type')} label="Type" options={TYPE_OPTIONS} />
      {type === 'other' && <ChoiceField name="machine" label="Machine" options={MACHINE_OPTIONS} />}
    </>
  );
}
