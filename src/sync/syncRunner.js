import { PUSH_OUTCOMES } from '@bowball/domain';
import { mergeReply } from './mergeReply.js';

// Keeps a push of the largest valid sessions (25 KB each) below Firestore's 10 MiB request limit.
const RECORDS_PER_PUSH = 250;

const INITIAL_SYNC_STATE = { cursor: 0, lastSyncedAt: null };

/** Returns `runSync`, which pushes and pulls until nothing is left and resolves to its success. */
export function createSyncRunner({
  services: { clock, connectivity },
  storedState = INITIAL_SYNC_STATE,
  connection,
  replica,
  writer,
  onStatusChange,
}) {
  let syncState = storedState;

  async function storeReply(reply, sentRecords) {
    const sentRecordsById = new Map(sentRecords.map((record) => [record.id, record]));
    await replica.updateEntries((getEntry) => mergeReply(reply, sentRecordsById, getEntry));
    for (const { id, outcome, reason } of reply.results) {
      if (outcome === PUSH_OUTCOMES.refused) replica.markRefused(sentRecordsById.get(id), reason);
    }
    replica.publishChanges();
    // The cursor is stored after the records, so a crash in between only repeats a page.
    await updateSyncState({ cursor: reply.cursor });
  }

  function updateSyncState(changes) {
    syncState = { ...syncState, ...changes };
    return writer.writeCache((storage) => storage.writeSyncState(syncState));
  }

  async function exchangeRecords() {
    let hasMoreWork = true;
    while (hasMoreWork) {
      const records = replica.listWaitingRecords(RECORDS_PER_PUSH);
      const { cursor, latestCursor } = await connection.callServer(
        'syncRecords',
        { cursor: syncState.cursor, records },
        { onReply: (reply) => storeReply(reply, records) },
      );
      if (cursor < latestCursor) onStatusChange({ pullProgress: cursor / latestCursor });
      hasMoreWork = cursor < latestCursor || replica.getStatus().waitingCount > 0;
    }
  }

  return async function runSync() {
    try {
      if (!(await connectivity.isOnline())) {
        onStatusChange({ phase: 'offline' });
        return false;
      }
      onStatusChange({ phase: 'syncing' });
      await exchangeRecords();
    } catch {
      // Unsynced entries keep their mark, so the scheduler's retry covers every cause.
      onStatusChange({ phase: 'failed' });
      return false;
    }
    const lastSyncedAt = clock.now();
    await updateSyncState({ lastSyncedAt });
    onStatusChange({ phase: 'idle', lastSyncedAt, isRestoring: false, pullProgress: null });
    return true;
  };
}
