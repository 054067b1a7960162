export { LOGO_SHAPES } from './logo.js';
export { PROVIDER_MARKS } from './providerMarks.js';
export { layout, surfaces } from './surfaces.js';
export { textStyles } from './textStyles.js';
export { applyOpacity, colors, effortColors, fontFamilies, radii, sizes, spacing } from './tokens.js';
