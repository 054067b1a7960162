import { listKeys, removeKeys } from './keyOperations.js';
import { getAccountKeys, PENDING_ERASURE_KEY } from './keys.js';

/** Removes every value of the deleted account `uid`. */
export async function eraseAccountData(keyValueStore, uid) {
  // A full disk can refuse the marker, which must not prevent the removal.
  await keyValueStore.setItem(PENDING_ERASURE_KEY, uid).catch(() => {});
  await removeKeys(keyValueStore, await listKeys(keyValueStore, getAccountKeys(uid).accountPrefix));
  await keyValueStore.removeItem(PENDING_ERASURE_KEY);
}

/** Completes an `eraseAccountData` that was interrupted. */
export async function finishPendingErasure(keyValueStore) {
  const uid = await keyValueStore.getItem(PENDING_ERASURE_KEY);
  if (uid) await eraseAccountData(keyValueStore, uid);
}
