import { SCAN_ERROR_REASONS } from '@bowball/domain';
import { callServer, saveLocalValue, selectLocalValue, syncNow } from '#shared/state';
import { ScanError } from './utils/scanProblems.js';

// The first-page request that the server may have counted without the rower seeing its result.
// It is stored on the phone, so the result can be recovered after a restart.
const PENDING_SCAN = 'pendingScan';

export const selectPendingScan = (state) => selectLocalValue(state, PENDING_SCAN);

/**
 * Sends `request` (`{ scanId, page, imageRef }`) and resolves to `{ status, parsed, confidence }`.
 * Rejects with a ScanError. Sending the same request again never uses another scan.
 */
export function requestScan(request) {
  return async (dispatch, getState, { connectivity, mediaStore }) => {
    if (request.page === 1) await dispatch(savePendingScan(request));
    if (!(await connectivity.isOnline())) throw new ScanError('offlineWithPhoto');

    const imageBase64 = await mediaStore.get(request.imageRef);
    try {
      return toResult(await dispatch(callServer('scanImage', { ...request, imageBase64 })));
    } catch (cause) {
      const reason = SCAN_ERROR_REASONS[cause.details?.reason];
      if (reason) await dispatch(clearPendingScan(request.scanId));
      // An error carries no account, and the cached one has just proved to be out of date.
      if (reason === SCAN_ERROR_REASONS.quotaExceeded) await dispatch(syncNow());
      throw new ScanError(reason ?? 'noReply', { cause });
    }
  };
}

/**
 * Cancels the pending scan. If it had already finished, resolves to `{ scanId, imageRefs, result }`,
 * and a parsed one stays pending until it is reviewed. Otherwise resolves to null.
 */
export function cancelPendingScan() {
  return async (dispatch, getState) => {
    const request = selectPendingScan(getState());
    if (!request) return null;

    const { scanId } = request;
    // After a failed call the scan stays pending, and the next visit to Scan cancels it again.
    const reply = await dispatch(callServer('cancelScan', { scanId })).catch(() => null);
    if (!reply) return null;
    if (reply.status !== 'parsed') await dispatch(clearPendingScan(scanId));
    return reply.status === 'cancelled'
      ? null
      : { scanId, imageRefs: reply.imageRefs, result: toResult(reply) };
  };
}

export function clearPendingScan(scanId) {
  return async (dispatch, getState) => {
    if (selectPendingScan(getState())?.scanId !== scanId) return;
    // A failed write only means that the result is offered a second time.
    await dispatch(saveLocalValue(PENDING_SCAN, null)).catch(() => {});
  };
}

function savePendingScan(request) {
  return (dispatch) =>
    dispatch(saveLocalValue(PENDING_SCAN, request)).catch((cause) => {
      throw new ScanError('storageFailed', { cause });
    });
}

function toResult({ status, parsed, confidence }) {
  return { status, parsed, confidence };
}
