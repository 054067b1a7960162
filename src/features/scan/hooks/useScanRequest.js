import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { playHaptic } from '#shared/haptics';
import { useServices } from '#shared/services';
import { cancelPendingScan, clearPendingScan, requestScan } from '../scanThunks.js';
import { preparePhoto } from '../utils/preparePhoto.js';
import { ScanError } from '../utils/scanProblems.js';

const IDLE = { isReading: false, request: null, problem: null };

/**
 * Takes a photo through preparation and reading. `problem` is a key of SCAN_PROBLEMS.
 * With `previousScan`, the photo is that scan's next page.
 * `onScanned({ scanId, imageRefs, result })` takes over the photos that it is given.
 */
export function useScanRequest({ previousScan, onScanned }) {
  const dispatch = useDispatch();
  const services = useServices();
  const { createId, mediaStore } = services;
  const [state, setState] = useState(IDLE);
  const [ownedImageRefs] = useState(() => new Set());
  const abortControllerRef = useRef(null);
  const previousImageRefs = previousScan?.imageRefs ?? [];

  useEffect(
    () => () => {
      abortControllerRef.current?.abort();
      if (ownedImageRefs.size > 0) dispatch(cancelPendingScan());
      ownedImageRefs.forEach((imageRef) => mediaStore.delete(imageRef));
    },
    [dispatch, mediaStore, ownedImageRefs],
  );

  async function createRequest(photo) {
    const imageRef = await mediaStore.put(await preparePhoto(photo, services));
    ownedImageRefs.add(imageRef);
    return { scanId: previousScan?.scanId ?? createId(), page: previousImageRefs.length + 1, imageRef };
  }

  async function sendRequest(requestPromise) {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setState({ ...IDLE, isReading: true });
    try {
      const request = await requestPromise;
      if (signal.aborted) return await mediaStore.delete(request.imageRef);
      setState({ ...IDLE, isReading: true, request });
      const result = await dispatch(requestScan(request));
      if (signal.aborted) return;
      await completeScan({
        scanId: request.scanId,
        imageRefs: [...previousImageRefs, request.imageRef],
        result,
      });
    } catch (error) {
      if (signal.aborted) return;
      playHaptic('error');
      const problem = error instanceof ScanError ? error.reason : 'unexpected';
      setState(({ request }) => ({ ...IDLE, request, problem }));
    }
  }

  async function completeScan(scan) {
    const isParsed = scan.result.status === 'parsed';
    // A parsed scan stays pending until its review ends, so it survives the app being terminated.
    if (!isParsed) await dispatch(clearPendingScan(scan.scanId));
    scan.imageRefs.forEach((imageRef) => ownedImageRefs.delete(imageRef));
    playHaptic(isParsed ? 'success' : 'error');
    onScanned(scan);
  }

  // Once this is idle, useFinishedScan cancels the scan on the server.
  function cancelRequest() {
    abortControllerRef.current.abort();
    setState(IDLE);
  }

  return {
    ...state,
    scanPhoto: (photo) => sendRequest(createRequest(photo)),
    retryRequest: () => sendRequest(state.request),
    showProblem: (problem) => setState({ ...IDLE, problem }),
    cancelRequest,
    completeScan,
  };
}
