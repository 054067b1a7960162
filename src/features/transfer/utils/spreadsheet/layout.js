import { normalizeCell } from '../cells/text.js';
import { matchColumns } from './headings.js';
import { assignTimeColumns } from './timeColumns.js';

const CONCEPT2_HEADING_PATTERN = /time[\W_]*formatted|work[\W_]*time[\W_]*seconds/;
// A second column for any other field is more likely a running total than a fallback.
const MULTI_COLUMN_FIELDS = ['time', 'restTime', 'activity', 'description'];

/**
 * Decides what a table's columns mean. In the result, `origin` is "concept2", "bowball" or "custom",
 * and `columns` is keyed by field.
 */
export function createLayout({ delimiter, headings, rows }) {
  const columns = matchColumns(headings);
  for (const field of Object.keys(columns)) {
    if (!MULTI_COLUMN_FIELDS.includes(field)) columns[field] = columns[field].slice(0, 1);
  }
  const origin = detectOrigin(headings, columns);
  if (origin === 'concept2' && columns.distance) columns.distance[0].unit ??= 'metres';
  if (origin === 'custom' && columns.time) Object.assign(columns, assignTimeColumns(columns, rows));
  const lastHeadingIndex = headings.findLastIndex((heading) => heading.trim());
  return { origin, columns, columnCount: headings.length, lastHeadingIndex, delimiter };
}

function detectOrigin(headings, { recordId, time, distance, split, age, weightClass }) {
  if (recordId) return 'bowball';
  const hasConcept2Heading = headings.some((heading) =>
    CONCEPT2_HEADING_PATTERN.test(normalizeCell(heading)),
  );
  const has2015Header = time && distance && split && age && weightClass;
  return hasConcept2Heading || has2015Header ? 'concept2' : 'custom';
}
