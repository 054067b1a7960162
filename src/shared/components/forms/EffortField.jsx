import { getEffortBand, RANGES } from '@bowball/domain';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { EFFORT_LABELS } from '#shared/copy';
import { effortColors, layout } from '#shared/theme';
import { joinDetails } from '#shared/utils';
import { Chip } from '../Chip.jsx';
import { FieldFrame } from './FieldFrame.jsx';

const RPE_VALUES = Array.from({ length: RANGES.rpe.max }, (_, index) => index + 1);

/** An RPE from 1 to 10, bound to the form value `name`. `onEdit()` runs after each choice. */
export function EffortField({ name, label = 'Effort', hint = '1–4 easy, 5–7 moderate, 8–10 hard', onEdit }) {
  const { field, fieldState } = useController({ name });
  const selectedBandLabel = field.value && EFFORT_LABELS[getEffortBand(field.value)];

  function selectRpe(rpe) {
    field.onChange(rpe);
    onEdit?.();
  }

  return (
    <FieldFrame label={joinDetails(label, selectedBandLabel)} hint={hint} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {RPE_VALUES.map((rpe) => (
          <Chip
            key={rpe}
            label={String(rpe)}
            aria-label={`Effort ${rpe}, ${EFFORT_LABELS[getEffortBand(rpe)]}`}
            color={effortColors[getEffortBand(rpe)]}
            isSelected={rpe === field.value}
            onPress={() => selectRpe(rpe)}
            style={styles.option}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Five to a row at every phone width.
  option: { flexBasis: '17%', flexGrow: 1, paddingHorizontal: 0 },
});
