import { WHITE } from '../picture/flattenLighting.js';
import { clamp, maxBy } from '../statistics.js';
import { PITCH_PX } from './straightenBlock.js';

// Spans the digits of a line and stays clear of the rules above and below it.
const BAND_RADIUS_PX = Math.round(0.33 * PITCH_PX);
// About the ink of a decimal point, in fully black pixels.
const MIN_COLUMN_INK = 1.2;
const MAX_NOISE_LEVEL = 70;

function hasInk({ pixels, width, height }, x, centreY) {
  let ink = 0;
  for (let y = centreY - BAND_RADIUS_PX; y <= centreY + BAND_RADIUS_PX; y += 1) {
    const level = WHITE - pixels[clamp(y, 0, height - 1) * width + x];
    if (level > MAX_NOISE_LEVEL) ink += level / WHITE;
  }
  return ink > MIN_COLUMN_INK;
}

/**
 * Splits a line into words, `{ text, left, right }`, wherever its ink has a gap of `minGapPx`.
 * The recogniser's own spaces are of no use: it drops most of them between numbers.
 */
export function splitWords(image, line, minGapPx) {
  const words = [];
  for (let x = Math.max(0, Math.round(line.left)); x < Math.min(line.right, image.width); x += 1) {
    if (!hasInk(image, x, Math.round(line.y))) continue;
    if (words.length > 0 && x - words.at(-1).right < minGapPx) words.at(-1).right = x + 1;
    else words.push({ text: '', left: x, right: x + 1 });
  }
  for (const { text, x } of line.characters) {
    const nearest = maxBy(words, ({ left, right }) => Math.min(x - left, right - x));
    if (nearest) nearest.text += text.replace(/[^\w:.,]/, '');
  }
  return words.filter(({ text }) => /\w/.test(text));
}
