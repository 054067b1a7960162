import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, radii, spacing } from '#shared/theme';
import { AppText } from '../AppText.jsx';
import { IconButton } from '../IconButton.jsx';

/** A bottom sheet, open while it is rendered. It does not avoid the keyboard: use `FormScreen` for typing. */
export function Sheet({ title, footer, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View onAccessibilityEscape={onClose} style={styles.backdrop}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={layout.fill} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.md }]}>
          <View style={styles.handle} />
          <View style={[layout.row, styles.section]}>
            <AppText role="heading" variant="heading" numberOfLines={3} style={layout.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.section, styles.body]}>
            {children}
          </ScrollView>
          {footer && <View style={[layout.stack, styles.section]}>{footer}</View>}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: {
    maxHeight: '90%',
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    width: spacing.xl,
    height: spacing.xs,
    alignSelf: 'center',
    marginTop: spacing.sm,
    backgroundColor: colors.strongOutline,
    borderRadius: radii.round,
  },
  section: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  body: { gap: spacing.md },
});
