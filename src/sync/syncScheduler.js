import { MS_PER_MINUTE } from '@bowball/domain';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * MS_PER_MINUTE;

/** Runs `runSync` one at a time, and retries a failed run with exponential backoff. */
export function createSyncScheduler(runSync) {
  let activeRun = null;
  let isRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer;

  /** Resolves to the success of a run that started after this call. */
  async function requestSync() {
    if (isStopped) return false;
    isRequested = true;
    activeRun ??= runWhileRequested();
    return activeRun;
  }

  async function runWhileRequested() {
    clearTimeout(retryTimer);
    let isSuccess;
    do {
      isRequested = false;
      isSuccess = await runSync();
    } while (isRequested && !isStopped);

    activeRun = null;
    failureCount = isSuccess ? 0 : failureCount + 1;
    if (!isSuccess && !isStopped) scheduleRetry();
    return isSuccess;
  }

  function scheduleRetry() {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    retryTimer = setTimeout(requestSync, delayMs);
  }

  function stop() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { requestSync, stop };
}
