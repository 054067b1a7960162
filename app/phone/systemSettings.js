import { Linking } from 'react-native';

/** The SystemSettings for phones. */
export const systemSettings = {
  open: () => Linking.openSettings(),
};
