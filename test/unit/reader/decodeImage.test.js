import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { LIMITS } from '@bowball/domain';
import sharp from 'sharp';
import { decodeImage } from '../../../functions/scan/reader/picture/decodeImage.js';

const photo = await readFile(new URL('../../fixtures/sample-monitor.jpg', import.meta.url));

const createCanvas = (width, height, background = 'grey') =>
  sharp({ create: { width, height, channels: 4, background } });
const assertRefused = (bytes, reason) =>
  assert.rejects(decodeImage(bytes), { name: 'InvalidImageError', reason });

test('an empty file is refused', () => assertRefused(Buffer.alloc(0), 'empty'));

test('a file over the byte limit is refused', () =>
  assertRefused(Buffer.alloc(LIMITS.photoBytes + 1), 'too-many-bytes'));

test('a picture over the pixel limit is refused', async () => {
  const edgePx = Math.ceil(Math.sqrt(LIMITS.photoPixels + 1));
  await assertRefused(
    await createCanvas(edgePx, edgePx).jpeg({ optimiseCoding: false }).toBuffer(),
    'too-many-pixels',
  );
});

test('a text file is refused', () => assertRefused(Buffer.from('2000m 7:20.0'), 'not-an-image'));

test('an SVG is refused', () =>
  assertRefused(Buffer.from('<svg width="9" height="9"></svg>'), 'not-an-image'));

test('a cut-off JPEG is refused', () => assertRefused(photo.subarray(0, photo.length / 2), 'truncated'));

test('the EXIF orientation is applied', async () => {
  const bytes = await createCanvas(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { width, height } = await decodeImage(bytes);
  assert.deepEqual({ width, height }, { width: 20, height: 40 });
});

test('transparent pixels become white', async () => {
  const { pixels } = await decodeImage(await createCanvas(2, 1, 'transparent').png().toBuffer());
  assert.deepEqual([...pixels], [255, 255]);
});

test('a 16-bit PNG gives one byte a pixel', async () => {
  const { pixels } = await decodeImage(await createCanvas(3, 2).toColourspace('rgb16').png().toBuffer());
  assert.equal(pixels.length, 6);
});
