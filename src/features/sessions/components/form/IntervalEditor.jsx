import { isRowingType, LIMITS } from '@bowball/domain';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AddButton, AppText, ChoiceField, NumberField } from '#shared/components';
import { colors, spacing } from '#shared/theme';
import { createNextIntervalValues } from '../../utils/formValues.js';
import { IntervalFields } from './IntervalFields.jsx';
import { IntervalTotals } from './IntervalTotals.jsx';

const STRUCTURE_OPTIONS = [
  { value: 'splits', label: 'One piece' },
  { value: 'intervals', label: 'With rest' },
];

const STRUCTURE_HINTS = {
  splits: 'The rows are splits of one continuous piece.',
  intervals: 'The rows are separate pieces. Totals count work only.',
};

export function IntervalEditor({ getFieldProps, distanceUnit }) {
  const { getValues, setValue } = useFormContext();
  const { fields: rows, append, remove } = useFieldArray({ name: 'intervals' });
  const [type, structure] = useWatch({ name: ['type', 'structure'] });
  const hasRest = structure === 'intervals';

  function addRow() {
    if (rows.length === 0) setValue('structure', 'intervals', { shouldDirty: true });
    append(createNextIntervalValues(getValues('intervals').at(-1)), { shouldFocus: false });
  }

  return (
    <View style={styles.editor}>
      {(hasRest || rows.length > 0) && (
        <ChoiceField
          {...getFieldProps('structure')}
          label="Intervals"
          options={STRUCTURE_OPTIONS}
          hint={STRUCTURE_HINTS[structure]}
        />
      )}
      {getFieldProps('intervals').isUncertain && (
        <AppText variant="footnote" color={colors.warning}>
          Check that no row is missing or repeated.
        </AppText>
      )}
      {rows.map((row, index) => (
        <IntervalFields
          key={row.id}
          index={index}
          hasRest={hasRest}
          isRowing={isRowingType(type)}
          getFieldProps={getFieldProps}
          onRemove={() => remove(index)}
        />
      ))}
      {rows.length < LIMITS.intervalsPerSession ? (
        <AddButton label={hasRest || rows.length === 0 ? 'Add interval' : 'Add split'} onPress={addRow} />
      ) : (
        <AppText variant="footnote">{`A session can have at most ${LIMITS.intervalsPerSession} intervals.`}</AppText>
      )}
      <IntervalTotals distanceUnit={distanceUnit} />
      {hasRest && (
        <NumberField
          {...getFieldProps('restM')}
          label="Rest metres"
          hint="Covered during rest, in total. They count towards volume only."
          inputMode="numeric"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.md },
});
