import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// On Android `selectionAsync` and `impactAsync` run the vibration motor, which is too strong for every tap.
const ANDROID_TOUCH_EFFECTS = {
  select: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick),
  press: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key),
};

const HAPTIC_EFFECTS = {
  select: () => Haptics.selectionAsync(),
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  personalBest: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  ...(Platform.OS === 'android' && ANDROID_TOUCH_EFFECTS),
};

export function playHaptic(effectName) {
  // The call rejects on a device without a haptic engine, which must not fail the user's action.
  HAPTIC_EFFECTS[effectName]().catch(() => {});
}
