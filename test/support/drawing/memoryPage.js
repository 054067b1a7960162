import { format, parseISO } from 'date-fns';
import {
  formatIntensity,
  formatMonitorTime,
  formatWholeSeconds,
  getIntensityLabel,
  getRateLabel,
} from './monitorText.js';
import { sumField } from './workouts.js';

const LINES_PER_PAGE = 8;
const CUMULATIVE_FIELDS = { distance: 'workM', abandoned: 'workM', time: 'workSec' };

function getRow({ kind, intervals }, index) {
  const cumulativeField = CUMULATIVE_FIELDS[kind];
  return {
    ...intervals[index],
    restM: kind === 'variableIntervals' ? intervals[index].restM : null,
    cumulative: cumulativeField ? sumField(intervals.slice(0, index + 1), cumulativeField) : null,
  };
}

/** Lists the table's lines. A work line has an `index`; a rest line has `restM`, and `restSec` if variable. */
function listLines({ kind, intervals }) {
  if (kind === 'variableIntervals') {
    return intervals.flatMap(({ restSec, restM }, index) => [{ index }, { restSec, restM }]);
  }
  const workLines = intervals.map((_, index) => ({ index }));
  return kind === 'fixedIntervals' ? [...workLines, { restM: sumField(intervals, 'restM') }] : workLines;
}

function listVisibleLines(workout, firstRowIndex) {
  const lines = listLines(workout);
  const start = lines.findIndex(({ index }) => index === firstRowIndex);
  return lines.slice(start, start + LINES_PER_PAGE);
}

function formatRestLine({ restSec, restM }) {
  return restSec === undefined
    ? { distance: `r${restM}` }
    : { time: `r${formatWholeSeconds(restSec)}`, distance: restM };
}

function formatWorkLine(workout, index, unit) {
  const { workSec, workM, splitSec, rateSpm, heartRateBpm, cumulative } = getRow(workout, index);
  const cumulativeField = CUMULATIVE_FIELDS[workout.kind];
  return {
    time: formatMonitorTime(cumulativeField === 'workSec' ? cumulative : workSec),
    distance: cumulativeField === 'workM' ? cumulative : workM,
    pace: formatIntensity(splitSec, unit),
    rate: rateSpm,
    heartRate: heartRateBpm,
  };
}

/** Returns the text of the memory screen in `unit`, scrolled so that `firstRowIndex` is the top row. */
export function getMemoryPage(workout, { unit = 'pace', firstRowIndex = 0 } = {}) {
  const { machine, durationSec, intervals } = workout;
  const totalSec = durationSec + sumField(intervals, 'restSec');
  return {
    title: workout.title,
    date: format(parseISO(workout.date), 'MMM dd yyyy'),
    totalTime: workout.structure === 'intervals' ? formatMonitorTime(totalSec) : null,
    headings: {
      time: 'time',
      distance: 'meter',
      pace: getIntensityLabel(machine, unit),
      rate: getRateLabel(machine),
    },
    summary: {
      time: formatMonitorTime(durationSec),
      distance: workout.distanceM,
      pace: formatIntensity(workout.avgSplitSec, unit),
      rate: workout.avgRateSpm,
      heartRate: workout.heartRateBpm,
    },
    rows: listVisibleLines(workout, firstRowIndex).map((line) =>
      'index' in line ? formatWorkLine(workout, line.index, unit) : formatRestLine(line),
    ),
  };
}

function toParsed(workout, lines) {
  const { kind, intervals, ...summary } = workout;
  const restLines = lines.filter((line) => 'restM' in line);
  return {
    ...summary,
    restM: restLines.length > 0 ? sumField(restLines, 'restM') : null,
    intervalCount: kind.endsWith('Intervals') ? intervals.length : null,
    intervals: lines.filter((line) => 'index' in line).map(({ index }) => getRow(workout, index)),
  };
}

/** Returns the `parsed` of one memory page. `intervalCount` is set only where the title states it. */
export function getExpectedPage(workout, { firstRowIndex = 0 } = {}) {
  return toParsed(workout, listVisibleLines(workout, firstRowIndex));
}

/** Returns the `parsed` of all the memory pages of `workout` together. */
export function getExpectedWorkout(workout) {
  return toParsed(workout, listLines(workout));
}

/** Returns the `firstRowIndex` of each page that paging down shows; the last page overlaps the one before. */
export function listPageStarts(workout) {
  const lines = listLines(workout);
  const lastStart = Math.max(0, lines.length - LINES_PER_PAGE);
  return Array.from(
    { length: Math.ceil(lines.length / LINES_PER_PAGE) },
    (_, pageIndex) => lines[Math.min(pageIndex * LINES_PER_PAGE, lastStart)].index,
  );
}
