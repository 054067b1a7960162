import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, SegmentedControl } from '#shared/components';
import { layout, spacing, surfaces } from '#shared/theme';
import { useZoomGesture } from '../../hooks/useZoomGesture.js';

/** The photos at full screen, with pinch, drag and double-tap zoom. */
export function PhotoViewer({ uris, initialIndex, onClose }) {
  const insets = useSafeAreaInsets();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const { gesture, zoomStyle } = useZoomGesture();
  const pageOptions = uris.map((_, index) => ({ value: index, label: `Page ${index + 1}` }));
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="Photo"
      onRequestClose={onClose}
    >
      {/* A modal needs its own gesture root, and no other view has gestures. */}
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={[surfaces.page, styles.viewer]}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={layout.fill}>
            <Animated.Image
              accessible
              aria-label="Your monitor photo"
              source={{ uri: uris[selectedIndex] }}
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
        {uris.length > 1 && (
          <View style={[styles.pageControl, { bottom: insets.bottom + spacing.lg }]}>
            <SegmentedControl
              label="Page"
              options={pageOptions}
              value={selectedIndex}
              onChange={setSelectedIndex}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { overflow: 'hidden' },
  closeButton: { position: 'absolute', right: spacing.lg },
  pageControl: { position: 'absolute', right: spacing.lg, left: spacing.lg },
});
