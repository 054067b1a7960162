import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDraftFromPlan, getPlannedPieceKey } from '@bowball/domain';
import { buildPlannedSession, repeatInterval } from '../../support/records.js';

const TODAY = '2026-05-12';

function createDraft(fields) {
  return createDraftFromPlan(buildPlannedSession(fields), TODAY);
}

test('a draft links to its planned session and takes its date, type, effort and minutes', () => {
  const draft = createDraft({ id: 'planned', type: 'gym', intervalOutline: '3x10 squats' });
  assert.deepEqual(draft, {
    plannedSessionId: 'planned',
    localDate: '2026-05-11',
    type: 'gym',
    rpe: 5,
    durationSec: 3600,
  });
});

test('a session planned for a later day is logged today', () => {
  assert.equal(createDraft({ date: '2026-05-13' }).localDate, TODAY);
});

test('an outline with repeats fills the intervals', () => {
  const { intervals } = createDraft({ intervalOutline: '8x500m/3:30r' });
  assert.deepEqual(intervals, repeatInterval(8, { workSec: null, workM: 500, restSec: 210 }));
});

test('repeats without a rest are still intervals', () => {
  assert.equal(createDraft({ intervalOutline: '4x500m' }).structure, 'intervals');
});

test('a distance piece leaves the time for the rower to enter', () => {
  const { distanceM, durationSec } = createDraft({ intervalOutline: '6k', plannedMin: 25 });
  assert.deepEqual({ distanceM, durationSec }, { distanceM: 6000, durationSec: null });
});

test('30r20 fills the time and the rate', () => {
  const { durationSec, avgRateSpm } = createDraft({ intervalOutline: '30r20' });
  assert.deepEqual({ durationSec, avgRateSpm }, { durationSec: 1800, avgRateSpm: 20 });
});

for (const [intervalOutline, expectedKey] of [
  ['8x500m/3:30r', 'dist:500'],
  ["3 x 20' / 2'r", 'time:1200'],
  ['250-500-750-500-250/2:00r', 'dist:750'],
  ["2k + 20' / 5'r", 'time:1200'],
  ['Drills and starts', null],
]) {
  test(`the piece of "${intervalOutline}" is ${expectedKey}`, () => {
    assert.equal(getPlannedPieceKey(buildPlannedSession({ intervalOutline })), expectedKey);
  });
}

test('the title names the piece when the outline is blank', () => {
  assert.equal(getPlannedPieceKey(buildPlannedSession({ title: '2k test' })), 'dist:2000');
});
