import { CURRENT_USER_KEY } from './keys.js';
import { isValidUser, parseStoredValue } from './storedValues.js';

/** The last signed-in user or null, cached so that the app can open without waiting for Firebase. */
export async function readCurrentUser(keyValueStore) {
  return parseStoredValue(await keyValueStore.getItem(CURRENT_USER_KEY), isValidUser) ?? null;
}

export function writeCurrentUser(keyValueStore, user) {
  return keyValueStore.setItem(CURRENT_USER_KEY, JSON.stringify(user));
}

export function removeCurrentUser(keyValueStore) {
  return keyValueStore.removeItem(CURRENT_USER_KEY);
}
