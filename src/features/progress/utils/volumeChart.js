import { formatNumber, METRES_PER_KILOMETRE } from '@bowball/domain';
import { formatDate, joinDetails } from '#shared/utils';
import { formatGoalValue } from './goalFormat.js';

// A date is wider than a bar, so only the middle bar of every three has one.
const BARS_PER_DATE_LABEL = 3;
const AVERAGE_SIGNIFICANT_DIGITS = 3;

/** The `bars`, one-line `summary` and spoken `description` of `weeks` in metres or minutes. */
export function buildVolumeChart(weeks, { volumeUnit, distanceUnit }) {
  const values = weeks.map((week) => week[volumeUnit]);
  const formatValue = (value) => formatGoalValue({ volumeUnit }, value, distanceUnit);
  const peakIndex = values.lastIndexOf(Math.max(...values));
  const average = computeAverage(values);

  return {
    bars: values.map((value, index) => ({
      value,
      label: index % BARS_PER_DATE_LABEL === 1 ? formatDate(weeks[index].weekStart, 'd MMM') : undefined,
      valueLabel: index === peakIndex && value > 0 ? abbreviateValue(value, volumeUnit) : undefined,
      isCurrent: index === values.length - 1,
    })),
    summary: joinDetails(
      `${formatValue(values.at(-1))} this week`,
      average && `average ${formatValue(average)}`,
    ),
    description: weeks
      .map((week) => `Week of ${formatDate(week.weekStart, 'd MMMM')}: ${formatValue(week[volumeUnit])}`)
      .join('. '),
  };
}

// The unfinished current week and the weeks before the first session would understate the average.
function computeAverage(values) {
  const completedValues = values.slice(values.findIndex(Boolean), -1);
  if (completedValues.length === 0) return null;
  const average = completedValues.reduce((total, value) => total + value) / completedValues.length;
  return Math.round(Number(average.toPrecision(AVERAGE_SIGNIFICANT_DIGITS)));
}

function abbreviateValue(value, volumeUnit) {
  const isKilometres = volumeUnit === 'metres' && value >= METRES_PER_KILOMETRE;
  return isKilometres ? `${Math.round(value / METRES_PER_KILOMETRE)}k` : formatNumber(value);
}
