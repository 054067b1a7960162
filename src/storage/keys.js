/** Increment when a stored value changes shape, and add a step to migrations.js. */
const FORMAT_VERSION = 1;

// The version is part of every key, so there is no separate version marker that could be lost.
export function getVersionPrefix(version) {
  return `bowball:v${version}:`;
}

export const CURRENT_USER_KEY = `${getVersionPrefix(FORMAT_VERSION)}currentUser`;

/** The uid of a deleted account whose values are still being removed. */
export const PENDING_ERASURE_KEY = `${getVersionPrefix(FORMAT_VERSION)}pendingErasure`;

export function getAccountKeys(uid) {
  const accountPrefix = `${getVersionPrefix(FORMAT_VERSION)}${uid}:`;
  return {
    accountPrefix,
    // One `{ record, isSynced }` entry a key: a record and its mark are written atomically.
    recordPrefix: `${accountPrefix}record:`,
    // Values that never leave the phone.
    localValuePrefix: `${accountPrefix}local:`,
    // Copies of damaged values, as `{ key, text }`.
    quarantinePrefix: `${accountPrefix}quarantine:`,
    // The ids of the records that are read only after the first frame.
    archivedIds: `${accountPrefix}archivedIds`,
    // `{ cursor, lastSyncedAt }`
    syncState: `${accountPrefix}syncState`,
    // `{ account, serverOffsetMs }`
    serverState: `${accountPrefix}serverState`,
  };
}
