import { StyleSheet, View } from 'react-native';
import { applyOpacity, spacing, surfaces } from '#shared/theme';
import { Touchable } from './Touchable.jsx';

/** `edgeColor` draws the top edge of a logged session; `tintColor` tints a planned one. */
export function Card({ edgeColor, tintColor, style, children, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  const tint = tintColor && {
    backgroundColor: applyOpacity(tintColor, 0.08),
    borderColor: applyOpacity(tintColor, 0.25),
  };
  return (
    <Container style={[surfaces.card, styles.card, tint, style]} {...containerProps}>
      {edgeColor && <View testID="card-edge" style={[styles.edge, { backgroundColor: edgeColor }]} />}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, overflow: 'hidden' },
  edge: { position: 'absolute', top: 0, right: 0, left: 0, height: 3 },
});
