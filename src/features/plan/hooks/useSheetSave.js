import { useDispatch } from 'react-redux';
import { playHaptic } from '#shared/haptics';
import { useAsyncAction } from '#shared/hooks';
import { saveRecords } from '#shared/state';

/** An async action whose `run(records)` saves the records, then closes the sheet. */
export function useSheetSave(onClose) {
  const dispatch = useDispatch();
  return useAsyncAction(async (records) => {
    await dispatch(saveRecords(records));
    playHaptic('success');
    onClose();
  });
}
