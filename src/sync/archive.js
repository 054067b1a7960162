// An archived record is one that Home does not depend on. A long log opens without them, and they
// are read after the first frame. The list of their ids is only a hint: no record is moved or changed.
import { addDays, computeBests, isTombstone, REFERENCE_WINDOW_DAYS, toLocalDate } from '@bowball/domain';

// Fewer records than this take less time to read than a second pass costs.
const MIN_ARCHIVE_SIZE = 300;

/** The ids of sessions and plans that are too old to affect Home. Personal bests are never archived. */
export function listArchivedIds(records, now) {
  if (records.length < MIN_ARCHIVE_SIZE) return [];
  const sessions = records.filter((record) => record.recordType === 'session' && !isTombstone(record));
  const { pbKeysBySessionId } = computeBests(sessions);
  const cutoffDate = getCutoffDate(sessions, toLocalDate(now));
  const archivedIds = records
    .filter(({ id, localDate, date }) => (localDate ?? date) < cutoffDate && !pbKeysBySessionId[id])
    .map(({ id }) => id);
  return archivedIds.length < MIN_ARCHIVE_SIZE ? [] : archivedIds;
}

function getCutoffDate(sessions, today) {
  // Counted from the latest session, so that the last sessions before a long break stay on Home.
  const latestDate = sessions.reduce(
    (latest, { localDate }) => (localDate > latest ? localDate : latest),
    '',
  );
  const windowStart = addDays(latestDate || today, -REFERENCE_WINDOW_DAYS);
  // Rounded down to a month, so that the list is rewritten monthly instead of daily.
  return `${windowStart.slice(0, 'YYYY-MM'.length)}-01`;
}
