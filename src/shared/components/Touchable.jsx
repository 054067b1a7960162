import { Pressable, StyleSheet } from 'react-native';
import { playHaptic } from '#shared/haptics';
import { sizes } from '#shared/theme';

/** The base of every control: a role, a minimum touch target, a pressed state and a haptic. */
export function Touchable({ onPress, haptic = 'press', isDisabled = false, style, ...pressableProps }) {
  function handlePress() {
    playHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
