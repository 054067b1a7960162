import { fieldSchemas } from '@bowball/domain';
import { z } from 'zod';
import { exceedsNotificationLimit, NOTIFICATION_LIMIT_MESSAGE } from './planNotifications.js';

/** Validates the edited fields of `reminder`, which is saved among `reminders`. */
export function createReminderFormSchema(reminder, reminders) {
  return z
    .object({
      time: fieldSchemas.localTime,
      weekdays: fieldSchemas.weekdays,
      message: z.string().trim().pipe(fieldSchemas.shortText),
    })
    .refine((values) => !exceedsNotificationLimit({ ...reminder, ...values }, reminders), {
      path: ['weekdays'],
      error: NOTIFICATION_LIMIT_MESSAGE,
    });
}
