import { formatWholeSeconds, SPLIT_DISTANCES_M } from './monitorText.js';

const INTERVAL_DEFAULTS = { restSec: 0, restM: null, rateSpm: null, heartRateBpm: null };

export function sumField(intervals, field) {
  return intervals.reduce((tenths, interval) => tenths + Math.round(interval[field] * 10), 0) / 10;
}

function averageField(intervals, field) {
  const measured = intervals.filter((interval) => interval[field] !== null);
  if (measured.length === 0) return null;
  const weightedSum = measured.reduce((sum, interval) => sum + interval[field] * interval.workSec, 0);
  return Math.round(weightedSum / sumField(measured, 'workSec'));
}

function getPrintedSplit(machine, seconds, metres) {
  return Math.floor((Math.round(seconds * 10) * SPLIT_DISTANCES_M[machine]) / metres) / 10;
}

function formatTitle({ kind, intervalUnit, intervals, durationSec, distanceM }) {
  const [{ workSec, workM, restSec }] = intervals;
  const work = intervalUnit === 'time' ? formatWholeSeconds(workSec) : `${workM}m`;
  const firstInterval = `${work}/${formatWholeSeconds(restSec)}r`;
  if (kind === 'fixedIntervals') return `${intervals.length}x${firstInterval}`;
  if (kind === 'variableIntervals') return `v${firstInterval}...${intervals.length}`;
  return kind === 'distance' ? `${distanceM}m` : formatWholeSeconds(durationSec);
}

/**
 * Completes a workout from its rows, each { workSec, workM, rateSpm?, restSec?, restM?, heartRateBpm? }.
 * `kind` is "distance", "time", "abandoned", "fixedIntervals" or "variableIntervals".
 * `intervalUnit` ("distance" or "time") is what the title of an interval workout names.
 */
export function buildWorkout({
  kind,
  rows,
  machine = 'row',
  date = '2027-01-05',
  intervalUnit = 'distance',
}) {
  const intervals = rows.map((row) => ({
    ...INTERVAL_DEFAULTS,
    ...row,
    splitSec: getPrintedSplit(machine, row.workSec, row.workM),
  }));
  const durationSec = sumField(intervals, 'workSec');
  const distanceM = sumField(intervals, 'workM');
  return {
    kind,
    machine,
    date,
    title: formatTitle({ kind, intervalUnit, intervals, durationSec, distanceM }),
    structure: kind.endsWith('Intervals') ? 'intervals' : 'splits',
    durationSec,
    distanceM,
    avgSplitSec: getPrintedSplit(machine, durationSec, distanceM),
    avgRateSpm: averageField(intervals, 'rateSpm'),
    heartRateBpm: averageField(intervals, 'heartRateBpm'),
    intervals,
  };
}

/** The workout on test/fixtures/sample-monitor.jpg. */
export const SAMPLE_WORKOUT = buildWorkout({
  kind: 'distance',
  date: '2027-01-05',
  rows: [
    { workSec: 108.2, workM: 500, rateSpm: 32 },
    { workSec: 110.6, workM: 500, rateSpm: 29 },
    { workSec: 111.4, workM: 500, rateSpm: 29 },
    { workSec: 109.8, workM: 500, rateSpm: 31 },
  ],
});
