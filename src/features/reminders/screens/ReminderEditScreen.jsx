import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { AppText, DateTimeField, DeleteRecordButton, FormScreen, TextField } from '#shared/components';
import { useEditForm } from '#shared/hooks';
import { useServices } from '#shared/services';
import { saveRecord, selectReminders } from '#shared/state';
import { WeekdaysField } from '../components/WeekdaysField.jsx';
import { createReminderFormSchema } from '../utils/reminderFormSchema.js';
import { getReminderTitle, listReminders, NEW_REMINDER } from '../utils/reminders.js';

const DELETE_PROMPT = { title: 'Delete this reminder?', message: 'It will stop on all your phones.' };

export function ReminderEditScreen({ route }) {
  const { notifier } = useServices();
  const dispatch = useDispatch();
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
      {kind === 'custom' && reminder.id ? (
        <DeleteRecordButton
          recordId={reminder.id}
          label="Delete reminder"
          prompt={DELETE_PROMPT}
          onDeleted={() => editForm.close()}
        />
      ) : null}
    </FormScreen>
  );
}

function getScreenTitle(reminder) {
  if (reminder.kind === 'logTonight') return 'Log Tonight';
  return reminder.id ? 'Edit Reminder' : 'New Reminder';
}
