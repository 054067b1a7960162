import { AppState } from 'react-native';
import { createStore, requestSync, startApp } from '#shared/state';

/** Creates the store, starts loading the log, and syncs whenever the app returns to the foreground. */
export function createAppStore(services) {
  const store = createStore(services);
  store.dispatch(startApp());
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') store.dispatch(requestSync());
  });
  return store;
}
