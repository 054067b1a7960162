import assert from 'node:assert/strict';
import { previewImport } from '../../../src/features/transfer/importState.js';
import { planImport } from '../../../src/features/transfer/utils/merge/planImport.js';
import { readImportFile } from '../../../src/features/transfer/utils/readImportFile.js';

const TODAY = '2026-06-01';

export function readFileText(text, answers) {
  return readImportFile({ name: 'log.csv', readText: () => text }, { today: TODAY, answers });
}

/** The import plan for `texts`, merged over the first file's `error`, `question`, `skipped` and `warnings`. */
export async function importTexts(texts, { existingRecords = [], answers } = {}) {
  const files = await Promise.all(texts.map((text) => readFileText(text, answers)));
  return { ...files[0], ...(await planImport(files, existingRecords)) };
}

/** The only session of a file that has no problems. */
export async function importSession(text) {
  const { records, error, skipped, warnings } = await importTexts([text]);
  assert.deepEqual({ error, skipped, warnings }, { error: undefined, skipped: [], warnings: [] });
  assert.equal(records.length, 1);
  return records[0];
}

/** The import plan for `text` on a test phone. */
export async function previewText(phone, text) {
  return phone.dispatch(previewImport([await readFileText(text)]));
}

export function listFields(records, field) {
  return records.map((record) => record[field]);
}
