import { addDays, countDaysBetween, DAYS_PER_WEEK, getWeekStart, toInstant } from '@bowball/domain';
import { format } from 'date-fns/format';

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const RELATIVE_WEEK_NAMES = { '-1': 'Last week', 0: 'This week', 1: 'Next week' };

/** Formats a "YYYY-MM-DD" date with a date-fns pattern. */
export function formatDate(localDate, pattern = 'd MMM yyyy') {
  return format(toInstant(localDate), pattern);
}

function isSameYear(localDate, otherDate) {
  return localDate.slice(0, 4) === otherDate.slice(0, 4);
}

/** "Today", "Mon 4 Jan", or "Mon 4 Jan 2021" in another year. */
export function formatDay(localDate, today) {
  const pattern = isSameYear(localDate, today) ? 'EEE d MMM' : 'EEE d MMM yyyy';
  return RELATIVE_DAY_NAMES[countDaysBetween(today, localDate)] ?? formatDate(localDate, pattern);
}

/** "4 Jan – 10 Jan", with the year when it is not the current one. */
export function formatWeekRange(weekStart, today) {
  const weekEnd = addDays(weekStart, DAYS_PER_WEEK - 1);
  const endPattern = isSameYear(weekEnd, today) ? 'd MMM' : 'd MMM yyyy';
  return `${formatDate(weekStart, 'd MMM')} – ${formatDate(weekEnd, endPattern)}`;
}

/** "This week", "Last week", "Next week", or the week's date range. */
export function formatWeek(weekStart, today) {
  const weekOffset = countDaysBetween(getWeekStart(today), weekStart) / DAYS_PER_WEEK;
  return RELATIVE_WEEK_NAMES[weekOffset] ?? formatWeekRange(weekStart, today);
}
