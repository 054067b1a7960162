import { formatCount, formatDate, joinDetails } from '#shared/utils';

const NOUNS_BY_RECORD_TYPE = {
  session: 'session',
  plannedSession: 'planned session',
  goal: 'goal',
  reminder: 'reminder',
};

export function filterSessions(records) {
  return records.filter((record) => record.recordType === 'session');
}

/** "120 sessions · 2 goals". Empty when there are no such records. */
export function describeRecordCounts(records) {
  const counts = Object.entries(NOUNS_BY_RECORD_TYPE).map(([recordType, noun]) => {
    const count = records.filter((record) => record.recordType === recordType).length;
    return count > 0 && formatCount(count, noun);
  });
  return joinDetails(...counts);
}

/** "2 May 2015 – 19 Feb 2021" for the sessions among `records`. Empty when there are none. */
export function describeDateRange(records) {
  const dates = [...new Set(filterSessions(records).map((session) => session.localDate))].sort();
  const limits = dates.length > 1 ? [dates[0], dates.at(-1)] : dates;
  return limits.map((date) => formatDate(date)).join(' – ');
}
