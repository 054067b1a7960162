import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { completeWork, computeSplitSec, convertSplitToWatts, hasSplitMismatch } from '@bowball/domain';
import * as fc from 'fast-check';

describe('computeSplitSec', () => {
  const cases = [
    [440, 2000, 110],
    [1199.6, 5000, 119.9],
    [88.6, 500, 88.6],
    [1800, 5965, 150.8],
  ];
  for (const [durationSec, distanceM, expected] of cases) {
    test(`truncates ${distanceM} m in ${durationSec} s to ${expected} s`, () => {
      assert.equal(computeSplitSec(durationSec, distanceM), expected);
    });
  }
});

describe('completeWork', () => {
  const work = { durationSec: 440, distanceM: 2000, splitSec: 110 };
  for (const missingField of Object.keys(work)) {
    test(`computes ${missingField} from the other two`, () => {
      assert.deepEqual(completeWork({ ...work, [missingField]: null }), work);
    });
  }

  test('computes nothing from one value', () => {
    assert.deepEqual(completeWork({ distanceM: 500 }), { durationSec: null, distanceM: 500, splitSec: null });
  });

  test('a computed duration gives the typed split back', () => {
    const distances = fc.integer({ min: 500, max: 100_000 });
    const splits = fc.integer({ min: 600, max: 3000 }).map((tenths) => tenths / 10);
    const property = fc.property(distances, splits, (distanceM, splitSec) => {
      const { durationSec } = completeWork({ distanceM, splitSec });
      assert.equal(computeSplitSec(durationSec, distanceM), splitSec);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('hasSplitMismatch', () => {
  test('accepts a split exactly 1 s out', () => {
    assert.equal(hasSplitMismatch({ durationSec: 440, distanceM: 2000, splitSec: 111 }), false);
  });

  test('flags a split 1.1 s out', () => {
    assert.equal(hasSplitMismatch({ durationSec: 440, distanceM: 2000, splitSec: 108.9 }), true);
  });
});

test('a 1:40.0 split is 350 watts', () => {
  assert.equal(Math.round(convertSplitToWatts(100)), 350);
});
