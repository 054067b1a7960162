import { z } from 'zod';
import { IMPORT_TIMESTAMP, parseRecord } from '@bowball/domain';
import { ImportError } from '../ImportError.js';
import { assertRowCount } from '../importLimits.js';
import { mapInChunks } from '../mapInChunks.js';

const BACKUP_FORMAT = 'bowball-backup';
const BACKUP_VERSION = 1;
// These fields describe one account's copy of a record, not the record's content.
const BOOKKEEPING_FIELDS = ['updatedAt', 'importedAt'];
const DAMAGED_BACKUP_ERROR = "This file isn't a Bowball backup, or it is damaged.";

const envelopeSchema = z.looseObject({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

/**
 * The text of a JSON backup of the live `records`. The tier is account state held by the server and
 * is no record, so a backup can neither carry nor restore it.
 */
export async function formatBackup(records, { exportedOn }) {
  // A dismissal belongs to one account. Restored into another, it would hide that account's notice.
  const portableRecords = records.filter(({ recordType }) => recordType !== 'dismissedNotice');
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedOn,
    records: await mapInChunks(portableRecords, getRecordContent),
  });
}

/** A record without bookkeeping and null fields, which validation fills in again. */
export function getRecordContent(record) {
  return Object.fromEntries(
    Object.entries(record).filter(([key, value]) => value !== null && !BOOKKEEPING_FIELDS.includes(key)),
  );
}

export function isJsonText(text) {
  return /^\s*\{/.test(text);
}

/** Reads a backup. An invalid record is skipped and blocks no other. See `readImportFile`. */
export async function readBackup(text, { onProgress }) {
  const { version, records } = parseEnvelope(text);
  if (version > BACKUP_VERSION) {
    throw new ImportError('This backup is from a newer version of Bowball. Update the app to restore it.');
  }
  if (!Array.isArray(records)) throw new ImportError(DAMAGED_BACKUP_ERROR);
  assertRowCount(records.length);

  const parseContent = (content) => parseRecord({ ...content, updatedAt: IMPORT_TIMESTAMP, deletedAt: null });
  const results = await mapInChunks(records, parseContent, onProgress);
  return {
    origin: 'backup',
    records: results.flatMap(({ record }) => record ?? []),
    skipped: results.flatMap(({ error }, index) => (error ? { row: index + 1, reason: error } : [])),
  };
}

function parseEnvelope(text) {
  try {
    return envelopeSchema.parse(JSON.parse(text.trimStart()));
  } catch (error) {
    throw new ImportError(DAMAGED_BACKUP_ERROR, { cause: error });
  }
}
