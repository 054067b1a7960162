import { CONFIDENCE, isConfident, mapValues } from '../readings.js';

export function hasValue(reading) {
  return (reading?.value ?? null) !== null;
}

/**
 * Sorts the `fields` that both records have a value for into `equal` and `different`.
 * `conflicting` are the different ones that both records are confident of.
 */
export function compareRecords(first, second, fields) {
  const shared = fields.filter((field) => hasValue(first[field]) && hasValue(second[field]));
  const different = shared.filter((field) => first[field].value !== second[field].value);
  return {
    equal: shared.filter((field) => !different.includes(field)),
    different,
    conflicting: different.filter((field) => isConfident(first[field]) && isConfident(second[field])),
  };
}

function mergeReadings(first, second) {
  if (!hasValue(second)) return first ?? second;
  if (!hasValue(first)) return second;
  const best = second.confidence > first.confidence ? second : first;
  const isConflict = first.value !== second.value && isConfident(first) && isConfident(second);
  return isConflict ? { value: best.value, confidence: CONFIDENCE.doubtful } : best;
}

/** Keeps the more confident reading of each field, and highlights it if both were confident and differ. */
export function mergeRecords(first, second) {
  return mapValues({ ...first, ...second }, (_, field) => mergeReadings(first[field], second[field]));
}
