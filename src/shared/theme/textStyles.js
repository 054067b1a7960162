import { StyleSheet } from 'react-native';
import { colors, fontFamilies } from './tokens.js';

/** System sans for words, IBM Plex Mono for figures. */
export const textStyles = StyleSheet.create({
  tabTitle: { fontSize: 40, fontWeight: '800', letterSpacing: -0.6, color: colors.text },
  detailTitle: { fontSize: 34, fontWeight: '800', letterSpacing: -0.5, color: colors.text },
  largeHeading: { fontSize: 28, fontWeight: '700', letterSpacing: -0.3, color: colors.text },
  heading: { fontSize: 20, fontWeight: '700', color: colors.text },
  strong: { fontSize: 17, fontWeight: '700', color: colors.text },
  body: { fontSize: 17, color: colors.text },
  label: { fontSize: 15, fontWeight: '600', color: colors.text },
  supporting: { fontSize: 15, lineHeight: 21, color: colors.supportingText },
  footnote: { fontSize: 13, lineHeight: 18, color: colors.supportingText },
  caption: {
    fontSize: 12,
    fontWeight: '700',
    letterSpacing: 1.2,
    textTransform: 'uppercase',
    color: colors.captionText,
  },
  heroFigure: { fontSize: 40, fontFamily: fontFamilies.monoBold, letterSpacing: -1.5, color: colors.text },
  largeFigure: { fontSize: 22, fontFamily: fontFamilies.monoBold, letterSpacing: -0.5, color: colors.text },
  figure: { fontSize: 17, fontFamily: fontFamilies.monoBold, color: colors.text },
  smallFigure: { fontSize: 15, fontFamily: fontFamilies.mono, color: colors.text },
  tinyFigure: { fontSize: 13, fontFamily: fontFamilies.mono, color: colors.text },
  chartLabel: { fontSize: 12, fontFamily: fontFamilies.mono, color: colors.captionText },
});
