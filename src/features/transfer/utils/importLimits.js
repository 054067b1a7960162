import { formatNumber, LIMITS } from '@bowball/domain';
import { ImportError } from './ImportError.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export function assertFileSize(byteCount) {
  if (byteCount <= LIMITS.importFileBytes) return;
  const limit = `${LIMITS.importFileBytes / BYTES_PER_MEGABYTE} MB`;
  throw new ImportError(`This file is over the limit of ${limit}. Split it into smaller files.`);
}

export function assertRowCount(rowCount) {
  if (rowCount <= LIMITS.importRows) return;
  const limit = `${formatNumber(LIMITS.importRows)} rows`;
  throw new ImportError(`This file is over the limit of ${limit}. Split it into smaller files.`);
}
