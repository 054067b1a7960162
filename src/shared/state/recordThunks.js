// Each thunk resolves once its change is stored on the phone, and rejects if the change is invalid
// or could not be stored.

/** Creates or replaces whole records. `recordType` is required; a missing `id` is generated. */
export function saveRecords(fieldsList) {
  return async (dispatch, getState, { accounts }) => (await accounts.getClient()).saveRecords(fieldsList);
}

export function saveRecord(fields) {
  return async (dispatch) => (await dispatch(saveRecords([fields])))[0];
}

/** Adds the records that do not exist yet, and resolves to their ids. `onProgress` gets 0 to 1. */
export function importRecords(fieldsList, { onProgress } = {}) {
  return async (dispatch, getState, { accounts }) => {
    const records = await (await accounts.getClient()).importRecords(fieldsList, onProgress);
    return records.map(({ id }) => id);
  };
}

export function deleteRecords(ids) {
  return async (dispatch, getState, { accounts }) => {
    await (await accounts.getClient()).deleteRecords(ids);
  };
}

export function deleteRecord(id) {
  return deleteRecords([id]);
}

/** Stores a JSON `value` for this account on this phone only. Read it with `selectLocalValue`. */
export function saveLocalValue(name, value) {
  return async (dispatch, getState, { accounts }) => (await accounts.getClient()).saveLocalValue(name, value);
}
