// A local date is a "YYYY-MM-DD" string with no time zone; such strings sort chronologically.
// Date arithmetic runs in UTC, where every day has 24 hours.
import { lightFormat } from 'date-fns/lightFormat';

export const DAYS_PER_WEEK = 7;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

/** The calendar date of an instant in the device's time zone. */
export function toLocalDate(instant) {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** The "HH:mm" time of an instant in the device's time zone. */
export function toLocalTime(instant) {
  return lightFormat(instant, 'HH:mm');
}

/** Epoch milliseconds of a local date and time in the device's time zone. A null time is midnight. */
export function toInstant(localDate, localTime) {
  return Date.parse(`${localDate}T${localTime ?? '00:00'}:00`);
}

export function addDays(localDate, dayCount) {
  return new Date(Date.parse(localDate) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** ISO weekday: Monday is 1 and Sunday is 7. */
export function getWeekday(localDate) {
  return new Date(localDate).getUTCDay() || DAYS_PER_WEEK;
}

/** The Monday of the week that contains `localDate`. This is the only definition of a week. */
export function getWeekStart(localDate) {
  return addDays(localDate, 1 - getWeekday(localDate));
}

export function addWeeks(localDate, weekCount) {
  return addDays(localDate, weekCount * DAYS_PER_WEEK);
}

export function listWeekDates(weekStart) {
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => addDays(weekStart, dayIndex));
}
