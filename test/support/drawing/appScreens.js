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

/** Screens with figures but no rowing result. */
export const NON_RESULT_SCREENS = {
  receipt: [
    { heading: 'Boathouse Cafe' },
    { lines: ['12 Mill Row', 'Date 05/01/2027', 'Time 10:42'] },
    { list: Object.entries({ 'Flat white': '3.40', 'Water 500ml': '2.00', Total: '5.40' }) },
  ],
  chat: [{ lines: ['Erg test tomorrow', '2000m', 'What time?', '7:20', 'Aim for 1:50 /500m, rate 30'] }],
  run: [
    { heading: 'Run to the rowing club' },
    { grid: Object.entries({ Distance: '5.00 km', Pace: '5:00 /km', Time: '25:00', Cadence: '172 spm' }) },
  ],
  ride: [{ grid: Object.entries({ Distance: '20.0 km', Time: '50:00', 'Avg Speed': '24.0 km/h' }) }],
  swim: [
    { grid: Object.entries({ Distance: '400 m', Time: '3:56', Pace: '0:59 /100m', 'Stroke Rate': '38' }) },
  ],
  workoutMenu: [{ lines: ['Standard List', '2000m', '5000m', '10000m', '30:00', '500m/1:00r'] }],
  workoutSetup: [
    { heading: 'Intervals: Distance' },
    { list: Object.entries({ Distance: '500m', 'Rest Time': '2:00', PaceBoat: '2:00 /500m' }) },
  ],
  weekTotals: [
    { heading: 'Rowing this week' },
    { grid: Object.entries({ Distance: '42.10 km', Time: '3h 5m' }) },
  ],
  feed: [
    { columnCount: 3, grid: Object.entries({ Distance: '2,000 m', Pace: '1:50 /500m', Time: '7:20' }) },
    { columnCount: 3, grid: Object.entries({ Distance: '6,000 m', Pace: '2:00 /500m', Time: '24:00' }) },
  ],
  history: [
    { heading: 'RowErg history' },
    {
      table: [
        ['Date', 'Distance', 'Time', 'Pace'],
        ['01/05/27', '6,000m', '24:00.0', '2:00.0'],
        ['01/04/27', '2,000m', '8:00.0', '2:00.0'],
        ['01/02/27', '4,000m', '16:00.0', '2:00.0'],
      ],
    },
  ],
};
