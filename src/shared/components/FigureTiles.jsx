import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout, spacing, surfaces } from '#shared/theme';
import { AppText } from './AppText.jsx';
import { Figure } from './Figure.jsx';

const MIN_TILE_WIDTH = 104;

/** A wrapping row of tiles, one for each `{ label, value, unit }` in `figures`. A grid has two columns. */
export function FigureTiles({ figures, isGrid }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[layout.wrap, styles.tiles]}>
      {figures.map(({ label, value, unit }) => (
        <View
          key={label}
          accessible
          style={[
            surfaces.card,
            styles.tile,
            isGrid && styles.gridTile,
            { minWidth: MIN_TILE_WIDTH * fontScale },
          ]}
        >
          <Figure value={value} unit={unit} variant="largeFigure" />
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  gridTile: { flexBasis: '45%', paddingHorizontal: 0 },
});
