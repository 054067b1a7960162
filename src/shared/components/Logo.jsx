import { View } from 'react-native';
import { Svg, Circle, Path } from 'react-native-svg';
import { colors, LOGO_SHAPES } from '#shared/theme';

export function Logo({ size }) {
  const { viewBoxSize, ball, hullPath, waterPath } = LOGO_SHAPES;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}>
        <Path d={waterPath} fill={colors.personalBest} />
        <Path d={hullPath} fill={colors.text} />
        <Circle {...ball} fill={colors.text} />
      </Svg>
    </View>
  );
}
