import { isRowingType, LIMITS } from '@bowball/domain';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AddButton, AppText, ChoiceField, NumberField } from '#shared/components';
import { colors, layout, spacing } from '#shared/theme';
import { createNextIntervalValues } from '../../utils/formValues.js';
import { IntervalFields } from './IntervalFields.jsx';
import { IntervalTotals } from './IntervalTotals.jsx';

const STRUCTURE_OPTIONS = [
  {
    value: 'splits',
    label: 'One piece',
    addLabel: 'Add split',
    hint: 'The rows are splits of one continuous piece.',
  },
  {
    value: 'intervals',
    label: 'With rest',
    addLabel: 'Add interval',
    hint: 'The rows are separate pieces. Totals count work only.',
  },
];

const LIMIT_MESSAGE = `A session can have at most ${LIMITS.intervalsPerSession} intervals.`;

export function IntervalEditor({ getFieldProps, distanceUnit }) {
  const { formState, getValues, setValue } = useFormContext();
  const { fields: rows, append, remove } = useFieldArray({ name: 'intervals' });
  const [type, structure] = useWatch({ name: ['type', 'structure'] });
  const hasRest = structure === 'intervals';
  const isStructureChosen = hasRest || rows.length > 0;
  const selectedOption = STRUCTURE_OPTIONS.find((option) => option.value === structure);

  function addRow(rowStructure) {
    setValue('structure', rowStructure, { shouldDirty: true });
    append(createNextIntervalValues(getValues('intervals').at(-1)), { shouldFocus: false });
  }

  function removeRow(index) {
    // Otherwise a row added by mistake would leave a continuous piece marked as intervals, with no PB.
    if (rows.length === 1) setValue('structure', formState.defaultValues.structure, { shouldDirty: true });
    remove(index);
  }

  return (
    <View style={styles.editor}>
      {isStructureChosen && (
        <ChoiceField
          {...getFieldProps('structure')}
          label="Intervals"
          options={STRUCTURE_OPTIONS}
          hint={selectedOption.hint}
        />
      )}
      {rows.map((row, index) => (
        <IntervalFields
          key={row.id}
          index={index}
          hasRest={hasRest}
          isRowing={isRowingType(type)}
          getFieldProps={getFieldProps}
          onRemove={() => removeRow(index)}
        />
      ))}
      {rows.length < LIMITS.intervalsPerSession ? (
        <View style={layout.wrap}>
          {(isStructureChosen ? [selectedOption] : STRUCTURE_OPTIONS).map(({ value, addLabel }) => (
            <View key={value} style={styles.addButton}>
              <AddButton label={addLabel} onPress={() => addRow(value)} />
            </View>
          ))}
        </View>
      ) : (
        <AppText variant="footnote">{LIMIT_MESSAGE}</AppText>
      )}
      {getFieldProps('intervals').isUncertain ? (
        <AppText variant="footnote" color={colors.warning}>
          Check that no row is missing or repeated.
        </AppText>
      ) : (
        <IntervalTotals distanceUnit={distanceUnit} />
      )}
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
  addButton: { flexGrow: 1 },
});
