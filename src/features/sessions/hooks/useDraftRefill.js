import { useEffect, useRef } from 'react';
import { applyRowEdits } from '../utils/rowEdits.js';

function isDeepEqual(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Refills `form` when the content of `draftValues` changes, and keeps what the user has edited. */
export function useDraftRefill({ getValues, reset, setValue }, draftValues) {
  const appliedValuesRef = useRef(draftValues);

  useEffect(() => {
    if (isDeepEqual(draftValues, appliedValuesRef.current)) return;
    const previousRows = appliedValuesRef.current.intervals;
    const editedRows = getValues('intervals');
    const nextRows = draftValues.intervals;
    const rows = isDeepEqual(previousRows, nextRows)
      ? editedRows
      : applyRowEdits({ previousRows, editedRows, nextRows });

    appliedValuesRef.current = draftValues;
    reset(draftValues, { keepDirtyValues: true });
    setValue('intervals', rows, { shouldDirty: true });
  }, [draftValues, getValues, reset, setValue]);
}
