import { createAccount, defineSweepDeletions, deleteAccount } from './account/index.js';
import { defineCallable } from './shared/index.js';
import { syncRecords } from './sync/index.js';

/**
 * Builds every Cloud Function from the services that an entry point passes in:
 * - `firestore`, `auth`: the Admin SDK clients.
 * - `clock.now(uid?)`: epoch milliseconds, or a promise of them.
 */
export function createFunctions(services) {
  return {
    createAccount: defineCallable(services, createAccount),
    deleteAccount: defineCallable(services, deleteAccount),
    sweepDeletions: defineSweepDeletions(services),
    syncRecords: defineCallable(services, syncRecords),
  };
}
