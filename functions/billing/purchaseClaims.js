// `purchases/{hash}` is `{ uid }`: the one account that a store purchase serves.
import { createHash } from 'node:crypto';

function getPurchaseClaims(firestore) {
  return firestore.collection('purchases');
}

/** The id is a hash because a store's `purchaseId` can be too long for Firestore or contain a slash. */
export function getPurchaseClaimRef(firestore, purchaseId) {
  return getPurchaseClaims(firestore).doc(createHash('sha256').update(purchaseId).digest('hex'));
}

/** Frees the purchases of a deleted account, so that the rower can restore them to a new one. */
export async function deletePurchaseClaims(firestore, uid) {
  const claims = await getPurchaseClaims(firestore).where('uid', '==', uid).get();
  await Promise.all(claims.docs.map((claim) => claim.ref.delete()));
}
