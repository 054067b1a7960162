import { formatDuration, getEffortBand, getIntervalWork } from '@bowball/domain';
import { ChartCard, LineChart } from '#shared/components';
import { effortColors } from '#shared/theme';
import { joinDetails } from '#shared/utils';

export function PaceChartCard({ session, rowName }) {
  const points = session.intervals
    .map((interval, index) => ({ x: index + 1, y: getIntervalWork(interval).splitSec }))
    .filter((point) => point.y !== null);
  if (points.length < 2) return null;

  const splits = points.map((point) => point.y);
  const fastestSec = Math.min(...splits);
  const spreadSec = Math.max(...splits) - fastestSec;
  return (
    <ChartCard
      title="Pace"
      summary={joinDetails(`Fastest ${formatDuration(fastestSec)}`, `${spreadSec.toFixed(1)} s spread`)}
    >
      <LineChart
        points={points.map((point) => ({ ...point, isHighlighted: point.y === fastestSec }))}
        isInverted
        color={effortColors[getEffortBand(session.rpe)]}
        formatValue={formatDuration}
        startLabel={`${rowName} ${points[0].x}`}
        endLabel={String(points.at(-1).x)}
        description={`Pace chart. ${points.map(({ x, y }) => `${rowName} ${x}: ${formatDuration(y)}`).join(', ')}`}
      />
    </ChartCard>
  );
}
