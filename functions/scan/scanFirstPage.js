import { SCAN_ERROR_REASONS } from '@bowball/domain';
import {
  addReservation,
  consumeReservation,
  countAttempt,
  hasReservation,
  releaseReservation,
} from './allowance.js';
import { readImage } from './readImage.js';
import { createScanError } from './scanErrors.js';
import { getSettledReply, isSettled, runScanTransaction } from './scanRecords.js';

/** The read runs between two transactions, so that it holds no lock on the user's document. */
export async function scanFirstPage(context, { scanId, imageRef, imageBytes }) {
  const storedReply = await reserveScan(context, scanId);
  if (storedReply) return storedReply;

  try {
    const result = await readImage(context.services, imageBytes);
    return await finishScan(context, scanId, { imageRef, result });
  } catch (error) {
    await rollBackScan(context, scanId);
    throw error;
  }
}

function reserveScan(context, scanId) {
  return runScanTransaction(context, scanId, ({ user, scan }) => {
    if (isSettled(scan)) return { reply: getSettledReply(scan) };
    return {
      userFields: { ...addReservation(user, scanId, context), ...countAttempt(user, context.now) },
      scanFields: { status: 'processing' },
    };
  });
}

function finishScan(context, scanId, page) {
  return runScanTransaction(context, scanId, ({ user, scan }) => {
    if (isSettled(scan)) return { reply: getSettledReply(scan) };
    // A concurrent call with this scanId was rolled back, and another scan may have taken its quota.
    if (!hasReservation(user, scanId)) throw createScanError(SCAN_ERROR_REASONS.serviceError);
    return {
      userFields: consumeReservation(user, scanId),
      scanFields: { status: page.result.status, pages: [page] },
      reply: page.result,
    };
  });
}

function rollBackScan(context, scanId) {
  return runScanTransaction(context, scanId, ({ user, scan }) =>
    isSettled(scan) ? {} : { userFields: releaseReservation(user, scanId), scanFields: null },
  );
}
