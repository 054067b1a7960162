import { StyleSheet, View } from 'react-native';
import { Circle, Rect, Svg } from 'react-native-svg';

const RIPPLE_RADII = [14, 26, 39, 53, 68];

/** The effort colour as a top edge, and as the ripples that a blade leaves in the water. */
export function ShareCardBackdrop({ size, color }) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {RIPPLE_RADII.map((radius, index) => (
          <Circle
            key={radius}
            cx={96}
            cy={22}
            r={radius}
            fill={color}
            fillOpacity={0.04}
            stroke={color}
            strokeOpacity={0.45 / (index + 1)}
            strokeWidth={0.3}
          />
        ))}
        <Rect width={100} height={1.6} fill={color} />
      </Svg>
    </View>
  );
}
