import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, radii, sizes, spacing, surfaces, textStyles } from '#shared/theme';
import { getFieldStateStyle } from './FieldFrame.jsx';

const MAX_FONT_SCALE = 1.5;

/** A styled text input with no form binding. */
export function TextBox({ variant = 'body', isCompact, error, isUncertain, onBlur, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <TextInput
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.captionText}
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
      style={[
        surfaces.field,
        textStyles[variant],
        styles.input,
        isCompact && styles.compact,
        inputProps.multiline && styles.multiline,
        getFieldStateStyle({ error, isUncertain, isFocused }),
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: spacing.md },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm, borderRadius: radii.panel },
  multiline: { minHeight: 2 * sizes.field, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
