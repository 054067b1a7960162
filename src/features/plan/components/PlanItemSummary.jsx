import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { TargetSummary } from '#features/targets';
import { AppText } from '#shared/components';
import { selectDistanceUnit } from '#shared/state';
import { colors, layout } from '#shared/theme';
import { joinDetails } from '#shared/utils';
import { describePlannedSession, describeResult, getTargetSubject } from '../utils/planFormat.js';

const STATUS_LABELS = { done: 'Done', skipped: 'Skipped', missed: 'Missed' };

/** The text of a `PlanItemCard`. `status` is that of `item`, or "missed". */
export function PlanItemSummary({ item, status, dateLabel }) {
  const distanceUnit = useSelector(selectDistanceUnit);
  const { plannedSession, loggedSession } = item;
  const { title, intervalOutline } = plannedSession;
  const isPending = status === 'planned';
  const targetSubject = isPending && getTargetSubject(plannedSession);

  return (
    <View style={layout.fill}>
      <AppText variant="strong" numberOfLines={2} style={status === 'skipped' && styles.skippedTitle}>
        {title}
      </AppText>
      <AppText variant="footnote">{joinDetails(dateLabel, describePlannedSession(plannedSession))}</AppText>
      {isPending && intervalOutline !== '' && intervalOutline !== title && (
        <AppText variant="footnote" color={colors.text} numberOfLines={2}>
          {intervalOutline}
        </AppText>
      )}
      {targetSubject && <TargetSummary {...targetSubject} />}
      {!isPending && (
        <AppText variant="footnote" color={colors.text}>
          {joinDetails(STATUS_LABELS[status], loggedSession && describeResult(loggedSession, distanceUnit))}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  skippedTitle: { color: colors.supportingText, textDecorationLine: 'line-through' },
});
