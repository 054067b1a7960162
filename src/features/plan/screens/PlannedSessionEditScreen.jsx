import { LIMITS } from '@bowball/domain';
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
import { saveRecord, selectRecordById } from '#shared/state';
import { toOptions } from '#shared/utils';
import { OutlineField } from '../components/OutlineField.jsx';
import { plannedSessionFormSchema, toPlannedSessionFormValues } from '../utils/plannedSessionForm.js';

const TYPE_OPTIONS = toOptions(SESSION_TYPE_LABELS);
const DELETE_PROMPT = {
  title: 'Delete this planned session?',
  message: 'A result that you logged for it stays in your log.',
};

export function PlannedSessionEditScreen({ route }) {
  const dispatch = useDispatch();
  const today = useToday();
  const { plannedSessionId, date = today } = route.params ?? {};
  const savedRecord = useSelector((state) => selectRecordById(state, plannedSessionId));

  const editForm = useEditForm({
    schema: plannedSessionFormSchema,
    defaultValues: toPlannedSessionFormValues(savedRecord ?? { date }),
    onSave: (values) => dispatch(saveRecord({ recordType: 'plannedSession', ...savedRecord, ...values })),
  });

  return (
    <FormScreen title={plannedSessionId ? 'Edit planned session' : 'Plan a session'} editForm={editForm}>
      <ChoiceField name="type" label="Type" options={TYPE_OPTIONS} />
      <DateTimeField name="date" label="Date" mode="date" />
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
