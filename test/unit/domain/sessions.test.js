import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { computeLoad, getEffortBand, getTotalRestSec, getVolumeM, sumIntervalWork } from '@bowball/domain';
import { buildSession, repeatInterval } from '../../support/records.js';

describe('8 × 500 m at 1:42.0 with 3:30 rest', () => {
  const intervals = repeatInterval(8, { workM: 500, splitSec: 102, restSec: 210 });
  const totals = { durationSec: 816, distanceM: 4000, restM: 1200 };
  const session = buildSession({ ...totals, structure: 'intervals', intervals, rpe: 9 });

  test('work excludes rest', () => {
    assert.deepEqual(sumIntervalWork(intervals), { durationSec: 816, distanceM: 4000, splitSec: 102 });
  });

  test('load excludes rest', () => {
    assert.equal(computeLoad(session), 122.4);
  });

  test('volume includes rest metres', () => {
    assert.equal(getVolumeM(session), 5200);
  });

  test('total rest is the sum over intervals', () => {
    assert.equal(getTotalRestSec(session), 1680);
  });
});

describe('sumIntervalWork', () => {
  test('counts identical intervals separately', () => {
    const intervals = repeatInterval(3, { workSec: 1200, workM: 4800 });
    assert.deepEqual(sumIntervalWork(intervals), { durationSec: 3600, distanceM: 14_400, splitSec: 125 });
  });

  test('computes the split from totals instead of averaging splits', () => {
    const intervals = [3000, 2000].map((workM) => ({ workSec: 600, workM }));
    assert.equal(sumIntervalWork(intervals).splitSec, 120);
  });

  test('gives no total duration when an interval has none', () => {
    assert.equal(sumIntervalWork([{ workSec: 100, workM: 500 }, { workM: 500 }]).durationSec, null);
  });
});

test('effort bands change after RPE 4 and RPE 7', () => {
  const expected = ['easy', 'easy', 'moderate', 'moderate', 'hard', 'hard'];
  assert.deepEqual([1, 4, 5, 7, 8, 10].map(getEffortBand), expected);
});
