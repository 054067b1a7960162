import { useDispatch } from 'react-redux';
import { SAVE_FAILED_MESSAGE } from '#shared/copy';
import { useAsyncAction, useConfirm } from '#shared/hooks';
import { deleteRecord } from '#shared/state';
import { Banner } from '../Banner.jsx';
import { Button } from '../Button.jsx';

/** Deletes the record `recordId` once the user confirms `prompt` (`{ title, message }`). */
export function DeleteRecordButton({ recordId, label, prompt, onDeleted }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const deletion = useAsyncAction(async () => {
    if (!(await confirm({ ...prompt, confirmLabel: 'Delete', isDestructive: true }))) return;
    await dispatch(deleteRecord(recordId));
    onDeleted();
  });

  return (
    <>
      {deletion.error && <Banner tone="error" message={SAVE_FAILED_MESSAGE} />}
      <Button label={label} variant="destructive" onPress={deletion.run} />
    </>
  );
}
