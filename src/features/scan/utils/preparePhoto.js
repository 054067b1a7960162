import { LIMITS, SCAN_ERROR_REASONS } from '@bowball/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { ScanError } from './scanProblems.js';

const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.85;

/**
 * Resolves to `photo` as a base64 JPEG, and deletes its temporary files. Re-encoding applies the EXIF
 * orientation, converts HEIC and drops all metadata, so it is done even when no resize is needed.
 */
export async function preparePhoto(photo, { deleteCacheFile }) {
  try {
    if (photo.width * photo.height > LIMITS.photoPixels)
      throw new ScanError(SCAN_ERROR_REASONS.imageTooLarge);
    const { uri, base64 } = await encodeJpeg(photo.uri);
    deleteCacheFile(uri);
    return base64;
  } finally {
    deleteCacheFile(photo.uri);
  }
}

async function encodeJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    // The size that a picker reports can precede the EXIF rotation, so the decoded size decides.
    image = await context.renderAsync();
    const longEdge = image.width > image.height ? 'width' : 'height';
    if (image[longEdge] > MAX_EDGE_PX) {
      const original = image;
      image = await context.resize({ [longEdge]: MAX_EDGE_PX }).renderAsync();
      original.release();
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  } catch (cause) {
    throw new ScanError(SCAN_ERROR_REASONS.invalidImage, { cause });
  } finally {
    image?.release();
    context.release();
  }
}
