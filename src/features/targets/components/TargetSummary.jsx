import {
  computeRepeatSplitSec,
  computeTarget,
  computeTrainingRange,
  formatDuration,
  formatPieceKey,
} from '@bowball/domain';
import { AppText } from '#shared/components';
import { useTargets } from '../hooks/useTargets.js';
import { formatTrainingRange } from '../utils/targetFormat.js';

/** The first figure of a `TargetCard` as one line. Renders nothing when the account has no targets. */
export function TargetSummary({ pieceKey, effortBand, hasHardRepeats }) {
  const { reference, distanceUnit } = useTargets();
  if (!reference) return null;

  const range = computeTrainingRange(reference, effortBand);
  if (range) return <SummaryLine label="Train at" splitText={formatTrainingRange(range)} />;

  const repeatSplitSec = hasHardRepeats && computeRepeatSplitSec(reference, pieceKey);
  if (repeatSplitSec) return <SummaryLine label="Your 2k pace" splitText={formatDuration(repeatSplitSec)} />;

  return (
    <SummaryLine
      label={`All-out ${formatPieceKey(pieceKey, distanceUnit)} pace`}
      splitText={formatDuration(computeTarget(reference, pieceKey).splitSec)}
    />
  );
}

function SummaryLine({ label, splitText }) {
  return (
    <AppText variant="footnote">
      {label} <AppText variant="tinyFigure">{splitText}</AppText>
    </AppText>
  );
}
