import {
  completeWork,
  fieldSchemas,
  intervalSchema,
  isRowingType,
  RANGES,
  sumIntervalWork,
  toInstant,
} from '@bowball/domain';
import { z } from 'zod';
import { createDistanceTextSchema, createDurationTextSchema, createIntegerTextSchema } from '#shared/utils';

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
    rpe: fieldSchemas.rpe,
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

/** The total work of the interval rows as typed so far. Totals are null while a row is invalid. */
export function sumIntervalValues(values) {
  const { intervals } = clearHiddenFields(values);
  return sumIntervalWork(intervalListSchema.safeParse(intervals).data ?? []);
}

function areDifferent(typedTotal, rowTotal) {
  return typedTotal !== null && rowTotal !== null && typedTotal !== rowTotal;
}

// Blank totals come from the rows, unless a typed total shows that the rows are incomplete.
function resolveWork({ durationSec, distanceM, avgSplitSec, intervals }) {
  const rowTotals = sumIntervalWork(intervals);
  const hasMissingRows =
    areDifferent(durationSec, rowTotals.durationSec) || areDifferent(distanceM, rowTotals.distanceM);
  const fallback = hasMissingRows ? {} : rowTotals;
  return completeWork({
    durationSec: durationSec ?? fallback.durationSec,
    distanceM: distanceM ?? fallback.distanceM,
    splitSec: avgSplitSec,
  });
}

// Covers figures that were computed rather than typed.
const resolvedWorkSchema = z.object({
  durationSec: z.number('Enter the time').pipe(fieldSchemas.durationSec),
  distanceM: fieldSchemas.distanceM.nullable(),
  avgSplitSec: fieldSchemas.splitSec.nullable(),
});

function applyResolvedWork(values) {
  const { durationSec, distanceM } = resolveWork(values);
  const avgSplitSec = isRowingType(values.type) ? completeWork({ durationSec, distanceM }).splitSec : null;
  return { ...values, durationSec, distanceM, avgSplitSec, typedSplitSec: values.avgSplitSec };
}

/**
 * Parses the form's text into session fields, plus `typedSplitSec` for the mismatch warning.
 * `initialSession` is the session or draft that the form opened with.
 */
export function createSessionFormSchema({ initialSession, distanceUnit, clock }) {
  function applyStartInstant(values, context) {
    const { localDate, localTime } = values;
    // An unchanged start keeps its instant: the session may have been rowed in another time zone.
    const isUnchanged = localDate === initialSession.localDate && localTime === initialSession.localTime;
    if (isUnchanged && initialSession.startedAt) return { ...values, startedAt: initialSession.startedAt };

    const startedAt = toInstant(localDate, localTime);
    if (startedAt > clock.now()) {
      const message = 'This is in the future. Future sessions belong in Plan';
      context.addIssue({ code: 'custom', path: ['localDate'], message });
    }
    return { ...values, startedAt };
  }

  return z
    .preprocess(clearHiddenFields, createValuesSchema(distanceUnit))
    .transform(applyResolvedWork)
    .pipe(resolvedWorkSchema.loose())
    .transform(applyStartInstant);
}
