import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isSameWorkout } from '../../../functions/scan/pages/index.js';
import { createFailedResult } from '../../../functions/scan/reader/result.js';
import { createPageResult, SAMPLE_WORKOUT } from '../../support/drawing/index.js';

const PAGE = createPageResult(SAMPLE_WORKOUT, 0);

function changePage(parsed, confidence = {}) {
  return {
    ...PAGE,
    parsed: { ...PAGE.parsed, ...parsed },
    confidence: { ...PAGE.confidence, ...confidence },
  };
}

test('pages with one summary and different rows are one workout', () => {
  assert.equal(isSameWorkout(PAGE, createPageResult(SAMPLE_WORKOUT, 2)), true);
});

test('a doubtful cell may differ', () => {
  assert.equal(isSameWorkout(PAGE, changePage({ distanceM: 2008 }, { distanceM: 0.4 })), true);
});

test('a cell that one page lacks is no difference', () => {
  assert.equal(isSameWorkout(PAGE, changePage({ date: null, avgRateSpm: null })), true);
});

test('the same distance in another time is another workout', () => {
  assert.equal(isSameWorkout(PAGE, changePage({ durationSec: 440.3 })), false);
});

test('the same figures on another day are another workout', () => {
  assert.equal(isSameWorkout(PAGE, changePage({ date: '2027-01-06' })), false);
});

test('one equal figure among doubtful ones is not enough', () => {
  const page = changePage({ durationSec: 460, avgSplitSec: 115 }, { durationSec: 0.4, avgSplitSec: 0.4 });
  assert.equal(isSameWorkout(PAGE, page), false);
});

test('a failed scan matches no workout', () => {
  assert.equal(isSameWorkout(PAGE, createFailedResult('')), false);
});
