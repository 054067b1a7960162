import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { applyEmulatorEnvironment, PROJECT_ID } from '../emulatorConfig.js';

applyEmulatorEnvironment();
const app = initializeApp({ projectId: PROJECT_ID }, 'emulator-admin');

/** The Admin SDK's clients, connected to the emulators. They are not bound by the security rules. */
export const emulatorAdmin = { auth: getAuth(app), firestore: getFirestore(app) };
