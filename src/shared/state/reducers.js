import { createReducer } from '@reduxjs/toolkit';
import {
  accountClosed,
  accountOpened,
  accountOpenFailed,
  localValueSaved,
  statusChanged,
} from './actions.js';
import { recordsReducer } from './recordsReducer.js';

const INITIAL_STATUS = {
  account: null,
  // 'idle' | 'syncing' | 'offline' | 'failed'
  phase: 'idle',
  // True until this phone's first sync of the account is complete.
  isRestoring: false,
  // True for a moment at start, until the archived records of a long log have been read.
  isLogPartial: false,
  // From 0 to 1 during a pull of several pages.
  pullProgress: null,
  lastSyncedAt: null,
  waitingCount: 0,
  refusals: [],
  damagedCount: 0,
  hasStorageFailure: false,
};

const UNREADABLE_STATUS = { ...INITIAL_STATUS, phase: 'failed', isRestoring: true, hasStorageFailure: true };

function createAuthState(user, signOutReason = null) {
  return { isLoading: false, user, signOutReason };
}

const authReducer = createReducer({ ...createAuthState(null), isLoading: true }, (builder) => {
  builder
    .addCase(accountOpened, (_, { payload }) => createAuthState(payload.user))
    .addCase(accountOpenFailed, (_, { payload: user }) => createAuthState(user))
    .addCase(accountClosed, (_, { payload: reason }) => createAuthState(null, reason));
});

const statusReducer = createReducer(INITIAL_STATUS, (builder) => {
  builder
    .addCase(accountOpened, (_, { payload }) => ({ ...INITIAL_STATUS, ...payload.status }))
    .addCase(accountOpenFailed, () => UNREADABLE_STATUS)
    .addCase(accountClosed, () => INITIAL_STATUS)
    .addCase(statusChanged, (status, { payload }) => Object.assign(status, payload));
});

const localValuesReducer = createReducer({}, (builder) => {
  builder
    .addCase(accountOpened, (_, { payload }) => payload.localValues)
    .addCase(accountClosed, () => ({}))
    .addCase(localValueSaved, (localValues, { payload }) => {
      localValues[payload.name] = payload.value;
    });
});

export const reducers = {
  auth: authReducer,
  records: recordsReducer,
  status: statusReducer,
  localValues: localValuesReducer,
};
