import { listKeys, removeKeys } from './keyOperations.js';
import { getAccountKeys } from './keys.js';
import { readAccount } from './readAccount.js';

/**
 * Opens the stored data of `uid`. Returns its `contents` at this moment and the `storage` methods
 * that change it. The caller must not run two of those methods concurrently.
 */
export async function openAccountStorage({ keyValueStore, createId }, uid) {
  const keys = getAccountKeys(uid);
  const { contents, damagedTexts, quarantinedCount } = await readAccount(keyValueStore, keys);
  const damagedCount = quarantinedCount + damagedTexts.size;

  async function quarantineDamagedValues() {
    for (const [key, text] of damagedTexts) {
      await keyValueStore.setItem(keys.quarantinePrefix + createId(), JSON.stringify({ key, text }));
      // Without a cursor, the next sync downloads the server's version of the damaged record.
      if (!damagedTexts.has(keys.syncState)) await keyValueStore.removeItem(keys.syncState);
      await keyValueStore.removeItem(key);
      damagedTexts.delete(key);
    }
  }

  async function writeValues(pairs) {
    if (pairs.length === 0) return;
    if (pairs.some(([key]) => damagedTexts.has(key))) await quarantineDamagedValues();
    await keyValueStore.multiSet(pairs.map(([key, value]) => [key, JSON.stringify(value)]));
  }

  async function removeSyncedData(unsyncedIds) {
    const keptKeys = new Set([...damagedTexts.keys(), ...unsyncedIds.map((id) => keys.recordPrefix + id)]);
    const isRemovable = (key) => !keptKeys.has(key);
    const recordKeys = await listKeys(keyValueStore, keys.recordPrefix);
    // The cursor goes first: it must never cover a record that is no longer stored.
    await removeKeys(keyValueStore, [keys.syncState, keys.serverState, keys.archivedIds].filter(isRemovable));
    await removeKeys(keyValueStore, recordKeys.filter(isRemovable));
  }

  if (damagedTexts.size > 0) {
    contents.syncState = undefined;
    // On a full disk the values stay in place, and `writeValues` retries before replacing one.
    await quarantineDamagedValues().catch(() => {});
  }

  const storage = {
    writeEntries: (entries) =>
      writeValues(entries.map((entry) => [keys.recordPrefix + entry.record.id, entry])),
    writeSyncState: (syncState) => writeValues([[keys.syncState, syncState]]),
    writeServerState: (serverState) => writeValues([[keys.serverState, serverState]]),
    writeLocalValue: (name, value) => writeValues([[keys.localValuePrefix + name, value]]),
    removeSyncedData,
  };
  return { contents: { ...contents, damagedCount }, storage };
}
