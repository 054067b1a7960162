import { isTombstone, MS_PER_MINUTE, parseRecord, PROFILE_ID, PUSH_OUTCOMES } from '@bowball/domain';
import { runAccountTransaction } from '../shared/index.js';

const MAX_CLOCK_SKEW_MS = 5 * MS_PER_MINUTE;

/**
 * Stores each of `inputs` that is valid and newer than the stored version.
 * Returns one result for each input, and the account's sync counter before and after the push.
 */
export async function pushRecords(context, inputs) {
  const { validRecords, refusals } = validateRecords(inputs);
  if (validRecords.length === 0) {
    const counter = (await context.refs.user.get()).data()?.syncCounter ?? 0;
    return { results: refusals, previousCounter: counter, counter };
  }

  return runAccountTransaction(context, async (transaction, { syncCounter: previousCounter }) => {
    const { refs, now } = context;
    const snapshots = await transaction.getAll(...validRecords.map(({ id }) => refs.records.doc(id)));
    const results = validRecords.map((record, index) => ({
      id: record.id,
      ...resolveConflict(record, snapshots[index].data()?.record, now),
    }));
    const accepted = validRecords.filter((_, index) => results[index].outcome === PUSH_OUTCOMES.accepted);

    const counter = writeRecords(transaction, refs, accepted, previousCounter);
    if (accepted.length > 0) transaction.update(refs.user, { syncCounter: counter });
    return { results: [...refusals, ...results], previousCounter, counter };
  });
}

/** Writes `records` with the sequence numbers that follow `counter`, and returns the last one. */
export function writeRecords(transaction, refs, records, counter) {
  records.forEach((record, index) => {
    transaction.set(refs.records.doc(record.id), { sequence: counter + index + 1, record });
  });
  return counter + records.length;
}

function validateRecords(inputs) {
  const validRecords = [];
  const refusals = [];
  for (const input of inputs) {
    const isProfileDeletion = input.id === PROFILE_ID && isTombstone(input);
    const { record, error } = isProfileDeletion
      ? { error: 'A profile cannot be deleted' }
      : parseRecord(input);
    if (record) validRecords.push(record);
    else refusals.push({ id: input.id, outcome: PUSH_OUTCOMES.refused, reason: error });
  }
  return { validRecords, refusals };
}

function resolveConflict(record, storedRecord, now) {
  if (storedRecord && storedRecord.recordType !== record.recordType) {
    return { outcome: PUSH_OUTCOMES.refused, reason: 'Its id belongs to a different kind of entry' };
  }
  if (record.updatedAt > now + MAX_CLOCK_SKEW_MS) {
    // The stored version can itself be ahead of `now`, by up to MAX_CLOCK_SKEW_MS.
    const updatedAt = Math.max(now, (storedRecord?.updatedAt ?? 0) + 1);
    return { outcome: PUSH_OUTCOMES.futureTimestamp, updatedAt };
  }
  if (storedRecord && storedRecord.updatedAt >= record.updatedAt) {
    return { outcome: PUSH_OUTCOMES.superseded, winner: storedRecord };
  }
  return { outcome: PUSH_OUTCOMES.accepted };
}
