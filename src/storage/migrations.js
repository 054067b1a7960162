import { getVersionPrefix } from './keys.js';

/** Oldest first: `{ fromVersion, convertValue(name, text) }`, where `name` is the unversioned key. */
const MIGRATIONS = [];

/**
 * Moves values of older format versions to the current one. An old key is removed only after its
 * successor is written, so an interrupted migration continues at the next start.
 */
export async function migrateStorage(keyValueStore, migrations = MIGRATIONS) {
  for (const { fromVersion, convertValue } of migrations) {
    const oldPrefix = getVersionPrefix(fromVersion);
    const oldKeys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(oldPrefix));
    for (const oldKey of oldKeys) {
      const name = oldKey.slice(oldPrefix.length);
      const text = convertValue(name, await keyValueStore.getItem(oldKey));
      await keyValueStore.setItem(getVersionPrefix(fromVersion + 1) + name, text);
      await keyValueStore.removeItem(oldKey);
    }
  }
}
