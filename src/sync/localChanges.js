// Each function returns the entries to store for a change made on this phone.
// `getEntry(id)` gives the current entry, and `now` is the estimated server time.
import { createTombstone, IMPORT_TIMESTAMP, isTombstone, parseRecord } from '@bowball/domain';

export function createSaveEntries(fieldsList, getEntry, now) {
  return fieldsList.map((fields) => createEntry(fields, getNextTimestamp(getEntry(fields.id), now)));
}

export function createDeleteEntries(ids, getEntry, now) {
  return ids
    .map(getEntry)
    .filter(isLiveEntry)
    .map((entry) => ({
      record: createTombstone(entry.record, getNextTimestamp(entry, now)),
      isSynced: false,
    }));
}

/** An import never replaces a live record, and its timestamp beats only a tombstone known here. */
export function createImportEntries(fieldsList, getEntry) {
  const entriesById = new Map();
  for (const fields of fieldsList) {
    const currentEntry = entriesById.get(fields.id) ?? getEntry(fields.id);
    if (isLiveEntry(currentEntry)) continue;
    entriesById.set(fields.id, createEntry(fields, getNextTimestamp(currentEntry, IMPORT_TIMESTAMP)));
  }
  return [...entriesById.values()];
}

function isLiveEntry(entry) {
  return entry !== undefined && !isTombstone(entry.record);
}

// A change must beat the version that it replaces, even if this phone's clock is behind.
function getNextTimestamp(currentEntry, minTimestamp) {
  return Math.max(minTimestamp, (currentEntry?.record.updatedAt ?? 0) + 1);
}

function createEntry(fields, updatedAt) {
  const { record, error, path } = parseRecord({ ...fields, updatedAt, deletedAt: null });
  if (error) throw new Error(`Invalid ${fields.recordType} record at "${path}": ${error}`);
  return { record, isSynced: false };
}
