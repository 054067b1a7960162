import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { createBackend } from '../../app/backend.js';
import { EMULATOR_HOST, EMULATOR_PORTS, PROJECT_ID } from '../emulatorConfig.js';
import { createTestIdToken } from '../testLogins.js';

/** Signs `login` in to the Auth emulator as the app does. Returns its `uid` and the app's `backend`. */
export async function signInToEmulator(login) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, randomUUID());
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, EMULATOR_HOST, EMULATOR_PORTS.functions);

  const backend = createBackend({ auth, functions });
  await backend.signIn('google', { idToken: createTestIdToken(login) });
  return { uid: auth.currentUser.uid, backend };
}
