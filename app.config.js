import { BLOCKED_PERMISSIONS } from './plugins/blockedPermissions.js';
import { colors } from './src/shared/theme/tokens.js';

const APPLICATION_ID = 'app.bowball';
// Increase this for every upload to either store.
const BUILD_NUMBER = 1;

const cameraPermission = 'Bowball uses the camera to photograph your rowing monitor and read the result.';
const photosPermission = 'Bowball reads the result from a monitor photo or screenshot that you choose.';

export default {
  name: 'Bowball',
  slug: 'bowball',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  scheme: 'bowball',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.page,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // Required by "Save Image" in the share sheet.
      NSPhotoLibraryAddUsageDescription: 'Bowball saves your share card to your photos when you ask it to.',
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // The app's storage holds the sign-in token; sync restores the log on a new phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colors.page,
    },
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  plugins: [
    ['./plugins/withAsyncStorageSize.cjs', { sizeMb: 200 }],
    // Mods run in reverse order, so this must precede expo-notifications.
    './plugins/withoutPushEntitlement.cjs',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.personalBest }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: colors.page },
    ],
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
  ],
};
