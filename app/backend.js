import { OAuthProvider, onAuthStateChanged, signInWithCredential, signOut } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { getDeviceTimeZone } from '#shared/utils';

const PROVIDER_IDS = { apple: 'apple.com', google: 'google.com' };

function toUser({ uid, email, displayName }) {
  return { uid, email, displayName };
}

/** The `Backend` service, on the Firebase SDK's `auth` and `functions` instances. */
export function createBackend({ auth, functions }) {
  return {
    async signIn(provider, { idToken, rawNonce }) {
      const credential = new OAuthProvider(PROVIDER_IDS[provider]).credential({ idToken, rawNonce });
      await signInWithCredential(auth, credential);
    },
    signOut: () => signOut(auth),
    subscribeToUser: (listener) => onAuthStateChanged(auth, (user) => listener(user && toUser(user))),
    async callFunction(name, data, { timeoutMs } = {}) {
      const timeZone = getDeviceTimeZone();
      const result = await httpsCallable(functions, name, { timeout: timeoutMs })({ timeZone, ...data });
      return result.data;
    },
  };
}
