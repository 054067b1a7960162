import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { deleteAccount, saveLocalValue, selectSignOutReason } from '#shared/state';
import {
  createPhonePair,
  createPhoneWithUnsyncedSession,
  createSignedInPhone,
  delayNextReply,
  listSessionNotes,
  loseNextReply,
  syncPhones,
  waitUntilIdle,
} from '../../support/sync/index.js';

mock.timers.enable({ apis: ['setTimeout'] });

test('deleting the account empties the phone and signs out', async () => {
  const phone = await createPhoneWithUnsyncedSession();
  await phone.dispatch(saveLocalValue('isNoticeShown', true));
  phone.isOnline = true;

  await phone.dispatch(deleteAccount());

  assert.deepEqual([phone.values.size, phone.user], [0, null]);
});

test('a deletion that cannot reach the server removes nothing', async () => {
  const phone = await createPhoneWithUnsyncedSession();
  await assert.rejects(phone.dispatch(deleteAccount()));
  assert.deepEqual(listSessionNotes(phone), ['synced', 'unsynced']);
});

test('a deletion whose reply was lost completes on the second attempt', async () => {
  const phone = await createSignedInPhone();
  loseNextReply(phone);
  await assert.rejects(phone.dispatch(deleteAccount()));
  await phone.dispatch(deleteAccount());
  assert.equal(phone.values.size, 0);
});

test('a deletion that the storage interrupted completes at the next start', async () => {
  const phone = await createSignedInPhone();
  phone.beforeStorageAccess = ({ operation }) => {
    if (operation === 'remove') throw new Error('The disk is unavailable.');
  };
  await phone.dispatch(deleteAccount());

  phone.beforeStorageAccess = null;
  await phone.restart();

  assert.equal(phone.values.size, 0);
});

test('another phone erases a deleted account at its next sync', async () => {
  const [first, second] = await createPhonePair();
  await first.dispatch(deleteAccount());

  await syncPhones(second);
  await waitUntilIdle();

  assert.deepEqual([second.values.size, second.select(selectSignOutReason)], [0, 'accountDeleted']);
});

test('a deletion empties the phone even if Firebase signs out before the reply', async () => {
  const phone = await createPhoneWithUnsyncedSession();
  phone.isOnline = true;
  const releaseReply = delayNextReply(phone);
  phone.dispatch(deleteAccount());
  await waitUntilIdle();
  phone.setUser(null);

  await releaseReply();

  assert.equal(phone.values.size, 0);
});
