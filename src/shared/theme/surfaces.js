import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from './tokens.js';

export const surfaces = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  card: {
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  field: {
    minHeight: sizes.field,
    backgroundColor: colors.field,
    borderColor: colors.outline,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  disc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});

export const layout = StyleSheet.create({
  // minWidth lets a flex child shrink below the width of its content.
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  stack: { gap: spacing.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
  pageContent: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
});
