import { useEffect, useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { AppText } from '#shared/components';
import { useAnnouncement } from '#shared/hooks';
import { colors, layout, surfaces } from '#shared/theme';
import { usePhotoUris } from '../../hooks/usePhotoUris.js';

const SWEEP_DURATION_MS = 1400;
const REPEAT_FOREVER = -1;
const BACKDROP_BLUR_RADIUS = 24;

/** `imageRef` is undefined while the photo is being prepared. */
export function ReadingProgress({ imageRef }) {
  useAnnouncement('Reading…');
  const imageRefs = useMemo(() => (imageRef ? [imageRef] : []), [imageRef]);
  const [uri] = usePhotoUris(imageRefs);
  const sweepPercent = useSharedValue(0);
  const sweepStyle = useAnimatedStyle(() => ({ transform: [{ translateY: `${sweepPercent.get()}%` }] }));

  useEffect(() => {
    sweepPercent.set(withRepeat(withTiming(100, { duration: SWEEP_DURATION_MS }), REPEAT_FOREVER, true));
  }, [sweepPercent]);

  return (
    <>
      <View aria-hidden style={[surfaces.card, styles.photoFrame]}>
        {uri && (
          <>
            <Image
              source={{ uri }}
              blurRadius={BACKDROP_BLUR_RADIUS}
              style={[StyleSheet.absoluteFill, styles.backdrop]}
            />
            <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
          </>
        )}
        <Animated.View style={[StyleSheet.absoluteFill, styles.sweep, sweepStyle]} />
      </View>
      <View accessible role="status" aria-live="polite" style={[layout.centered, layout.stack]}>
        <AppText variant="heading">Reading…</AppText>
        <AppText variant="supporting" style={layout.centeredText}>
          You can check every figure before it is saved.
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  photoFrame: { flex: 1, overflow: 'hidden' },
  backdrop: { opacity: 0.4 },
  sweep: { backgroundColor: colors.backdrop, borderTopColor: colors.personalBest, borderTopWidth: 2 },
});
