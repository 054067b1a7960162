import { StyleSheet } from 'react-native';
import { colors, layout, radii, spacing } from '#shared/theme';
import { AppText } from './AppText.jsx';
import { Touchable } from './Touchable.jsx';

/** One option of a choice. `role` is "radio" for a single choice and "checkbox" for several. */
export function Chip({ label, isSelected, color = colors.text, role = 'radio', style, ...touchableProps }) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      haptic="select"
      style={[
        layout.centered,
        styles.chip,
        style,
        isSelected && { backgroundColor: color, borderColor: color },
      ]}
      {...touchableProps}
    >
      <AppText variant="label" color={isSelected ? colors.inverseText : color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: spacing.sm + spacing.xs,
    backgroundColor: colors.field,
    borderColor: colors.outline,
    borderRadius: radii.field,
    borderWidth: 1,
  },
});
