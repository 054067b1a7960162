import { median } from '../statistics.js';
import { resizeImage } from './cropImage.js';
import { getHalvedImage } from './mipmaps.js';

export const WHITE = 255;
// Lighting varies slowly, so it is estimated on an image that has been halved twice.
const BLOCK_PX = 4;
// Wider than any stroke, so that closing the image erases the text.
const BACKGROUND_RADIUS_PITCHES = 0.3;
const CONTRAST_RADIUS_PITCHES = 0.55;
// Caps the gain, so that sensor noise on an empty part of the screen does not become text.
const MIN_CONTRAST_LEVELS = 5;
// Averaging a block dilutes a stroke by about this factor.
const STROKE_DILUTION = 1.4;
// Glare leaves at least this share of the usual contrast. Without a floor, an empty area gets full gain.
const MIN_CONTRAST_SHARE = 0.3;
// An LCD keeps a faint image of its previous screen for a moment. Ink below this share is dropped.
const GHOST_INK_SHARE = 0.2;
const PALE_INK_SHARE = 0.45;

/** Folds each pixel's horizontal window with `combine`, and transposes the result. */
function filterRows({ pixels, width, height }, radius, combine) {
  const filtered = new Uint8ClampedArray(pixels.length);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const first = y * width + Math.max(0, x - radius);
      const last = y * width + Math.min(width - 1, x + radius);
      filtered[x * height + y] = combine(pixels, first, last);
    }
  }
  return { pixels: filtered, width: height, height: width };
}

const filterImage = (image, radius, combine) =>
  filterRows(filterRows(image, radius, combine), radius, combine);

function findMaximum(pixels, first, last) {
  let maximum = 0;
  for (let index = first; index <= last; index += 1) maximum = Math.max(maximum, pixels[index]);
  return maximum;
}

function findMinimum(pixels, first, last) {
  let minimum = WHITE;
  for (let index = first; index <= last; index += 1) minimum = Math.min(minimum, pixels[index]);
  return minimum;
}

function findMean(pixels, first, last) {
  let total = 0;
  for (let index = first; index <= last; index += 1) total += pixels[index];
  return total / (last - first + 1);
}

function estimateLighting(image, pitchPx) {
  const blocks = getHalvedImage(getHalvedImage(image));
  const backgroundRadius = Math.ceil((BACKGROUND_RADIUS_PITCHES * pitchPx) / BLOCK_PX);
  const contrastRadius = Math.ceil((CONTRAST_RADIUS_PITCHES * pitchPx) / BLOCK_PX);
  const background = filterImage(
    filterImage(blocks, backgroundRadius, findMaximum),
    backgroundRadius,
    findMinimum,
  );
  const ink = { ...blocks, pixels: background.pixels.map((level, index) => level - blocks.pixels[index]) };
  const contrast = filterImage(filterImage(ink, contrastRadius, findMaximum), contrastRadius, findMean);
  const minContrast = Math.max(MIN_CONTRAST_LEVELS, MIN_CONTRAST_SHARE * median(contrast.pixels));
  contrast.pixels = contrast.pixels.map((level) => Math.max(level, minContrast));
  return [background, contrast].map((layer) => resizeImage(layer, image.width, image.height).pixels);
}

/**
 * Turns dark text under glare, shadow or dim light into black text on white.
 * `pitchPx` is the distance between two lines of the text.
 */
export function flattenLighting(image, pitchPx) {
  const [background, contrast] = estimateLighting(image, pitchPx);
  const pixels = new Uint8ClampedArray(image.pixels.length);
  for (let index = 0; index < pixels.length; index += 1) {
    const inkShare = (background[index] - image.pixels[index]) / (STROKE_DILUTION * contrast[index]);
    pixels[index] = (WHITE * (1 - inkShare)) / (1 - GHOST_INK_SHARE);
  }
  return { ...image, pixels };
}

/** Erases the paler ink of a flattened image: a strong afterimage, but also strokes that glare has thinned. */
export function dropPaleInk(image) {
  return { ...image, pixels: image.pixels.map((level) => level / (1 - PALE_INK_SHARE)) };
}
