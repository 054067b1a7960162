import { toLocalDate, toLocalTime } from '@bowball/domain';
import { formatCount, formatDay } from '#shared/utils';

const STORAGE_FAILURE_HINT = 'Free up some storage on this phone, then try again.';

const PHASE_TITLES = { syncing: 'Syncing…', offline: 'Offline', failed: "Couldn't sync" };

/** The texts of the sync card. `waiting` is null when no change is waiting. */
export function describeSyncStatus({ phase, lastSyncedAt, waitingCount, refusals }, today) {
  const idleTitle = refusals.length > 0 ? `${formatCount(refusals.length, 'change')} refused` : 'Up to date';
  return {
    title: PHASE_TITLES[phase] ?? idleTitle,
    lastSynced: lastSyncedAt
      ? `Last synced: ${formatDay(toLocalDate(lastSyncedAt), today)}, ${toLocalTime(lastSyncedAt)}`
      : 'Not synced yet',
    waiting:
      waitingCount > 0 ? `${formatCount(waitingCount, 'change')} saved on this phone, waiting to sync` : null,
  };
}

/** Null while the first sync has not failed. */
export function describeRestoreFailure({ phase, hasStorageFailure }) {
  if (phase === 'offline') return 'This phone is offline. Your log loads as soon as it reconnects.';
  if (phase !== 'failed') return null;
  return hasStorageFailure ? STORAGE_FAILURE_HINT : 'Check your connection, then try again.';
}

export function describeSignOut(unsyncedCount) {
  if (unsyncedCount === 0) {
    return 'Your log is synced. It will be removed from this phone, and comes back when you sign in.';
  }
  return `${formatCount(unsyncedCount, 'change')} could not be synced and will stay hidden on this phone until you sign in here again. Removing the app before then loses anything unsynced.`;
}
