import { Text } from 'react-native-svg';
import { colors, textStyles } from '#shared/theme';

export const LABEL_ROW_HEIGHT = 20;
export const LABEL_GAP = 6;
export const LABEL_CHARACTER_WIDTH = 7.2;

export function ChartLabel({ isEmphasized, ...textProps }) {
  const { fontFamily, fontSize, color } = textStyles.chartLabel;
  return (
    <Text
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={isEmphasized ? colors.text : color}
      textAnchor="middle"
      {...textProps}
    />
  );
}
