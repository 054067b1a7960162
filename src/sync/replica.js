/**
 * The in-memory copy of one account's stored `{ record, isSynced }` entries, tombstones included.
 * It changes only after storage has accepted the change.
 */
export function createReplica({ storedEntries, writer, onRecordsChange, onStatusChange }) {
  const entriesById = new Map();
  const unsyncedIds = new Set();
  const unpublishedIds = new Set();
  // Not persisted, so a refused record is pushed again at every start.
  const refusalReasonsById = new Map();

  function getEntry(id) {
    return entriesById.get(id);
  }

  function setEntry(entry) {
    entriesById.set(entry.record.id, entry);
    if (entry.isSynced) unsyncedIds.delete(entry.record.id);
    else unsyncedIds.add(entry.record.id);
  }

  function applyEntry(entry) {
    const { id } = entry.record;
    if (getEntry(id)?.record !== entry.record) unpublishedIds.add(id);
    refusalReasonsById.delete(id);
    setEntry(entry);
  }

  /** Stores the entries that `computeEntries(getEntry)` returns, with no other write in between. */
  function updateEntries(computeEntries) {
    return writer.runExclusive(async (storage) => {
      const entries = computeEntries(getEntry);
      if (entries.length > 0) await writer.trackWrite(storage.writeEntries(entries));
      entries.forEach(applyEntry);
      return entries.map(({ record }) => record);
    });
  }

  function listWaitingRecords(maxCount) {
    const records = [];
    for (const id of unsyncedIds) {
      if (records.length === maxCount) break;
      if (!refusalReasonsById.has(id)) records.push(getEntry(id).record);
    }
    return records;
  }

  /** Excludes `record` from pushes. Has no effect if it was edited after it was sent. */
  function markRefused(record, reason) {
    if (getEntry(record.id).record === record) refusalReasonsById.set(record.id, reason);
  }

  function getStatus() {
    return {
      waitingCount: unsyncedIds.size - refusalReasonsById.size,
      refusals: [...refusalReasonsById].map(([id, reason]) => ({ record: getEntry(id).record, reason })),
    };
  }

  /** Separate from `updateEntries`, so that a long import causes one render instead of hundreds. */
  function publishChanges() {
    const records = [...unpublishedIds].map((id) => getEntry(id).record);
    unpublishedIds.clear();
    if (records.length > 0) onRecordsChange(records);
    onStatusChange(getStatus());
  }

  storedEntries.forEach(setEntry);
  return {
    updateEntries,
    publishChanges,
    getStatus,
    listWaitingRecords,
    listUnsyncedIds: () => [...unsyncedIds],
    markRefused,
    clearRefusals: () => refusalReasonsById.clear(),
  };
}
