import { z } from 'zod';
import { DISTANCE_UNITS } from './distance.js';
import { fieldSchemas as fields } from './fieldSchemas.js';
import { LIMITS } from './limits.js';
import { DISTANCE_PIECE_KEYS, STANDARD_PIECE_KEYS, TIME_PIECE_KEYS } from './pieces.js';
import { isTombstone, LOG_TONIGHT_ID, PROFILE_ID, RECORD_TYPES, TRIAL_NOTICE_ID } from './records.js';
import { isRowingType, SESSION_TYPES } from './sessions.js';
import { computeSplitSec } from './split.js';

function defaultToNull(schema) {
  return schema.nullable().default(null);
}

function createRecordSchema(recordType, shape) {
  return z.strictObject({
    id: fields.id.refine((id) => id !== PROFILE_ID, 'This id is reserved for the profile'),
    recordType: z.literal(recordType),
    updatedAt: fields.instant,
    deletedAt: z.null().default(null),
    // Shared by the records of one import, so that the import can be undone.
    importedAt: fields.instant.optional(),
    ...shape,
  });
}

const profileSchema = createRecordSchema('profile', {
  id: z.literal(PROFILE_ID),
  displayName: fields.displayName,
  mainGoalId: defaultToNull(fields.id),
  baseline2kSec: defaultToNull(fields.baseline2kSec),
  distanceUnit: z.enum(DISTANCE_UNITS).default('m'),
});

export const intervalSchema = z
  .strictObject({
    workSec: defaultToNull(fields.durationSec),
    workM: defaultToNull(fields.distanceM),
    restSec: fields.restSec.default(0),
    splitSec: defaultToNull(fields.splitSec),
    rateSpm: defaultToNull(fields.rateSpm),
    heartRateBpm: defaultToNull(fields.heartRateBpm),
  })
  .refine(({ workSec, workM }) => workSec !== null || workM !== null, {
    path: ['workSec'],
    error: 'An interval needs a time or a distance',
  });

function normalizeFieldsForType(session) {
  const { type, durationSec, distanceM } = session;
  const machine = type === 'other' ? session.machine : null;
  if (!isRowingType(type)) return { ...session, machine, avgSplitSec: null, avgRateSpm: null };
  return { ...session, machine, avgSplitSec: distanceM && computeSplitSec(durationSec, distanceM) };
}

function validateAverageSplit({ avgSplitSec }, context) {
  if (avgSplitSec === null) return;
  const { error } = fields.splitSec.safeParse(avgSplitSec);
  if (error) context.addIssue({ code: 'custom', path: ['avgSplitSec'], message: error.issues[0].message });
}

const sessionSchema = createRecordSchema('session', {
  type: z.enum(SESSION_TYPES),
  machine: defaultToNull(z.enum(['bike', 'ski'])),
  startedAt: fields.instant,
  localDate: fields.localDate,
  localTime: defaultToNull(fields.localTime),
  durationSec: fields.durationSec,
  distanceM: defaultToNull(fields.distanceM),
  avgSplitSec: defaultToNull(z.number()),
  avgRateSpm: defaultToNull(fields.rateSpm),
  rpe: fields.rpe,
  isRpeEstimated: z.boolean().default(false),
  structure: z.enum(['splits', 'intervals']).default('splits'),
  intervals: z
    .array(intervalSchema)
    .max(LIMITS.intervalsPerSession, `A session can have at most ${LIMITS.intervalsPerSession} intervals`)
    .default([]),
  restSec: defaultToNull(fields.restSec),
  restM: defaultToNull(fields.restM),
  heartRateBpm: defaultToNull(fields.heartRateBpm),
  dragFactor: defaultToNull(fields.dragFactor),
  notes: fields.notes.default(''),
  source: z.enum(['manual', 'scan', 'import']).default('manual'),
  scanId: defaultToNull(fields.id),
  plannedSessionId: defaultToNull(fields.id),
})
  .overwrite(normalizeFieldsForType)
  .superRefine(validateAverageSplit);

const plannedSessionSchema = createRecordSchema('plannedSession', {
  date: fields.localDate,
  type: z.enum(SESSION_TYPES),
  title: fields.title.min(1, 'Enter a title'),
  plannedMin: fields.plannedMin,
  plannedRpe: fields.rpe,
  intervalOutline: fields.shortText.default(''),
  notes: fields.notes.default(''),
  // "done" is derived from the session that links to this record, so it is never stored.
  status: z.enum(['planned', 'skipped']).default('planned'),
  // Orders the planned sessions of one day. A copy keeps the value of its original.
  createdAt: defaultToNull(fields.instant),
});

function hasGoalSubject({ kind, pieceKey, volumeUnit }) {
  if (kind === 'weeklyVolume') return volumeUnit !== null;
  return (kind === 'distancePb' ? DISTANCE_PIECE_KEYS : TIME_PIECE_KEYS).includes(pieceKey);
}

const goalSchema = createRecordSchema('goal', {
  title: fields.title.min(1, 'Enter a title'),
  kind: z.enum(['distancePb', 'timePb', 'weeklyVolume']),
  pieceKey: defaultToNull(z.enum(STANDARD_PIECE_KEYS)),
  volumeUnit: defaultToNull(z.enum(['metres', 'minutes'])),
  // Seconds for distancePb, metres for timePb, and `volumeUnit` for weeklyVolume.
  targetValue: z.number().positive(),
  createdOn: fields.localDate,
  deadline: defaultToNull(fields.localDate),
}).refine(hasGoalSubject, { path: ['kind'], error: 'Choose what the goal measures' });

const reminderSchema = createRecordSchema('reminder', {
  kind: z.enum(['logTonight', 'custom']),
  time: fields.localTime,
  weekdays: fields.weekdays,
  message: fields.shortText.default(''),
  enabled: z.boolean(),
}).refine(({ id, kind }) => (kind === 'logTonight') === (id === LOG_TONIGHT_ID), {
  path: ['id'],
  error: 'This id does not match the kind of reminder',
});

// Separate from the profile, so that a dismissal cannot overwrite a profile edit from another phone.
const dismissedNoticeSchema = createRecordSchema('dismissedNotice', { id: z.literal(TRIAL_NOTICE_ID) });

const liveRecordSchema = z.discriminatedUnion('recordType', [
  profileSchema,
  sessionSchema,
  plannedSessionSchema,
  goalSchema,
  reminderSchema,
  dismissedNoticeSchema,
]);

const tombstoneSchema = z.strictObject({
  id: fields.id,
  recordType: z.enum(RECORD_TYPES),
  updatedAt: fields.instant,
  deletedAt: fields.instant,
});

/**
 * Validates a synced record or tombstone; unknown fields are invalid. Returns `{ record }` with
 * defaults filled in and the average split derived, or `{ error, path }` for the first invalid field.
 */
export function parseRecord(input) {
  const schema = input && isTombstone(input) ? tombstoneSchema : liveRecordSchema;
  const result = schema.safeParse(input);
  if (result.success) return { record: result.data };
  const [{ message, path }] = result.error.issues;
  return { error: message, path: path.join('.') };
}
