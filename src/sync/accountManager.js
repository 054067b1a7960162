import {
  eraseAccountData,
  finishPendingErasure,
  migrateStorage,
  readCurrentUser,
  removeCurrentUser,
  writeCurrentUser,
} from '#storage';
import { isAccountDeletedError } from './serverConnection.js';
import { openSyncClient } from './syncClient.js';
import { createTaskQueue } from './taskQueue.js';

/**
 * Keeps one sync client open for the user that Firebase reports. `listeners` are
 * `onOpen({ user, records, localValues, status })`, `onOpenFailure(user)`, `onClose(reason)`,
 * `onRecordsChange(records)`, `onStatusChange(changes)` and `onLocalValueChange({ name, value })`.
 */
export function createAccountManager(services, listeners) {
  const { backend, connectivity, keyValueStore } = services;
  const enqueueTransition = createTaskQueue();
  // `{ user, client }` while signed in. `client` is null if the storage could not be read.
  let current = null;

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

  async function start() {
    await enqueueTransition(async () => {
      const user = await readCachedUser().catch(() => null);
      if (user) await openAccount(user);
      else listeners.onClose(null);
    });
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
    const client = getClient();
    try {
      await client.callServer('deleteAccount');
    } catch (error) {
      // This error means that an earlier attempt succeeded and its reply was lost.
      if (!isAccountDeletedError(error)) throw error;
    }
    await eraseDeletedAccount(client.uid);
  }

  function getClient() {
    if (!current?.client) throw new Error('No account is open.');
    return current.client;
  }

  return { start, getClient, requestSync, syncNow, signOut, deleteAccount };
}
