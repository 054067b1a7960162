import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@bowball/domain';
import {
  createScanDraft,
  describeMissingRows,
  findRepeatedSession,
} from '../../../src/features/scan/utils/scanDraft.js';
import { buildSession } from '../../support/records.js';
import { buildScanResult, SAMPLE_SCAN_RESULT } from '../../support/scanResults.js';

const TODAY = SAMPLE_SCAN_RESULT.parsed.date;
const [SAMPLE_ROW] = SAMPLE_SCAN_RESULT.parsed.intervals;

function convertResult(result, baseDraft) {
  return createScanDraft({ scanId: 'scan-1', result }, { baseDraft, today: TODAY });
}

test('a clear result with no heart rate highlights nothing', () => {
  assert.deepEqual(convertResult(SAMPLE_SCAN_RESULT).uncertainFields, []);
});

test('fields below 0.6 are highlighted, and a field at 0.6 is not', () => {
  const result = buildScanResult({}, { durationSec: 0.59, distanceM: 0.6, 'intervals.2.rateSpm': 0.3 });
  assert.deepEqual(convertResult(result).uncertainFields, ['durationSec', 'intervals.2.rateSpm']);
});

for (const [description, ageDays, expectedFields] of [
  ['30 days old is not highlighted', 30, []],
  ['31 days old is highlighted', 31, ['localDate']],
  ['in the future is highlighted', -1, ['localDate']],
]) {
  test(`a monitor date ${description}`, () => {
    const date = addDays(TODAY, -ageDays);
    const { draft, uncertainFields } = convertResult(buildScanResult({ date }));
    assert.deepEqual([draft.localDate, uncertainFields], [date, expectedFields]);
  });
}

test('a result with no date is dated today and highlighted', () => {
  const { draft, uncertainFields } = convertResult(buildScanResult({ date: null }));
  assert.deepEqual([draft.localDate, uncertainFields], [TODAY, ['localDate']]);
});

test('a BikeErg result is type "other" with no splits or rates', () => {
  const { type, machine, avgSplitSec, avgRateSpm, intervals } = convertResult(
    buildScanResult({ machine: 'bike' }),
  ).draft;
  assert.deepEqual([type, machine], ['other', 'bike']);
  assert.deepEqual(
    [avgSplitSec, avgRateSpm, intervals[0].splitSec, intervals[0].rateSpm],
    [null, null, null, null],
  );
});

test("an interval's out-of-range split and rate are left out", () => {
  const result = buildScanResult({
    intervals: [{ ...SAMPLE_ROW, workSec: 3.9, workM: 4, splitSec: 487.5, rateSpm: 0 }],
  });
  const [{ workSec, workM, splitSec, rateSpm }] = convertResult(result).draft.intervals;
  assert.deepEqual([workSec, workM, splitSec, rateSpm], [3.9, 4, null, null]);
});

test('a highlight follows its row when a row with no work is dropped', () => {
  const intervals = [{ ...SAMPLE_ROW, workSec: 0, workM: 0 }, SAMPLE_ROW];
  const { draft, uncertainFields } = convertResult(
    buildScanResult({ intervals }, { 'intervals.1.workM': 0.2 }),
  );
  assert.deepEqual([draft.intervals.length, uncertainFields], [1, ['intervals.0.workM']]);
});

test("a planned session keeps its link and effort, and takes the monitor's figures", () => {
  const { draft } = convertResult(SAMPLE_SCAN_RESULT, {
    plannedSessionId: 'plan-1',
    rpe: 6,
    durationSec: 3600,
  });
  assert.deepEqual([draft.plannedSessionId, draft.rpe, draft.durationSec], ['plan-1', 6, 440]);
});

test('missing rows are counted when the total is known', () => {
  assert.equal(
    describeMissingRows(buildScanResult({ structure: 'intervals', intervalCount: 15 })),
    '4 of 15 intervals',
  );
});

test('rows that do not add up are reported when the total is unknown', () => {
  assert.equal(
    describeMissingRows(buildScanResult({ intervalCount: null }, { intervals: 0.2 })),
    'Some splits may be missing',
  );
});

test('a complete table has no missing rows', () => {
  assert.equal(describeMissingRows(SAMPLE_SCAN_RESULT), null);
});

test('an equal result on another day is not a repeat', () => {
  const sessions = [buildSession({ localDate: addDays(TODAY, -1) })];
  assert.equal(findRepeatedSession(convertResult(SAMPLE_SCAN_RESULT), sessions), undefined);
});

test('with an uncertain date, an equal result on another day is a repeat', () => {
  const session = buildSession({ localDate: addDays(TODAY, -1) });
  assert.equal(
    findRepeatedSession(convertResult(buildScanResult({ date: '2019-01-01' })), [session]),
    session,
  );
});
