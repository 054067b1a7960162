import { estimatePlannedMin, parseOutline, parsePlannedOutline } from '@bowball/domain';
import { useFormContext, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { TextField } from '#shared/components';
import { selectDistanceUnit } from '#shared/state';
import { describeOutline } from '../utils/planFormat.js';

/** The interval outline, with its interpretation below. It fills the planned minutes. */
export function OutlineField() {
  const { formState, getFieldState, getValues, setValue } = useFormContext();
  const distanceUnit = useSelector(selectDistanceUnit);
  const [intervalOutline, title, type] = useWatch({ name: ['intervalOutline', 'title', 'type'] });

  function fillPlannedMinutes() {
    if (getFieldState('plannedMin').isTouched) return;
    const outline = parseOutline(getValues('intervalOutline'), type);
    const minutesText = outline ? String(estimatePlannedMin(outline)) : formState.defaultValues.plannedMin;
    setValue('plannedMin', minutesText, { shouldValidate: minutesText !== '' });
  }

  return (
    <TextField
      name="intervalOutline"
      label="Interval outline"
      placeholder="Optional"
      hint={getHint({ intervalOutline, title, type }, distanceUnit)}
      autoCapitalize="none"
      autoCorrect={false}
      onEdit={fillPlannedMinutes}
    />
  );
}

function getHint(values, distanceUnit) {
  const isBlank = values.intervalOutline.trim() === '';
  const outline = parsePlannedOutline(values);
  if (outline) return `${isBlank ? 'Title read' : 'Read'} as ${describeOutline(outline, distanceUnit)}`;
  return isBlank
    ? "As you would write it: 8x500m/3:30r, 3x20'/2'r, 30r20 or 6k"
    : 'Kept as written. It will not fill in any intervals.';
}
