import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { SAVE_FAILED_MESSAGE } from '#shared/copy';
import { useAsyncAction } from '#shared/hooks';
import { useServices } from '#shared/services';
import { saveRecord } from '#shared/state';
import { exceedsNotificationLimit, NOTIFICATION_LIMIT_MESSAGE } from '../utils/planNotifications.js';

/** Returns `setEnabled(reminder, enabled)` and the message of its last failure, if any. */
export function useReminderToggle(reminders) {
  const { notifier } = useServices();
  const dispatch = useDispatch();
  const [limitMessage, setLimitMessage] = useState(null);

  const { run, error } = useAsyncAction(async (reminder, enabled) => {
    const changedReminder = { ...reminder, enabled };
    const exceedsLimit = exceedsNotificationLimit(changedReminder, reminders);
    setLimitMessage(exceedsLimit ? NOTIFICATION_LIMIT_MESSAGE : null);
    if (exceedsLimit) return;
    if (enabled && (await notifier.requestPermission()) !== 'granted') return;
    await dispatch(saveRecord(changedReminder));
  });

  return { setEnabled: run, errorMessage: error ? SAVE_FAILED_MESSAGE : limitMessage };
}
