import { LOG_TONIGHT_ID } from '@bowball/domain';
import { ALL_WEEKDAYS } from './weekdays.js';

// Not stored until the user changes it, so a new phone cannot overwrite the synced record with it.
const DEFAULT_LOG_TONIGHT = {
  id: LOG_TONIGHT_ID,
  recordType: 'reminder',
  kind: 'logTonight',
  time: '21:00',
  weekdays: ALL_WEEKDAYS,
  message: '',
  enabled: false,
};

export const NEW_REMINDER = {
  recordType: 'reminder',
  kind: 'custom',
  time: '07:00',
  weekdays: [],
  message: '',
};

/** "Log tonight", whether stored or not, followed by the custom reminders in order of time. */
export function listReminders(storedReminders) {
  const logTonight = storedReminders.find(({ kind }) => kind === 'logTonight') ?? DEFAULT_LOG_TONIGHT;
  const customReminders = storedReminders
    .filter(({ kind }) => kind === 'custom')
    .sort((first, second) => first.time.localeCompare(second.time) || first.id.localeCompare(second.id));
  return [logTonight, ...customReminders];
}

export function getReminderTitle({ kind, message }) {
  return kind === 'logTonight' ? 'Log tonight' : message || 'Time to train';
}
