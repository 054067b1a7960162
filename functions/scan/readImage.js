import { SCAN_ERROR_REASONS } from '@bowball/domain';
import * as logger from 'firebase-functions/logger';
import { InvalidImageError } from './reader/InvalidImageError.js';
import { createScanError } from './scanErrors.js';

/** Resolves to the reader's `{ status, rawText, parsed, confidence }`, or rejects with a scan error. */
export async function readImage({ loadReader }, imageBytes) {
  try {
    const reader = await loadReader();
    return await reader.readImage(imageBytes);
  } catch (error) {
    if (error instanceof InvalidImageError) {
      const isTooLarge = error.reason === 'too-many-pixels';
      throw createScanError(isTooLarge ? SCAN_ERROR_REASONS.imageTooLarge : SCAN_ERROR_REASONS.invalidImage);
    }
    logger.error('The reader failed.', error);
    throw createScanError(SCAN_ERROR_REASONS.serviceError);
  }
}
