import assert from 'node:assert/strict';
import { isTombstone, MS_PER_MINUTE } from '@bowball/domain';
import { selectBests, selectRecordsById, selectSessions, selectSyncStatus, selectUser } from '#shared/state';

function listLiveSessions(records) {
  return records.filter((record) => record.recordType === 'session' && !isTombstone(record));
}

function assertOwnedBy(sessions, uid) {
  for (const { notes } of sessions) assert.ok(notes.startsWith(`${uid} `), `"${notes}" reached ${uid}`);
}

export function assertShowsOnlyOwnSessions(phone) {
  assertOwnedBy(phone.select(selectSessions), phone.select(selectUser)?.uid);
}

export async function assertMatchesServer(phone) {
  const records = await phone.server.listRecords(phone.select(selectUser)?.uid);
  assert.deepEqual(
    phone.select(selectRecordsById),
    Object.fromEntries(records.map((record) => [record.id, record])),
  );

  const { waitingCount, refusals } = phone.select(selectSyncStatus);
  assert.equal(waitingCount + refusals.length, 0, 'Changes are still unsynced');

  const fastestSec = Math.min(...listLiveSessions(records).map(({ durationSec }) => durationSec));
  assert.equal(phone.select(selectBests).bestByKey['dist:2000']?.durationSec ?? Infinity, fastestSec);
}

export function assertHoldsNoRecordsOf(phone, uid) {
  const recordKeys = [...phone.values.keys()].filter((key) => key.includes(`:${uid}:record:`));
  assert.deepEqual(recordKeys, []);
}

/** Compares the server's copy of one account with what the phones confirmed to the user. */
export async function assertServerMatchesLedger({ server, ledger }, uid) {
  const records = await server.listRecords(uid);
  if (ledger.deletedUids.has(uid)) {
    assert.deepEqual(records, []);
    return;
  }

  for (const { id, minUpdatedAt, isImport } of ledger.confirmedSaves.filter((save) => save.uid === uid)) {
    const record = records.find((candidate) => candidate.id === id);
    assert.ok(record && (!isTombstone(record) || ledger.deleteRequestedIds.has(id)), `${id} was lost`);
    assert.ok(record.updatedAt >= minUpdatedAt, `An earlier version of ${id} beat a later one`);
    assert.ok(record.updatedAt <= server.time + 5 * MS_PER_MINUTE, `${id} has a future timestamp`);
    if (!isImport && !ledger.deleteRequestedIds.has(id)) {
      assert.ok(!ledger.importedVersions.has(record.notes), `An import overwrote an edit of ${id}`);
    }
  }
  for (const { notes } of listLiveSessions(records)) {
    assert.ok(!ledger.replacedVersions.has(notes), `The edit or deletion of "${notes}" was lost`);
  }
  assertOwnedBy(listLiveSessions(records), uid);
}
