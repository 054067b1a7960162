export { deletePurchaseClaims } from './purchaseClaims.js';
export { createUnavailableReceiptVerifier } from './unavailableReceiptVerifier.js';
export { verifyReceipt } from './verifyReceipt.js';
