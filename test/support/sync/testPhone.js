import { createAccount, createStore, selectAppStatus, signIn, startApp } from '#shared/state';
import { createMemoryKeyValueStore } from './memoryKeyValueStore.js';
import { createMemoryServer } from './memoryServer.js';

let nextIdNumber = 1;

/** The in-memory services resolve in microtasks, so all their work is done after one macrotask. */
export function waitUntilIdle() {
  return new Promise(setImmediate);
}

/**
 * The app's real store, storage and sync code on in-memory services. `values` (the disk) and the
 * signed-in user survive `restart`. Tests inject faults through `clockSkewMs`, `beforeStorageAccess`
 * and `interceptCall(sendRequest, name)`.
 */
export function createTestPhone(server) {
  let listeners = {};
  const phone = {
    server,
    store: null,
    values: new Map(),
    user: null,
    isOnline: true,
    isAuthStalled: false,
    clockSkewMs: 0,
    beforeStorageAccess: null,
    interceptCall: null,
    waitForIdle: () => {},
    dispatch: (action) => phone.store.dispatch(action),
    select: (selector, ...args) => selector(phone.store.getState(), ...args),

    async restart() {
      listeners = {};
      const ownListeners = listeners;
      phone.store = createStore(createServices(phone, listeners, () => listeners === ownListeners));
      phone.dispatch(startApp());
      await waitUntilIdle();
    },
    async setOnline(isOnline) {
      phone.isOnline = isOnline;
      listeners.onConnectivityChange?.(isOnline);
      await waitUntilIdle();
    },
    /** Changes the user that Firebase reports. */
    setUser(user) {
      phone.user = user;
      listeners.onUserChange?.(user);
    },
    async signIn(uid) {
      await phone.dispatch(signIn(uid));
      await waitUntilIdle();
    },
  };
  return phone;
}

function createServices(phone, listeners, isProcessRunning) {
  // After a restart, the previous process must have no further effect, so its calls never return.
  const whileRunning =
    (operation) =>
    async (...args) =>
      isProcessRunning() ? operation(...args) : new Promise(() => {});

  function callFunction(name, data) {
    const sendRequest = () => phone.server.callFunction(phone.user?.uid, name, data);
    if (!phone.isOnline) throw new Error('The network is unreachable.');
    return phone.interceptCall ? phone.interceptCall(sendRequest, name) : sendRequest();
  }

  return {
    clock: { now: () => phone.server.time + phone.clockSkewMs },
    createId: () => `id-${nextIdNumber++}`,
    waitForIdle: whileRunning(() => phone.waitForIdle()),
    keyValueStore: createMemoryKeyValueStore(
      phone.values,
      whileRunning((access) => phone.beforeStorageAccess?.(access)),
    ),
    connectivity: {
      isOnline: whileRunning(() => phone.isOnline),
      subscribe: (listener) => (listeners.onConnectivityChange = listener),
    },
    // `phone.signIn` passes the uid in place of a provider.
    idTokenProvider: { requestIdToken: async (uid) => ({ idToken: uid }) },
    backend: {
      signIn: whileRunning((provider, { idToken }) => phone.setUser({ uid: idToken })),
      signOut: whileRunning(() => phone.setUser(null)),
      subscribeToUser(listener) {
        listeners.onUserChange = listener;
        if (!phone.isAuthStalled) listener(phone.user);
      },
      callFunction: whileRunning(callFunction),
    },
  };
}

/** A started phone on which `uid` has signed in and, if the account is new, finished onboarding. */
export async function createSignedInPhone({ server = createMemoryServer(), uid = 'rower' } = {}) {
  const phone = createTestPhone(server);
  await phone.restart();
  await phone.signIn(uid);
  if (phone.select(selectAppStatus) === 'onboarding') {
    await phone.dispatch(createAccount({ profile: { displayName: uid } }));
  }
  return phone;
}
