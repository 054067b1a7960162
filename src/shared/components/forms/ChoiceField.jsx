import { useController } from 'react-hook-form';
import { SegmentedControl } from '../SegmentedControl.jsx';
import { FieldFrame } from './FieldFrame.jsx';

/** A single choice bound to the form value `name`. `Control` is `SegmentedControl` or `ChipGroup`. */
export function ChoiceField({
  name,
  label,
  options,
  Control = SegmentedControl,
  isUncertain,
  ...frameProps
}) {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame
      label={label}
      error={fieldState.error?.message}
      isUncertain={isUncertain && !fieldState.isDirty}
      {...frameProps}
    >
      <Control label={label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
