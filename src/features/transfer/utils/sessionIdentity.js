import { toTenths } from '@bowball/domain';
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
 * Returns `assignId(session, statedId)` for the rows of one file. A row keeps the id that it states,
 * unless a different row already has it, as after copying a row. Any other row gets a hash of its
 * parsed wall-clock values, which is independent of the time zone and of the file's formatting.
 * Equal rows without ids are numbered, so a file with two of them gives two sessions.
 */
export function createIdAssigner() {
  const rowKeyByStatedId = new Map();
  const countByRowKey = new Map();
  return function assignId(session, statedId) {
    const { localDate, localTime, durationSec, distanceM } = session;
    const rowKey = `${getActivityKey(session)}|${localDate}|${localTime}|${toTenths(durationSec)}|${distanceM}`;
    if (statedId && !rowKeyByStatedId.has(statedId)) rowKeyByStatedId.set(statedId, rowKey);
    if (rowKeyByStatedId.get(statedId) === rowKey) return statedId;

    const occurrence = (countByRowKey.get(rowKey) ?? 0) + 1;
    countByRowKey.set(rowKey, occurrence);
    return createNameBasedId(`${rowKey}|${occurrence}`, ROW_ID_NAMESPACE);
  };
}
