import { countDaysBetween, formatPieceResult, getResultField } from '@bowball/domain';
import { ChartCard, LineChart } from '#shared/components';
import { colors } from '#shared/theme';
import { formatCount, formatDate, joinDetails } from '#shared/utils';

const CHART_HEIGHT = 170;

/** Every attempt at a piece against its date, with better results higher. */
export function AttemptsChartCard({ attempts, best, pieceKey, distanceUnit }) {
  const resultField = getResultField(pieceKey);
  const firstDate = attempts[0].session.localDate;
  const lastDate = attempts.at(-1).session.localDate;
  // The intervals of a single day would share one x, so they are spread in the order rowed.
  const getX = (attempt, index) =>
    firstDate === lastDate ? index : countDaysBetween(firstDate, attempt.session.localDate);

  function describeAttempt(label, attempt) {
    return `${label} ${formatPieceResult(attempt, pieceKey, distanceUnit)} on ${formatDate(attempt.session.localDate)}`;
  }

  return (
    <ChartCard
      title="Every attempt"
      summary={joinDetails(formatCount(attempts.length, 'attempt'), 'PBs in blue')}
    >
      <LineChart
        points={attempts.map((attempt, index) => ({
          x: getX(attempt, index),
          y: attempt[resultField],
          isHighlighted: attempt.isPb,
        }))}
        formatValue={(value) => formatPieceResult({ [resultField]: value }, pieceKey, distanceUnit)}
        isScatter
        isInverted={resultField === 'durationSec'}
        startLabel={formatDate(firstDate, 'd MMM yy')}
        endLabel={lastDate === firstDate ? undefined : formatDate(lastDate, 'd MMM yy')}
        description={[
          describeAttempt('First', attempts[0]),
          describeAttempt('Best', best),
          describeAttempt('Latest', attempts.at(-1)),
        ].join('. ')}
        color={colors.captionText}
        highlightColor={colors.personalBest}
        height={CHART_HEIGHT}
      />
    </ChartCard>
  );
}
