import { fieldSchemas, intervalSchema, isRowingType, RANGES, toInstant, toLocalDate } from '@bowball/domain';
import { z } from 'zod';
import { createDistanceTextSchema, createDurationTextSchema, createIntegerTextSchema } from '#shared/utils';
import { resolveTotals } from './totals.js';

const intervalValuesSchema = z
  .object({
    workSec: createDurationTextSchema(fieldSchemas.durationSec),
    workM: createDistanceTextSchema(fieldSchemas.distanceM),
    splitSec: createDurationTextSchema(fieldSchemas.splitSec),
    rateSpm: createIntegerTextSchema(fieldSchemas.rateSpm),
    restSec: createDurationTextSchema(fieldSchemas.restSec).transform((restSec) => restSec ?? 0),
    heartRateBpm: fieldSchemas.heartRateBpm.nullable(),
  })
  .pipe(intervalSchema);

const intervalListSchema = z.array(intervalValuesSchema);

const DISTANCE_SCHEMAS = {
  m: fieldSchemas.distanceM,
  km: z
    .number()
    .max(RANGES.distanceM.max, 'This is in kilometres: 2000 m is 2. The most is 100')
    .pipe(fieldSchemas.distanceM),
};

function createValuesSchema(distanceUnit) {
  return z.looseObject({
    localDate: fieldSchemas.localDate,
    durationSec: createDurationTextSchema(fieldSchemas.durationSec, { bareUnit: 'minutes' }),
    distanceM: createDistanceTextSchema(DISTANCE_SCHEMAS[distanceUnit], { bareUnit: distanceUnit }),
    avgSplitSec: createDurationTextSchema(fieldSchemas.splitSec),
    avgRateSpm: createIntegerTextSchema(fieldSchemas.rateSpm),
    intervals: intervalListSchema,
    restM: createDistanceTextSchema(fieldSchemas.restM),
    heartRateBpm: createIntegerTextSchema(fieldSchemas.heartRateBpm),
    dragFactor: createIntegerTextSchema(fieldSchemas.dragFactor),
    notes: fieldSchemas.notes,
  });
}

export function hasDragFactor(type) {
  return type === 'erg' || type === 'other';
}

// A hidden field keeps its text in case it is shown again, but is neither validated nor saved.
function clearHiddenFields(values) {
  const isRowing = isRowingType(values.type);
  const hasRest = values.structure === 'intervals';
  return {
    ...values,
    ...(!isRowing && { avgSplitSec: '', avgRateSpm: '' }),
    ...(!hasRest && { restM: '', restSec: null }),
    ...(!hasDragFactor(values.type) && { dragFactor: '' }),
    intervals: values.intervals.map((interval) => ({
      ...interval,
      ...(!isRowing && { splitSec: '', rateSpm: '' }),
      ...(!hasRest && { restSec: '' }),
    })),
  };
}

export function parseIntervalValues(values) {
  return intervalListSchema.safeParse(clearHiddenFields(values).intervals).data ?? [];
}

// Runs after blank totals are filled in, so it also covers figures that were computed.
const resolvedFieldsSchema = z.looseObject({
  durationSec: z.number('Enter the total time').pipe(fieldSchemas.durationSec),
  distanceM: fieldSchemas.distanceM.nullable(),
  avgSplitSec: fieldSchemas.splitSec.nullable(),
  rpe: fieldSchemas.rpe,
});

function resolveStartedAt({ localDate, localTime }, initialSession, now) {
  // An unchanged start keeps its instant: the session may have been rowed in another time zone.
  const isUnchanged = localDate === initialSession.localDate && localTime === initialSession.localTime;
  if (isUnchanged && initialSession.startedAt) return Math.min(initialSession.startedAt, now);
  // Midnight would order the session before those already logged today.
  if (localTime === null && localDate === toLocalDate(now)) return now;
  return toInstant(localDate, localTime);
}

/**
 * Parses the form's text into session fields, plus `typedSplitSec` for the mismatch warning.
 * `initialSession` is the session or draft that the form opened with.
 */
export function createSessionFormSchema({ initialSession, distanceUnit, clock }) {
  function applyStartedAt(fields, context) {
    const now = clock.now();
    const startedAt = resolveStartedAt(fields, initialSession, now);
    if (startedAt > now) {
      const path = [fields.localDate === toLocalDate(now) ? 'localTime' : 'localDate'];
      context.addIssue({
        code: 'custom',
        path,
        message: 'This is in the future. Future sessions belong in Plan',
      });
    }
    return { ...fields, startedAt };
  }

  return z
    .preprocess(clearHiddenFields, createValuesSchema(distanceUnit))
    .transform((fields) => ({ ...fields, ...resolveTotals(fields), typedSplitSec: fields.avgSplitSec }))
    .pipe(resolvedFieldsSchema)
    .transform(applyStartedAt);
}
