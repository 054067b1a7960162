// Mocks the native modules for which jest-expo has no working mock.
import { beforeEach, jest } from '@jest/globals';
import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup.js';

for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  NativeModules[name] = { open: jest.fn() };
}

Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {},
  ExpoTopicSubscriptionModule: {},
});

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
  reloadAppAsync: jest.fn(),
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('expo-crypto', () => {
  const { createHash, getRandomValues, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues,
    randomUUID,
    digestStringAsync: async (algorithm, text, { encoding = 'hex' } = {}) =>
      createHash(algorithm).update(text).digest(encoding),
  };
});

jest.mock('expo-notifications', () => {
  const notifications = jest.createMockFromModule('expo-notifications');
  notifications.getPermissionsAsync.mockResolvedValue({ status: 'undetermined', canAskAgain: true });
  notifications.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove() {} });
  return notifications;
});

// The phone is offline unless a test supplies a response.
globalThis.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
// Automocking a module evaluates Expo's runtime again, which would otherwise replace that mock.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

beforeEach(() => {
  jest.clearAllMocks();
});
