import { formatDuration, isRowingType, sumIntervalWork } from '@bowball/domain';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText, DurationField, NumberField } from '#shared/components';
import { layout, spacing } from '#shared/theme';
import { formatDistanceValue } from '#shared/utils';
import { useParsedIntervals } from '../../hooks/useParsedIntervals.js';
import { useWorkAutofill } from '../../hooks/useWorkAutofill.js';
import { SplitNotice } from './SplitNotice.jsx';

const WORK_FIELD_NAMES = { durationSec: 'durationSec', distanceM: 'distanceM', splitSec: 'avgSplitSec' };

export function SummaryFields({ getFieldProps, distanceUnit }) {
  const type = useWatch({ name: 'type' });
  const { work, handleEdit, recomputeField } = useWorkAutofill(WORK_FIELD_NAMES, {
    durationUnit: 'minutes',
    distanceUnit,
  });
  const rowTotals = sumIntervalWork(useParsedIntervals());
  const isRowing = isRowingType(type);

  return (
    <View style={styles.fields}>
      <View style={layout.columns}>
        <DurationField
          {...getFieldProps('durationSec')}
          {...(rowTotals.durationSec && { placeholder: formatDuration(rowTotals.durationSec) })}
          label="Time"
          bareUnit="minutes"
          onEdit={() => handleEdit('durationSec')}
          style={layout.fill}
        />
        <NumberField
          {...getFieldProps('distanceM')}
          {...(rowTotals.distanceM && {
            placeholder: formatDistanceValue(rowTotals.distanceM, distanceUnit),
          })}
          label={`Distance (${distanceUnit})`}
          onEdit={() => handleEdit('distanceM')}
          style={layout.fill}
        />
      </View>
      {isRowing && (
        <View style={layout.columns}>
          <DurationField
            {...getFieldProps('avgSplitSec')}
            label="Split /500 m"
            onEdit={() => handleEdit('splitSec')}
            style={layout.fill}
          />
          <NumberField
            {...getFieldProps('avgRateSpm')}
            label="Rate (spm)"
            inputMode="numeric"
            style={layout.fill}
          />
        </View>
      )}
      {isRowing && <SplitNotice work={work} distanceUnit={distanceUnit} onRecompute={recomputeField} />}
      <AppText variant="footnote">
        Type 7.20.0 for 7:20.0, or 45 for 45 minutes.
        {isRowing && ' Any two of time, distance and split fill in the third.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
