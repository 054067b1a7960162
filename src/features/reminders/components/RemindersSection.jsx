import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { AddButton, Banner, ListCard, Section } from '#shared/components';
import { selectReminders } from '#shared/state';
import { useNotificationPermission } from '../hooks/useNotificationPermission.js';
import { useReminderToggle } from '../hooks/useReminderToggle.js';
import { listReminders } from '../utils/reminders.js';
import { PermissionBanner } from './PermissionBanner.jsx';
import { ReminderRow } from './ReminderRow.jsx';

export function RemindersSection() {
  const navigation = useNavigation();
  const reminders = listReminders(useSelector(selectReminders));
  const permission = useNotificationPermission();
  const { setEnabled, errorMessage } = useReminderToggle(reminders);

  return (
    <Section title="Reminders">
      <PermissionBanner
        permission={permission}
        hasEnabledReminder={reminders.some(({ enabled }) => enabled)}
      />
      <ListCard>
        {reminders.map((reminder) => (
          <ReminderRow
            key={reminder.id}
            reminder={reminder}
            isToggleDisabled={permission === 'denied'}
            onToggle={(enabled) => setEnabled(reminder, enabled)}
            onPress={() => navigation.navigate('ReminderEdit', { reminderId: reminder.id })}
          />
        ))}
      </ListCard>
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
      <AddButton label="Add reminder" onPress={() => navigation.navigate('ReminderEdit')} />
    </Section>
  );
}
