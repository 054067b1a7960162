import { useFormState } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatShortDuration } from '@bowball/domain';
import { AppText, DurationField, Icon, NumberField, Touchable } from '#shared/components';
import { colors, layout, sizes, spacing } from '#shared/theme';
import { useWorkAutofill } from '../../hooks/useWorkAutofill.js';
import { describeMismatch } from '../../utils/mismatch.js';

// Each width fits the column's usual value, such as "20:00.0", at the default text size.
const COLUMNS = {
  workSec: { label: 'Time', width: 82 },
  workM: { label: 'Metres', width: 64 },
  splitSec: { label: 'Split', width: 73 },
  rateSpm: { label: 'Rate', width: sizes.touchTarget },
  restSec: { label: 'Rest', width: 63 },
};

export function IntervalFields({ index, hasRest, isRowing, getFieldProps, onRemove }) {
  const { fontScale } = useWindowDimensions();
  const path = `intervals.${index}`;
  const { errors } = useFormState({ name: path });
  const { work, handleEdit } = useWorkAutofill({
    durationSec: `${path}.workSec`,
    distanceM: `${path}.workM`,
    splitSec: `${path}.splitSec`,
  });
  const title = `${hasRest ? 'Interval' : 'Split'} ${index + 1}`;
  const mismatch = isRowing && describeMismatch(work);

  function getColumnProps(column) {
    const { label, width } = COLUMNS[column];
    return {
      ...getFieldProps(`${path}.${column}`),
      label,
      'aria-label': `${title} ${label.toLowerCase()}`,
      isCompact: true,
      style: [styles.column, { flexBasis: width * fontScale }],
    };
  }

  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <AppText variant="label" style={layout.fill}>
          {title}
        </AppText>
        <Touchable
          aria-label={`Remove ${title.toLowerCase()}`}
          onPress={onRemove}
          style={[layout.centered, styles.remove]}
        >
          <Icon name="close" size={sizes.smallIcon} color={colors.supportingText} />
        </Touchable>
      </View>
      <View style={[layout.wrap, styles.columns]}>
        <DurationField {...getColumnProps('workSec')} onEdit={() => handleEdit('durationSec')} />
        <NumberField
          {...getColumnProps('workM')}
          inputMode="numeric"
          onEdit={() => handleEdit('distanceM')}
        />
        {isRowing && <DurationField {...getColumnProps('splitSec')} onEdit={() => handleEdit('splitSec')} />}
        {isRowing && <NumberField {...getColumnProps('rateSpm')} inputMode="numeric" />}
        {hasRest && (
          <DurationField
            {...getColumnProps('restSec')}
            placeholder="m:ss"
            formatValue={formatShortDuration}
          />
        )}
      </View>
      {Object.entries(errors.intervals?.[index] ?? {}).map(([column, error]) => (
        <AppText key={column} role="alert" variant="footnote" color={colors.error}>
          {error.message}
        </AppText>
      ))}
      {mismatch ? (
        <AppText variant="footnote" color={colors.warning}>
          {mismatch}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  remove: { marginVertical: -(spacing.sm + spacing.xs) },
  columns: { columnGap: spacing.xs },
  column: { flexGrow: 1, gap: spacing.xs },
});
