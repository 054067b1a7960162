import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, layout, radii, sizes, spacing } from '#shared/theme';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

const VARIANTS = {
  primary: { color: colors.inverseText, backgroundColor: colors.text, borderColor: colors.text },
  secondary: { color: colors.text, backgroundColor: colors.field, borderColor: colors.outline },
  destructive: { color: colors.error, backgroundColor: colors.field, borderColor: colors.outline },
  plain: { color: colors.supportingText, backgroundColor: 'transparent', borderColor: 'transparent' },
};

/** `detail` is a second line under the label. A compact button suits the inside of a card. */
export function Button({
  label,
  detail,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  style,
  ...touchableProps
}) {
  const { color, ...surface } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-busy={isLoading}
      style={[styles.button, isCompact && styles.compact, surface, style]}
      {...touchableProps}
    >
      <View style={[layout.row, styles.labelRow]}>
        {isLoading && <ActivityIndicator aria-hidden color={color} />}
        {icon && !isLoading && (
          <Icon name={icon} color={color} size={isCompact ? sizes.smallIcon : sizes.icon} />
        )}
        <AppText
          variant={isCompact ? 'label' : 'strong'}
          color={color}
          style={[layout.shrink, layout.centeredText]}
        >
          {label}
        </AppText>
      </View>
      {detail ? (
        <AppText variant="footnote" color={color} style={layout.centeredText}>
          {detail}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.mainButton,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.field },
  labelRow: { maxWidth: '100%' },
});
