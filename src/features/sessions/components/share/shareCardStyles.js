import { colors, fontFamilies } from '#shared/theme';

const DESIGN_SIZE = 360;

/** The share card's styles for a square of `size` points. */
export function createShareCardStyles(size) {
  const scale = (points) => (points * size) / DESIGN_SIZE;
  const figureFont = { fontFamily: fontFamilies.monoBold, color: colors.text };
  const unitFont = { fontFamily: fontFamilies.mono, color: colors.supportingText, letterSpacing: 0 };
  return {
    card: {
      width: size,
      height: size,
      justifyContent: 'space-between',
      padding: scale(26),
      backgroundColor: colors.page,
    },
    row: {
      minHeight: scale(26),
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    caption: {
      fontSize: scale(12),
      fontWeight: '700',
      letterSpacing: scale(1.2),
      textTransform: 'uppercase',
      color: colors.supportingText,
    },
    tag: {
      paddingHorizontal: scale(12),
      borderRadius: scale(13),
      overflow: 'hidden',
      backgroundColor: colors.personalBest,
      fontSize: scale(15),
      fontWeight: '800',
      lineHeight: scale(26),
      color: colors.inverseText,
    },
    workout: { fontSize: scale(28), fontWeight: '800' },
    headline: { ...figureFont, fontSize: scale(56), letterSpacing: scale(-1.5) },
    headlineUnit: { ...unitFont, fontSize: scale(18) },
    figures: { paddingTop: scale(16), borderTopColor: colors.strongOutline, borderTopWidth: scale(1) },
    figure: { ...figureFont, fontSize: scale(19), letterSpacing: scale(-0.5) },
    figureUnit: { ...unitFont, fontSize: scale(11) },
    brand: { height: scale(26), flexDirection: 'row', alignItems: 'center', gap: scale(6) },
    brandName: { fontSize: scale(16), fontWeight: '800', color: colors.text },
  };
}
