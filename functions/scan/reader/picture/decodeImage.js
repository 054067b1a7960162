import { LIMITS } from '@bowball/domain';
import sharp from 'sharp';
import { InvalidImageError } from '../InvalidImageError.js';

const PHOTO_FORMATS = new Set(['jpeg', 'png', 'webp']);
// Keeps the small print of a phone screenshot legible and bounds the memory of a scan.
const MAX_EDGE_PX = 2048;

// Each photo is decoded once, so sharp's cache would only hold on to memory.
sharp.cache(false);

async function readMetadata(bytes) {
  try {
    return await sharp(bytes, { limitInputPixels: false }).metadata();
  } catch (cause) {
    throw new InvalidImageError('not-an-image', { cause });
  }
}

async function validateImage(bytes) {
  if (bytes.length === 0) throw new InvalidImageError('empty');
  if (bytes.length > LIMITS.photoBytes) throw new InvalidImageError('too-many-bytes');
  const { format, width, height } = await readMetadata(bytes);
  if (!PHOTO_FORMATS.has(format)) throw new InvalidImageError('not-an-image');
  if (width * height > LIMITS.photoPixels) throw new InvalidImageError('too-many-pixels');
}

/** Decodes a photo file into a greyscale image: `{ pixels, width, height }`, one byte a pixel. */
export async function decodeImage(bytes) {
  await validateImage(bytes);
  try {
    const { data, info } = await sharp(bytes, { autoOrient: true, failOn: 'truncated' })
      .resize(MAX_EDGE_PX, MAX_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .greyscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { pixels: new Uint8ClampedArray(data), width: info.width, height: info.height };
  } catch (cause) {
    throw new InvalidImageError('truncated', { cause });
  }
}
