import { createAccount, defineSweepDeletions, deleteAccount } from './account/index.js';
import { verifyReceipt } from './billing/index.js';
import { cancelScan, scanImage } from './scan/index.js';
import { defineCallable } from './shared/index.js';
import { defineExchangeSignInCode, defineSignInRelay } from './signIn/index.js';
import { syncRecords } from './sync/index.js';

/**
 * Builds every Cloud Function from the services that an entry point passes in:
 * - `firestore`, `auth`: the Admin SDK clients.
 * - `clock.now(uid?)`: epoch milliseconds, or a promise of them.
 * - `identityProviders`: `createClients()` for Apple and Google, and the `secrets` that it reads.
 * - `loadReader()`: a promise of the monitor reader.
 * - `receiptVerifier`: checks a receipt with the app store.
 */
export function createFunctions(services) {
  const { secrets } = services.identityProviders;
  return {
    cancelScan: defineCallable(services, cancelScan),
    createAccount: defineCallable(services, createAccount),
    deleteAccount: defineCallable(services, {
      ...deleteAccount,
      options: { ...deleteAccount.options, secrets },
    }),
    exchangeSignInCode: defineExchangeSignInCode(services),
    scanImage: defineCallable(services, scanImage),
    signInRelay: defineSignInRelay(),
    sweepDeletions: defineSweepDeletions(services),
    syncRecords: defineCallable(services, syncRecords),
    verifyReceipt: defineCallable(services, verifyReceipt),
  };
}
