// `users/{uid}/scans/{scanId}` is `{ createdAt, status, pages: [{ imageRef, result }] }`. Its status
// goes from "processing" to "parsed", "failed" or "cancelled". No image is stored.
import { runAccountTransaction } from '../shared/index.js';

/**
 * Runs `decide({ user, scan })` in a transaction; `scan` is undefined when no record exists.
 * `decide` returns `{ userFields, scanFields, reply }`, each optional. Null `scanFields` delete the record.
 * Resolves to `reply`.
 */
export function runScanTransaction(context, scanId, decide) {
  const { refs, now } = context;
  const scanRef = refs.scans.doc(scanId);
  return runAccountTransaction(context, async (transaction, user) => {
    const scan = (await transaction.get(scanRef)).data();
    const { userFields, scanFields, reply } = decide({ user, scan });
    if (userFields) transaction.update(refs.user, userFields);
    if (scanFields) transaction.set(scanRef, { createdAt: now, pages: [], ...scan, ...scanFields });
    if (scanFields === null) transaction.delete(scanRef);
    return reply;
  });
}

export function isSettled(scan) {
  return scan !== undefined && scan.status !== 'processing';
}

export function getSettledReply(scan) {
  return scan.status === 'cancelled' ? { status: 'cancelled' } : scan.pages[0].result;
}
