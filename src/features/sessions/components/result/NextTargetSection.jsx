import { TargetCard } from '#features/targets';
import { Section } from '#shared/components';
import { findLongestPieceKey } from '../../utils/workout.js';

export function NextTargetSection({ session }) {
  const pieceKey = findLongestPieceKey(session);
  if (!pieceKey) return null;
  return (
    <Section title="Next time">
      <TargetCard pieceKey={pieceKey} />
    </Section>
  );
}
