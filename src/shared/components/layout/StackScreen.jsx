import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, sizes, spacing, surfaces } from '#shared/theme';
import { AppText } from '../AppText.jsx';
import { IconButton } from '../IconButton.jsx';

/**
 * The frame of a pushed screen: back button, title, content and a pinned footer.
 * Set `isScrollable` to false when the content scrolls by itself or fills the screen.
 */
export function StackScreen({ title, headerRight, footer, isScrollable = true, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[surfaces.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={[layout.row, styles.header]}>
        {navigation.canGoBack() && (
          <IconButton icon="back" label="Back" onPress={navigation.goBack} style={styles.backButton} />
        )}
        <AppText role="heading" variant="heading" numberOfLines={2} style={layout.fill}>
          {title}
        </AppText>
        {headerRight}
      </View>
      {isScrollable ? (
        <ScrollView tabIndex={0} contentContainerStyle={layout.pageContent}>
          {children}
        </ScrollView>
      ) : (
        <View style={layout.fill}>{children}</View>
      )}
      {footer && <View style={[layout.stack, styles.footer]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget + spacing.lg, paddingHorizontal: spacing.lg },
  backButton: { marginRight: spacing.xs },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xs,
    borderTopColor: colors.outline,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
