// Keyed by ISO weekday.
const WEEKDAY_NAMES = {
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
  7: 'Sunday',
};

const SHORT_NAME_LENGTH = 3;

const GROUP_NAMES = { '1,2,3,4,5,6,7': 'Every day', '1,2,3,4,5': 'Weekdays', '6,7': 'Weekends' };

export const ALL_WEEKDAYS = Object.keys(WEEKDAY_NAMES).map(Number);

export function getWeekdayName(weekday) {
  return WEEKDAY_NAMES[weekday];
}

export function getShortWeekdayName(weekday) {
  return getWeekdayName(weekday).slice(0, SHORT_NAME_LENGTH);
}

/** "Every day", "Weekdays", "Weekends" or a list such as "Mon, Wed". */
export function formatWeekdays(weekdays) {
  const sortedWeekdays = ALL_WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  return GROUP_NAMES[sortedWeekdays.join(',')] ?? sortedWeekdays.map(getShortWeekdayName).join(', ');
}
