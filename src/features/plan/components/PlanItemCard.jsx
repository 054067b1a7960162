import { getEffortBand } from '@bowball/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { TargetSummary } from '#features/targets';
import { AppText, Card, Icon } from '#shared/components';
import { selectDistanceUnit } from '#shared/state';
import { colors, effortColors, layout, spacing, surfaces } from '#shared/theme';
import { joinDetails } from '#shared/utils';
import { describePlannedSession, describeResult, getTargetSubject } from '../utils/planFormat.js';
import { PlanItemSheet } from './PlanItemSheet.jsx';

/** A planned session in the colour of its effort. Pressing it opens its actions. */
export function PlanItemCard({ item, dateLabel }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const distanceUnit = useSelector(selectDistanceUnit);
  const { plannedSession, loggedSession, status } = item;
  const { title, type, plannedRpe, intervalOutline } = plannedSession;
  const isPending = status === 'planned';
  const effortColor = effortColors[getEffortBand(plannedRpe)];
  const targetSubject = isPending && getTargetSubject(plannedSession);

  return (
    <>
      <Card
        testID="plan-item"
        tintColor={isPending && effortColor}
        onPress={() => setIsSheetOpen(true)}
        style={styles.card}
      >
        <View style={[surfaces.disc, { backgroundColor: isPending ? effortColor : colors.selected }]}>
          <Icon name={loggedSession ? 'check' : type} color={isPending ? colors.inverseText : effortColor} />
        </View>
        <View style={layout.fill}>
          <AppText variant="strong" numberOfLines={2} style={status === 'skipped' && styles.skippedTitle}>
            {title}
          </AppText>
          <AppText variant="footnote">
            {joinDetails(dateLabel, describePlannedSession(plannedSession))}
          </AppText>
          {isPending && intervalOutline !== '' && intervalOutline !== title && (
            <AppText variant="footnote" color={colors.text} numberOfLines={2}>
              {intervalOutline}
            </AppText>
          )}
          {targetSubject && <TargetSummary {...targetSubject} />}
          {!isPending && (
            <AppText variant="footnote" color={colors.text}>
              {loggedSession ? `Done · ${describeResult(loggedSession, distanceUnit)}` : 'Skipped'}
            </AppText>
          )}
        </View>
      </Card>
      {isSheetOpen && <PlanItemSheet item={item} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + spacing.xs },
  skippedTitle: { color: colors.supportingText, textDecorationLine: 'line-through' },
});
