import { isJsonText, readBackup } from './formats/backup.js';
import { ImportError } from './ImportError.js';
import { assertFileSize } from './importLimits.js';
import { readSpreadsheet } from './spreadsheet/readSpreadsheet.js';

/**
 * Reads a CSV file or a backup, given as `{ name, size, readText() }`. The result depends only on the
 * file, `today` and `answers`, never on the existing log. It has:
 * - `origin`: "backup", "bowball" (the app's CSV), "concept2" or "custom" (a rower's own spreadsheet).
 * - `records`: valid records. The effort of a session with `isRpeEstimated` is set by `planImport`.
 * - `skipped` and `warnings`: `{ row, reason }` for rows left out, and for kept rows to check.
 * - `error` when the whole file is rejected, with `question` if an answer would resolve it.
 */
export async function readImportFile({ name, size, readText }, { today, answers = {}, onProgress }) {
  const emptyResult = { name, origin: null, records: [], skipped: [], warnings: [] };
  try {
    assertFileSize(size ?? 0);
    const text = await readText();
    // Some document providers report no size.
    assertFileSize(text.length);
    const readContent = isJsonText(text) ? readBackup : readSpreadsheet;
    return { ...emptyResult, ...(await readContent(text, { today, answers, onProgress })) };
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    return { ...emptyResult, error: error.message, question: error.question };
  }
}
