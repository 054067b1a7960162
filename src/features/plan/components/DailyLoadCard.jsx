import { getEffortBand } from '@bowball/domain';
import { StyleSheet, View } from 'react-native';
import { BarChart, Card, Figure } from '#shared/components';
import { effortColors, layout } from '#shared/theme';
import { formatDate } from '#shared/utils';
import { describeLoad, formatLoad, hasLoad, toLoadBar } from '../utils/loadChart.js';

const CHART_HEIGHT = 96;
const EMPTY_CHART_HEIGHT = 28;

export function DailyLoadCard({ week, today }) {
  const bars = week.days.map((day) => ({
    ...toLoadBar(day),
    label: formatDate(day.date, 'EEEEE'),
    color: effortColors[getEffortBand(day.maxDoneRpe)],
    plannedColor: effortColors[getEffortBand(day.maxPlannedRpe)],
    isCurrent: day.date === today,
  }));
  const description = week.days
    .map((day) => `${formatDate(day.date, 'EEEE')}: ${describeLoad(day)}`)
    .join('. ');

  return (
    <Card testID="week-load">
      <View style={[layout.wrap, styles.totals]}>
        <Figure value={formatLoad(week.plannedLoad)} unit="planned" variant="largeFigure" />
        {week.weekStart <= today && (
          <Figure value={formatLoad(week.doneLoad)} unit="done" variant="largeFigure" />
        )}
      </View>
      <BarChart
        bars={bars}
        description={`Load by day. ${description}`}
        height={hasLoad(week) ? CHART_HEIGHT : EMPTY_CHART_HEIGHT}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { justifyContent: 'space-between' },
});
