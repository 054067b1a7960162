import { parseActivity } from '../cells/activities.js';
import { mapInChunks } from '../mapInChunks.js';
import { memoize } from '../memoize.js';
import { createIdAssigner } from '../sessionIdentity.js';
import { extractFields } from './extractFields.js';
import { createLayout } from './layout.js';
import { inferNotation } from './notation.js';
import { readRow } from './readRow.js';
import { readTable } from './readTable.js';
import { parseIntervalOutline } from './structure.js';

/** Reads a Concept2 export, a Bowball export or a rower's own spreadsheet. See `readImportFile`. */
export async function readSpreadsheet(text, { today, answers, onProgress }) {
  const table = await readTable(text);
  const layout = createLayout(table);
  const context = {
    ...(await inferNotation(table.rows, layout)),
    origin: layout.origin,
    today,
    answers,
    assignId: createIdAssigner(),
    // A log repeats a few workout names thousands of times.
    parseCachedActivity: memoize(parseActivity),
    parseCachedOutline: memoize(parseIntervalOutline),
  };

  const content = { origin: layout.origin, records: [], skipped: [], warnings: [] };
  function collectRow(row) {
    const { record, error, warning } = readRow(extractFields(row, layout), context);
    if (record) content.records.push(record);
    if (error) content.skipped.push({ row: row.rowNumber, reason: error });
    if (warning) content.warnings.push({ row: row.rowNumber, reason: warning });
  }
  await mapInChunks(table.rows, collectRow, onProgress);
  return content;
}
