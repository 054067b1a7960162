export {
  callServer,
  createAccount,
  deleteAccount,
  requestSync,
  signIn,
  signOut,
  startApp,
  syncNow,
} from './accountThunks.js';
export { createStore } from './createStore.js';
export {
  deleteRecord,
  deleteRecords,
  importRecords,
  saveLocalValue,
  saveRecord,
  saveRecords,
} from './recordThunks.js';
export {
  selectAccount,
  selectAppStatus,
  selectBests,
  selectDistanceUnit,
  selectGoals,
  selectIsLogPartial,
  selectLocalValue,
  selectPlannedSessions,
  selectProfile,
  selectRecordById,
  selectRecordsById,
  selectReminders,
  selectSessions,
  selectSignOutReason,
  selectSyncStatus,
  selectUser,
} from './selectors.js';
