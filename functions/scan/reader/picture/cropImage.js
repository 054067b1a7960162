import { clamp } from '../statistics.js';
import { getHalvedImage, needsHalving } from './mipmaps.js';

/** For each of `count` samples between `start` and `end`: the two nearest pixels and the second's weight. */
function listSamples(start, end, count, sourceSize) {
  const samples = {
    firsts: new Int32Array(count),
    seconds: new Int32Array(count),
    weights: new Float64Array(count),
  };
  for (let index = 0; index < count; index += 1) {
    const position = clamp(start + ((index + 0.5) * (end - start)) / count - 0.5, 0, sourceSize - 1);
    samples.firsts[index] = Math.floor(position);
    samples.seconds[index] = Math.ceil(position);
    samples.weights[index] = position % 1;
  }
  return samples;
}

/**
 * Scales a rectangle of `image` to `width` by `height`. Unlike sharp's `extract`, the rectangle may be
 * fractional and reach past the edges, where pixels repeat.
 */
export function cropImage(image, { left, top, right, bottom }, width, height) {
  if (needsHalving(image, Math.min((right - left) / width, (bottom - top) / height))) {
    const halvedRectangle = { left: left / 2, top: top / 2, right: right / 2, bottom: bottom / 2 };
    return cropImage(getHalvedImage(image), halvedRectangle, width, height);
  }
  const { firsts, seconds, weights } = listSamples(left, right, width, image.width);
  const rows = listSamples(top, bottom, height, image.height);
  const source = image.pixels;
  const pixels = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y += 1) {
    const upperStart = rows.firsts[y] * image.width;
    const lowerStart = rows.seconds[y] * image.width;
    const lowerWeight = rows.weights[y];
    for (let x = 0; x < width; x += 1) {
      const upper =
        source[upperStart + firsts[x]] * (1 - weights[x]) + source[upperStart + seconds[x]] * weights[x];
      const lower =
        source[lowerStart + firsts[x]] * (1 - weights[x]) + source[lowerStart + seconds[x]] * weights[x];
      pixels[y * width + x] = upper + (lower - upper) * lowerWeight;
    }
  }
  return { pixels, width, height };
}

export const resizeImage = (image, width, height) =>
  cropImage(image, { left: 0, top: 0, right: image.width, bottom: image.height }, width, height);
