import { getEffortBand } from '@bowball/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card, Icon, Touchable } from '#shared/components';
import { colors, effortColors, spacing, surfaces } from '#shared/theme';
import { selectUnplannedSessions } from '../selectors.js';
import { PlanItemSheet } from './PlanItemSheet.jsx';
import { PlanItemSummary } from './PlanItemSummary.jsx';
import { SessionLinkOffer } from './SessionLinkOffer.jsx';

/** A planned session in the colour of its effort. Pressing it opens its actions. */
export function PlanItemCard({ item, today, dateLabel }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unplannedSessions = useSelector((state) => selectUnplannedSessions(state, today));
  const { date, type, plannedRpe } = item.plannedSession;
  const isOpen = item.status === 'planned';
  const linkableSessions = isOpen
    ? unplannedSessions.filter((session) => session.localDate === date && session.type === type)
    : [];
  const isMissed = isOpen && date < today && linkableSessions.length === 0;
  const isPending = isOpen && !isMissed;
  const effortColor = effortColors[getEffortBand(plannedRpe)];

  return (
    <>
      <Card tintColor={isPending && effortColor} style={styles.card}>
        <Touchable testID="plan-item" onPress={() => setIsSheetOpen(true)} style={styles.row}>
          <View style={[surfaces.disc, { backgroundColor: isPending ? effortColor : colors.selected }]}>
            <Icon
              name={item.loggedSession ? 'check' : type}
              color={isPending ? colors.inverseText : effortColor}
            />
          </View>
          <PlanItemSummary item={item} status={isMissed ? 'missed' : item.status} dateLabel={dateLabel} />
        </Touchable>
        {linkableSessions.map((session) => (
          <SessionLinkOffer key={session.id} session={session} plannedSession={item.plannedSession} />
        ))}
      </Card>
      {isSheetOpen && <PlanItemSheet item={item} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + spacing.xs, padding: spacing.md },
});
