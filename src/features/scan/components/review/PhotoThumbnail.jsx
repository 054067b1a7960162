import { useState } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Touchable } from '#shared/components';
import { colors, layout, radii, sizes, spacing, surfaces } from '#shared/theme';
import { usePhotoUri } from '../../hooks/usePhotoUri.js';
import { PhotoViewer } from './PhotoViewer.jsx';

// Keeps the totals on screen together with the photo.
const HEIGHT_FRACTION = 0.27;

export function PhotoThumbnail({ imageRef, label }) {
  const { height } = useWindowDimensions();
  const uri = usePhotoUri(imageRef);
  const [isEnlarged, setIsEnlarged] = useState(false);
  if (!uri) return null;

  return (
    <View style={layout.fill}>
      <Touchable
        aria-label={label}
        onPress={() => setIsEnlarged(true)}
        style={[surfaces.card, styles.thumbnail, { height: height * HEIGHT_FRACTION }]}
      >
        <Image source={{ uri }} resizeMode="cover" style={StyleSheet.absoluteFill} />
        <View style={styles.badge}>
          <Icon name="enlarge" size={sizes.smallIcon} />
        </View>
      </Touchable>
      {isEnlarged && <PhotoViewer uri={uri} onClose={() => setIsEnlarged(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'flex-end', justifyContent: 'flex-end', overflow: 'hidden' },
  badge: {
    margin: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.backdrop,
    borderRadius: radii.round,
  },
});
