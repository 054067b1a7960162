import {
  computeRepeatSplitSec,
  computeTarget,
  computeTrainingRange,
  formatDuration,
  formatPieceKey,
  formatPieceResult,
} from '@bowball/domain';
import { useNavigation } from '@react-navigation/native';
import { AppText, Card, ListCard, ListRow } from '#shared/components';
import { colors } from '#shared/theme';
import { useTargets } from '../hooks/useTargets.js';
import { formatTrainingRange } from '../utils/targetFormat.js';
import { ReferenceNote } from './ReferenceNote.jsx';
import { TargetFigure } from './TargetFigure.jsx';

/**
 * The all-out target for `pieceKey` and the training range for `effortBand`; either may be omitted.
 * `hasHardRepeats` adds the 2k pace for a piece shorter than 2000 m.
 * A free account gets a link to the Paywall instead, which calls `onNavigate()` first.
 */
export function TargetCard({ pieceKey, effortBand, hasHardRepeats, onNavigate }) {
  const navigation = useNavigation();
  const { isLocked, reference, distanceUnit } = useTargets();

  function openPaywall() {
    onNavigate?.();
    navigation.navigate('Paywall');
  }

  if (isLocked) {
    return (
      <ListCard>
        <ListRow
          icon="lock"
          title="Target splits"
          subtitle="From your own results, with Pro"
          onPress={openPaywall}
        />
      </ListCard>
    );
  }

  const range = reference && computeTrainingRange(reference, effortBand);
  const target = reference && pieceKey && computeTarget(reference, pieceKey);
  const repeatSplitSec = target && hasHardRepeats && computeRepeatSplitSec(reference, pieceKey);
  return (
    <Card testID="target-card">
      {range && (
        <TargetFigure
          label="Training range"
          splitText={formatTrainingRange(range)}
          detail={`${range.powerPercent.min}–${range.powerPercent.max}% of your 2k watts`}
        />
      )}
      {repeatSplitSec && (
        <TargetFigure
          label="Your 2k pace"
          splitText={formatDuration(repeatSplitSec)}
          detail="A guide for hard repeats"
        />
      )}
      {target && (
        <TargetFigure
          label={`All-out target for ${formatPieceKey(pieceKey, distanceUnit)}`}
          splitText={formatDuration(target.splitSec)}
          detail={`${formatPieceResult(target, pieceKey, distanceUnit)} as a single piece`}
        />
      )}
      {range && target && range.fastestSplitSec < target.splitSec && (
        <AppText variant="footnote" color={colors.text}>
          This piece is too long for the fast end of the range. Stay slower than its all-out pace.
        </AppText>
      )}
      <ReferenceNote reference={reference} distanceUnit={distanceUnit} />
    </Card>
  );
}
