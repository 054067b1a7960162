import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, surfaces } from '#shared/theme';

/** A card with a divider between its children, which are usually `ListRow`s. */
export function ListCard({ children }) {
  return (
    <View style={[surfaces.card, styles.card]}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.divider}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md },
  divider: { borderTopColor: colors.outline, borderTopWidth: 1 },
});
