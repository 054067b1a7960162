import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTombstone, parseRecord } from '@bowball/domain';
import { buildGoal, buildSession, repeatInterval } from '../../support/records.js';

const invalidSessionCases = [
  ['a duration under 1 s', { durationSec: 0.5 }, 'durationSec'],
  ['a duration over 24 h', { durationSec: 86_401 }, 'durationSec'],
  ['a distance over 100,000 m', { distanceM: 100_001 }, 'distanceM'],
  ['a derived split under 60 s', { durationSec: 200 }, 'avgSplitSec'],
  ['a derived split over 300 s', { durationSec: 1300 }, 'avgSplitSec'],
  ['a rate over 60', { avgRateSpm: 61 }, 'avgRateSpm'],
  ['a missing RPE', { rpe: null }, 'rpe'],
  ['an interval without work', { intervals: [{ restSec: 60 }] }, 'intervals.0.workSec'],
  ['101 intervals', { intervals: repeatInterval(101, { workM: 100 }) }, 'intervals'],
  ['notes over 5,000 characters', { notes: 'x'.repeat(5001) }, 'notes'],
  ['an id with a slash', { id: 'a/b' }, 'id'],
  ['a date that does not exist', { localDate: '2026-02-30' }, 'localDate'],
];
for (const [description, fields, expectedPath] of invalidSessionCases) {
  test(`rejects a session with ${description}`, () => {
    assert.equal(parseRecord({ ...buildSession(), ...fields }).path, expectedPath);
  });
}

test('rejects an unknown field', () => {
  assert.match(parseRecord({ ...buildSession(), tier: 'pro' }).error, /tier/);
});

test('derives the average split from duration and distance', () => {
  assert.equal(buildSession({ durationSec: 480, avgSplitSec: 110 }).avgSplitSec, 120);
});

test('removes the split and rate from a gym session', () => {
  const { avgSplitSec, avgRateSpm } = buildSession({ type: 'gym', avgRateSpm: 20 });
  assert.deepEqual([avgSplitSec, avgRateSpm], [null, null]);
});

test('rejects a distance goal that names a timed piece', () => {
  assert.equal(parseRecord({ ...buildGoal(), pieceKey: 'time:1800' }).path, 'kind');
});

test('accepts a tombstone', () => {
  const tombstone = createTombstone(buildSession(), 2000);
  assert.deepEqual(parseRecord(tombstone), { record: tombstone });
});

test('rejects a tombstone that still has content', () => {
  assert.match(parseRecord({ ...buildSession(), deletedAt: 2000 }).error, /durationSec/);
});
