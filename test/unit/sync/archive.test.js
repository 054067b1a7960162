import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { toLocalDate } from '@bowball/domain';
import { saveRecord, saveRecords, selectBests, selectIsLogPartial, selectSessions } from '#shared/state';
import { getAccountKeys } from '#storage';
import { buildSampleLog } from '../../../dev/sampleData/index.js';
import { selectPlanWeeks } from '../../../src/features/plan/selectors.js';
import { selectGoalSummaries } from '../../../src/features/progress/selectors.js';
import { selectTargetReference } from '../../../src/features/targets/selectors.js';
import { buildSession } from '../../support/records.js';
import { createSignedInPhone, waitUntilIdle } from '../../support/sync/index.js';

const SESSION_COUNT = 700;

/** A phone with a long log, after the start that lists its archived records. */
async function createLongLogPhone() {
  const phone = await createSignedInPhone();
  const today = toLocalDate(phone.server.time);
  await phone.dispatch(saveRecords(buildSampleLog({ today, sessionCount: SESSION_COUNT })));
  await waitUntilIdle();
  await phone.restart();
  return phone;
}

/** Restarts `phone` and stops at the partial log. Returns the function that continues the start. */
async function restartUntilPartial(phone) {
  let continueStart;
  phone.waitForIdle = () => new Promise((resolve) => (continueStart = resolve));
  await phone.restart();
  assert.equal(phone.select(selectIsLogPartial), true);
  return continueStart;
}

function selectHomeContent(state, today) {
  const { bestByKey, pbKeysBySessionId } = selectBests(state);
  return {
    bestByKey,
    pbKeysBySessionId,
    recentSessions: selectSessions(state).slice(0, 3),
    goals: selectGoalSummaries(state, today),
    planWeeks: selectPlanWeeks(state, today),
    targetReference: selectTargetReference(state, today),
  };
}

test('the partial log omits most of a long log', async () => {
  const phone = await createLongLogPhone();
  await restartUntilPartial(phone);
  assert.ok(phone.select(selectSessions).length < SESSION_COUNT / 2);
});

test('the partial log gives the same Home as the whole log', async () => {
  const phone = await createLongLogPhone();
  const today = toLocalDate(phone.server.time);
  const expected = phone.select(selectHomeContent, today);
  await restartUntilPartial(phone);
  assert.deepEqual(phone.select(selectHomeContent, today), expected);
});

test('a session saved while the log is partial joins the whole log', async () => {
  const phone = await createLongLogPhone();
  const continueStart = await restartUntilPartial(phone);
  const saving = phone.dispatch(saveRecord(buildSession()));
  continueStart();
  await saving;
  assert.equal(phone.select(selectSessions).length, SESSION_COUNT + 1);
});

test('a damaged list of archived ids costs no record', async () => {
  const phone = await createLongLogPhone();
  phone.values.set(getAccountKeys('rower').archivedIds, '["session');
  await phone.restart();
  assert.equal(phone.select(selectSessions).length, SESSION_COUNT);
});

test('an unchanged list of archived ids is not written again', async () => {
  const phone = await createLongLogPhone();
  const setValue = mock.method(phone.values, 'set');
  await phone.restart();
  const writtenKeys = setValue.mock.calls.map((call) => call.arguments[0]);
  assert.ok(writtenKeys.length > 0 && !writtenKeys.includes(getAccountKeys('rower').archivedIds));
});
