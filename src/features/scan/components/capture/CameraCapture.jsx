import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, IconButton, Touchable } from '#shared/components';
import { useAsyncAction } from '#shared/hooks';
import { colors, layout, radii, spacing, surfaces } from '#shared/theme';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { FrameGuide } from './FrameGuide.jsx';

const SHUTTER_SIZE = 76;

/** The full-screen camera. `onFailure` is called when it cannot start or cannot take the photo. */
export function CameraCapture({ onPhoto, onOpenLibrary, onClose, onFailure }) {
  const insets = useSafeAreaInsets();
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  useHardwareBack(onClose);
  const capture = useAsyncAction(async () => {
    const photo = await cameraRef.current.takePictureAsync().catch(() => null);
    // The ref is null if the rower closed the camera during the capture.
    if (!cameraRef.current) return;
    if (photo) onPhoto(photo);
    else onFailure();
  });

  return (
    <View style={surfaces.page}>
      <CameraView
        ref={cameraRef}
        facing="back"
        onCameraReady={() => setIsReady(true)}
        onMountError={onFailure}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.mask, styles.panel, { paddingTop: insets.top + spacing.md }]}>
        <IconButton icon="close" label="Close camera" onPress={onClose} />
        <AppText role="heading" variant="strong" style={layout.centeredText}>
          Fit the whole screen in the frame
        </AppText>
      </View>
      <View style={styles.frameRow}>
        <View style={styles.mask} />
        <FrameGuide style={styles.frame} />
        <View style={styles.mask} />
      </View>
      <View style={[styles.mask, styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
        <AppText variant="supporting" color={colors.text} style={layout.centeredText}>
          Tilt a little if you see glare
        </AppText>
        <View style={[layout.row, styles.controls]}>
          <IconButton icon="image" label="Photo library" onPress={onOpenLibrary} />
          <Touchable
            aria-label="Take photo"
            isDisabled={!isReady || capture.isRunning}
            onPress={capture.run}
            style={styles.shutterRing}
          >
            <View style={styles.shutter} />
          </Touchable>
          <View style={surfaces.disc} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mask: { flexGrow: 1, backgroundColor: colors.backdrop },
  panel: {
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  frameRow: { flexDirection: 'row' },
  frame: { width: '84%' },
  controls: { justifyContent: 'space-between' },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderColor: colors.text,
    borderRadius: radii.round,
    borderWidth: spacing.xs,
  },
  shutter: { flex: 1, backgroundColor: colors.text, borderRadius: radii.round },
});
