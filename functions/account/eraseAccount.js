import { getAccountRefs } from '../shared/index.js';

/** Removes the Auth user and all data of an account that has a deletion marker. Idempotent. */
export async function eraseAccount({ auth, firestore, clock }, uid) {
  const refs = getAccountRefs(firestore, uid);
  await deleteAuthUser(auth, uid);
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
