import { clamp } from '../statistics.js';
import {
  composeTransforms,
  createRotation,
  createScaling,
  createTranslation,
  findBounds,
  transformPoint,
} from './transforms.js';

// Bilinear sampling starts to skip thin strokes beyond this many source pixels an output pixel.
const MAX_SAMPLE_STEP_PX = 2;

const halvedImages = new WeakMap();

function halveImage({ pixels, width: sourceWidth, height: sourceHeight }) {
  const width = Math.floor(sourceWidth / 2);
  const height = Math.floor(sourceHeight / 2);
  const halved = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const upper = 2 * (y * sourceWidth + x);
      const lower = upper + sourceWidth;
      halved[y * width + x] = (pixels[upper] + pixels[upper + 1] + pixels[lower] + pixels[lower + 1]) / 4;
    }
  }
  return { pixels: halved, width, height };
}

/** The next mipmap level of `image`, computed once. */
export function getHalvedImage(image) {
  if (!halvedImages.has(image)) halvedImages.set(image, halveImage(image));
  return halvedImages.get(image);
}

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
  const isShrinking = measureSampleStep(transform, width / 2, height / 2) > MAX_SAMPLE_STEP_PX;
  if (isShrinking && Math.min(image.width, image.height) > 1) {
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

/** Cuts a rectangle out of `image` and scales it to `width` by `height`. */
export function cropImage(image, { left, top, right, bottom }, width, height) {
  const scaling = createScaling((right - left) / width, (bottom - top) / height);
  return warpImage(image, composeTransforms(createTranslation(left, top), scaling), width, height);
}

export function resizeImage(image, width, height) {
  return warpImage(image, createScaling(image.width / width, image.height / height), width, height);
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
