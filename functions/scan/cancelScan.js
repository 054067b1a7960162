import { fieldSchemas } from '@bowball/domain';
import { countAttempt, releaseReservation } from './allowance.js';
import { joinPages } from './pages/index.js';
import { isSettled, runScanTransaction } from './scanRecords.js';

function handleCancelScan(context, { scanId }) {
  return runScanTransaction(context, scanId, ({ user, scan }) => {
    if (scan?.status === 'cancelled') return { reply: { status: 'cancelled' } };
    if (isSettled(scan)) return { reply: getFinishedReply(scan) };
    // A cancel can arrive before the slower upload. Its record then stops that call from reading.
    const userFields = scan ? releaseReservation(user, scanId) : countAttempt(user, context.now);
    return { userFields, scanFields: { status: 'cancelled' }, reply: { status: 'cancelled' } };
  });
}

function getFinishedReply({ pages }) {
  return {
    ...joinPages(pages.map(({ result }) => result)),
    imageRefs: pages.map(({ imageRef }) => imageRef),
  };
}

/** Replies with `{ status: 'cancelled' }`, or with the joined result and `imageRefs` of a counted scan. */
export const cancelScan = {
  options: { memory: '256MiB', cpu: 1, concurrency: 40, timeoutSeconds: 30 },
  inputFields: { scanId: fieldSchemas.id },
  handler: handleCancelScan,
};
