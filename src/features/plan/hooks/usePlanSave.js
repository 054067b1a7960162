import { useDispatch } from 'react-redux';
import { playHaptic } from '#shared/haptics';
import { useAsyncAction } from '#shared/hooks';
import { saveRecords } from '#shared/state';

/** An async action whose `run(records)` saves the records, then calls the optional `onSaved()`. */
export function usePlanSave(onSaved) {
  const dispatch = useDispatch();
  return useAsyncAction(async (records) => {
    await dispatch(saveRecords(records));
    playHaptic('success');
    onSaved?.();
  });
}
