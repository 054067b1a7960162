import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '#shared/theme';

/** `fraction` is clamped to 0–1. `label` is for screen readers. */
export function ProgressBar({ fraction, label, color = colors.text }) {
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: spacing.sm,
    backgroundColor: colors.selected,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.round },
});
