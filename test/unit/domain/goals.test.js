import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, computeBests, computeGoalProgress } from '@bowball/domain';
import * as fc from 'fast-check';
import { buildGoal, buildSession } from '../../support/records.js';

const GOAL_2K = buildGoal({ targetValue: 420, createdOn: '2026-05-01' });
const WEEKLY_GOAL = buildGoal({
  kind: 'weeklyVolume',
  pieceKey: null,
  volumeUnit: 'metres',
  targetValue: 4000,
});

function getProgress(goal, sessionFields, { baseline2kSec = null, today = '2026-05-17' } = {}) {
  const sessions = sessionFields.map(buildSession);
  return computeGoalProgress(goal, { sessions, bests: computeBests(sessions), baseline2kSec, today });
}

test('a goal without a result has no current value', () => {
  assert.equal(getProgress(GOAL_2K, []).currentValue, null);
});

test('progress runs from the best before the goal was set to the target', () => {
  const progress = getProgress(GOAL_2K, [
    { localDate: '2026-03-01', durationSec: 470 },
    { localDate: '2026-04-01', durationSec: 440 },
    { localDate: '2026-05-10', durationSec: 425 },
  ]);
  const expected = {
    startValue: 440,
    currentValue: 425,
    remainingValue: 5,
    fraction: 0.75,
    achievedOn: null,
  };
  assert.deepEqual(progress, expected);
});

test('without an earlier result, a 2k goal starts from the baseline', () => {
  assert.equal(getProgress(GOAL_2K, [{ durationSec: 440 }], { baseline2kSec: 460 }).fraction, 0.5);
});

test('without an earlier result or a baseline, a goal starts from the first attempt', () => {
  const sessions = [{ durationSec: 440 }, { localDate: '2026-05-12', durationSec: 435 }];
  assert.equal(getProgress(GOAL_2K, sessions).fraction, 0.25);
});

test('the baseline 2k does not apply to another distance', () => {
  const goal = buildGoal({ pieceKey: 'dist:5000', targetValue: 1200 });
  assert.equal(getProgress(goal, [], { baseline2kSec: 460 }).currentValue, null);
});

test('a goal is achieved by the first result that equals or beats the target', () => {
  const sessions = [
    { localDate: '2026-05-02', durationSec: 420.1 },
    { localDate: '2026-05-03', durationSec: 420 },
    { localDate: '2026-05-04', durationSec: 415 },
  ];
  assert.equal(getProgress(GOAL_2K, sessions).achievedOn, '2026-05-03');
});

test('a time PB goal counts the metres still to gain', () => {
  const goal = buildGoal({ kind: 'timePb', pieceKey: 'time:1800', targetValue: 7500 });
  assert.equal(getProgress(goal, [{ durationSec: 1800, distanceM: 7380 }]).remainingValue, 120);
});

test('a weekly goal counts the current week only', () => {
  const sessions = [{ localDate: '2026-05-10' }, { localDate: '2026-05-11' }];
  assert.equal(getProgress(WEEKLY_GOAL, sessions).fraction, 0.5);
});

test('a weekly goal is achieved on the day that the total reaches the target', () => {
  const sessions = ['2026-05-15', '2026-05-11', '2026-05-13'].map((localDate) => ({ localDate }));
  assert.equal(getProgress(WEEKLY_GOAL, sessions).achievedOn, '2026-05-13');
});

test('a weekly goal in minutes counts gym sessions', () => {
  const goal = { ...WEEKLY_GOAL, volumeUnit: 'minutes', targetValue: 180 };
  const gymSession = { localDate: '2026-05-11', type: 'gym', distanceM: null, durationSec: 2700 };
  assert.equal(getProgress(goal, [gymSession]).currentValue, 45);
});

test('a later result never moves the bar back or outside 0 to 1', () => {
  const timeArbitrary = fc.integer({ min: 400, max: 480 });
  const property = fc.property(fc.array(timeArbitrary), fc.option(timeArbitrary), (times, baseline2kSec) => {
    const sessions = times.map((durationSec, index) => ({
      durationSec,
      localDate: addDays('2026-04-29', index),
    }));
    const laterSessions = [...sessions, { durationSec: 430, localDate: '2026-05-17' }];
    const fractionBefore = getProgress(GOAL_2K, sessions, { baseline2kSec }).fraction;
    const fractionAfter = getProgress(GOAL_2K, laterSessions, { baseline2kSec }).fraction;
    assert.ok(fractionBefore >= 0 && fractionBefore <= fractionAfter && fractionAfter <= 1);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
