import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Button, EmptyState, SegmentedControl, StackScreen, TextBox } from '#shared/components';
import { SESSION_TYPE_LABELS } from '#shared/copy';
import { selectBests, selectSessions } from '#shared/state';
import { layout, spacing } from '#shared/theme';
import { formatCount, toOptions } from '#shared/utils';
import { SessionList } from '../components/history/SessionList.jsx';
import { filterSessions } from '../utils/history.js';

const TYPE_OPTIONS = [{ value: null, label: 'All' }, ...toOptions(SESSION_TYPE_LABELS)];
const EMPTY_FILTER = { query: '', type: null };

export function HistoryScreen({ navigation }) {
  const sessions = useSelector(selectSessions);
  const { pbKeysBySessionId } = useSelector(selectBests);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const deferredFilter = useDeferredValue(filter);
  const matches = useMemo(
    () => filterSessions(sessions, deferredFilter, pbKeysBySessionId),
    [sessions, deferredFilter, pbKeysBySessionId],
  );

  const emptyState =
    sessions.length === 0 ? (
      <EmptyState
        icon="clock"
        title="No sessions yet"
        message="Every session you log is listed here by week."
      >
        <Button label="Log a session" isCompact onPress={() => navigation.navigate('LogSession')} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="search"
        title="No sessions match"
        message="Try a piece, a month or a word from your notes."
      >
        <Button label="Show all" variant="secondary" isCompact onPress={() => setFilter(EMPTY_FILTER)} />
      </EmptyState>
    );

  return (
    <StackScreen
      title="History"
      headerRight={<AppText variant="footnote">{formatCount(matches.length, 'session')}</AppText>}
      isScrollable={false}
    >
      <View style={[layout.stack, styles.filters]}>
        <TextBox
          aria-label="Search"
          placeholder="Search: 2k, PB, March, notes…"
          inputMode="search"
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          value={filter.query}
          onChangeText={(query) => setFilter({ ...filter, query })}
        />
        <SegmentedControl
          label="Session type"
          options={TYPE_OPTIONS}
          value={filter.type}
          onChange={(type) => setFilter({ ...filter, type })}
        />
      </View>
      {matches.length > 0 ? (
        <SessionList sessions={matches} />
      ) : (
        <View style={styles.empty}>{emptyState}</View>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  empty: { padding: spacing.lg },
});
