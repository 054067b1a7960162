const MEGABYTE = 1024 * 1024;

/** Inclusive ranges for the figures of a session. */
export const RANGES = {
  durationSec: { min: 1, max: 24 * 3600 },
  distanceM: { min: 1, max: 100_000 },
  splitSec: { min: 60, max: 300 },
  rateSpm: { min: 10, max: 60 },
  rpe: { min: 1, max: 10 },
  heartRateBpm: { min: 30, max: 250 },
  dragFactor: { min: 40, max: 300 },
};

/** Maximum input sizes. Larger input is rejected before any work is done on it. */
export const LIMITS = {
  photoBytes: 10 * MEGABYTE,
  photoPixels: 50_000_000,
  pagesPerScan: 4,
  scanAttemptsPerDay: 100,
  intervalsPerSession: 100,
  notesLength: 5000,
  titleLength: 80,
  shortTextLength: 200,
  recordsPerPush: 500,
  importFileBytes: 20 * MEGABYTE,
  importRows: 50_000,
};

export function isInRange(value, { min, max }) {
  return value >= min && value <= max;
}
