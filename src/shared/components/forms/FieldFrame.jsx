import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, layout } from '#shared/theme';
import { AppText } from '../AppText.jsx';

/** A field's label above it, and its error, review prompt or hint below it. */
export function FieldFrame({ label, hint, error, isUncertain, style, children }) {
  const note = isUncertain ? 'Check this' : hint;
  return (
    <View style={[layout.stack, style]}>
      <AppText variant="caption">{label}</AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="footnote" color={colors.error}>
          {error}
        </AppText>
      ) : null}
      {note && !error ? (
        <AppText variant="footnote" color={isUncertain ? colors.warning : colors.supportingText}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

export function getFieldStateStyle({ error, isUncertain, isFocused }) {
  return [isFocused && styles.focused, isUncertain && styles.uncertain, error && styles.invalid];
}

const styles = StyleSheet.create({
  focused: { borderColor: colors.text },
  uncertain: { borderColor: colors.warning, backgroundColor: applyOpacity(colors.warning, 0.08) },
  invalid: { borderColor: colors.error },
});
