import { clamp } from '../statistics.js';
import { getHalvedImage, needsHalving } from './mipmaps.js';
import {
  composeTransforms,
  createRotation,
  createScaling,
  createTranslation,
  findBounds,
  transformPoint,
} from './transforms.js';

function measureSampleStep(transform, x, y) {
  const origin = transformPoint(transform, { x, y });
  const neighbours = [transformPoint(transform, { x: x + 1, y }), transformPoint(transform, { x, y: y + 1 })];
  return Math.min(...neighbours.map((point) => Math.hypot(point.x - origin.x, point.y - origin.y)));
}

function sampleBilinear({ pixels, width, height }, x, y) {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const upperIndex = top * width + left;
  const lowerIndex = top < height - 1 ? upperIndex + width : upperIndex;
  const rightOffset = left < width - 1 ? 1 : 0;
  const upper = pixels[upperIndex] + (pixels[upperIndex + rightOffset] - pixels[upperIndex]) * (x - left);
  const lower = pixels[lowerIndex] + (pixels[lowerIndex + rightOffset] - pixels[lowerIndex]) * (x - left);
  return upper + (lower - upper) * (y - top);
}

/** Resamples `image` through a homography, which sharp cannot do. Edge pixels repeat outwards. */
export function warpImage(image, transform, width, height) {
  if (needsHalving(image, measureSampleStep(transform, width / 2, height / 2))) {
    return warpImage(getHalvedImage(image), composeTransforms(createScaling(0.5), transform), width, height);
  }
  const [a, b, c, d, e, f, g, h, i] = composeTransforms(
    createTranslation(-0.5, -0.5),
    transform,
    createTranslation(0.5, 0.5),
  );
  const pixels = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const inverseDepth = 1 / (g * x + h * y + i);
      const sourceX = clamp((a * x + b * y + c) * inverseDepth, 0, image.width - 1);
      const sourceY = clamp((d * x + e * y + f) * inverseDepth, 0, image.height - 1);
      pixels[y * width + x] = sampleBilinear(image, sourceX, sourceY);
    }
  }
  return { pixels, width, height };
}

/** Turns `image` so that lines at `angleRad` become level. The result grows to hold all of it. */
export function rotateImage(image, angleRad) {
  if (angleRad === 0) return image;
  const corners = [0, image.width].flatMap((x) => [0, image.height].map((y) => ({ x, y })));
  const { left, top, right, bottom } = findBounds(
    corners.map((corner) => transformPoint(createRotation(-angleRad), corner)),
  );
  const transform = composeTransforms(createRotation(angleRad), createTranslation(left, top));
  return warpImage(image, transform, Math.round(right - left), Math.round(bottom - top));
}
