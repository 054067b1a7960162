import { v5 as createNameBasedId } from 'uuid';

const CONCEPT2_ID_PREFIX = 'concept2-';
// Changing the namespace or the row key would change the id of every imported row.
const ROW_ID_NAMESPACE = '5d0c7a3e-91b4-4f6a-8c27-3be1a04d96f2';

export function toConcept2Id(logId) {
  return `${CONCEPT2_ID_PREFIX}${logId}`;
}

export function hasConcept2Id(session) {
  return session.id.startsWith(CONCEPT2_ID_PREFIX);
}

/** Distinguishes a BikeErg or SkiErg session from other sessions of its type. */
export function getActivityKey({ type, machine }) {
  return machine ?? type;
}

/**
 * Returns `getRowId(session)` for the rows of one file that have no id of their own. The id hashes
 * parsed wall-clock values, so it is independent of the time zone and of the file's formatting.
 * Equal rows are numbered, so a file with two of them gives two sessions.
 */
export function createRowIdGenerator() {
  const countByRowKey = new Map();
  return function getRowId(session) {
    const { localDate, localTime, durationSec, distanceM } = session;
    const rowKey = [getActivityKey(session), localDate, localTime, durationSec, distanceM].join('|');
    const occurrence = (countByRowKey.get(rowKey) ?? 0) + 1;
    countByRowKey.set(rowKey, occurrence);
    return createNameBasedId(`${rowKey}|${occurrence}`, ROW_ID_NAMESPACE);
  };
}
