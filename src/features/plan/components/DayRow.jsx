import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SessionCard } from '#features/sessions';
import { AppText, Icon, Tag, Touchable } from '#shared/components';
import { colors, layout, sizes, spacing } from '#shared/theme';
import { formatDate } from '#shared/utils';
import { PlanItemCard } from './PlanItemCard.jsx';

/** A day's planned and unplanned sessions, under a heading that adds another. */
export function DayRow({ day, today }) {
  const navigation = useNavigation();
  const { date, items, unplannedSessions } = day;
  const isToday = date === today;
  const isRestDay = items.length === 0 && day.doneLoad === 0;

  return (
    <View testID={`plan-day-${date}`}>
      <Touchable
        aria-label={`${formatDate(date, 'EEEE d MMMM')}${isToday ? ', today' : ''}. Add a session`}
        onPress={() => navigation.navigate('PlannedSessionEdit', { date })}
        style={[layout.row, styles.heading]}
      >
        <AppText variant="label" color={isToday ? colors.text : colors.supportingText}>
          {formatDate(date, 'EEE d')}
        </AppText>
        {isToday && <Tag label="Today" color={colors.text} />}
        {isRestDay && <AppText variant="footnote">Rest</AppText>}
        <View style={styles.rule} />
        <Icon name="plus" size={sizes.smallIcon} color={colors.supportingText} />
      </Touchable>
      <View style={layout.stack}>
        {items.map((item) => (
          <PlanItemCard key={item.plannedSession.id} item={item} today={today} />
        ))}
        {unplannedSessions.map((session) => (
          <SessionCard key={session.id} session={session} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs },
  rule: { flex: 1, height: 1, backgroundColor: colors.outline },
});
