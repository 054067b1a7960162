import { computeTarget, formatDuration, formatPieceKey, STANDARD_PIECE_KEYS } from '@bowball/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Figure } from '#shared/components';
import { layout, spacing } from '#shared/theme';
import { useTargets } from '../hooks/useTargets.js';
import { ReferenceNote } from './ReferenceNote.jsx';

/** The all-out split of every standard piece. Renders nothing for a free account. */
export function TargetSplitsCard() {
  const { isLocked, reference, distanceUnit } = useTargets();
  if (isLocked) return null;

  return (
    <Card testID="target-splits-card">
      <View>
        <AppText role="heading" variant="strong">
          Target splits
        </AppText>
        <AppText variant="footnote">All-out pace per 500 m</AppText>
      </View>
      {reference && (
        <View style={[layout.wrap, styles.grid]}>
          {STANDARD_PIECE_KEYS.map((pieceKey) => (
            <View key={pieceKey} accessible testID={`target-${pieceKey}`} style={styles.cell}>
              <AppText variant="footnote">{formatPieceKey(pieceKey, distanceUnit)}</AppText>
              <Figure value={formatDuration(computeTarget(reference, pieceKey).splitSec)} />
            </View>
          ))}
        </View>
      )}
      <ReferenceNote reference={reference} distanceUnit={distanceUnit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { columnGap: 0 },
  // Four to a row. Splits have equal widths, so the columns stay aligned when fewer fit.
  cell: { minWidth: '25%', paddingRight: spacing.sm + spacing.xs },
});
