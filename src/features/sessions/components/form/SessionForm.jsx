import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ChoiceField, FormScreen } from '#shared/components';
import { SESSION_TYPE_LABELS } from '#shared/copy';
import { useConfirm, useEditForm } from '#shared/hooks';
import { useServices } from '#shared/services';
import { saveRecord, selectDistanceUnit } from '#shared/state';
import { toOptions } from '#shared/utils';
import { useDraftRefill } from '../../hooks/useDraftRefill.js';
import { createSessionFormSchema } from '../../utils/formSchema.js';
import { applyDraftDefaults, toFormValues } from '../../utils/formValues.js';
import { describeMismatch } from '../../utils/mismatch.js';
import { DetailFields } from './DetailFields.jsx';
import { IntervalEditor } from './IntervalEditor.jsx';
import { SessionEffortField } from './SessionEffortField.jsx';
import { StartFields } from './StartFields.jsx';
import { SummaryFields } from './SummaryFields.jsx';

/**
 * The screen that creates or edits a session. `draft` is any subset of a session's fields; with an `id`,
 * it is the session to edit. When `draft` changes, only fields that the user has not edited follow it.
 * `uncertainFields` lists the field paths to highlight, and `header` is shown above the fields.
 */
export function SessionForm({ draft = {}, uncertainFields = [], header, ...screenProps }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { clock } = useServices();
  const distanceUnit = useSelector(selectDistanceUnit);
  const [openedAt] = useState(clock.now);
  const initialSession = applyDraftDefaults(draft, openedAt);

  async function saveSession({ typedSplitSec, ...fields }) {
    const mismatch = describeMismatch({ ...fields, splitSec: typedSplitSec }, distanceUnit);
    if (mismatch && !(await confirm(createMismatchPrompt(mismatch)))) return false;
    return dispatch(saveRecord({ ...initialSession, ...fields, recordType: 'session' }));
  }

  function openResult(session) {
    if (draft.id) navigation.goBack();
    else navigation.replace('Result', { sessionId: session.id, isNew: true });
  }

  const draftValues = toFormValues(initialSession, distanceUnit);
  const editForm = useEditForm({
    schema: createSessionFormSchema({ initialSession, distanceUnit, clock }),
    defaultValues: draftValues,
    isPrefilled: draft.source === 'scan' && !draft.id,
    onSave: saveSession,
    onSaved: openResult,
  });
  useDraftRefill(editForm.form, draftValues);

  const getFieldProps = (name) => ({ name, isUncertain: uncertainFields.includes(name) });

  return (
    <FormScreen editForm={editForm} {...screenProps}>
      {header}
      <ChoiceField {...getFieldProps('type')} label="Type" options={toOptions(SESSION_TYPE_LABELS)} />
      <SummaryFields getFieldProps={getFieldProps} distanceUnit={distanceUnit} />
      <SessionEffortField />
      <StartFields getFieldProps={getFieldProps} />
      <IntervalEditor getFieldProps={getFieldProps} distanceUnit={distanceUnit} />
      <DetailFields getFieldProps={getFieldProps} />
    </FormScreen>
  );
}

function createMismatchPrompt(mismatch) {
  return {
    title: 'Check the split',
    message: `${mismatch} If you save, the split is worked out from the time and distance.`,
    confirmLabel: 'Save anyway',
    cancelLabel: 'Keep editing',
  };
}
