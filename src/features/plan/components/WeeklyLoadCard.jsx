import { BarChart, ChartCard } from '#shared/components';
import { colors } from '#shared/theme';
import { formatDate } from '#shared/utils';
import { describeLoad, toLoadBar } from '../utils/loadChart.js';

const CHART_HEIGHT = 100;

export function WeeklyLoadCard({ weeks }) {
  const bars = weeks.map((week, index) => ({
    ...toLoadBar(week),
    label: formatDate(week.weekStart, 'd MMM'),
    plannedColor: colors.supportingText,
    isCurrent: index === 0,
  }));
  const description = weeks
    .map((week, index) => `Week of ${bars[index].label}: ${describeLoad(week)}`)
    .join('. ');

  return (
    <ChartCard title="Training load" summary="Minutes × effort. Bars fill as you log.">
      <BarChart bars={bars} description={`Load by week. ${description}`} height={CHART_HEIGHT} />
    </ChartCard>
  );
}
