import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { LIMITS, MS_PER_MINUTE } from '@bowball/domain';
import {
  callServer,
  saveRecord,
  selectAccount,
  selectAppStatus,
  selectSessions,
  selectSyncStatus,
} from '#shared/state';
import { buildGoal, buildSession } from '../../support/records.js';
import {
  createPhonePair,
  createSignedInPhone,
  createTestPhone,
  delayNextReply,
  listSessionNotes,
  saveSession,
  syncPhones,
  waitUntilIdle,
} from '../../support/sync/index.js';

mock.timers.enable({ apis: ['setTimeout'] });

/** A signed-out phone, and a server with a profile and 1,000 sessions: three pages. */
async function createPhoneBeforeLongRestore() {
  const { server } = await createSignedInPhone();
  for (let pushCount = 0; pushCount < 2; pushCount += 1) {
    const records = Array.from({ length: LIMITS.recordsPerPush }, () => buildSession());
    await server.callFunction('rower', 'syncRecords', { cursor: 0, records });
  }
  const phone = createTestPhone(server);
  await phone.restart();
  return phone;
}

/** The first phone has pushed two sessions, one of which has the id of a goal on the server. */
async function createPhonesWithRefusal() {
  const [first, second] = await createPhonePair();
  await first.setOnline(false);
  await second.dispatch(saveRecord(buildGoal({ id: 'conflict' })));
  await saveSession(first, { id: 'conflict', notes: 'refused' });
  await saveSession(first, { notes: 'valid' });
  await first.setOnline(true);
  return [first, second];
}

test('syncing one change takes one call', async () => {
  const phone = await createSignedInPhone();
  phone.interceptCall = mock.fn((sendRequest) => sendRequest());
  await saveSession(phone);
  assert.equal(phone.interceptCall.mock.callCount(), 1);
});

test('a second sync does not start while one is in flight', async () => {
  const phone = await createSignedInPhone();
  phone.interceptCall = mock.fn(() => new Promise(() => {}));
  await saveSession(phone);
  await saveSession(phone);
  assert.equal(phone.interceptCall.mock.callCount(), 1);
});

test('a failed sync is retried with a doubling delay of at most five minutes', async () => {
  const phone = await createSignedInPhone();
  const delaysSec = [];
  let elapsedSec = 0;
  phone.interceptCall = async () => {
    delaysSec.push(elapsedSec);
    elapsedSec = 0;
    throw new Error('The server is unavailable.');
  };

  await saveSession(phone);
  for (let second = 0; second < 1200; second += 1) {
    elapsedSec += 1;
    mock.timers.tick(1000);
    await waitUntilIdle();
  }

  assert.deepEqual(delaysSec, [0, 2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test('a new phone reports progress between pages, and opens with the whole log', async () => {
  const phone = await createPhoneBeforeLongRestore();
  const progressAtEachCall = [];
  phone.interceptCall = (sendRequest) => {
    assert.equal(phone.select(selectAppStatus), 'restoring');
    progressAtEachCall.push(phone.select(selectSyncStatus).pullProgress);
    return sendRequest();
  };

  await phone.signIn('rower');

  assert.deepEqual(progressAtEachCall, [null, 500 / 1001, 1000 / 1001]);
  assert.equal(phone.select(selectSessions).length, 1000);
});

test('a refused record blocks no other', async () => {
  const [, second] = await createPhonesWithRefusal();
  await syncPhones(second);
  assert.deepEqual(listSessionNotes(second), ['valid']);
});

test('a refused record is listed with its reason', async () => {
  const [first] = await createPhonesWithRefusal();
  const [{ record, reason }] = first.select(selectSyncStatus).refusals;
  assert.deepEqual([record.notes, reason], ['refused', 'Its id belongs to a different kind of entry']);
});

test('a reply that arrives late does not replace a newer account', async () => {
  const phone = await createSignedInPhone();
  const releaseReply = delayNextReply(phone);
  await saveSession(phone);
  phone.server.time += MS_PER_MINUTE;
  const { account } = await phone.dispatch(callServer('syncRecords', { cursor: 0, records: [] }));

  await releaseReply();

  assert.deepEqual(phone.select(selectAccount), account);
});
