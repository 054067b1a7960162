import { formatDuration, formatPieceResult } from '@bowball/domain';
import { StyleSheet, View } from 'react-native';
import { Figure } from '#shared/components';
import { colors } from '#shared/theme';

/** An attempt's result above its split, for the end of a list row. */
export function PieceResult({ attempt, pieceKey, distanceUnit, color }) {
  return (
    <View style={styles.result}>
      <Figure value={formatPieceResult(attempt, pieceKey, distanceUnit)} color={color} />
      <Figure
        value={formatDuration(attempt.splitSec)}
        unit="/500m"
        variant="tinyFigure"
        color={colors.supportingText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'flex-end' },
});
