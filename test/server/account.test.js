import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MS_PER_DAY } from '@bowball/domain';
import { defineSweepDeletions } from '../../functions/account/index.js';
import { pushRecords } from '../../functions/sync/pushRecords.js';
import { buildGoal, buildSession } from '../support/records.js';
import { createTestAccount, emulatorAdmin, signInTestUser } from '../support/server.js';

const PROFILE = { displayName: 'Rower' };
const ACCOUNT_DELETED_ERROR = { details: { reason: 'accountDeleted' } };

function runSweep(now) {
  const identityProviders = { secrets: [], createClients: () => ({}) };
  return defineSweepDeletions({ ...emulatorAdmin, identityProviders, clock: { now: () => now } }).run({});
}

async function assertErased({ uid, refs }) {
  assert.equal((await refs.user.get()).exists, false);
  assert.deepEqual(await refs.user.listCollections(), []);
  await assert.rejects(emulatorAdmin.auth.getUser(uid), { code: 'auth/user-not-found' });
}

test("createAccount starts a seven-day trial on the server's clock", async () => {
  const { account } = await (await signInTestUser()).call('createAccount', { profile: PROFILE });
  assert.equal(account.trialEndsAt - account.createdAt, 7 * MS_PER_DAY);
});

test('createAccount stores the main goal and links the profile to it', async () => {
  const user = await signInTestUser();
  await user.call('createAccount', { profile: PROFILE, mainGoal: buildGoal({ id: 'main' }) });
  const [profile, goal] = (await user.call('syncRecords', { cursor: 0, records: [] })).records;
  assert.deepEqual([profile.mainGoalId, goal.id], ['main', 'main']);
});

test('a second createAccount does not restart the trial', async () => {
  const user = await createTestAccount({ tier: 'free' });
  const { account, serverTime } = await user.call('createAccount', { profile: PROFILE });
  assert.ok(account.trialEndsAt < serverTime);
});

const INVALID_REQUESTS = {
  'a tier': { profile: PROFILE, tier: 'pro' },
  'a trialEndsAt': { profile: PROFILE, trialEndsAt: Number.MAX_SAFE_INTEGER },
  'a trialEndsAt in the profile': { profile: { ...PROFILE, trialEndsAt: Number.MAX_SAFE_INTEGER } },
  'an empty name': { profile: { displayName: '' } },
  'a goal id with a slash': { profile: PROFILE, mainGoal: { ...buildGoal(), id: 'a/b/c' } },
};

for (const [description, data] of Object.entries(INVALID_REQUESTS)) {
  test(`createAccount refuses ${description}`, async () => {
    const user = await signInTestUser();
    await assert.rejects(user.call('createAccount', data), { code: 'functions/invalid-argument' });
    assert.equal((await user.refs.user.get()).exists, false);
  });
}

test('deleteAccount removes the records, the scans and the Auth user', async () => {
  const user = await createTestAccount({ records: [buildSession()] });
  await user.refs.scans.doc('scan').set({ status: 'parsed' });
  await user.call('deleteAccount');
  await assertErased(user);
});

test("deleteAccount refuses another user's uid", async () => {
  const [owner, other] = [await createTestAccount(), await createTestAccount()];
  await assert.rejects(other.call('deleteAccount', { uid: owner.uid }), {
    code: 'functions/permission-denied',
  });
  assert.equal((await owner.refs.user.get()).exists, true);
});

test("a deleted account's token can neither sync nor create the account again", async () => {
  const user = await createTestAccount();
  await user.call('deleteAccount');
  await assert.rejects(
    user.call('syncRecords', { cursor: 0, records: [buildSession()] }),
    ACCOUNT_DELETED_ERROR,
  );
  await assert.rejects(user.call('createAccount', { profile: PROFILE }), ACCOUNT_DELETED_ERROR);
  await assertErased(user);
});

test('a push that started before the deletion marker cannot commit after it', async () => {
  const { refs } = await createTestAccount();
  await refs.deletionMarker.set({ requestedAt: 0, completedAt: null });
  const push = pushRecords({ services: emulatorAdmin, refs, now: Date.now() }, [buildSession()]);
  await assert.rejects(push, ACCOUNT_DELETED_ERROR);
});

test('the sweep finishes a deletion that failed after its marker', async () => {
  const user = await createTestAccount({ records: [buildSession()] });
  await user.refs.deletionMarker.set({ requestedAt: 0, completedAt: null });
  await runSweep(Date.now());
  await assertErased(user);
});

test('the sweep removes a marker only after a day', async () => {
  const { refs } = await signInTestUser();
  await refs.deletionMarker.set({ requestedAt: 0, completedAt: 0 });

  await runSweep(MS_PER_DAY);
  assert.equal((await refs.deletionMarker.get()).exists, true);
  await runSweep(MS_PER_DAY + 1);
  assert.equal((await refs.deletionMarker.get()).exists, false);
});
