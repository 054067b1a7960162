import { randomUUID } from 'node:crypto';
import { inMemoryPersistence } from 'firebase/auth';
import { createBackend } from '../../app/backend.js';
import { connectToEmulators } from '../emulatorConnection.js';
import { createTestIdToken } from '../testLogins.js';

/** Signs `login` in to the Auth emulator as the app does. Returns its `uid` and the app's `backend`. */
export async function signInToEmulator(login) {
  const { auth, functions } = connectToEmulators({ persistence: inMemoryPersistence, appName: randomUUID() });
  const backend = createBackend({ auth, functions });
  await backend.signIn('google', { idToken: createTestIdToken(login) });
  return { uid: auth.currentUser.uid, backend };
}
