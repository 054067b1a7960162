import { Linking } from 'react-native';

/** @type {import('../../src/shared/services/SystemSettings.js').SystemSettings} */
export const systemSettings = {
  open: () => Linking.openSettings(),
};
