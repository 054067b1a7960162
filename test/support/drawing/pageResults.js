import { createParsedResult } from '../../../functions/scan/reader/result.js';
import { getExpectedPage } from './memoryPage.js';

const READ_CONFIDENCE = 0.9;

/** Returns what a faultless reader gives for the memory page whose top row is `firstRowIndex`. */
export function createPageResult(workout, firstRowIndex) {
  const parsed = getExpectedPage(workout, { firstRowIndex });
  const result = createParsedResult({ parsed, confidence: {} }, `page from row ${firstRowIndex}`);
  const confidence = Object.fromEntries(Object.keys(result.confidence).map((key) => [key, READ_CONFIDENCE]));
  return { ...result, confidence };
}
