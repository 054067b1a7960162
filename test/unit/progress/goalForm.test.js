import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DISTANCE_UNITS } from '@bowball/domain';
import {
  createDeadlineSchema,
  createGoalFormSchema,
  toGoalFormValues,
} from '../../../src/features/progress/utils/goalForm.js';

function parseForm({ targets, ...values }, options) {
  const blankValues = toGoalFormValues();
  return createGoalFormSchema(options).safeParse({
    ...blankValues,
    ...values,
    targets: { ...blankValues.targets, ...targets },
  });
}

test('a goal without a title is named after its piece and target', () => {
  const expected = {
    title: '2000 m in 7:00',
    kind: 'distancePb',
    pieceKey: 'dist:2000',
    volumeUnit: null,
    targetValue: 420,
  };
  assert.deepEqual(parseForm({ targets: { distancePb: '7' } }).data, expected);
});

test('a split typed as the target time gets the possible range', () => {
  const [issue] = parseForm({ targets: { distancePb: '1:45' } }).error.issues;
  assert.equal(issue.message, 'The target must be between 4:00 and 20:00');
});

test('a weekly distance is typed in the chosen unit', () => {
  const { data } = parseForm({ kind: 'weeklyVolume', targets: { metres: '42.5' } }, { distanceUnit: 'km' });
  assert.equal(data.targetValue, 42_500);
});

test('the target of another kind is ignored', () => {
  assert.equal(
    parseForm({ kind: 'timePb', targets: { distancePb: '7:75', timePb: '7,500' } }).data.targetValue,
    7500,
  );
});

test('an optional goal left blank is null', () => {
  assert.equal(parseForm({}, { isOptional: true }).data, null);
});

test('an optional goal with a title needs a target', () => {
  const [issue] = parseForm({ title: 'Sub-7' }, { isOptional: true }).error.issues;
  assert.deepEqual([issue.path, issue.message], [['targets', 'distancePb'], 'Enter a target']);
});

for (const distanceUnit of DISTANCE_UNITS) {
  for (const fields of [
    { kind: 'distancePb', pieceKey: 'dist:21097', volumeUnit: null, targetValue: 5099.9 },
    { kind: 'timePb', pieceKey: 'time:60', volumeUnit: null, targetValue: 335 },
    { kind: 'weeklyVolume', pieceKey: null, volumeUnit: 'metres', targetValue: 142_195 },
    { kind: 'weeklyVolume', pieceKey: null, volumeUnit: 'minutes', targetValue: 420 },
  ]) {
    test(`a ${fields.pieceKey ?? fields.volumeUnit} goal is unchanged by the form in ${distanceUnit}`, () => {
      const goal = { title: 'Season goal', ...fields };
      assert.deepEqual(parseForm(toGoalFormValues(goal, distanceUnit), { distanceUnit }).data, goal);
    });
  }
}

test('a new deadline in the past is invalid', () => {
  assert.equal(createDeadlineSchema('2026-05-11', null).safeParse('2026-05-10').success, false);
});

test('a saved deadline that has passed stays valid', () => {
  assert.equal(createDeadlineSchema('2026-05-11', '2026-05-10').safeParse('2026-05-10').success, true);
});
