import { ERROR_REASONS } from '@bowball/domain';
import { HttpsError } from 'firebase-functions/https';

/** A deleted user's ID token stays valid for up to an hour, so the marker is what rejects it. */
export function assertNotDeleted(markerSnapshot) {
  if (!markerSnapshot.exists) return;
  throw new HttpsError('permission-denied', 'This account has been deleted.', {
    reason: ERROR_REASONS.accountDeleted,
  });
}

/**
 * Runs `update(transaction, user)` with the data of `users/{uid}`. Reading the deletion marker in
 * the same transaction keeps a call that is in flight during a deletion from recreating data.
 */
export function runAccountTransaction({ services, refs }, update) {
  return services.firestore.runTransaction(async (transaction) => {
    const [markerSnapshot, userSnapshot] = await transaction.getAll(refs.deletionMarker, refs.user);
    assertNotDeleted(markerSnapshot);
    if (!userSnapshot.exists) {
      throw new HttpsError('failed-precondition', 'No account exists for this uid; call createAccount.', {
        reason: ERROR_REASONS.accountMissing,
      });
    }
    return update(transaction, userSnapshot.data());
  });
}
