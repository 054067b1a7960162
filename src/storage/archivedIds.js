import { getAccountKeys } from './keys.js';
import { readAccount } from './readAccount.js';
import { parseStoredValue } from './storedValues.js';

async function readArchivedIds(keyValueStore, keys) {
  return new Set(parseStoredValue(await keyValueStore.getItem(keys.archivedIds), Array.isArray));
}

/** Writes only if `archivedIds` differ from the stored ones. */
export async function writeArchivedIds(keyValueStore, uid, archivedIds) {
  const keys = getAccountKeys(uid);
  const storedIds = await readArchivedIds(keyValueStore, keys);
  const isUnchanged = storedIds.size === archivedIds.length && archivedIds.every((id) => storedIds.has(id));
  if (!isUnchanged) await keyValueStore.setItem(keys.archivedIds, JSON.stringify(archivedIds));
}

/** The contents of an account without its archived records. Null if it has no archived ids. */
export async function readUnarchivedContents(keyValueStore, uid) {
  const keys = getAccountKeys(uid);
  const archivedIds = await readArchivedIds(keyValueStore, keys);
  if (archivedIds.size === 0) return null;
  const isSkipped = (key) => archivedIds.has(key.slice(keys.recordPrefix.length));
  return (await readAccount(keyValueStore, keys, isSkipped)).contents;
}
