import { convertSplitToWatts, formatDuration, formatPieceKey, formatPieceResult } from '@bowball/domain';
import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { TargetCard } from '#features/targets';
import { AppText, EmptyState, FigureTiles, ListCard, ListRow, StackScreen } from '#shared/components';
import { selectBests, selectDistanceUnit } from '#shared/state';
import { colors, layout, spacing } from '#shared/theme';
import { formatDate, joinDetails } from '#shared/utils';
import { AttemptsChartCard } from '../components/AttemptsChartCard.jsx';
import { PieceResult } from '../components/PieceResult.jsx';

export function PieceHistoryScreen({ navigation, route }) {
  const { pieceKey } = route.params;
  const distanceUnit = useSelector(selectDistanceUnit);
  const { attemptsByKey, bestByKey } = useSelector(selectBests);
  const attempts = attemptsByKey[pieceKey];
  const best = bestByKey[pieceKey];
  const newestFirstAttempts = useMemo(() => [...(attempts ?? [])].reverse(), [attempts]);
  const pieceProps = { pieceKey, distanceUnit };

  function renderAttempt({ item: attempt }) {
    const { session, isPb } = attempt;
    return (
      <ListCard>
        <ListRow
          testID="attempt-row"
          title={formatDate(session.localDate)}
          subtitle={joinDetails(isPb && 'PB', session.structure === 'intervals' && 'Interval')}
          trailing={
            <PieceResult attempt={attempt} color={isPb ? colors.personalBest : colors.text} {...pieceProps} />
          }
          onPress={() => navigation.navigate('Result', { sessionId: session.id })}
        />
      </ListCard>
    );
  }

  const header = best && (
    <View style={layout.stack}>
      <FigureTiles
        figures={[
          { label: 'Best', value: formatPieceResult(best, pieceKey, distanceUnit) },
          { label: 'Split', value: formatDuration(best.splitSec) },
          { label: 'Watts', value: Math.round(convertSplitToWatts(best.splitSec)) },
        ]}
      />
      <AttemptsChartCard attempts={attempts} best={best} {...pieceProps} />
      <TargetCard pieceKey={pieceKey} />
      <AppText role="heading" variant="caption" style={styles.caption}>
        Attempts
      </AppText>
    </View>
  );

  return (
    <StackScreen title={formatPieceKey(pieceKey, distanceUnit)} isScrollable={false}>
      <FlatList
        data={newestFirstAttempts}
        renderItem={renderAttempt}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState icon="trophy" title="No attempts" message="Log this piece on the erg to set a best." />
        }
        contentContainerStyle={[layout.pageContent, layout.stack]}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: spacing.md },
});
