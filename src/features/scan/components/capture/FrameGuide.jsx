import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '#shared/theme';

const CORNERS_PATH = 'M1 14V1h13M86 1h13v13M99 86v13H86M14 99H1V86';

/** Corner marks around a square, the shape of a Concept2 screen. */
export function FrameGuide({ style, children }) {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {children}
      <Svg width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.text}
          strokeWidth={1.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1 },
});
