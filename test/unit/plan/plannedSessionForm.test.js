import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createPlannedSessionFormSchema,
  toPlannedSessionFormValues,
} from '../../../src/features/plan/utils/plannedSessionForm.js';
import { buildPlannedSession } from '../../support/records.js';

const MINIMUM_DATE = '2026-05-04';

function editPlannedSession(savedFields, editedValues) {
  return createPlannedSessionFormSchema(MINIMUM_DATE).parse({
    ...toPlannedSessionFormValues(buildPlannedSession(savedFields)),
    ...editedValues,
  });
}

test('a session with no title or outline is named after its type', () => {
  assert.equal(editPlannedSession({}, { title: ' ', type: 'gym' }).title, 'Gym session');
});

test('a title taken from the outline follows a change of outline', () => {
  assert.equal(
    editPlannedSession({ title: '6k', intervalOutline: '6k' }, { intervalOutline: '5k' }).title,
    '5k',
  );
});

test("the rower's own title survives a change of outline", () => {
  assert.equal(
    editPlannedSession({ title: 'Trial', intervalOutline: '6k' }, { intervalOutline: '5k' }).title,
    'Trial',
  );
});

test('text that is not an outline is kept', () => {
  assert.equal(
    editPlannedSession({}, { intervalOutline: 'Starts, then 10 hard' }).intervalOutline,
    'Starts, then 10 hard',
  );
});

test('a date before the first one that Plan shows is refused', () => {
  assert.throws(() => editPlannedSession({}, { date: '2026-05-03' }), /from last week onwards/);
});
