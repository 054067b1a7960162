import { useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { AppText, ListCard, ListRow } from '#shared/components';
import { layout, spacing } from '#shared/theme';
import { joinDetails } from '#shared/utils';

const SECTION_TITLES = { warnings: 'Rows to check', skipped: 'Skipped rows' };

/** Lists every warning and skipped row of `files` below `children`. A log can have thousands. */
export function RowProblemList({ files, children }) {
  const sections = useMemo(() => buildSections(files), [files]);
  return (
    <SectionList
      tabIndex={0}
      sections={sections}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[layout.pageContent, styles.content]}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      renderSectionHeader={({ section }) => (
        <AppText role="heading" variant="caption" style={styles.sectionTitle}>
          {section.title}
        </AppText>
      )}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <ListCard>
            <ListRow accessible title={item.reason} subtitle={item.location} />
          </ListCard>
        </View>
      )}
    />
  );
}

function buildSections(files) {
  const sections = Object.entries(SECTION_TITLES).map(([key, title]) => {
    const data = files.flatMap((file) =>
      file[key].map(({ row, reason }) => ({
        reason,
        location: joinDetails(`Row ${row}`, files.length > 1 && file.name),
      })),
    );
    return { key, title, data };
  });
  return sections.filter(({ data }) => data.length > 0);
}

const styles = StyleSheet.create({
  // A virtualized list measures its cells, so spacing must be inside them.
  content: { gap: 0 },
  header: { gap: spacing.lg },
  sectionTitle: { paddingTop: spacing.lg },
  item: { paddingTop: spacing.sm },
});
