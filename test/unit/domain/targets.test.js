import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addDays,
  computeTarget,
  computeTrainingRange,
  findTargetReference,
  formatDuration,
  TIME_PIECE_KEYS,
  toTenths,
} from '@bowball/domain';
import * as fc from 'fast-check';
import { buildSession, repeatInterval } from '../../support/records.js';

const TODAY = '2026-05-20';
const REFERENCE_2K = { distanceM: 2000, durationSec: 440 };

const referenceArbitrary = fc
  .record({ distanceM: fc.integer({ min: 100, max: 42_195 }), splitSec: fc.integer({ min: 80, max: 300 }) })
  .map(({ distanceM, splitSec }) => ({ distanceM, durationSec: (splitSec * distanceM) / 500 }));

function findReference(sessionFields, baseline2kSec = null) {
  return findTargetReference(sessionFields.map(buildSession), { today: TODAY, baseline2kSec });
}

test('a 2k at 1:50.0 gives a 6000 m target of 1:57.9', () => {
  assert.equal(formatDuration(computeTarget(REFERENCE_2K, 'dist:6000').splitSec), '1:57.9');
});

test('a target of 119.96 s rounds to 2:00.0', () => {
  const target = computeTarget({ distanceM: 5000, durationSec: 1199.6 }, 'dist:5000');
  assert.equal(formatDuration(target.splitSec), '2:00.0');
});

test('the target time for the reference distance is the reference time', () => {
  assert.equal(computeTarget({ distanceM: 2000, durationSec: 429.4 }, 'dist:2000').durationSec, 429.4);
});

test('a timed target is solved for its distance', () => {
  // 8000 m is two doublings of 2000 m: 2:00.0 for each 500 m, which takes 32 minutes.
  assert.deepEqual(computeTarget(REFERENCE_2K, 'time:1920'), {
    splitSec: 120,
    distanceM: 8000,
    durationSec: 1920,
  });
});

test('a timed target has the split of the distance that it predicts', () => {
  const property = fc.property(
    referenceArbitrary,
    fc.constantFrom(...TIME_PIECE_KEYS),
    (reference, pieceKey) => {
      const timedTarget = computeTarget(reference, pieceKey);
      const distanceTarget = computeTarget(reference, `dist:${timedTarget.distanceM}`);
      assert.ok(Math.abs(toTenths(timedTarget.splitSec) - toTenths(distanceTarget.splitSec)) <= 1);
    },
  );
  fc.assert(property, { seed: 1 });
});

test('a recent 2k is the reference even when a sprint implies a faster 2k', () => {
  const reference = findReference([{ durationSec: 429.4 }, { distanceM: 500, durationSec: 87.5 }]);
  assert.equal(reference.distanceM, 2000);
});

test('the long piece with the best 2k equivalent is the reference', () => {
  const reference = findReference([
    { distanceM: 2000, durationSec: 440 },
    { distanceM: 6000, durationSec: 1392 },
    { distanceM: 10_000, durationSec: 2600 },
  ]);
  assert.equal(reference.distanceM, 6000);
});

test('with only short pieces, the fastest of the longest is the reference', () => {
  const reference = findReference([
    { distanceM: 500, durationSec: 85 },
    { distanceM: 1000, durationSec: 215 },
    { distanceM: 1000, durationSec: 210 },
  ]);
  assert.equal(reference.durationSec, 210);
});

test('the total of an interval session is not a reference', () => {
  const intervals = repeatInterval(4, { workM: 500, workSec: 100 });
  assert.equal(findReference([{ durationSec: 400, structure: 'intervals', intervals }]).distanceM, 500);
});

test('an interval with an impossible split is not a reference', () => {
  assert.equal(findReference([{ structure: 'intervals', intervals: [{ workM: 5000, workSec: 100 }] }]), null);
});

test('a piece from 180 days ago is preferred to the baseline', () => {
  assert.equal(findReference([{ localDate: addDays(TODAY, -180) }], 400).durationSec, 440);
});

test('the baseline 2k replaces a piece from 181 days ago', () => {
  const reference = findReference([{ localDate: addDays(TODAY, -181) }], 450);
  assert.deepEqual(reference, { distanceM: 2000, durationSec: 450, session: null });
});

test('water and BikeErg results give no reference', () => {
  const bikeResult = { type: 'other', machine: 'bike', distanceM: 5000, durationSec: 590.6 };
  assert.equal(findReference([{ type: 'water' }, bikeResult]), null);
});

test('the easy range is 55 to 65% of 2k watts', () => {
  const { fastestSplitSec, slowestSplitSec } = computeTrainingRange(REFERENCE_2K, 'easy');
  assert.deepEqual([fastestSplitSec, slowestSplitSec], [127, 134.3]);
});

test('the moderate range is 65 to 85% of 2k watts', () => {
  const { fastestSplitSec, slowestSplitSec } = computeTrainingRange(REFERENCE_2K, 'moderate');
  assert.deepEqual([fastestSplitSec, slowestSplitSec], [116.1, 127]);
});

test('a longer reference gives the range of its 2k equivalent', () => {
  const reference8k = { distanceM: 8000, durationSec: 1920 };
  assert.deepEqual(computeTrainingRange(reference8k, 'easy'), computeTrainingRange(REFERENCE_2K, 'easy'));
});

test('the hard band has no training range', () => {
  assert.equal(computeTrainingRange(REFERENCE_2K, 'hard'), null);
});
