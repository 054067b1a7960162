import {
  eraseAccountData,
  finishPendingErasure,
  migrateStorage,
  readCurrentUser,
  readUnarchivedContents,
  removeCurrentUser,
  writeArchivedIds,
  writeCurrentUser,
} from '#storage';
import { listArchivedIds } from './archive.js';
import { isAccountDeletedError } from './serverConnection.js';
import { openSyncClient } from './syncClient.js';
import { createTaskQueue } from './taskQueue.js';

/**
 * Keeps one sync client open for the user that Firebase reports. `listeners` are
 * `onOpen({ user, records, localValues, status })`, `onOpenFailure(user)`, `onClose(reason)`,
 * `onRecordsChange(records)`, `onStatusChange(changes)` and `onLocalValueChange({ name, value })`.
 */
export function createAccountManager(services, listeners) {
  const { backend, clock, connectivity, keyValueStore, waitForIdle } = services;
  const enqueueTransition = createTaskQueue();
  // `{ user, client }` while signed in. `client` is null if the storage could not be read.
  let current = null;
  let cachedAccountOpening;

  /** Shows a long log without its archived records, and lets that frame render. */
  async function openPartialLog(user) {
    const { entries, localValues, serverState } =
      (await readUnarchivedContents(keyValueStore, user.uid)) ?? {};
    if (!serverState?.account) return;
    const status = { account: serverState.account, isLogPartial: true };
    listeners.onOpen({ user, records: entries.map(({ record }) => record), localValues, status });
    await waitForIdle();
  }

  async function openAccount(user) {
    const opened = { user, client: null };
    const ifCurrent = (listener) => (value) => current === opened && listener(value);
    current = opened;
    // Without this cache, the next start only has to wait for Firebase.
    await writeCurrentUser(keyValueStore, user).catch(() => {});
    try {
      await migrateStorage(keyValueStore);
      const { client, snapshot } = await openSyncClient(services, user.uid, {
        onRecordsChange: ifCurrent(listeners.onRecordsChange),
        onStatusChange: ifCurrent(listeners.onStatusChange),
        onLocalValueChange: ifCurrent(listeners.onLocalValueChange),
        onAccountDeleted: () => eraseDeletedAccount(user.uid).catch(() => {}),
      });
      opened.client = client;
      listeners.onOpen({ user, ...snapshot });
      const archivedIds = listArchivedIds(snapshot.records, clock.now());
      // Without the list, the next start only takes longer.
      await writeArchivedIds(keyValueStore, user.uid, archivedIds).catch(() => {});
    } catch {
      listeners.onOpenFailure(user);
    }
  }

  async function closeAccount(reason) {
    const { client } = current;
    current = null;
    listeners.onClose(reason);
    // Data that cannot be removed stays hidden under its uid, so the sign-out goes ahead.
    await client?.close().catch(() => {});
    await removeCurrentUser(keyValueStore).catch(() => {});
  }

  function eraseDeletedAccount(uid) {
    return enqueueTransition(async () => {
      const isSignedIn = current?.user.uid === uid;
      if (isSignedIn) await closeAccount('accountDeleted');
      // If this fails, `finishPendingErasure` repeats it at the next start.
      await eraseAccountData(keyValueStore, uid).catch(() => {});
      if (isSignedIn) await backend.signOut();
    });
  }

  function handleUserChange(user) {
    return enqueueTransition(async () => {
      if (current && current.user.uid !== user?.uid) await closeAccount('signInExpired');
      if (user && !current) await openAccount(user);
      // A call needs Firebase's token, so the first sync starts here and not when the log opens.
      requestSync();
    });
  }

  async function readCachedUser() {
    await migrateStorage(keyValueStore);
    await finishPendingErasure(keyValueStore);
    return readCurrentUser(keyValueStore);
  }

  async function openCachedAccount() {
    const user = await readCachedUser().catch(() => null);
    if (!user) return listeners.onClose(null);
    // `openAccount` reads the same values again, and reports a failure.
    await openPartialLog(user).catch(() => {});
    return openAccount(user);
  }

  async function start() {
    cachedAccountOpening = enqueueTransition(openCachedAccount);
    await cachedAccountOpening;
    backend.subscribeToUser(handleUserChange);
    connectivity.subscribe(requestSync);
  }

  function requestSync() {
    current?.client?.requestSync();
  }

  /** A sync that the user asked for. It also retries refused records and unreadable storage. */
  async function syncNow() {
    await enqueueTransition(() => current?.client === null && openAccount(current.user));
    const client = current?.client;
    if (!client) return false;
    client.clearRefusals();
    return client.requestSync();
  }

  function signOut() {
    return enqueueTransition(async () => {
      await backend.signOut();
      if (current) await closeAccount(null);
    });
  }

  async function deleteAccount() {
    const client = await getClient();
    try {
      await client.callServer('deleteAccount');
    } catch (error) {
      // This error means that an earlier attempt succeeded and its reply was lost.
      if (!isAccountDeletedError(error)) throw error;
    }
    await eraseDeletedAccount(client.uid);
  }

  /** Waits for the whole log, because the user can already act on a partial one. */
  async function getClient() {
    await cachedAccountOpening;
    if (!current?.client) throw new Error('No account is open.');
    return current.client;
  }

  return { start, getClient, requestSync, syncNow, signOut, deleteAccount };
}
