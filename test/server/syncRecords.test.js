import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTombstone, LIMITS, MS_PER_DAY, PROFILE_ID } from '@bowball/domain';
import { buildSession, repeatInterval } from '../support/records.js';
import { createTestAccount, signInTestUser } from '../support/server.js';

function pushRecords(user, records, cursor = 0) {
  return user.call('syncRecords', { cursor, records });
}

async function readStoredRecord(user, id) {
  return (await user.refs.records.doc(id).get()).get('record');
}

test('a call without a token is refused', async () => {
  const user = await createTestAccount();
  await user.backend.signOut();
  await assert.rejects(pushRecords(user, []), { code: 'functions/unauthenticated' });
});

test("a call that names another user's uid is refused", async () => {
  const [owner, other] = [await createTestAccount(), await createTestAccount()];
  const call = other.call('syncRecords', { uid: owner.uid, cursor: 0, records: [buildSession()] });
  await assert.rejects(call, { code: 'functions/permission-denied' });
});

test("pushing the id of another user's record does not change that record", async () => {
  const session = buildSession({ notes: 'owner' });
  const owner = await createTestAccount({ records: [session] });
  await pushRecords(await createTestAccount(), [{ ...session, notes: 'other', updatedAt: 2000 }]);
  assert.deepEqual(await readStoredRecord(owner, session.id), session);
});

test('a push without an account is refused', async () => {
  const call = pushRecords(await signInTestUser(), [buildSession()]);
  await assert.rejects(call, { code: 'functions/failed-precondition' });
});

const PROFILE = { id: PROFILE_ID, recordType: 'profile', updatedAt: 1000, displayName: 'Rower' };
const INVALID_RECORDS = {
  'an id with a slash': { ...buildSession(), id: 'a/scans/b' },
  'a tier': { ...PROFILE, tier: 'pro' },
  'a trialEndsAt': { ...PROFILE, trialEndsAt: Number.MAX_SAFE_INTEGER },
  'an unknown recordType': { id: 'pro', recordType: 'entitlement', updatedAt: 1000 },
  'notes past the limit': { ...buildSession(), notes: 'x'.repeat(LIMITS.notesLength + 1) },
  'intervals past the limit': {
    ...buildSession(),
    intervals: repeatInterval(LIMITS.intervalsPerSession + 1, { workM: 10 }),
  },
  'a deleted profile': createTombstone(PROFILE, 2000),
};

for (const [description, invalidRecord] of Object.entries(INVALID_RECORDS)) {
  test(`a record with ${description} is refused and blocks no other`, async () => {
    const session = buildSession();
    const { results } = await pushRecords(await createTestAccount(), [invalidRecord, session]);
    const outcomesById = Object.fromEntries(results.map(({ id, outcome }) => [id, outcome]));
    assert.deepEqual(outcomesById, { [invalidRecord.id]: 'refused', [session.id]: 'accepted' });
  });
}

test('a push past the record limit is refused with the limit', async () => {
  const records = Array.from({ length: LIMITS.recordsPerPush + 1 }, () => buildSession());
  await assert.rejects(pushRecords(await createTestAccount(), records), {
    code: 'functions/invalid-argument',
    message: /at most 500 records/,
  });
});

test('the server wins a tie and returns its version', async () => {
  const session = buildSession({ notes: 'first' });
  const user = await createTestAccount({ records: [session] });
  const { results } = await pushRecords(user, [{ ...session, notes: 'second' }]);
  assert.deepEqual(results, [{ id: session.id, outcome: 'superseded', winner: session }]);
});

test('a timestamp in the future is answered with one that the server accepts', async () => {
  const user = await createTestAccount();
  const session = buildSession({ updatedAt: Date.now() + MS_PER_DAY });
  const [first] = (await pushRecords(user, [session])).results;
  const [second] = (await pushRecords(user, [{ ...session, updatedAt: first.updatedAt }])).results;
  assert.deepEqual([first.outcome, second.outcome], ['futureTimestamp', 'accepted']);
});

test("a tombstone replaces the record's content", async () => {
  const session = buildSession({ notes: 'private' });
  const user = await createTestAccount({ records: [session] });
  const tombstone = createTombstone(session, 2000);
  await pushRecords(user, [tombstone]);
  assert.deepEqual(await readStoredRecord(user, session.id), tombstone);
});

test('pages deliver each record once', async () => {
  const user = await createTestAccount({ records: Array.from({ length: 520 }, () => buildSession()) });
  const firstPage = await pushRecords(user, []);
  const lastPage = await pushRecords(user, [], firstPage.cursor);

  const ids = new Set([...firstPage.records, ...lastPage.records].map(({ id }) => id));
  assert.deepEqual([firstPage.records.length, lastPage.records.length, ids.size], [500, 21, 521]);
  assert.equal(lastPage.cursor, lastPage.latestCursor);
});

test('concurrent pushes get distinct sequence numbers', async () => {
  const user = await createTestAccount();
  await Promise.all([1, 2, 3].map(() => pushRecords(user, [buildSession()])));
  const { docs } = await user.refs.records.orderBy('sequence').get();
  assert.deepEqual(
    docs.map((snapshot) => snapshot.get('sequence')),
    [1, 2, 3, 4],
  );
});
