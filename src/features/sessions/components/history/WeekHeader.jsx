import { formatDistance, roundTotalMetres, sumVolume } from '@bowball/domain';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '#shared/components';
import { useToday } from '#shared/hooks';
import { selectDistanceUnit } from '#shared/state';
import { layout, spacing } from '#shared/theme';
import { formatWeek, joinDetails } from '#shared/utils';

export function WeekHeader({ weekStart, sessions }) {
  const today = useToday();
  const distanceUnit = useSelector(selectDistanceUnit);
  const { metres, minutes } = sumVolume(sessions);
  const distance = metres && formatDistance(roundTotalMetres(metres, distanceUnit), distanceUnit);
  return (
    <View style={[layout.wrap, styles.header]}>
      <AppText role="heading" variant="caption">
        {formatWeek(weekStart, today)}
      </AppText>
      <AppText variant="chartLabel">{joinDetails(distance, `${minutes} min`)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
