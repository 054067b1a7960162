import { openAccountStorage } from '#storage';
import { createRecordEditor } from './recordEditor.js';
import { createReplica } from './replica.js';
import { createServerConnection } from './serverConnection.js';
import { createStorageWriter } from './storageWriter.js';
import { createSyncRunner } from './syncRunner.js';
import { createSyncScheduler } from './syncScheduler.js';

/**
 * Opens the local log of `uid`. A client is bound to that uid for life, so work that outlasts a
 * sign-out cannot reach another account. Returns the `client` and a `snapshot` of the stored data;
 * `listeners` receive the later changes.
 */
export async function openSyncClient(services, uid, listeners) {
  const { contents, storage } = await openAccountStorage(services, uid);
  const writer = createStorageWriter({ storage, ...listeners });
  const shared = { services, uid, writer, ...listeners };

  const replica = createReplica({ ...shared, storedEntries: contents.entries });
  const connection = createServerConnection({ ...shared, storedState: contents.serverState });
  const runSync = createSyncRunner({ ...shared, connection, replica, storedState: contents.syncState });
  const scheduler = createSyncScheduler(runSync);

  async function saveLocalValue(name, value) {
    await writer.runExclusive(() => writer.trackWrite(storage.writeLocalValue(name, value)));
    listeners.onLocalValueChange({ name, value });
  }

  /** Stops syncing and removes the synced data from the phone. */
  function close() {
    scheduler.stop();
    return writer.close(() => storage.removeSyncedData(replica.listUnsyncedIds()));
  }

  const client = {
    uid,
    ...createRecordEditor({ services, replica, connection, scheduler }),
    callServer: connection.callServer,
    requestSync: scheduler.requestSync,
    clearRefusals: replica.clearRefusals,
    saveLocalValue,
    close,
  };
  return { client, snapshot: createSnapshot(contents, replica) };
}

function createSnapshot({ entries, localValues, syncState, serverState, damagedCount }, replica) {
  const account = serverState?.account ?? null;
  return {
    records: entries.map(({ record }) => record),
    localValues,
    status: {
      ...replica.getStatus(),
      account,
      damagedCount,
      lastSyncedAt: syncState?.lastSyncedAt ?? null,
      // Either one proves an earlier sync, so one damaged value does not lock an offline user out.
      isRestoring: account === null && !entries.some(({ isSynced }) => isSynced),
    },
  };
}
