import * as logger from 'firebase-functions/logger';
import { eraseAccount } from './eraseAccount.js';

async function handleDeleteAccount({ services, uid, refs, now }) {
  await refs.deletionMarker.set({ requestedAt: now, completedAt: null });
  try {
    await eraseAccount(services, uid);
  } catch (error) {
    // The marker has already locked the account, so the call succeeds.
    logger.error('eraseAccount failed; sweepDeletions will retry it.', error);
  }
}

export const deleteAccount = {
  options: { memory: '512MiB', cpu: 1, concurrency: 10, timeoutSeconds: 300 },
  handler: handleDeleteAccount,
};
