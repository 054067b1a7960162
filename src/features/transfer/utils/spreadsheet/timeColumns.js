import { computeSplitSec, isInRange, RANGES } from '@bowball/domain';
import { parseTimeOfDay } from '../cells/dates.js';
import { parseDistanceCell } from '../cells/distances.js';
import { listDurations } from '../cells/durations.js';
import { normalizeCell } from '../cells/text.js';
import { TIME_UNIT_NAME } from './headingNames.js';

const SAMPLE_ROW_COUNT = 20;
// The time of a workout can include rest, so it can give a slower split than the stated one.
const SPLIT_RATIO_RANGE = { min: 0.9, max: 1.25 };

/**
 * The `{ time, startTime }` columns of a rower's own spreadsheet, where a plain "Time" can be the
 * duration or the time of day.
 */
export function assignTimeColumns(columns, rows) {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const hasDurationHeading = columns.time.some(({ name, unit }) => name !== 'time' && unit !== 'seconds');
  const timeOfDayColumn = columns.time.find(
    (column) =>
      column.name === 'time' &&
      column.unit !== 'seconds' &&
      (hasDurationHeading || holdsTimeOfDay(column, columns, sampleRows)),
  );
  const candidates = columns.time.filter((column) => column !== timeOfDayColumn);
  // Only "Minutes" and "Seconds" combine. Any other second column is likely a running total.
  const time = candidates.filter(
    ({ name }, index) => index === 0 || (name === TIME_UNIT_NAME && name === candidates[0].name),
  );
  return { time, startTime: columns.startTime ?? (timeOfDayColumn ? [timeOfDayColumn] : []) };
}

function holdsTimeOfDay(column, { time, distance = [], split = [] }, sampleRows) {
  const isOnlySourceOfDuration = time.length === 1 && split.length === 0;
  if (isOnlySourceOfDuration) return false;

  const samples = sampleRows
    .map(({ cells }) =>
      [column, distance[0], split[0]].map((source) => normalizeCell(cells[source?.index] ?? '')),
    )
    .filter(([timeText, distanceText]) => timeText && distanceText);
  if (!samples.every(([timeText]) => timeText.includes(':') && parseTimeOfDay(timeText))) return false;

  const misfitCount = samples.filter((texts) => !fitsAsDuration(texts, distance[0].unit)).length;
  return misfitCount > Math.max(1, samples.length / 2);
}

function fitsAsDuration([timeText, distanceText, splitText], distanceUnit) {
  const distanceM = parseDistanceCell(distanceText, distanceUnit);
  const statedSplitSec = listDurations(splitText, ['seconds']).find((seconds) =>
    isInRange(seconds, RANGES.splitSec),
  );
  return listDurations(timeText, ['minutes']).some((durationSec) => {
    const splitSec = computeSplitSec(durationSec, distanceM);
    return statedSplitSec
      ? isInRange(splitSec / statedSplitSec, SPLIT_RATIO_RANGE)
      : isInRange(splitSec, RANGES.splitSec);
  });
}
