import { RECEIPT_ERROR_REASONS } from '@bowball/domain';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';
import { runAccountTransaction } from '../shared/index.js';
import { getPurchaseClaimRef } from './purchaseClaims.js';

const MAX_RECEIPT_LENGTH = 100_000;

async function handleVerifyReceipt(context, { receipt }) {
  const purchase = await context.services.receiptVerifier.verify(receipt);
  if (!purchase) {
    throw new HttpsError('permission-denied', 'The store did not confirm the receipt.', {
      reason: RECEIPT_ERROR_REASONS.invalidReceipt,
    });
  }
  await applyPurchase(context, purchase);
}

function applyPurchase(context, { purchaseId, period, expiresAt }) {
  const { services, refs, uid } = context;
  const claimRef = getPurchaseClaimRef(services.firestore, purchaseId);
  return runAccountTransaction(context, async (transaction, user) => {
    const claim = await transaction.get(claimRef);
    if (claim.exists && claim.get('uid') !== uid) {
      throw new HttpsError('already-exists', 'The purchase is claimed by another uid.', {
        reason: RECEIPT_ERROR_REASONS.receiptInUse,
      });
    }
    // A refund shortens the current purchase, but the receipt of an older purchase must not.
    const isSuperseded = user.purchaseClaimId !== claimRef.id && user.entitlement?.expiresAt > expiresAt;
    if (isSuperseded) return;
    transaction.set(claimRef, { uid });
    transaction.update(refs.user, { entitlement: { period, expiresAt }, purchaseClaimId: claimRef.id });
  });
}

/** The only writer of an account's `entitlement`. */
export const verifyReceipt = {
  options: { memory: '256MiB', cpu: 1, concurrency: 40, timeoutSeconds: 30 },
  inputFields: { receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) },
  handler: handleVerifyReceipt,
};
