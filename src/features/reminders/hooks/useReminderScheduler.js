import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useToday } from '#shared/hooks';
import { useServices } from '#shared/services';
import { selectAppStatus, selectReminders, selectSessions } from '#shared/state';
import { createNotificationScheduler } from '../utils/notificationScheduler.js';

/**
 * Plans the notifications again when the records, the date or the permission change.
 * Mount it once, signed in or not: a signed-out app has no reminders, which cancels every notification.
 */
export function useReminderScheduler() {
  const { notifier, clock } = useServices();
  const [scheduler] = useState(() => createNotificationScheduler({ notifier, clock }));
  const isLoading = useSelector(selectAppStatus) === 'loading';
  const reminders = useSelector(selectReminders);
  const sessions = useSelector(selectSessions);
  const today = useToday();

  useEffect(() => {
    if (isLoading) return undefined;

    function updateSchedule() {
      scheduler
        .updateSchedule({ reminders, sessions })
        .catch((error) => console.warn('updateSchedule failed; the next update retries it.', error));
    }

    updateSchedule();
    // This also fires on every return to the foreground.
    return notifier.subscribeToPermission(updateSchedule);
  }, [scheduler, notifier, isLoading, reminders, sessions, today]);
}
