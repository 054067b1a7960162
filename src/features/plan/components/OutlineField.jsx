import { parseOutline, SECONDS_PER_MINUTE, sumIntervalWork } from '@bowball/domain';
import { useFormContext, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { TextField } from '#shared/components';
import { selectDistanceUnit } from '#shared/state';
import { describeOutline } from '../utils/planFormat.js';

/** The interval outline, with its interpretation below. A timed outline fills the planned minutes. */
export function OutlineField() {
  const { formState, getFieldState, getValues, setValue } = useFormContext();
  const distanceUnit = useSelector(selectDistanceUnit);
  const [outlineText, type] = useWatch({ name: ['intervalOutline', 'type'] });

  function fillPlannedMinutes() {
    if (getFieldState('plannedMin').isTouched) return;
    const outline = parseOutline(getValues('intervalOutline'), type);
    const { durationSec } = sumIntervalWork(outline?.intervals ?? []);
    const minutesText = durationSec
      ? String(Math.ceil(durationSec / SECONDS_PER_MINUTE))
      : formState.defaultValues.plannedMin;
    setValue('plannedMin', minutesText, { shouldValidate: minutesText !== '' });
  }

  return (
    <TextField
      name="intervalOutline"
      label="Interval outline"
      placeholder="Optional"
      hint={getHint(outlineText, type, distanceUnit)}
      autoCapitalize="none"
      autoCorrect={false}
      onEdit={fillPlannedMinutes}
    />
  );
}

function getHint(outlineText, type, distanceUnit) {
  if (outlineText.trim() === '') return "As you would write it: 8x500m/3:30r, 3x20'/2'r, 30r20 or 6k";
  const outline = parseOutline(outlineText, type);
  return outline
    ? `Read as ${describeOutline(outline, distanceUnit)}`
    : 'Kept as written. It will not fill in any intervals.';
}
