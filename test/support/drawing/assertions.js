import assert from 'node:assert/strict';
import { LOW_CONFIDENCE_THRESHOLD } from '@bowball/domain';

export const WORK_FIELDS = ['durationSec', 'distanceM', 'avgSplitSec'];
export const SUMMARY_FIELDS = [...WORK_FIELDS, 'avgRateSpm'];
const ROW_FIELDS = ['workSec', 'workM', 'splitSec', 'rateSpm', 'restSec'];

export function pickFields(object, fields) {
  return Object.fromEntries(fields.map((field) => [field, object[field]]));
}

export function pickRows({ intervals }) {
  return intervals.map((interval) => pickFields(interval, ROW_FIELDS));
}

export function assertFieldsEqual(actual, expected, fields) {
  assert.deepEqual(pickFields(actual, fields), pickFields(expected, fields));
}

export function listHighlightedFields({ confidence }) {
  return Object.keys(confidence).filter((field) => confidence[field] < LOW_CONFIDENCE_THRESHOLD);
}
