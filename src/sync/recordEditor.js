import { createDeleteEntries, createImportEntries, createSaveEntries } from './localChanges.js';
import { yieldToEventLoop } from './yieldToEventLoop.js';

const RECORDS_PER_CHUNK = 200;

/** The changes that a user can make to the log. Each resolves once it is stored on the phone. */
export function createRecordEditor({ services: { createId }, replica, connection, scheduler }) {
  /** Stores `createEntries(chunk, getEntry, now)` for each chunk of `items`; returns the records. */
  async function storeInChunks(items, createEntries, onProgress) {
    const records = [];
    try {
      for (let start = 0; start < items.length; start += RECORDS_PER_CHUNK) {
        if (start > 0) await yieldToEventLoop();
        const chunk = items.slice(start, start + RECORDS_PER_CHUNK);
        const computeEntries = (getEntry) => createEntries(chunk, getEntry, connection.estimateServerTime());
        records.push(...(await replica.updateEntries(computeEntries)));
        onProgress?.((start + chunk.length) / items.length);
      }
      return records;
    } finally {
      if (records.length > 0) {
        replica.publishChanges();
        scheduler.requestSync();
      }
    }
  }

  function assignIds(fieldsList) {
    return fieldsList.map((fields) => (fields.id ? fields : { ...fields, id: createId() }));
  }

  return {
    saveRecords: (fieldsList) => storeInChunks(assignIds(fieldsList), createSaveEntries),
    importRecords: (fieldsList, onProgress) =>
      storeInChunks(assignIds(fieldsList), createImportEntries, onProgress),
    deleteRecords: (ids) => storeInChunks(ids, createDeleteEntries),
  };
}
