import { addWeeks, getWeekStart, isQuotaWeekOpen, MS_PER_DAY } from '@bowball/domain';
import { tz } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

// Monday starts in some time zone for 26 hours. Without a minimum length, a caller could name a later
// zone at each of those midnights and start a new quota week every time.
const MIN_QUOTA_WEEK_MS = 5 * MS_PER_DAY;

/** The `{ used, resetsAt }` in force at `now`. `timeZone` matters only when a new week starts. */
export function getCurrentQuota(scanQuota, now, timeZone) {
  if (isQuotaWeekOpen(scanQuota, now)) return scanQuota;
  const earliestEnd = Math.max(now, scanQuota.resetsAt + MIN_QUOTA_WEEK_MS);
  return { used: 0, resetsAt: getNextMondayMidnight(earliestEnd, resolveTimeZone(timeZone)) };
}

// A phone can name a zone that is newer than the server's time zone data. It must still be able to scan.
function resolveTimeZone(timeZone) {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return 'UTC';
  }
}

function getNextMondayMidnight(instant, timeZone) {
  const localDate = formatISO(instant, { representation: 'date', in: tz(timeZone) });
  return parseISO(addWeeks(getWeekStart(localDate), 1), { in: tz(timeZone) }).getTime();
}
