import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeGoalStatus } from '../../../src/features/progress/utils/goalFormat.js';
import { buildGoal } from '../../support/records.js';

const CONTEXT = { today: '2026-05-11', distanceUnit: 'km' };

for (const [deadline, expected] of [
  [null, '5.0 s to go'],
  ['2026-05-12', '5.0 s to go · 1 day left'],
  ['2026-05-11', '5.0 s to go · due today'],
  ['2026-05-10', '5.0 s to go · was due 10 May 2026'],
]) {
  test(`the status of a goal with the deadline ${deadline} is "${expected}"`, () => {
    assert.equal(describeGoalStatus(buildGoal({ deadline }), { remainingValue: 5 }, CONTEXT), expected);
  });
}

test('a goal without a result says what to log', () => {
  assert.equal(
    describeGoalStatus(buildGoal(), { remainingValue: null }, CONTEXT),
    'Log 2 km on the erg to start',
  );
});
