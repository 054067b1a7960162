/**
 * Checks a receipt with the store that issued it.
 *
 * @typedef {object} ReceiptVerifier
 * @property {(receipt: string) => Promise<Purchase | null>} verify Resolves to null when the store does
 *   not confirm the receipt, and rejects when the store is unreachable.
 */

/**
 * @typedef {object} Purchase
 * @property {string} purchaseId The same for every renewal of one subscription.
 * @property {'monthly' | 'yearly'} period
 * @property {number} expiresAt Epoch milliseconds; the time of the refund for a refunded purchase.
 */

/**
 * The verifier of a deployment with no store connected: it confirms no receipt.
 *
 * @returns {ReceiptVerifier}
 */
export function createUnavailableReceiptVerifier() {
  return { verify: async () => null };
}
