import { flattenLighting } from '../picture/flattenLighting.js';
import { rotateImage } from '../picture/warpImage.js';
import { detectStripes } from './detectStripes.js';
import { findTextDirection } from './findTextDirection.js';

// Enough to locate the lines of a screen that fills a third of the photo's width.
const COARSE_AREA_PX = 512 * 384;
// The distance between a monitor's lines at that size, when the screen fills the photo.
const COARSE_PITCH_PX = 24;
const QUARTER_TURN_RAD = Math.PI / 2;
// The detector reads sideways text badly, and takes a table's columns for lines. So this much vertical
// text, relative to the horizontal, is reason enough to look at the picture turned.
const MIN_SIDEWAYS_SHARE = 0.25;

async function detectCoarsely(models, image) {
  const scale = Math.min(1, Math.sqrt(COARSE_AREA_PX / (image.width * image.height)));
  const stripes = await detectStripes(models, image, scale, (small) =>
    flattenLighting(small, COARSE_PITCH_PX),
  );
  const isHorizontal = ({ angleRad }) => Math.abs(angleRad) < QUARTER_TURN_RAD / 2;
  const vertical = findTextDirection(stripes.filter((stripe) => !isHorizontal(stripe)));
  return {
    image,
    stripes,
    ...findTextDirection(stripes.filter(isHorizontal)),
    verticalLength: vertical.textLength,
  };
}

/**
 * A first, cheap look at the whole picture. Returns the `image`, turned by a quarter if its text ran
 * vertically, with its `stripes` and the remaining tilt, `angleRad`.
 */
export async function locateText(models, image) {
  const asTaken = await detectCoarsely(models, image);
  if (asTaken.verticalLength < MIN_SIDEWAYS_SHARE * asTaken.textLength) return asTaken;
  const turned = await detectCoarsely(models, rotateImage(image, QUARTER_TURN_RAD));
  return turned.textLength > asTaken.textLength ? turned : asTaken;
}
