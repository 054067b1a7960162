// Result screens in the manner of apps and monitors that rowers use, as blocks for drawScreenshot.
import { formatDuration, formatShortDuration } from '@bowball/domain';
import { format, parseISO } from 'date-fns';
import { formatIntensity } from './monitorText.js';
import { sumField } from './workouts.js';

const formatMetres = (metres) => metres.toLocaleString('en-US');
const formatRoundedTime = (seconds) => formatShortDuration(Math.round(seconds));
const formatDate = ({ date }, pattern) => format(parseISO(date), pattern);
const getBestSplit = ({ intervals }) => Math.min(...intervals.map(({ splitSec }) => splitSec)) - 6;

const CELL_FORMATTERS = {
  number: ({ number }) => String(number),
  time: ({ workSec }) => formatDuration(workSec),
  distance: ({ workM }) => formatMetres(workM),
  pace: ({ splitSec }) => formatDuration(splitSec),
  watts: ({ splitSec }) => formatIntensity(splitSec, 'watts'),
  calories: ({ splitSec }) => formatIntensity(splitSec, 'calories'),
  rate: ({ rateSpm }) => String(rateSpm),
};

/**
 * `headings` maps each column's key in CELL_FORMATTERS to its heading, in order. `totalRow` is "first" or
 * "last"; `cumulativeField` is "workSec" or "workM".
 */
export function createSplitsTable(workout, headings, { totalRow, cumulativeField, align } = {}) {
  const rows = workout.intervals.map((interval, index, intervals) => ({
    ...interval,
    number: index + 1,
    ...(cumulativeField && { [cumulativeField]: sumField(intervals.slice(0, index + 1), cumulativeField) }),
  }));
  const { durationSec: workSec, distanceM: workM, avgSplitSec: splitSec, avgRateSpm: rateSpm } = workout;
  const total = { number: 'Total', workSec, workM, splitSec, rateSpm };
  if (totalRow === 'first') rows.unshift(total);
  if (totalRow === 'last') rows.push(total);
  const formatRow = (row) => Object.keys(headings).map((column) => CELL_FORMATTERS[column](row));
  return { table: [Object.values(headings), ...rows.map(formatRow)], align };
}

function getCumulativeField({ kind }) {
  return { time: 'workSec', distance: 'workM' }[kind];
}

export const APP_SCREENS = {
  ergData: (workout) => [
    { heading: workout.title },
    { lines: [`RowErg  ${formatDate(workout, 'd MMM yyyy')} 06:45`] },
    {
      columnCount: 3,
      grid: [
        ['Time', formatDuration(workout.durationSec)],
        ['Meters', formatMetres(workout.distanceM)],
        ['Avg. Pace', formatDuration(workout.avgSplitSec)],
        ['Stroke Rate', String(workout.avgRateSpm)],
        ['Drag Factor', '124'],
        ['Calories', '58'],
      ],
    },
    createSplitsTable(
      workout,
      { time: 'Time', distance: 'Meters', pace: '/500m', watts: 'Watts', rate: 'S/M' },
      { totalRow: 'first', cumulativeField: getCumulativeField(workout), align: 'right' },
    ),
  ],
  logbook: (workout) => [
    { heading: 'Workout' },
    {
      grid: [
        ['METERS', formatMetres(workout.distanceM)],
        ['TIME', formatDuration(workout.durationSec)],
        ['PACE', formatDuration(workout.avgSplitSec)],
        ['CALORIES', '412'],
      ],
    },
    {
      list: [
        ['Average Watts', formatIntensity(workout.avgSplitSec, 'watts')],
        ['Stroke Rate', String(workout.avgRateSpm)],
        ['Stroke Count', '634'],
      ],
    },
    { lines: [`${formatDate(workout, 'MMMM dd, yyyy')} 18:12:00`] },
    createSplitsTable(
      workout,
      { time: 'Time', distance: 'Meters', pace: 'Pace', watts: 'Watts', calories: 'Cal/Hr', rate: 'S/M' },
      { totalRow: 'first', cumulativeField: getCumulativeField(workout), align: 'left' },
    ),
  ],
  strava: (workout) => [
    { lines: [`${formatDate(workout, 'MMMM d, yyyy')} at 6:45 AM`] },
    { heading: 'Morning Row' },
    {
      isLabelAbove: true,
      grid: [
        ['Distance', `${formatMetres(workout.distanceM)} m`],
        ['Avg Split', `${formatRoundedTime(workout.avgSplitSec)} /500m`],
        ['Moving Time', formatRoundedTime(workout.durationSec)],
        ['Elevation Gain', '12 m'],
        ['Elapsed Time', formatRoundedTime(workout.durationSec + 312)],
        ['Avg Stroke Rate', `${workout.avgRateSpm} spm`],
      ],
    },
    { lines: ['14 gave kudos', '2 comments'] },
  ],
  garmin: (workout) => [
    { heading: 'Indoor Rowing' },
    {
      list: [
        ['Best Pace', `${formatDuration(getBestSplit(workout))} /500m`],
        ['Avg Pace', `${formatDuration(workout.avgSplitSec)} /500m`],
        ['Total Time', formatDuration(workout.durationSec)],
        ['Distance', `${formatMetres(workout.distanceM)} m`],
        ['Max Stroke Rate', `${workout.avgRateSpm + 7} spm`],
        ['Avg Stroke Rate', `${workout.avgRateSpm} spm`],
        ['Avg Distance/Stroke', '9.84 m'],
      ],
    },
    createSplitsTable(
      workout,
      { number: 'Lap', time: 'Time', distance: 'Distance', pace: 'Avg Pace', rate: 'SPM' },
      { totalRow: 'last' },
    ),
  ],
};
