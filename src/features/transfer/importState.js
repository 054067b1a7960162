import { createSelector } from '@reduxjs/toolkit';
import {
  deleteRecords,
  importRecords,
  saveLocalValue,
  saveRecords,
  selectLocalValue,
  selectRecordsById,
} from '#shared/state';
import { mapInChunks } from './utils/mapInChunks.js';
import { planImport } from './utils/merge/planImport.js';

// The `deletedAt` values of tombstones written by an undo. Unlike a session that the user deleted,
// such a session is added again by the next import of its file.
const UNDO_TIMESTAMPS_NAME = 'importUndoTimestamps';

function selectUndoTimestamps(state) {
  return selectLocalValue(state, UNDO_TIMESTAMPS_NAME) ?? [];
}

/** The imports that still have records in the log, as `{ importedAt, records }`, newest first. */
export const selectPastImports = createSelector(selectRecordsById, (recordsById) => {
  const importsByTimestamp = {};
  for (const record of Object.values(recordsById)) {
    const { importedAt } = record;
    if (importedAt) (importsByTimestamp[importedAt] ??= { importedAt, records: [] }).records.push(record);
  }
  return Object.values(importsByTimestamp).sort((first, second) => second.importedAt - first.importedAt);
});

/**
 * Resolves to the `planImport` result of `files` for the current log, and changes nothing.
 * `importedAt` is fixed here, so that a retry after a failed write continues the same import.
 */
export function previewImport(files) {
  return async (dispatch, getState, { clock }) => {
    const undoTimestamps = new Set(selectUndoTimestamps(getState()));
    const records = Object.values(selectRecordsById(getState()));
    const existingRecords = records.filter(({ deletedAt }) => !undoTimestamps.has(deletedAt));
    return { importedAt: clock.now(), ...(await planImport(files, existingRecords)) };
  };
}

/** Adds `records` and replaces `settings`. Resolves to the argument that `undoImport` takes. */
export function applyImport({ importedAt, records, settings }, { onProgress } = {}) {
  return async (dispatch, getState) => {
    const replacedSettings = settings.map(({ id }) => selectRecordsById(getState())[id]);
    const markedRecords = await mapInChunks(records, (record) => ({ ...record, importedAt }));
    await dispatch(importRecords(markedRecords, { onProgress }));
    // Merging keeps the fields that a backup omits.
    await dispatch(saveRecords(settings.map((record, index) => ({ ...replacedSettings[index], ...record }))));
    return { importedAt, replacedSettings };
  };
}

export function undoImport({ importedAt, replacedSettings = [] }) {
  return async (dispatch, getState) => {
    const pastImport = selectPastImports(getState()).find((entry) => entry.importedAt === importedAt);
    const ids = pastImport?.records.map(({ id }) => id) ?? [];
    await dispatch(saveRecords(replacedSettings));
    await dispatch(deleteRecords(ids));

    const recordsById = selectRecordsById(getState());
    const timestamps = [
      ...selectUndoTimestamps(getState()),
      ...ids.flatMap((id) => recordsById[id].deletedAt ?? []),
    ];
    await dispatch(saveLocalValue(UNDO_TIMESTAMPS_NAME, [...new Set(timestamps)]));
  };
}
