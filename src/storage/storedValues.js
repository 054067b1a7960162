import { isTombstone } from '@bowball/domain';

// Records are fully validated before they are stored. Repeating that for a long log would delay the
// start, so loading checks only the fields that screens cannot render without.
const RECORD_CHECKS = new Map([
  ['profile', ({ displayName }) => typeof displayName === 'string'],
  ['session', hasSessionFields],
  ['plannedSession', ({ date, plannedRpe }) => typeof date === 'string' && plannedRpe > 0],
  ['goal', ({ kind, targetValue }) => typeof kind === 'string' && targetValue > 0],
  ['reminder', ({ time, weekdays }) => typeof time === 'string' && Array.isArray(weekdays)],
  ['dismissedNotice', () => true],
]);

function hasSessionFields({ type, localDate, notes, durationSec, rpe, intervals }) {
  const hasTextFields =
    typeof type === 'string' && typeof localDate === 'string' && typeof notes === 'string';
  return hasTextFields && durationSec > 0 && rpe > 0 && Array.isArray(intervals);
}

/** Returns undefined if `text` is not JSON or its value fails `isValid`. */
export function parseStoredValue(text, isValid = () => true) {
  try {
    const value = JSON.parse(text);
    return isValid(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

export function isValidEntry(entry, expectedId) {
  const record = entry?.record;
  const hasRequiredFields = RECORD_CHECKS.get(record?.recordType);
  if (!hasRequiredFields || record.id !== expectedId || !Number.isInteger(record.updatedAt)) return false;
  return typeof entry.isSynced === 'boolean' && (isTombstone(record) || hasRequiredFields(record));
}

export function isValidSyncState(syncState) {
  return Number.isInteger(syncState?.cursor);
}

export function isValidServerState(serverState) {
  return Number.isInteger(serverState?.serverOffsetMs) && typeof serverState.account === 'object';
}

export function isValidUser(user) {
  return typeof user?.uid === 'string';
}
