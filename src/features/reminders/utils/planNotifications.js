import { addDays, DAYS_PER_WEEK, getWeekday, LOG_TONIGHT_ID, toInstant, toLocalDate } from '@bowball/domain';
import { getReminderTitle } from './reminders.js';

// iOS keeps 64 pending notifications and silently drops the rest.
const MAX_PENDING_COUNT = 60;
const LOG_TONIGHT_DAY_COUNT = 28;
const MAX_CUSTOM_COUNT = MAX_PENDING_COUNT - LOG_TONIGHT_DAY_COUNT;

export const NOTIFICATION_LIMIT_MESSAGE =
  "Your phone can't schedule that many reminders. Choose fewer days or switch another reminder off.";

const ID_SEPARATOR = ':';

function createNotificationId(reminder, suffix) {
  return `${reminder.id}${ID_SEPARATOR}${suffix}`;
}

/** The date that a "Log tonight" notification is about, or null for any other notification. */
export function getLogTonightDate(notificationId) {
  const [reminderId, date] = notificationId.split(ID_SEPARATOR);
  return reminderId === LOG_TONIGHT_ID ? date : null;
}

// A repeating notification cannot skip a day while the app is closed, so each day is scheduled alone.
function planLogTonight(reminder, loggedDates, now) {
  const today = toLocalDate(now);
  return Array.from({ length: LOG_TONIGHT_DAY_COUNT }, (_, dayIndex) => addDays(today, dayIndex))
    .filter((date) => reminder.weekdays.includes(getWeekday(date)) && !loggedDates.has(date))
    .map((date) => ({
      id: createNotificationId(reminder, date),
      title: getReminderTitle(reminder),
      body: 'Trained today? Log it while you remember the numbers.',
      trigger: { type: 'once', instant: toInstant(date, reminder.time) },
    }))
    .filter(({ trigger }) => trigger.instant > now);
}

function planCustomReminder(reminder) {
  const { time } = reminder;
  const content = { title: 'Training reminder', body: getReminderTitle(reminder) };
  const weekdays = [...new Set(reminder.weekdays)];
  if (weekdays.length === DAYS_PER_WEEK) {
    return [{ id: createNotificationId(reminder, 'daily'), ...content, trigger: { type: 'daily', time } }];
  }
  return weekdays.map((weekday) => ({
    id: createNotificationId(reminder, weekday),
    ...content,
    trigger: { type: 'weekly', weekday, time },
  }));
}

function planCustomReminders(reminders) {
  return reminders.filter(({ kind, enabled }) => enabled && kind === 'custom').flatMap(planCustomReminder);
}

/** The notifications that should be pending at `now`, in the device's time zone. */
export function planNotifications({ reminders, sessions, now }) {
  const logTonight = reminders.find(({ kind, enabled }) => enabled && kind === 'logTonight');
  // Saving enforces the limit, but reminders added offline on two phones can exceed it together.
  const customNotifications = planCustomReminders(reminders).slice(0, MAX_CUSTOM_COUNT);
  if (!logTonight) return customNotifications;

  const loggedDates = new Set(sessions.map((session) => session.localDate));
  return [...planLogTonight(logTonight, loggedDates, now), ...customNotifications];
}

/** Whether saving `reminder` among `reminders` would need more notifications than a phone keeps. */
export function exceedsNotificationLimit(reminder, reminders) {
  const addedCount = planCustomReminders([reminder]).length;
  const otherCount = planCustomReminders(reminders.filter(({ id }) => id !== reminder.id)).length;
  return addedCount > 0 && otherCount + addedCount > MAX_CUSTOM_COUNT;
}
