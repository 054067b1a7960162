import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createUnavailableReceiptVerifier } from './billing/index.js';
import { createFunctions } from './createFunctions.js';
import { loadReader } from './scan/index.js';
import { createLiveIdentityProviders } from './signIn/index.js';

const app = initializeApp();

export const {
  cancelScan,
  createAccount,
  deleteAccount,
  exchangeSignInCode,
  scanImage,
  signInRelay,
  sweepDeletions,
  syncRecords,
  verifyReceipt,
} = createFunctions({
  auth: getAuth(app),
  firestore: getFirestore(app),
  clock: { now: () => Date.now() },
  identityProviders: createLiveIdentityProviders(),
  loadReader,
  receiptVerifier: createUnavailableReceiptVerifier(),
});
