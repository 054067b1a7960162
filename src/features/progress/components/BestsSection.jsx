import { formatPieceKey, STANDARD_PIECE_KEYS } from '@bowball/domain';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ListCard, ListRow, Section } from '#shared/components';
import { selectBests, selectDistanceUnit } from '#shared/state';
import { colors } from '#shared/theme';
import { formatDate } from '#shared/utils';
import { PieceResult } from './PieceResult.jsx';

export function BestsSection() {
  const { bestByKey } = useSelector(selectBests);
  return (
    <Section title="Personal bests">
      <ListCard>
        {STANDARD_PIECE_KEYS.map((pieceKey) => (
          <BestRow key={pieceKey} pieceKey={pieceKey} best={bestByKey[pieceKey]} />
        ))}
      </ListCard>
    </Section>
  );
}

function BestRow({ pieceKey, best }) {
  const navigation = useNavigation();
  const distanceUnit = useSelector(selectDistanceUnit);
  const rowProps = { testID: `best-${pieceKey}`, title: formatPieceKey(pieceKey, distanceUnit) };

  if (!best) return <ListRow {...rowProps} color={colors.supportingText} subtitle="No erg result yet" />;
  return (
    <ListRow
      {...rowProps}
      subtitle={formatDate(best.session.localDate)}
      trailing={<PieceResult attempt={best} pieceKey={pieceKey} distanceUnit={distanceUnit} />}
      onPress={() => navigation.navigate('PieceHistory', { pieceKey })}
    />
  );
}
