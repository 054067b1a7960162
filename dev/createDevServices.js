import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { createBackend } from '../app/backend.js';
import { createCommonServices } from '../app/commonServices.js';
import { createMemoryMediaStore } from '../app/phone/memoryMediaStore.js';
import { createLocalBilling } from '../test/support/localBilling.js';
import { createMemoryNotifier } from '../test/support/memoryNotifier.js';
import { BrowserDateTimeInput } from './browser/BrowserDateTimeInput.jsx';
import { browserFileReader, browserSystemSettings, downloadSharer } from './browser/browserServices.js';
import { createSettableClock } from './browser/settableClock.js';
import { createTestIdTokenProvider } from './browser/testIdTokenProvider.js';
import { connectToEmulators } from './emulatorConnection.js';
import { createFileMediaStore } from './fileMediaStore.js';

// expo-file-system does not run in a browser.
const createMediaStore = Platform.select({ web: createMemoryMediaStore, default: createFileMediaStore });

export function createDevServices() {
  const commonServices = createCommonServices();
  const { keyValueStore, createId } = commonServices;
  const clock = createSettableClock();
  return {
    ...commonServices,
    clock,
    backend: createBackend(connectToEmulators({ persistence: browserLocalPersistence })),
    idTokenProvider: createTestIdTokenProvider(),
    notifier: createMemoryNotifier({ clock }),
    mediaStore: createMediaStore({ createId }),
    deleteCacheFile: (uri) => URL.revokeObjectURL(uri),
    billing: createLocalBilling({ keyValueStore, clock, createId }),
    sharer: downloadSharer,
    fileReader: browserFileReader,
    systemSettings: browserSystemSettings,
    DateTimeInput: BrowserDateTimeInput,
  };
}
