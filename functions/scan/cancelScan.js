import { fieldSchemas } from '@bowball/domain';
import { countAttempt, releaseReservation } from './allowance.js';
import { getSettledReply, isSettled, runScanTransaction } from './scanRecords.js';

function handleCancelScan(context, { scanId }) {
  return runScanTransaction(context, scanId, ({ user, scan }) => {
    if (isSettled(scan)) return { reply: getSettledReply(scan) };
    // A cancel can arrive before the slower upload. Its record then stops that call from reading.
    const userFields = scan ? releaseReservation(user, scanId) : countAttempt(user, context.now);
    return { userFields, scanFields: { status: 'cancelled' }, reply: { status: 'cancelled' } };
  });
}

/** Replies with `{ status: 'cancelled' }`, or with the result of a scan that has already been counted. */
export const cancelScan = {
  options: { memory: '256MiB', cpu: 1, concurrency: 40, timeoutSeconds: 30 },
  inputFields: { scanId: fieldSchemas.id },
  handler: handleCancelScan,
};
