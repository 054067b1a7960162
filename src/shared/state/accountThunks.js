/** Opens the last user's log from the phone, then follows Firebase's sign-in state. */
export function startApp() {
  return (dispatch, getState, { accounts }) => accounts.start();
}

/** Resolves without signing in if the user cancels. */
export function signIn(provider) {
  return async (dispatch, getState, { backend, idTokenProvider }) => {
    const token = await idTokenProvider.requestIdToken(provider);
    if (token) await backend.signIn(provider, token);
  };
}

/** Creates the account on the server, unless another phone already has, and downloads it. */
export function createAccount({ profile, mainGoal }) {
  return async (dispatch, getState, { accounts, createId }) => {
    const client = await accounts.getClient();
    const data = { profile, mainGoal: mainGoal ? { ...mainGoal, id: createId() } : null };
    // Syncing first puts the profile in the store before the account opens Home.
    await client.callServer('createAccount', data, { onReply: client.requestSync });
  };
}

/** Removes synced data from the phone. Unsynced records stay, hidden, until this user returns. */
export function signOut() {
  return (dispatch, getState, { accounts }) => accounts.signOut();
}

export function deleteAccount() {
  return (dispatch, getState, { accounts }) => accounts.deleteAccount();
}

/** Syncs in the background. Does nothing when signed out. */
export function requestSync() {
  return (dispatch, getState, { accounts }) => accounts.requestSync();
}

/** Syncs, including refused records, and resolves to whether the sync completed. */
export function syncNow() {
  return (dispatch, getState, { accounts }) => accounts.syncNow();
}

/** Calls a function as the current user. `options` is `{ timeoutMs }`. Rejects with a FunctionsError. */
export function callServer(name, data, options) {
  return async (dispatch, getState, { accounts }) =>
    (await accounts.getClient()).callServer(name, data, options);
}
