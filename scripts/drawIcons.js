// Draws the images in assets/ from the logo. Run `npm run icons` after changing the logo or its colours.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { LOGO_SHAPES } from '../src/shared/theme/logo.js';
import { colors } from '../src/shared/theme/tokens.js';

// `logoScale` is the logo's share of the image's width.
const IMAGES = [
  // The App Store rejects an icon with transparency.
  { fileName: 'icon.png', sizePx: 1024, logoScale: 0.74, background: colors.page },
  // Android masks these two to a circle, of 61% of the width for the adaptive icon.
  { fileName: 'adaptive-icon.png', sizePx: 1024, logoScale: 0.5 },
  { fileName: 'splash-icon.png', sizePx: 1024, logoScale: 0.8 },
  // Android uses only the alpha channel of a notification icon.
  { fileName: 'notification-icon.png', sizePx: 96, logoScale: 0.96, tintColor: 'white' },
];

function createSvg({ sizePx, logoScale, tintColor }) {
  const { viewBoxSize, ball, hullPath, waterPath } = LOGO_SHAPES;
  const canvasSize = viewBoxSize / logoScale;
  const origin = (viewBoxSize - canvasSize) / 2;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
         viewBox="${origin} ${origin} ${canvasSize} ${canvasSize}" fill="${tintColor ?? colors.text}">
      <path d="${waterPath}" fill="${tintColor ?? colors.personalBest}" />
      <path d="${hullPath}" />
      <circle cx="${ball.cx}" cy="${ball.cy}" r="${ball.r}" />
    </svg>`;
}

for (const { fileName, background, ...svgOptions } of IMAGES) {
  const outputPath = fileURLToPath(new URL(`../assets/${fileName}`, import.meta.url));
  const image = sharp(Buffer.from(createSvg(svgOptions)));
  if (background) image.flatten({ background });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}
