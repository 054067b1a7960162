import { RECORD_TYPES } from '@bowball/domain';
import { accountClosed, accountOpened, recordsChanged } from './actions.js';

const EMPTY_RECORDS = Object.fromEntries(RECORD_TYPES.map((recordType) => [recordType, {}]));

/**
 * Records and tombstones as `state[recordType][id]`. This is a plain reducer because
 * `createReducer` would deep-freeze every session and interval, which delays the start of a long log.
 */
export function recordsReducer(state = EMPTY_RECORDS, action) {
  if (accountOpened.match(action)) return applyRecords(EMPTY_RECORDS, action.payload.records);
  if (recordsChanged.match(action)) return applyRecords(state, action.payload);
  if (accountClosed.match(action)) return EMPTY_RECORDS;
  return state;
}

function applyRecords(state, records) {
  const nextState = { ...state };
  for (const record of records) {
    const { id, recordType } = record;
    if (nextState[recordType] === state[recordType]) nextState[recordType] = { ...state[recordType] };
    nextState[recordType][id] = record;
  }
  return nextState;
}
