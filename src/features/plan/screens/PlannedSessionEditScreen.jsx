import { getFirstPlanDate, LIMITS } from '@bowball/domain';
import { useDispatch, useSelector } from 'react-redux';
import {
  ChoiceField,
  DateTimeField,
  DeleteRecordButton,
  EffortField,
  FormScreen,
  NumberField,
  TextField,
} from '#shared/components';
import { SESSION_TYPE_LABELS } from '#shared/copy';
import { useEditForm, useToday } from '#shared/hooks';
import { useServices } from '#shared/services';
import { saveRecord, selectRecordById } from '#shared/state';
import { toOptions } from '#shared/utils';
import { OutlineField } from '../components/OutlineField.jsx';
import { createPlannedSessionFormSchema, toPlannedSessionFormValues } from '../utils/plannedSessionForm.js';

const TYPE_OPTIONS = toOptions(SESSION_TYPE_LABELS);
const DELETE_PROMPT = {
  title: 'Delete this planned session?',
  message: 'A result that you logged for it stays in your log.',
};

export function PlannedSessionEditScreen({ route }) {
  const dispatch = useDispatch();
  const { clock } = useServices();
  const today = useToday();
  const minimumDate = getFirstPlanDate(today);
  const { plannedSessionId, date = today } = route.params ?? {};
  const savedRecord = useSelector((state) => selectRecordById(state, plannedSessionId));

  const editForm = useEditForm({
    schema: createPlannedSessionFormSchema(minimumDate),
    defaultValues: toPlannedSessionFormValues(savedRecord ?? { date }),
    onSave: (values) =>
      dispatch(
        saveRecord({ recordType: 'plannedSession', createdAt: clock.now(), ...savedRecord, ...values }),
      ),
  });

  return (
    <FormScreen title={plannedSessionId ? 'Edit Planned Session' : 'Plan a Session'} editForm={editForm}>
      <ChoiceField name="type" label="Type" options={TYPE_OPTIONS} />
      <DateTimeField name="date" label="Date" mode="date" minimumDate={minimumDate} />
      <TextField name="title" label="Title" placeholder="Optional" maxLength={LIMITS.titleLength} />
      <OutlineField />
      <NumberField
        name="plannedMin"
        label="Planned minutes"
        hint="Work only, without rest"
        inputMode="numeric"
      />
      <EffortField name="plannedRpe" label="Planned effort" />
      <TextField name="notes" label="Notes" multiline />
      {plannedSessionId ? (
        <DeleteRecordButton
          recordId={plannedSessionId}
          label="Delete planned session"
          prompt={DELETE_PROMPT}
          onDeleted={editForm.close}
        />
      ) : null}
    </FormScreen>
  );
}
