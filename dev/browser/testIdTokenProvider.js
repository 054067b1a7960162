import { createTestIdToken } from '../testLogins.js';

/**
 * An `IdTokenProvider` for the Auth emulator. `setLoginChooser` sets the function that resolves to
 * the `{ subject, email }` to sign in as, or to null for a cancelled sign-in.
 */
export function createTestIdTokenProvider() {
  let chooseLogin;
  return {
    providers: ['apple', 'google'],

    async requestIdToken() {
      const login = await chooseLogin();
      return login && { idToken: createTestIdToken(login) };
    },

    setLoginChooser(loginChooser) {
      chooseLogin = loginChooser;
    },
  };
}
