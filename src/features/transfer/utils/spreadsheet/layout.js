import { completeWork, isInRange, RANGES } from '@bowball/domain';
import { parseTimeOfDay } from '../cells/dates.js';
import { parseDistanceCell } from '../cells/distances.js';
import { listDurations } from '../cells/durations.js';
import { normalizeCell } from '../cells/text.js';
import { TIME_UNIT_NAME } from './headingNames.js';
import { matchColumns } from './headings.js';

const CONCEPT2_HEADING_PATTERN = /time[\W_]*formatted|work[\W_]*time[\W_]*seconds/;
// A second column for any other field is more likely a running total than a fallback.
const MULTI_COLUMN_FIELDS = ['time', 'restTime', 'activity', 'description'];
const SAMPLE_ROW_COUNT = 20;
// The time of a workout can include rest, so it can exceed the time that distance and split give.
const DURATION_RATIO_RANGE = { min: 0.9, max: 1.25 };

/**
 * Decides what a table's columns mean. In the result, `origin` is "concept2", "bowball" or "custom",
 * and `columns` is keyed by field.
 */
export function createLayout({ delimiter, headings, rows }) {
  const columns = matchColumns(headings);
  for (const field of Object.keys(columns)) {
    if (!MULTI_COLUMN_FIELDS.includes(field)) columns[field] = columns[field].slice(0, 1);
  }
  const origin = detectOrigin(headings, columns);
  if (origin === 'concept2' && columns.distance) columns.distance[0].unit ??= 'metres';
  if (origin === 'custom' && columns.time) Object.assign(columns, assignTimeColumns(columns, rows));
  const lastHeadingIndex = headings.findLastIndex((heading) => heading.trim());
  return { origin, columns, columnCount: headings.length, lastHeadingIndex, delimiter };
}

function detectOrigin(headings, { recordId, time, distance, split, age, weightClass }) {
  if (recordId) return 'bowball';
  const hasConcept2Heading = headings.some((heading) =>
    CONCEPT2_HEADING_PATTERN.test(normalizeCell(heading)),
  );
  const has2015Header = time && distance && split && age && weightClass;
  return hasConcept2Heading || has2015Header ? 'concept2' : 'custom';
}

// In a rower's own spreadsheet, a plain "Time" is either the duration or the time of day.
function assignTimeColumns(columns, rows) {
  const [preferred, ...others] = columns.time;
  if (preferred.name === 'time' && others.length === 0 && holdsTimeOfDay(columns, rows)) {
    return { time: [], startTime: [preferred] };
  }
  const time =
    preferred.name === TIME_UNIT_NAME
      ? columns.time.filter(({ name }) => name === TIME_UNIT_NAME)
      : [preferred];
  // Beside a count of seconds, a plain "Time" is the same duration, formatted.
  const startTime =
    preferred.unit === 'seconds' || preferred.name === 'time'
      ? []
      : others.filter(({ name }) => name === 'time');
  return { time, startTime: columns.startTime ?? startTime };
}

function holdsTimeOfDay({ time, distance, split }, rows) {
  if (!distance || !split) return false;
  const samples = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ cells }) => [time, distance, split].map(([{ index }]) => normalizeCell(cells[index] ?? '')))
    .filter((texts) => texts.every(Boolean));
  const contradictions = samples.filter((texts) => contradictsSplit(texts, distance[0].unit));
  return (
    contradictions.length > Math.max(1, samples.length / 2) && samples.every(([text]) => parseTimeOfDay(text))
  );
}

function contradictsSplit([timeText, distanceText, splitText], distanceUnit) {
  const { durationSec } = completeWork({
    distanceM: parseDistanceCell(distanceText, distanceUnit),
    splitSec: listDurations(splitText, ['seconds']).find((seconds) => isInRange(seconds, RANGES.splitSec)),
  });
  const isConsistent = (seconds) => isInRange(seconds / durationSec, DURATION_RATIO_RANGE);
  return durationSec !== null && !listDurations(timeText, ['minutes']).some(isConsistent);
}
