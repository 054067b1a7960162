// A reading is { value, confidence }, optionally with the `resolution` of its last printed digit.
// A record maps field names to readings: a summary, or one table row.
import { LOW_CONFIDENCE_THRESHOLD, roundToTenth, sumIntervalWork } from '@bowball/domain';

export const CONFIDENCE = {
  // Other figures on the screen confirm the value.
  verified: 0.98,
  // The value is highlighted for the rower to check.
  doubtful: 0.4,
};

const TOTALS = [
  { totalField: 'durationSec', rowField: 'workSec', monitorResolution: 0.1 },
  { totalField: 'distanceM', rowField: 'workM', monitorResolution: 1 },
];
// Every row is rounded on its own, so their sum drifts from the summary. Counted in the last printed digit.
const DRIFT_STEPS = { summary: 2, perRow: 0.5 };

export function mapValues(object, transform) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value, key)]));
}

export function getValues(record) {
  return mapValues(record, ({ value }) => value);
}

export function isConfident({ confidence }) {
  return confidence >= LOW_CONFIDENCE_THRESHOLD;
}

export function sumReadings(readings) {
  return {
    value: readings.reduce((sum, { value }) => sum + value, 0),
    confidence: Math.min(...readings.map(({ confidence }) => confidence)),
  };
}

/** Converts a result to `{ summary, rows }` records. A field without a confidence gets 0. */
export function toReadings({ parsed: { intervals, ...summary }, confidence }) {
  const toRecord = (values, prefix) =>
    mapValues(values, (value, field) => ({ value, confidence: confidence[prefix + field] ?? 0 }));
  return {
    summary: toRecord(summary, ''),
    rows: intervals.map((interval, index) => toRecord(interval, `intervals.${index}.`)),
  };
}

/** Converts records to `{ parsed, confidence }`. `isComplete` states that no row is missing or extra. */
export function fromReadings({ summary, rows, isComplete }) {
  const listConfidences = (record, prefix) =>
    Object.entries(record).map(([field, { confidence }]) => [prefix + field, confidence]);
  return {
    parsed: { ...getValues(summary), intervals: rows.map(getValues) },
    confidence: Object.fromEntries([
      ...listConfidences(summary, ''),
      ['intervals', isComplete ? CONFIDENCE.verified : CONFIDENCE.doubtful],
      ...rows.flatMap((row, index) => listConfidences(row, `intervals.${index}.`)),
    ]),
  };
}

/** True when the work of `rows` adds up to the time and the distance of `summary`. */
export function matchesTotals(rows, summary) {
  const sums = sumIntervalWork(rows.map(getValues));
  return TOTALS.every(({ totalField, rowField, monitorResolution }) => {
    const total = summary[totalField];
    if (!total?.value || !sums[totalField]) return false;
    const tolerance =
      DRIFT_STEPS.summary * (total.resolution ?? monitorResolution) +
      DRIFT_STEPS.perRow * rows.length * (rows[0][rowField]?.resolution ?? monitorResolution);
    return roundToTenth(Math.abs(sums[totalField] - total.value)) <= tolerance;
  });
}
