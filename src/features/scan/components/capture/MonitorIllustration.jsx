import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { colors, fontFamilies } from '#shared/theme';

// Coordinates are in a 240 × 240 view box.
const FONT_SIZE = 13;
const LEFT_EDGE = 28;
const COLUMN_RIGHT_EDGES = [76, 124, 182, 212];
const TABLE_ROWS = [
  { baseline: 88, color: colors.captionText, cells: ['time', 'meter', '/500m', 's/m'] },
  { baseline: 113, color: colors.personalBest, cells: ['7:32.0', '2000', '1:53.0', '28'] },
  { baseline: 142, color: colors.text, cells: ['1:51.5', '500', '1:51.5', '30'] },
  { baseline: 163, color: colors.text, cells: ['1:54.0', '1000', '1:54.0', '27'] },
  { baseline: 184, color: colors.text, cells: ['1:54.5', '1500', '1:54.5', '27'] },
  { baseline: 205, color: colors.text, cells: ['1:52.0', '2000', '1:52.0', '29'] },
];

/** The memory screen that a rower should photograph. */
export function MonitorIllustration() {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 240 240">
      <Rect x={14} y={14} width={212} height={212} rx={6} fill={colors.field} stroke={colors.outline} />
      <Path d="M28 96h184M28 122h184" stroke={colors.strongOutline} />
      <G fontFamily={fontFamilies.mono} fontSize={FONT_SIZE}>
        <Text x={LEFT_EDGE} y={42} fill={colors.captionText}>
          View Detail
        </Text>
        <Text x={LEFT_EDGE} y={62} fill={colors.text}>
          2000m
        </Text>
        {TABLE_ROWS.map(({ baseline, color, cells }) => (
          <G key={baseline} fill={color} textAnchor="end">
            {COLUMN_RIGHT_EDGES.map((rightEdge, columnIndex) => (
              <Text key={rightEdge} x={rightEdge} y={baseline}>
                {cells[columnIndex]}
              </Text>
            ))}
          </G>
        ))}
      </G>
    </Svg>
  );
}
