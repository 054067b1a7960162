import {
  filterSessionsByWeek,
  formatDistanceParts,
  getWeekStart,
  roundTotalMetres,
  sumVolume,
} from '@bowball/domain';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Card, Figure } from '#shared/components';
import { useToday } from '#shared/hooks';
import { selectDistanceUnit } from '#shared/state';
import { layout } from '#shared/theme';
import { formatCount, joinDetails } from '#shared/utils';

export function WeekSummaryCard({ sessions }) {
  const weekStart = getWeekStart(useToday());
  const distanceUnit = useSelector(selectDistanceUnit);
  const volume = useMemo(() => sumVolume(filterSessionsByWeek(sessions, weekStart)), [sessions, weekStart]);
  return (
    <Card accessible testID="week-summary">
      <AppText variant="footnote">
        {joinDetails('This week', formatCount(volume.sessionCount, 'session'))}
      </AppText>
      <View style={[layout.wrap, styles.figures]}>
        <Figure {...formatDistanceParts(roundTotalMetres(volume.metres, distanceUnit), distanceUnit)} />
        <Figure value={volume.minutes} unit="min" />
        <Figure value={Math.round(volume.load)} unit="load" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'space-between' },
});
