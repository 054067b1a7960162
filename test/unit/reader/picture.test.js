import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findPerspective } from '../../../functions/scan/reader/picture/findPerspective.js';
import { flattenLighting } from '../../../functions/scan/reader/picture/flattenLighting.js';
import { composeTransforms, transformPoint } from '../../../functions/scan/reader/picture/transforms.js';
import { rotateImage, warpImage } from '../../../functions/scan/reader/picture/warpImage.js';

function createImage(width, height, getLevel) {
  const levels = Array.from({ length: width * height }, (_, index) =>
    getLevel(index % width, Math.floor(index / width)),
  );
  return { pixels: Uint8ClampedArray.from(levels), width, height };
}

test('a quarter turn moves pixels without blurring them', () => {
  const turned = rotateImage(
    createImage(3, 2, (x, y) => 10 * y + x),
    Math.PI / 2,
  );
  assert.deepEqual([turned.width, ...turned.pixels], [2, 2, 12, 1, 11, 0, 10]);
});

test('flattening makes a stroke under glare as black as one in shade', () => {
  const width = 240;
  const isStroke = (x) => x % 12 < 2;
  const image = createImage(width, 48, (x) => 120 + x / 2 - (isStroke(x) ? 100 - x / 3 : 0));
  const { pixels } = flattenLighting(image, 36);
  const [shadedStroke, glaredStroke, glaredBackground] = [24, 204, 210].map((x) => pixels[24 * width + x]);
  assert.ok(shadedStroke < 30 && glaredStroke < 30 && glaredBackground > 225);
});

test('the perspective of a skewed grid makes its lines level and upright again', () => {
  const skew = [1, 0.12, -10, 0.05, 1, 0, 0.0005, 0.0003, 1];
  const grid = createImage(300, 300, (x, y) => (x % 40 < 2 || y % 20 < 2 ? 0 : 255));
  const toGrid = composeTransforms(skew, findPerspective(warpImage(grid, skew, 240, 240)));
  const [corner, right, below] = [
    { x: 40, y: 40 },
    { x: 200, y: 40 },
    { x: 40, y: 200 },
  ].map((point) => transformPoint(toGrid, point));
  assert.ok(Math.abs(right.y - corner.y) < 2 && Math.abs(below.x - corner.x) < 2);
});
