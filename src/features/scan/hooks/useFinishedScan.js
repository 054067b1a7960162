import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { cancelPendingScan, selectPendingScan } from '../scanThunks.js';

/** Cancels any pending scan while `isEnabled`. Returns that scan if it had already finished, else null. */
export function useFinishedScan(isEnabled) {
  const dispatch = useDispatch();
  const pendingScan = useSelector(selectPendingScan);
  const [finishedScan, setFinishedScan] = useState(null);

  useEffect(() => {
    if (isEnabled && pendingScan) dispatch(cancelPendingScan()).then(setFinishedScan);
  }, [dispatch, isEnabled, pendingScan]);

  return isEnabled ? finishedScan : null;
}
