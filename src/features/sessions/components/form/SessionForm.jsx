import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { FormScreen } from '#shared/components';
import { useConfirm, useEditForm } from '#shared/hooks';
import { useServices } from '#shared/services';
import { saveRecord, selectDistanceUnit } from '#shared/state';
import { useDraftRefill } from '../../hooks/useDraftRefill.js';
import { createSessionFormSchema } from '../../utils/formSchema.js';
import { applyDraftDefaults, toFormValues } from '../../utils/formValues.js';
import { findSaveWarning, toSessionFields } from '../../utils/saveWarning.js';
import { DetailFields } from './DetailFields.jsx';
import { IntervalEditor } from './IntervalEditor.jsx';
import { SessionEffortField } from './SessionEffortField.jsx';
import { StartFields } from './StartFields.jsx';
import { SummaryFields } from './SummaryFields.jsx';
import { TypeFields } from './TypeFields.jsx';

const WARNING_BUTTONS = { confirmLabel: 'Save anyway', cancelLabel: 'Keep editing' };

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

  async function saveSession(fields) {
    const warning = findSaveWarning(fields, distanceUnit);
    if (warning && !(await confirm({ ...warning, ...WARNING_BUTTONS }))) return false;
    return dispatch(saveRecord({ ...initialSession, ...toSessionFields(fields), recordType: 'session' }));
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
      <TypeFields getFieldProps={getFieldProps} />
      <SummaryFields getFieldProps={getFieldProps} distanceUnit={distanceUnit} />
      <SessionEffortField />
      <StartFields getFieldProps={getFieldProps} />
      <IntervalEditor getFieldProps={getFieldProps} distanceUnit={distanceUnit} />
      <DetailFields getFieldProps={getFieldProps} />
    </FormScreen>
  );
}
