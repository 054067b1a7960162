import { createBackend } from '../backend.js';
import { createCommonServices } from '../commonServices.js';
import { systemClock } from '../systemClock.js';
import { DateTimeInput } from './DateTimeInput.jsx';
import { deleteCacheFile } from './deleteCacheFile.js';
import { fileReader } from './fileReader.js';
import { initializeFirebase } from './firebase.js';
import { createIdTokenProvider } from './idTokenProvider.js';
import { createMemoryMediaStore } from './memoryMediaStore.js';
import { createNotifier } from './notifier.js';
import { readSettings } from './settings.js';
import { createSharer } from './sharer.js';
import { systemSettings } from './systemSettings.js';
import { createUnavailableBilling } from './unavailableBilling.js';

export function createPhoneServices() {
  const settings = readSettings();
  const { auth, functions } = initializeFirebase(settings.firebase);
  const commonServices = createCommonServices();
  return {
    ...commonServices,
    clock: systemClock,
    backend: createBackend({ auth, functions }),
    idTokenProvider: createIdTokenProvider({ functions, ...settings.signIn }),
    notifier: createNotifier(),
    mediaStore: createMemoryMediaStore({ createId: commonServices.createId }),
    billing: createUnavailableBilling(),
    sharer: createSharer(),
    fileReader,
    deleteCacheFile,
    systemSettings,
    DateTimeInput,
  };
}
