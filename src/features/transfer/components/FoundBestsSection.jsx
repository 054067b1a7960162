import { computeBests, formatPieceKey, formatPieceResult, STANDARD_PIECE_KEYS } from '@bowball/domain';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { Figure, ListCard, ListRow, Section } from '#shared/components';
import { selectDistanceUnit } from '#shared/state';
import { formatDate } from '#shared/utils';
import { filterSessions } from '../utils/describeRecords.js';

export function FoundBestsSection({ records }) {
  const distanceUnit = useSelector(selectDistanceUnit);
  const { bestByKey } = useMemo(() => computeBests(filterSessions(records)), [records]);
  const pieceKeys = STANDARD_PIECE_KEYS.filter((pieceKey) => bestByKey[pieceKey]);
  if (pieceKeys.length === 0) return null;

  return (
    <Section title="Bests found">
      <ListCard>
        {pieceKeys.map((pieceKey) => (
          <ListRow
            key={pieceKey}
            accessible
            title={formatPieceKey(pieceKey, distanceUnit)}
            subtitle={formatDate(bestByKey[pieceKey].session.localDate)}
            trailing={<Figure value={formatPieceResult(bestByKey[pieceKey], pieceKey, distanceUnit)} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}
