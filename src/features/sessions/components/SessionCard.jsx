import { getEffortBand } from '@bowball/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Card, EffortTag, Figure, Tag } from '#shared/components';
import { useToday } from '#shared/hooks';
import { selectDistanceUnit } from '#shared/state';
import { colors, effortColors, layout, radii, spacing } from '#shared/theme';
import { formatDay, joinDetails } from '#shared/utils';
import { usePbKeys } from '../hooks/usePbKeys.js';
import { listCardFigures } from '../utils/figures.js';
import { formatSessionType, formatWorkout } from '../utils/workout.js';

const MIN_TITLE_WIDTH = 80;

export const SessionCard = memo(function SessionCard({ session }) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const today = useToday();
  const distanceUnit = useSelector(selectDistanceUnit);
  const isPb = usePbKeys(session.id).length > 0;

  return (
    <Card
      testID="session-card"
      edgeColor={effortColors[getEffortBand(session.rpe)]}
      onPress={() => navigation.navigate('Result', { sessionId: session.id })}
    >
      <View style={[layout.wrap, layout.columns]}>
        <View style={{ flexGrow: 1, flexBasis: MIN_TITLE_WIDTH * fontScale }}>
          <AppText variant="strong">{formatWorkout(session, distanceUnit)}</AppText>
          <AppText variant="footnote">
            {joinDetails(formatSessionType(session), formatDay(session.localDate, today))}
          </AppText>
        </View>
        {isPb && <Tag label="PB" color={colors.personalBest} />}
        <EffortTag rpe={session.rpe} />
      </View>
      <View style={[layout.wrap, styles.capsules]}>
        {listCardFigures(session, distanceUnit).map(({ label, value, unit }) => (
          <Figure key={label} value={value} unit={unit} variant="tinyFigure" style={styles.capsule} />
        ))}
      </View>
      {session.notes ? (
        <AppText variant="footnote" numberOfLines={1}>
          {session.notes}
        </AppText>
      ) : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  capsules: { gap: spacing.xs },
  capsule: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.field,
    borderRadius: radii.panel,
    overflow: 'hidden',
  },
});
