import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, spacing, surfaces } from '#shared/theme';
import { AppText } from '../AppText.jsx';

/** The frame of a tab: a large title over scrolling content. */
export function TabScreen({ title, headerRight, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[surfaces.page, { paddingTop: insets.top }]}>
      <View style={[layout.row, styles.header]}>
        <AppText role="heading" variant="tabTitle" numberOfLines={1} style={layout.fill}>
          {title}
        </AppText>
        {headerRight}
      </View>
      <ScrollView contentContainerStyle={layout.pageContent}>{children}</ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
