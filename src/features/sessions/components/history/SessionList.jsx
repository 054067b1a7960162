import { useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { spacing } from '#shared/theme';
import { groupSessionsByWeek } from '../../utils/history.js';
import { SessionCard } from '../SessionCard.jsx';
import { WeekHeader } from './WeekHeader.jsx';

// One screenful of rows first, then at most two more screens on each side of the visible one.
const INITIAL_ROW_COUNT = 8;
const RENDERED_SCREEN_COUNT = 5;

export function SessionList({ sessions }) {
  const sections = useMemo(() => groupSessionsByWeek(sessions), [sessions]);
  return (
    <SectionList
      sections={sections}
      renderItem={({ item }) => <SessionCard session={item} />}
      renderSectionHeader={({ section }) => (
        <WeekHeader weekStart={section.weekStart} sessions={section.data} />
      )}
      ItemSeparatorComponent={RowSeparator}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
      stickySectionHeadersEnabled={false}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  separator: { height: spacing.sm },
});
