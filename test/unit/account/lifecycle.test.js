import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import {
  createAccount,
  saveLocalValue,
  selectAppStatus,
  selectLocalValue,
  selectProfile,
  selectSignOutReason,
  signOut,
} from '#shared/state';
import {
  createMemoryServer,
  createPhoneWithUnsyncedSession,
  createSignedInPhone,
  createTestPhone,
  listSessionNotes,
  waitUntilIdle,
} from '../../support/sync/index.js';

mock.timers.enable({ apis: ['setTimeout'] });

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
