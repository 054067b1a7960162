import { useStore } from 'react-redux';
import { useAsyncAction, useConfirm } from '#shared/hooks';
import { selectSyncStatus, signOut, syncNow } from '#shared/state';
import { describeSignOut } from '../utils/syncMessages.js';

const FINAL_SYNC_TIMEOUT_MS = 5000;

/** An async action that tries to sync, asks for confirmation, and signs out. */
export function useSignOut() {
  const store = useStore();
  const confirm = useConfirm();

  function countUnsyncedChanges() {
    const { waitingCount, refusals } = selectSyncStatus(store.getState());
    return waitingCount + refusals.length;
  }

  return useAsyncAction(async () => {
    if (countUnsyncedChanges() > 0) {
      const timeout = new Promise((resolve) => setTimeout(resolve, FINAL_SYNC_TIMEOUT_MS));
      await Promise.race([store.dispatch(syncNow()), timeout]);
    }
    const unsyncedCount = countUnsyncedChanges();
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: describeSignOut(unsyncedCount),
      confirmLabel: 'Sign out',
      isDestructive: unsyncedCount > 0,
    });
    if (isConfirmed) await store.dispatch(signOut());
  });
}
