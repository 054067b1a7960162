import { isTombstone, LOG_TONIGHT_ID, PROFILE_ID } from '@bowball/domain';
import { getRecordContent } from '../formats/backup.js';
import { mapInChunks } from '../mapInChunks.js';
import { createEffortEstimator } from './estimateEffort.js';
import { findDuplicates } from './findDuplicates.js';

// Every account has its own record under these ids, so restoring one replaces it.
const SETTINGS_IDS = [PROFILE_ID, LOG_TONIGHT_ID];
const ORIGINS_WITH_EFFORT = ['backup', 'bowball'];

/**
 * Decides what `files` (results of `readImportFile`) add to `existingRecords`, tombstones included.
 * - `records`: the records to add, with estimated efforts.
 * - `deletedSessions`: sessions that the user deleted after an earlier import of the same file.
 * - `settings`: a backup's profile and "Log tonight" reminder, where they differ from the account's.
 * - `duplicateCount`: records that are already in the log or in an earlier file.
 */
export async function planImport(files, existingRecords) {
  const recordsById = new Map(existingRecords.map((record) => [record.id, record]));
  const filePlans = [];
  for (const file of files) {
    const filePlan = await planFile(file, recordsById);
    for (const record of [...filePlan.records, ...filePlan.deletedSessions]) {
      recordsById.set(record.id, record);
    }
    filePlans.push({ ...filePlan, hasEffort: ORIGINS_WITH_EFFORT.includes(file.origin) });
  }

  const estimateRpe = await createEffortEstimator([...recordsById.values()].filter(isLiveSession));
  const addEffort = (record) => (record.isRpeEstimated ? { ...record, rpe: estimateRpe(record) } : record);
  for (const filePlan of filePlans.filter(({ hasEffort }) => !hasEffort)) {
    filePlan.records = await mapInChunks(filePlan.records, addEffort);
    filePlan.deletedSessions = await mapInChunks(filePlan.deletedSessions, addEffort);
  }

  return {
    records: filePlans.flatMap((filePlan) => filePlan.records),
    deletedSessions: filePlans.flatMap((filePlan) => filePlan.deletedSessions),
    settings: filePlans.find((filePlan) => filePlan.settings.length > 0)?.settings ?? [],
    duplicateCount: filePlans.reduce((total, filePlan) => total + filePlan.duplicateCount, 0),
  };
}

async function planFile(file, recordsById) {
  const isLive = ({ id }) => recordsById.has(id) && !isTombstone(recordsById.get(id));
  const isLiveSetting = (record) => SETTINGS_IDS.includes(record.id) && isLive(record);
  const fileRecords = file.records.filter((record) => !isLiveSetting(record));
  const uniqueRecordsById = new Map(fileRecords.map((record) => [record.id, record]));
  const candidates = [...uniqueRecordsById.values()].filter((record) => !isLive(record));

  const otherSessions = [...recordsById.values()].filter(
    (record) => isLiveSession(record) && !uniqueRecordsById.has(record.id),
  );
  const duplicates = await findDuplicates(candidates.filter(isLiveSession), otherSessions);
  const additions = candidates.filter((record) => !duplicates.has(record));

  // If nothing of the file is left, its import was undone and this one starts afresh. A backup
  // exists to bring records back. Otherwise the user chose to delete these sessions.
  const keepsDeletions = file.origin !== 'backup' && fileRecords.some(isLive);
  const wasDeleted = ({ id }) => keepsDeletions && recordsById.has(id);
  return {
    records: additions.filter((record) => !wasDeleted(record)),
    deletedSessions: additions.filter(wasDeleted),
    settings: file.records.filter(
      (record) => isLiveSetting(record) && !hasSameContent(record, recordsById.get(record.id)),
    ),
    duplicateCount: fileRecords.length - additions.length,
  };
}

function isLiveSession(record) {
  return record.recordType === 'session' && !isTombstone(record);
}

// Both records went through the same schema, so their keys are in the same order.
function hasSameContent(first, second) {
  return JSON.stringify(getRecordContent(first)) === JSON.stringify(getRecordContent(second));
}
