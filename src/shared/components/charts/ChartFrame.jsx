import { View } from 'react-native';
import { Svg } from 'react-native-svg';
import { useLayoutWidth } from '#shared/hooks';

/** A full-width SVG that screen readers announce as `description`. `renderContent` receives the width. */
export function ChartFrame({ description, height, renderContent }) {
  const [width, onLayout] = useLayoutWidth();
  return (
    <View accessible role="img" aria-label={description} onLayout={onLayout} style={{ height }}>
      {width > 0 && (
        <Svg width={width} height={height}>
          {renderContent(width)}
        </Svg>
      )}
    </View>
  );
}
