import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { layout, spacing, surfaces } from '#shared/theme';

/** A screen without a header: scrolling `children` in the middle, and a pinned `footer`. */
export function CenteredPage({ footer, children }) {
  return (
    <SafeAreaView style={surfaces.page}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={[layout.pageContent, styles.content]}>
        {children}
      </ScrollView>
      <View style={[layout.stack, styles.footer]}>{footer}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: spacing.md, paddingBottom: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
