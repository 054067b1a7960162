import { deletePurchaseClaims } from '../billing/index.js';
import { getAccountRefs } from '../shared/index.js';
import { revokeAppleToken } from '../signIn/index.js';

/** Removes the Auth user and all data of an account that has a deletion marker. Idempotent. */
export async function eraseAccount(services, uid) {
  const { auth, firestore, clock } = services;
  const refs = getAccountRefs(firestore, uid);
  await revokeAppleToken(services, uid);
  await deleteAuthUser(auth, uid);
  await deletePurchaseClaims(firestore, uid);
  await firestore.recursiveDelete(refs.user);
  await refs.deletionMarker.update({ completedAt: await clock.now() });
}

async function deleteAuthUser(auth, uid) {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}
