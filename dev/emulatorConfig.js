// The "demo-" prefix makes the Firebase tools refuse to contact a real project.
export const PROJECT_ID = 'demo-bowball';

// These match firebase.emulators.json.
export const EMULATOR_HOST = '127.0.0.1';
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };

/** Disables the telemetry, update checks and metadata probes of the development tools. */
export const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  ORT_DISABLE_TELEMETRY: '1',
};

/** Points firebase-admin in this Node process at the emulators. */
export function applyEmulatorEnvironment() {
  Object.assign(process.env, OFFLINE_ENVIRONMENT, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`,
    FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}`,
  });
}
