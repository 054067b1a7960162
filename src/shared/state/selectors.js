import { compareSessions, computeBests, isTombstone, PROFILE_ID } from '@bowball/domain';
import { createSelector } from '@reduxjs/toolkit';

// Screens render this while a damaged profile waits for the next sync.
const EMPTY_PROFILE = {
  id: PROFILE_ID,
  recordType: 'profile',
  displayName: '',
  mainGoalId: null,
  baseline2kSec: null,
  distanceUnit: 'm',
};

/** 'loading' | 'signedOut' | 'restoring' | 'onboarding' | 'ready' */
export function selectAppStatus({ auth, status, records }) {
  if (auth.isLoading) return 'loading';
  if (!auth.user) return 'signedOut';
  if (status.isRestoring) return 'restoring';
  return status.account || records.profile[PROFILE_ID] ? 'ready' : 'onboarding';
}

/** `{ uid, email, displayName }`, or null when signed out. */
export const selectUser = (state) => state.auth.user;

/** 'accountDeleted' | 'signInExpired', or null if the user chose to sign out. */
export const selectSignOutReason = (state) => state.auth.signOutReason;

/** The `account` of the server's last reply. */
export const selectAccount = (state) => state.status.account;

export const selectSyncStatus = (state) => state.status;

export const selectIsLogPartial = (state) => state.status.isLogPartial;

export const selectLocalValue = (state, name) => state.localValues[name] ?? null;

export const selectProfile = (state) => state.records.profile[PROFILE_ID] ?? EMPTY_PROFILE;

export const selectDistanceUnit = (state) => selectProfile(state).distanceUnit;

/** The live record with `id`, or undefined. */
export function selectRecordById(state, id) {
  const record = Object.values(state.records).find((recordsById) => Object.hasOwn(recordsById, id))?.[id];
  return record && !isTombstone(record) ? record : undefined;
}

/** Every record by id, including tombstones. */
export const selectRecordsById = createSelector([(state) => state.records], (recordsByType) =>
  Object.assign({}, ...Object.values(recordsByType)),
);

function createListSelector(recordType, compareRecords) {
  return createSelector([(state) => state.records[recordType]], (recordsById) =>
    Object.values(recordsById)
      .filter((record) => !isTombstone(record))
      .sort(compareRecords),
  );
}

// The id breaks ties, so every phone shows the same order.
function createComparator(...fieldNames) {
  const getSortKey = (record) => [...fieldNames, 'id'].map((fieldName) => record[fieldName]).join(' ');
  return (first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1);
}

/** Newest first. */
export const selectSessions = createListSelector('session', (first, second) =>
  compareSessions(second, first),
);
export const selectPlannedSessions = createListSelector(
  'plannedSession',
  createComparator('date', 'createdAt'),
);
export const selectGoals = createListSelector('goal', createComparator('createdOn'));
export const selectReminders = createListSelector('reminder', createComparator('time'));

export const selectBests = createSelector([selectSessions], computeBests);
