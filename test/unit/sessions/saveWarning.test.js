import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findSaveWarning, toSessionFields } from '../../../src/features/sessions/utils/saveWarning.js';

const TWO_K = { durationSec: 440, distanceM: 2000, typedSplitSec: 110, intervals: [] };
const MISMATCHED_INTERVAL = { workSec: 80, workM: 500, splitSec: 110 };

test('consistent figures need no confirmation', () => {
  assert.equal(findSaveWarning(TWO_K, 'm'), null);
});

test('an interval whose split disagrees needs confirmation', () => {
  const warning = findSaveWarning({ ...TWO_K, intervals: [MISMATCHED_INTERVAL] }, 'm');
  assert.match(warning.message, /500 m in 1:20\.0 is a 1:20\.0 split, not 1:50\.0/);
});

test('the mismatched split of an interval is not saved', () => {
  assert.equal(toSessionFields({ ...TWO_K, intervals: [MISMATCHED_INTERVAL] }).intervals[0].splitSec, null);
});

test('a 90-second session with no distance needs confirmation', () => {
  assert.equal(
    findSaveWarning({ durationSec: 90, distanceM: null, intervals: [] }, 'm').title,
    'Check the time',
  );
});
