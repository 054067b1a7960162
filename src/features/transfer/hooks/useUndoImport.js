import { useDispatch } from 'react-redux';
import { useAsyncAction, useConfirm } from '#shared/hooks';
import { undoImport } from '../importState.js';

const UNDO_PROMPT = {
  title: 'Undo this import?',
  message: 'Everything it added is removed, with any changes you made to it. The rest of your log stays.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

/** An async action that confirms and then undoes `pastImport`. */
export function useUndoImport(pastImport, onUndone) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  return useAsyncAction(async () => {
    if (!(await confirm(UNDO_PROMPT))) return;
    await dispatch(undoImport(pastImport));
    onUndone?.();
  });
}
