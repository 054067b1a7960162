import { MS_PER_DAY } from '@bowball/domain';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { getDeletionMarkers } from '../shared/index.js';
import { eraseAccount } from './eraseAccount.js';

// Longer than the one-hour lifetime of an ID token issued just before the deletion.
const MARKER_RETENTION_MS = MS_PER_DAY;

const OPTIONS = { schedule: 'every 60 minutes', memory: '512MiB', concurrency: 1, timeoutSeconds: 540 };

/** The scheduled function that finishes failed deletions and removes expired markers. */
export function defineSweepDeletions(services) {
  return onSchedule({ ...OPTIONS, secrets: services.identityProviders.secrets }, async () => {
    await finishDeletions(services);
    await removeExpiredMarkers(services);
  });
}

async function finishDeletions(services) {
  const markers = await getDeletionMarkers(services.firestore).where('completedAt', '==', null).get();
  for (const { id: uid } of markers.docs) {
    try {
      await eraseAccount(services, uid);
    } catch (error) {
      logger.error('eraseAccount failed; the next sweep will retry it.', error);
    }
  }
}

async function removeExpiredMarkers({ firestore, clock }) {
  const cutoff = (await clock.now()) - MARKER_RETENTION_MS;
  const markers = await getDeletionMarkers(firestore).where('completedAt', '<', cutoff).get();
  await Promise.all(markers.docs.map((marker) => marker.ref.delete()));
}
