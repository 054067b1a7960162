import { compareRecords, mergeRecords } from './records.js';

const ROW_FIELDS = [
  'workSec',
  'workM',
  'splitSec',
  'rateSpm',
  'heartRateBpm',
  'restSec',
  'restM',
  'cumulative',
];
// One conflicting cell can be a misread. Two mean different rows.
const MAX_CONFLICTS_PER_ROW = 1;

function isDifferentRow({ conflicting }) {
  return conflicting.length > MAX_CONFLICTS_PER_ROW || conflicting.includes('cumulative');
}

function compareOverlap(rows, pageRows, offset) {
  return rows
    .slice(offset, offset + pageRows.length)
    .map((row, index) => ({ row, ...compareRecords(row, pageRows[index], ROW_FIELDS) }));
}

export function getRowKey(row) {
  return ROW_FIELDS.map((field) => row[field]?.value).join();
}

export function hasSameRows(firstRows, secondRows) {
  if (firstRows.length !== secondRows.length) return false;
  return compareOverlap(firstRows, secondRows, 0).every(
    ({ equal, different, conflicting }) => conflicting.length === 0 && equal.length > different.length,
  );
}

/**
 * Lays `pageRows` over `rows` from the index `offset`. Returns the merged `rows` and the `evidence` for
 * that overlap, or null if the rows contradict it. Each equal row is one point of evidence and each
 * conflicting cell costs one. A repeated row counts once, as it would match at other offsets too.
 */
export function overlayRows(rows, pageRows, offset) {
  const comparisons = compareOverlap(rows, pageRows, offset);
  if (comparisons.some(isDifferentRow)) return null;

  const equalRows = comparisons.filter(({ different }) => different.length === 0);
  const conflictCount = comparisons.flatMap(({ conflicting }) => conflicting).length;
  const overlaid = pageRows.map((row, index) => mergeRecords(rows[offset + index] ?? {}, row));
  return {
    rows: rows.toSpliced(offset, overlaid.length, ...overlaid),
    evidence: new Set(equalRows.map(({ row }) => getRowKey(row))).size - conflictCount,
  };
}
