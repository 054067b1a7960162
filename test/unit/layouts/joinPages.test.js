import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import * as fc from 'fast-check';
import { joinPages } from '../../../functions/scan/pages/index.js';
import {
  assertFieldsEqual,
  buildWorkout,
  createPageResult,
  createWorkoutArbitrary,
  getExpectedWorkout,
  listHighlightedFields,
  listPageStarts,
} from '../../support/drawing/index.js';

const DISTANCES_M = [358, 348, 351, 347, 350, 356, 355, 355, 358, 349, 359, 367, 361, 370, 381];

function buildIntervals(distancesM) {
  const rows = distancesM.map((workM) => ({ workSec: 90, workM, rateSpm: 26, restSec: 30, restM: 10 }));
  return buildWorkout({ kind: 'fixedIntervals', intervalUnit: 'time', rows });
}

const createPages = (workout, starts) => starts.map((start) => createPageResult(workout, start));
const listDistances = ({ parsed }) => parsed.intervals.map(({ workM }) => workM);

function createShuffledPagesArbitrary(kinds) {
  return createWorkoutArbitrary({ kinds, minRows: 9, maxRows: 15 }).chain((workout) => {
    const starts = listPageStarts(workout);
    return fc.tuple(fc.constant(workout), fc.shuffledSubarray(starts, { minLength: starts.length }));
  });
}

test('pages of splits or fixed intervals join into the whole workout in any order', () => {
  const arbitrary = createShuffledPagesArbitrary(['distance', 'time', 'abandoned', 'fixedIntervals']);
  const property = fc.property(arbitrary, ([workout, starts]) => {
    const result = joinPages(createPages(workout, starts));
    assertFieldsEqual(result.parsed, getExpectedWorkout(workout), ['intervals', 'restM']);
    assert.deepEqual(listHighlightedFields(result), []);
  });
  fc.assert(property, { seed: 1 });
});

test('pages of variable intervals join into the whole workout, or highlight an unknown order', () => {
  const property = fc.property(createShuffledPagesArbitrary(['variableIntervals']), ([workout, starts]) => {
    const result = joinPages(createPages(workout, starts));
    const { intervals, restM } = getExpectedWorkout(workout);
    const isHighlighted = listHighlightedFields(result).includes('intervals');
    assert.ok(isHighlighted || isDeepStrictEqual(result.parsed.intervals, intervals));
    assert.equal(result.parsed.intervals.length, intervals.length);
    assert.equal(result.parsed.restM, restM);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

test('equal neighbouring rows at the edge of a page are both kept', () => {
  const result = joinPages(createPages(buildIntervals(DISTANCES_M), [7, 0]));
  assert.deepEqual(listDistances(result), DISTANCES_M);
});

test('the row count settles the overlap when every row is the same', () => {
  const distancesM = Array(10).fill(350);
  const result = joinPages(createPages(buildIntervals(distancesM), [0, 3]));
  assert.deepEqual(listDistances(result), distancesM);
  assert.deepEqual(listHighlightedFields(result), []);
});

test('the same page twice adds no row, even where twice its rows would match the totals', () => {
  const result = joinPages(createPages(buildIntervals(Array(16).fill(350)), [0, 0]));
  assert.equal(result.parsed.intervals.length, 8);
  assert.deepEqual(listHighlightedFields(result), ['intervals']);
});

test('a gap between pages is highlighted and not filled', () => {
  const distancesM = Array.from({ length: 20 }, (_, index) => 340 + index);
  const result = joinPages(createPages(buildIntervals(distancesM), [13, 0]));
  assert.deepEqual(listDistances(result), distancesM.toSpliced(8, 5));
  assert.deepEqual(listHighlightedFields(result), ['intervals']);
});

test('two pages that fit in either order keep the given order and are highlighted', () => {
  const distancesM = Array.from({ length: 16 }, (_, index) => 340 + index);
  const result = joinPages(createPages(buildIntervals(distancesM), [0, 8]));
  assert.deepEqual(listDistances(result), distancesM);
  assert.deepEqual(listHighlightedFields(result), ['intervals']);
});

test('rest metres on two photos of the last page count once', () => {
  const result = joinPages(createPages(buildIntervals(DISTANCES_M), [8, 0, 8]));
  assert.equal(result.parsed.restM, 150);
});

test('a confident cell replaces a doubtful one in the overlap', () => {
  const pages = createPages(buildIntervals(DISTANCES_M), [0, 5, 8]);
  pages[0].parsed.intervals[6].rateSpm = 28;
  pages[0].confidence['intervals.6.rateSpm'] = 0.3;
  const result = joinPages(pages);
  assert.equal(result.parsed.intervals[6].rateSpm, 26);
  assert.deepEqual(listHighlightedFields(result), []);
});

test('a cell on which two confident pages differ is highlighted', () => {
  const pages = createPages(buildIntervals(DISTANCES_M), [0, 5, 8]);
  pages[1].parsed.intervals[1].rateSpm = 28;
  assert.deepEqual(listHighlightedFields(joinPages(pages)), ['intervals.6.rateSpm']);
});

test('the confidence of a cell follows its row to the new index', () => {
  const pages = createPages(buildIntervals(DISTANCES_M), [8, 0]);
  pages[0].confidence['intervals.2.rateSpm'] = 0.3;
  assert.deepEqual(listHighlightedFields(joinPages(pages)), ['intervals.10.rateSpm']);
});

test('a page that fits nowhere is left out and the rows are highlighted', () => {
  const distancesM = DISTANCES_M.slice(0, 10);
  const otherPage = createPageResult(buildIntervals(distancesM.toReversed()), 0);
  const result = joinPages([createPageResult(buildIntervals(distancesM), 0), otherPage]);
  assert.deepEqual(listDistances(result), distancesM.slice(0, 8));
  assert.deepEqual(listHighlightedFields(result), ['intervals']);
});
