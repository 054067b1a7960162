import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createFunctions } from '../../functions/createFunctions.js';
import { loadReader } from '../../functions/scan/index.js';
import { defineCallable } from '../../functions/shared/index.js';
import { createTestReceiptVerifier } from '../../test/support/testReceipts.js';
import { createDevClock, setDevClock as setDevClockDefinition } from './devClock.js';

// Function discovery runs without the caller's environment. Unless this is set, firebase-admin
// probes the cloud metadata address.
process.env.METADATA_SERVER_DETECTION = 'none';

const app = initializeApp();
const firestore = getFirestore(app);

const services = {
  auth: getAuth(app),
  firestore,
  clock: createDevClock(firestore),
  // Test logins need no provider, and a declared secret would make the emulator query Secret Manager.
  identityProviders: { secrets: [], createClients: () => ({}) },
  loadReader,
  receiptVerifier: createTestReceiptVerifier(),
};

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
} = createFunctions(services);

export const setDevClock = defineCallable(services, setDevClockDefinition);
