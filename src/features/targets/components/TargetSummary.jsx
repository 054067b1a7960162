import { computeTarget, computeTrainingRange, formatDuration, formatPieceKey } from '@bowball/domain';
import { AppText } from '#shared/components';
import { useTargets } from '../hooks/useTargets.js';
import { formatTrainingRange } from '../utils/targetFormat.js';

/** The figures of a `TargetCard` as one line each. Renders nothing when the account has no targets. */
export function TargetSummary({ pieceKey, effortBand }) {
  const { reference, distanceUnit } = useTargets();
  if (!reference) return null;

  const range = computeTrainingRange(reference, effortBand);
  return (
    <>
      {range && <SummaryLine label="Train at" splitText={formatTrainingRange(range)} />}
      {pieceKey && (
        <SummaryLine
          label={`All-out ${formatPieceKey(pieceKey, distanceUnit)} pace`}
          splitText={formatDuration(computeTarget(reference, pieceKey).splitSec)}
        />
      )}
    </>
  );
}

function SummaryLine({ label, splitText }) {
  return (
    <AppText variant="footnote">
      {label} <AppText variant="tinyFigure">{splitText}</AppText>
    </AppText>
  );
}
