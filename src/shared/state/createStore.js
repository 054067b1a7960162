import { configureStore } from '@reduxjs/toolkit';
import { createAccountManager } from '#sync';
import {
  accountClosed,
  accountOpened,
  accountOpenFailed,
  localValueSaved,
  recordsChanged,
  statusChanged,
} from './actions.js';
import { reducers } from './reducers.js';

/** Thunks receive `services` and the account manager (`accounts`) as their extra argument. */
export function createStore(services) {
  const dispatchAs = (createAction) => (payload) => store.dispatch(createAction(payload));
  const accounts = createAccountManager(services, {
    onOpen: dispatchAs(accountOpened),
    onOpenFailure: dispatchAs(accountOpenFailed),
    onClose: dispatchAs(accountClosed),
    onRecordsChange: dispatchAs(recordsChanged),
    onStatusChange: dispatchAs(statusChanged),
    onLocalValueChange: dispatchAs(localValueSaved),
  });

  const store = configureStore({
    reducer: reducers,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, accounts } },
        // These development checks would traverse the whole log on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
