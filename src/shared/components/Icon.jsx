import { View } from 'react-native';
import { Svg, Path } from 'react-native-svg';
import { colors, sizes } from '#shared/theme';
import { ICON_PATHS } from './iconPaths.js';

/** A decorative line icon. The control that contains it carries the accessibility label. */
export function Icon({ name, size = sizes.icon, color = colors.text }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={ICON_PATHS[name]}
          fill="none"
          stroke={color}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
