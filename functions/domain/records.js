export const RECORD_TYPES = ['profile', 'session', 'plannedSession', 'goal', 'reminder', 'dismissedNotice'];

// Fixed ids: two devices that each create one of these records write the same record.
export const PROFILE_ID = 'profile';
export const LOG_TONIGHT_ID = 'log-tonight';
export const TRIAL_NOTICE_ID = 'trial-notice';

/** The `updatedAt` of an imported record. It loses every conflict with an edit or a deletion. */
export const IMPORT_TIMESTAMP = 1;

export function isTombstone(record) {
  return record.deletedAt !== null && record.deletedAt !== undefined;
}

/** A tombstone keeps only the identity of the deleted record. */
export function createTombstone({ id, recordType }, timestamp) {
  return { id, recordType, updatedAt: timestamp, deletedAt: timestamp };
}
