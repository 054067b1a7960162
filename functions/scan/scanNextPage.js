import { SCAN_ERROR_REASONS } from '@bowball/domain';
import { HttpsError } from 'firebase-functions/https';
import { countAttempt } from './allowance.js';
import { isSameWorkout, joinPages } from './pages/index.js';
import { readImage } from './readImage.js';
import { createScanError } from './scanErrors.js';
import { runScanTransaction } from './scanRecords.js';

/**
 * Adds a page to a parsed scan without using the quota, and resolves to the result of pages 1 to `page`.
 * A new `imageRef` replaces a stored page, which the rower cancelled after the server had read it.
 */
export async function scanNextPage(context, request) {
  const storedPages = await startPage(context, request);
  const pages =
    storedPages.length === request.page ? storedPages : await addPage(context, request, storedPages);
  return joinPages(pages.map(({ result }) => result));
}

/** Resolves to the pages before `page`, followed by `page` itself if this image has already been read. */
function startPage(context, { scanId, page, imageRef }) {
  return runScanTransaction(context, scanId, ({ user, scan }) => {
    const pageIndex = page - 1;
    if (scan?.status !== 'parsed' || scan.pages.length < pageIndex) {
      throw new HttpsError('failed-precondition', `page ${page} requires a parsed page ${page - 1}.`);
    }
    if (scan.pages[pageIndex]?.imageRef === imageRef) return { reply: scan.pages.slice(0, page) };
    return { userFields: countAttempt(user, context.now), reply: scan.pages.slice(0, pageIndex) };
  });
}

async function addPage(context, { scanId, imageRef, imageBytes }, previousPages) {
  const result = await readImage(context.services, imageBytes);
  // These errors carry none of the text that was read, or another workout could be scanned for free.
  if (result.status !== 'parsed') throw createScanError(SCAN_ERROR_REASONS.unreadablePage);
  if (!isSameWorkout(previousPages[0].result, result)) {
    throw createScanError(SCAN_ERROR_REASONS.differentWorkout);
  }
  const pages = [...previousPages, { imageRef, result }];
  return runScanTransaction(context, scanId, () => ({ scanFields: { pages }, reply: pages }));
}
