import { createTombstone, isTombstone, PUSH_OUTCOMES } from '@bowball/domain';

/** The entries to store for a `syncRecords` reply. `sentRecordsById` holds what was pushed. */
export function mergeReply({ results, records }, sentRecordsById, getEntry) {
  const changedEntries = new Map();
  const getLatestEntry = (id) => changedEntries.get(id) ?? getEntry(id);

  for (const { id, outcome, updatedAt } of results) {
    const sentRecord = sentRecordsById.get(id);
    // A record that was edited while the push was in flight stays unsynced.
    if (getEntry(id).record !== sentRecord) continue;
    if (outcome === PUSH_OUTCOMES.accepted) {
      changedEntries.set(id, { record: sentRecord, isSynced: true });
    } else if (outcome === PUSH_OUTCOMES.futureTimestamp) {
      changedEntries.set(id, { record: replaceTimestamp(sentRecord, updatedAt), isSynced: false });
    }
  }

  const winners = results.flatMap(({ winner }) => winner ?? []);
  for (const record of [...winners, ...records]) {
    if (isServerVersionPreferred(record, getLatestEntry(record.id))) {
      changedEntries.set(record.id, { record, isSynced: true });
    }
  }
  return [...changedEntries.values()];
}

function replaceTimestamp(record, updatedAt) {
  return isTombstone(record) ? createTombstone(record, updatedAt) : { ...record, updatedAt };
}

// The server wins a tie. A synced entry with the same timestamp is that version already.
function isServerVersionPreferred(serverRecord, localEntry) {
  if (!localEntry) return true;
  if (serverRecord.updatedAt === localEntry.record.updatedAt) return !localEntry.isSynced;
  return serverRecord.updatedAt > localEntry.record.updatedAt;
}
