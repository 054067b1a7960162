import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '#shared/theme';
import { AppText } from './AppText.jsx';

export function Tag({ label, color = colors.supportingText }) {
  return (
    <View
      style={[
        styles.tag,
        { backgroundColor: applyOpacity(color, 0.1), borderColor: applyOpacity(color, 0.35) },
      ]}
    >
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
  },
});
