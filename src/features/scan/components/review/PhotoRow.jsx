import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Touchable } from '#shared/components';
import { colors, layout, radii, sizes, spacing, surfaces } from '#shared/theme';

// Keeps the totals on screen together with the photo.
const HEIGHT_FRACTION = 0.27;

export function PhotoRow({ uris, onEnlarge }) {
  const { height } = useWindowDimensions();
  return (
    <View style={layout.row}>
      {uris.map((uri, index) => (
        <Touchable
          key={index}
          aria-label={uris.length > 1 ? `Enlarge photo ${index + 1}` : 'Enlarge photo'}
          onPress={() => onEnlarge(index)}
          style={[surfaces.card, styles.thumbnail, { height: height * HEIGHT_FRACTION }]}
        >
          <Image source={{ uri }} resizeMode="cover" style={StyleSheet.absoluteFill} />
          <View style={styles.badge}>
            <Icon name="enlarge" size={sizes.smallIcon} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flex: 1, alignItems: 'flex-end', justifyContent: 'flex-end', overflow: 'hidden' },
  badge: {
    margin: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.backdrop,
    borderRadius: radii.round,
  },
});
