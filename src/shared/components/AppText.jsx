import { Text } from 'react-native';
import { textStyles } from '#shared/theme';

// Text follows the system size up to 200%, but no further than a size that fits a phone's width.
const MAX_FONT_SCALE = 2;
const MAX_FONT_SIZE = 48;

/** Text in one of the theme's `textStyles`. */
export function AppText({ variant = 'body', color, style, ...textProps }) {
  const textStyle = textStyles[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / textStyle.fontSize)}
      style={[textStyle, color && { color }, style]}
      {...textProps}
    />
  );
}
