import { Modal, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '#shared/components';
import { layout, spacing, surfaces } from '#shared/theme';
import { useZoomGesture } from '../../hooks/useZoomGesture.js';

/** The photo at full screen, with pinch, drag and double-tap zoom. */
export function PhotoViewer({ uri, onClose }) {
  const insets = useSafeAreaInsets();
  const { gesture, zoomStyle } = useZoomGesture();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="Photo"
      onRequestClose={onClose}
    >
      {/* On Android, a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView style={[surfaces.page, styles.viewer]}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={layout.fill}>
            <Animated.Image
              accessible
              aria-label="Your monitor photo"
              source={{ uri }}
              resizeMode="contain"
              style={[layout.fill, zoomStyle]}
            />
          </View>
        </GestureDetector>
        <IconButton
          icon="close"
          label="Close photo"
          onPress={onClose}
          style={[styles.closeButton, { top: insets.top + spacing.md }]}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { overflow: 'hidden' },
  closeButton: { position: 'absolute', right: spacing.lg },
});
