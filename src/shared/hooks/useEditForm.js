import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { playHaptic } from '#shared/haptics';
import { useAsyncAction } from './useAsyncAction.js';
import { useConfirm } from './useConfirm.js';

const DISCARD_PROMPT = {
  title: 'Discard changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * The state of a `FormScreen`: validation by a zod `schema`, a single save, and a prompt before
 * unsaved changes are discarded.
 *
 * `onSave(values)` stores the parsed values; resolving to `false` keeps the form open.
 * `onSaved(result)` then leaves the screen, by default with `goBack`.
 * `isPrefilled` marks default values that would be lost on leaving, such as a scan result.
 */
export function useEditForm({ schema, onSave, onSaved, isPrefilled = false, ...formOptions }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const form = useForm({ resolver: zodResolver(schema), ...formOptions });
  const isClosedRef = useRef(false);
  const { isDirty, isSubmitted } = form.formState;
  const hasUnsavedChanges = isDirty || isPrefilled;

  // iOS can freeze when the discard prompt opens during a cancelled swipe back.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !hasUnsavedChanges });
  }, [navigation, hasUnsavedChanges]);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isClosedRef.current || (await confirm(DISCARD_PROMPT))) navigation.dispatch(data.action);
  });

  // After a failed save, a change to one field can resolve the error of another.
  const { subscribe, trigger } = form;
  useEffect(() => {
    if (!isSubmitted) return undefined;
    return subscribe({ formState: { values: true }, callback: () => trigger() });
  }, [isSubmitted, subscribe, trigger]);

  /** Leaves the screen without the discard prompt. */
  function close(navigate = navigation.goBack) {
    isClosedRef.current = true;
    navigate();
  }

  async function saveValues(values) {
    if (isClosedRef.current) return;
    const result = await onSave(values);
    if (result === false) return;
    playHaptic('success');
    close(onSaved && (() => onSaved(result)));
  }

  const saveAction = useAsyncAction(() => form.handleSubmit(saveValues, () => playHaptic('error'))());

  return { form, close, save: saveAction.run, isSaving: saveAction.isRunning, saveError: saveAction.error };
}
