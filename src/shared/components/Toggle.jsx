import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, spacing } from '#shared/theme';
import { Touchable } from './Touchable.jsx';

/** An on/off switch. The platform switch is smaller than the minimum touch target. */
export function Toggle({ label, isOn, isDisabled, onChange }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      haptic="select"
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={layout.centered}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: spacing.xs, backgroundColor: colors.outline, borderRadius: radii.round },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.text },
  thumb: {
    width: spacing.lg,
    height: spacing.lg,
    backgroundColor: colors.supportingText,
    borderRadius: radii.round,
  },
  thumbOn: { backgroundColor: colors.page },
});
