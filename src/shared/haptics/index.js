import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  select: () => Haptics.selectionAsync(),
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  personalBest: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
};

export function playHaptic(effectName) {
  // The call rejects on a device without a haptic engine, which must not fail the user's action.
  HAPTIC_EFFECTS[effectName]().catch(() => {});
}
