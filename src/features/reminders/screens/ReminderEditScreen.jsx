import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { AppText, Banner, Button, DateTimeField, FormScreen, TextField } from '#shared/components';
import { SAVE_FAILED_MESSAGE } from '#shared/copy';
import { useAsyncAction, useConfirm, useEditForm } from '#shared/hooks';
import { useServices } from '#shared/services';
import { deleteRecord, saveRecord, selectReminders } from '#shared/state';
import { WeekdaysField } from '../components/WeekdaysField.jsx';
import { createReminderFormSchema } from '../utils/reminderFormSchema.js';
import { getReminderTitle, listReminders, NEW_REMINDER } from '../utils/reminders.js';

const DELETE_PROMPT = {
  title: 'Delete this reminder?',
  message: 'It will stop on all your phones.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

export function ReminderEditScreen({ route }) {
  const { notifier } = useServices();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const reminders = listReminders(useSelector(selectReminders));
  const listedReminder = reminders.find(({ id }) => id === route.params?.reminderId);
  // Held in state, so that the screen does not change while it closes after a deletion.
  // As with an alarm, saving a reminder switches it on.
  const [reminder] = useState({ ...NEW_REMINDER, ...listedReminder, enabled: true });
  const { kind, time, weekdays, message } = reminder;

  const editForm = useEditForm({
    schema: createReminderFormSchema(reminder, reminders),
    defaultValues: { time, weekdays, message },
    async onSave(values) {
      // The reminder is saved whatever the answer; Settings then explains a denial.
      await notifier.requestPermission();
      await dispatch(saveRecord({ ...reminder, ...values }));
    },
  });

  const deletion = useAsyncAction(async () => {
    if (!(await confirm(DELETE_PROMPT))) return;
    await dispatch(deleteRecord(reminder.id));
    editForm.close();
  });

  return (
    <FormScreen title={getScreenTitle(reminder)} editForm={editForm}>
      {kind === 'logTonight' ? (
        <AppText variant="supporting">
          A nudge to log your training. It is skipped on days when you have already logged a session.
        </AppText>
      ) : (
        <TextField name="message" label="Message" placeholder={getReminderTitle(NEW_REMINDER)} />
      )}
      <DateTimeField name="time" label="Time" mode="time" />
      <WeekdaysField name="weekdays" label="Days" />
      {deletion.error && <Banner tone="error" message={SAVE_FAILED_MESSAGE} />}
      {kind === 'custom' && reminder.id ? (
        <Button label="Delete reminder" variant="destructive" onPress={deletion.run} />
      ) : null}
    </FormScreen>
  );
}

function getScreenTitle(reminder) {
  if (reminder.kind === 'logTonight') return getReminderTitle(reminder);
  return reminder.id ? 'Edit reminder' : 'New reminder';
}
