import { createTaskQueue } from './taskQueue.js';

/** Serialises access to one account's `storage`, and reports whether the last write failed. */
export function createStorageWriter({ storage, onStatusChange }) {
  const enqueueTask = createTaskQueue();
  let isClosed = false;

  /** Runs `task(storage)` after all earlier tasks. Rejects once the account is closed. */
  function runExclusive(task) {
    if (isClosed) return Promise.reject(new Error('Cannot write to an account that has been closed.'));
    return enqueueTask(() => task(storage));
  }

  async function trackWrite(write) {
    try {
      await write;
      onStatusChange({ hasStorageFailure: false });
    } catch (error) {
      onStatusChange({ hasStorageFailure: true });
      throw error;
    }
  }

  return {
    runExclusive,
    trackWrite,
    /** For values that the server sends again: a failure is reported, and the caller continues. */
    writeCache: (write) => runExclusive(() => trackWrite(write(storage))).catch(() => {}),
    close(finalTask) {
      const result = runExclusive(finalTask);
      isClosed = true;
      return result;
    },
  };
}
