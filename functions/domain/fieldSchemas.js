import { z } from 'zod';
import { formatNumber } from './distance.js';
import { roundToTenth } from './duration.js';
import { LIMITS, RANGES } from './limits.js';

function createRangeSchema({ min, max }, message) {
  return z.number(message).min(min, message).max(max, message);
}

function createIntegerSchema(range, message) {
  return createRangeSchema(range, message).int(message);
}

function createSecondsSchema(range, message) {
  return createRangeSchema(range, message).overwrite(roundToTenth);
}

function createTextSchema(maxLength) {
  return z.string().max(maxLength, `Use at most ${formatNumber(maxLength)} characters`);
}

/** The rule for each field, shared by forms, the importer and the server. Users see the messages. */
export const fieldSchemas = {
  // Safe as a Firestore document id and as part of a storage key.
  id: z.string().regex(/^[A-Za-z0-9][\w-]{0,99}$/, 'Invalid id'),
  instant: z.int().nonnegative(),
  localDate: z.iso.date('Choose a date'),
  localTime: z.iso.time({ precision: -1, error: 'Choose a time' }),
  // ISO weekdays: Monday is 1 and Sunday is 7.
  weekdays: z.array(z.int().min(1).max(7)).min(1, 'Choose at least one day').max(7),
  durationSec: createSecondsSchema(RANGES.durationSec, 'Time must be between 1 second and 24 hours'),
  distanceM: createIntegerSchema(RANGES.distanceM, 'Distance must be between 1 and 100,000 m'),
  splitSec: createSecondsSchema(RANGES.splitSec, 'Split must be between 1:00 and 5:00'),
  rateSpm: createIntegerSchema(RANGES.rateSpm, 'Rate must be between 10 and 60'),
  rpe: createIntegerSchema(RANGES.rpe, 'Choose an effort from 1 to 10'),
  restSec: createSecondsSchema({ ...RANGES.durationSec, min: 0 }, 'Rest must be at most 24 hours'),
  restM: createIntegerSchema({ ...RANGES.distanceM, min: 0 }, 'Rest distance must be at most 100,000 m'),
  heartRateBpm: createIntegerSchema(RANGES.heartRateBpm, 'Heart rate must be between 30 and 250'),
  dragFactor: createIntegerSchema(RANGES.dragFactor, 'Drag factor must be between 40 and 300'),
  plannedMin: createIntegerSchema({ min: 1, max: 1440 }, 'Minutes must be between 1 and 1440'),
  baseline2kSec: createSecondsSchema({ min: 240, max: 1200 }, 'A 2k time must be between 4:00 and 20:00'),
  displayName: createTextSchema(LIMITS.titleLength).min(1, 'Enter your name'),
  title: createTextSchema(LIMITS.titleLength),
  shortText: createTextSchema(LIMITS.shortTextLength),
  notes: createTextSchema(LIMITS.notesLength),
};
