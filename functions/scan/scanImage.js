import { fieldSchemas, LIMITS, SCAN_ERROR_REASONS } from '@bowball/domain';
import { z } from 'zod';
import { createScanError } from './scanErrors.js';
import { scanFirstPage } from './scanFirstPage.js';
import { scanNextPage } from './scanNextPage.js';

function handleScanImage(context, { imageBase64, ...fields }) {
  const imageBytes = Buffer.from(imageBase64, 'base64');
  if (imageBytes.length > LIMITS.photoBytes) throw createScanError(SCAN_ERROR_REASONS.imageTooLarge);
  const request = { ...fields, imageBytes };
  return request.page === 1 ? scanFirstPage(context, request) : scanNextPage(context, request);
}

/** Replies with `{ status, rawText, parsed, confidence }`, or `{ status: 'cancelled' }`. Idempotent. */
export const scanImage = {
  // One read occupies both CPUs, so an instance takes few requests at a time.
  options: { memory: '2GiB', cpu: 2, concurrency: 2, timeoutSeconds: 60 },
  inputFields: {
    scanId: fieldSchemas.id,
    page: z.int().min(1).max(LIMITS.pagesPerScan, `A scan has at most ${LIMITS.pagesPerScan} pages.`),
    imageRef: fieldSchemas.id,
    imageBase64: z.string(),
  },
  handler: handleScanImage,
};
