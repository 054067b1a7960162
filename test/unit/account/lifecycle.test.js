import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import {
  createAccount,
  deleteAccount,
  saveLocalValue,
  selectAppStatus,
  selectLocalValue,
  selectProfile,
  selectSignOutReason,
  signOut,
} from '#shared/state';
import {
  createMemoryServer,
  createPhonePair,
  createSignedInPhone,
  createTestPhone,
  listSessionNotes,
  loseNextReply,
  saveSession,
  syncPhones,
  waitUntilIdle,
} from '../../support/sync/index.js';

mock.timers.enable({ apis: ['setTimeout'] });

async function createPhoneWithUnsyncedSession() {
  const phone = await createSignedInPhone();
  await saveSession(phone, { id: 'synced', notes: 'synced' });
  await phone.setOnline(false);
  await saveSession(phone, { id: 'unsynced', notes: 'unsynced' });
  return phone;
}

/** Signs in on a new phone. `appStatuses` collects each status that the phone goes through. */
async function signInOnNewPhone(server) {
  const phone = createTestPhone(server);
  await phone.restart();
  const appStatuses = new Set();
  phone.store.subscribe(() => appStatuses.add(phone.select(selectAppStatus)));
  await phone.signIn('rower');
  return { phone, appStatuses };
}

test('a newcomer goes to onboarding', async () => {
  const { appStatuses } = await signInOnNewPhone(createMemoryServer());
  assert.deepEqual([...appStatuses], ['restoring', 'onboarding']);
});

test('a returning user on a new phone never sees onboarding', async () => {
  const { server } = await createSignedInPhone();
  const { appStatuses } = await signInOnNewPhone(server);
  assert.deepEqual([...appStatuses], ['restoring', 'ready']);
});

test('onboarding on a second phone keeps the profile of the first', async () => {
  const { phone } = await signInOnNewPhone(createMemoryServer());
  await createSignedInPhone({ server: phone.server });
  await phone.dispatch(createAccount({ profile: { displayName: 'Second' } }));
  assert.equal(phone.select(selectProfile).displayName, 'rower');
});

test('the log opens before Firebase reports the user', async () => {
  const phone = await createPhoneWithUnsyncedSession();
  phone.isAuthStalled = true;
  await phone.restart();
  assert.equal(phone.select(selectAppStatus), 'ready');
  assert.deepEqual(listSessionNotes(phone), ['synced', 'unsynced']);
});

test('signing out leaves only unsynced records on the phone', async () => {
  const phone = await createPhoneWithUnsyncedSession();
  await phone.dispatch(signOut());
  assert.deepEqual([...phone.values.keys()], ['bowball:v1:rower:record:unsynced']);
});

test('a forced sign-out leaves only unsynced records on the phone', async () => {
  const phone = await createPhoneWithUnsyncedSession();
  phone.setUser(null);
  await waitUntilIdle();
  assert.equal(phone.select(selectSignOutReason), 'signInExpired');
  assert.deepEqual([...phone.values.keys()], ['bowball:v1:rower:record:unsynced']);
});

test('another account does not see the unsynced records', async () => {
  const phone = await createPhoneWithUnsyncedSession();
  await phone.dispatch(signOut());
  await phone.signIn('other');
  assert.deepEqual(listSessionNotes(phone), []);
});

test('unsynced records are uploaded when their account returns', async () => {
  const phone = await createPhoneWithUnsyncedSession();
  await phone.dispatch(signOut());
  await phone.setOnline(true);

  await phone.signIn('rower');

  const otherPhone = await createSignedInPhone({ server: phone.server });
  assert.deepEqual(listSessionNotes(otherPhone), ['synced', 'unsynced']);
});

test('a local value survives a sign-out and belongs to one account', async () => {
  const phone = await createSignedInPhone();
  await phone.dispatch(saveLocalValue('isNoticeShown', true));
  await phone.signIn('other');
  assert.equal(phone.select(selectLocalValue, 'isNoticeShown'), null);
  await phone.signIn('rower');
  assert.equal(phone.select(selectLocalValue, 'isNoticeShown'), true);
});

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
