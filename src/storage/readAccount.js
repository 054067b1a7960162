import { listKeys, readTexts } from './keyOperations.js';
import { isValidEntry, isValidServerState, isValidSyncState, parseStoredValue } from './storedValues.js';

/** Reads the values of one account. `damagedTexts` maps the key of each invalid value to its text. */
export async function readAccount(keyValueStore, keys, isSkipped = () => false) {
  const accountKeys = await listKeys(keyValueStore, keys.accountPrefix);
  const activeKeys = accountKeys.filter((key) => !key.startsWith(keys.quarantinePrefix));
  const contentKeys = activeKeys.filter((key) => key !== keys.archivedIds && !isSkipped(key));
  const contents = { entries: [], localValues: {}, syncState: undefined, serverState: undefined };
  const damagedTexts = new Map();

  for (const [key, text] of await readTexts(keyValueStore, contentKeys)) {
    if (!addValue(contents, keys, key, text)) damagedTexts.set(key, text);
  }
  return { contents, damagedTexts, quarantinedCount: accountKeys.length - activeKeys.length };
}

/** Parses `text` into the part of `contents` that `key` names. Returns false if it is invalid. */
function addValue(contents, keys, key, text) {
  if (key.startsWith(keys.recordPrefix)) {
    const entry = parseStoredValue(text, (value) => isValidEntry(value, key.slice(keys.recordPrefix.length)));
    if (entry) contents.entries.push(entry);
    return entry !== undefined;
  }
  if (key.startsWith(keys.localValuePrefix)) {
    const value = parseStoredValue(text);
    if (value !== undefined) contents.localValues[key.slice(keys.localValuePrefix.length)] = value;
    return value !== undefined;
  }
  if (key === keys.syncState) {
    contents.syncState = parseStoredValue(text, isValidSyncState);
    return contents.syncState !== undefined;
  }
  if (key === keys.serverState) {
    contents.serverState = parseStoredValue(text, isValidServerState);
    return contents.serverState !== undefined;
  }
  return false;
}
