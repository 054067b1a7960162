const TEST_RECEIPT_PATTERN = /^test-receipt:([\w-]+):(monthly|yearly):(\d+)$/;

export function createTestReceipt({ purchaseId, period, expiresAt }) {
  return `test-receipt:${purchaseId}:${period}:${expiresAt}`;
}

/** A receipt verifier that accepts only the receipts of `createTestReceipt`. */
export function createTestReceiptVerifier() {
  return {
    async verify(receipt) {
      const match = TEST_RECEIPT_PATTERN.exec(receipt);
      return match && { purchaseId: match[1], period: match[2], expiresAt: Number(match[3]) };
    },
  };
}
