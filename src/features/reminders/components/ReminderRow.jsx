import { ListRow, Toggle } from '#shared/components';
import { joinDetails } from '#shared/utils';
import { getReminderTitle } from '../utils/reminders.js';
import { formatWeekdays } from '../utils/weekdays.js';

export function ReminderRow({ reminder, isToggleDisabled, onToggle, onPress }) {
  const title = getReminderTitle(reminder);
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(reminder.time, formatWeekdays(reminder.weekdays))}
      onPress={onPress}
      control={
        <Toggle label={title} isOn={reminder.enabled} isDisabled={isToggleDisabled} onChange={onToggle} />
      }
    />
  );
}
