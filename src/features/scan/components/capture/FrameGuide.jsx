import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '#shared/theme';

const CORNERS_PATH =
  'M1 15V7a6 6 0 0 1 6-6h8M85 1h8a6 6 0 0 1 6 6v8M99 85v8a6 6 0 0 1-6 6h-8M15 99H7a6 6 0 0 1-6-6v-8';

/** Corner marks around a square, the shape of a Concept2 screen. */
export function FrameGuide({ style, children }) {
  return (
    <View aria-hidden testID="frame-guide" style={[styles.frame, style]}>
      {children}
      <Svg width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Path d={CORNERS_PATH} fill="none" stroke={colors.text} strokeWidth={1.2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1 },
});
