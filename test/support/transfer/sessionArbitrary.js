import * as fc from 'fast-check';
import { addDays, computeDurationSec, isRowingType, RANGES, toInstant } from '@bowball/domain';
import { buildRecord } from '../records.js';

const ACTIVITIES = [
  ...['erg', 'water', 'gym', 'other'].map((type) => ({ type })),
  ...['bike', 'ski'].map((machine) => ({ type: 'other', machine })),
];
const NOTE_FRAGMENTS = [...'=+-@\'";,| \t\n', '1', 'n/a', 'SUM(A1)', 'é', '🚣'];

const optional = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const seconds = ({ min, max }) => fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);

const intervalArbitrary = fc
  .record({
    workSec: optional(seconds(RANGES.durationSec)),
    workM: optional(fc.integer(RANGES.distanceM)),
    restSec: seconds({ min: 0, max: 600 }),
    splitSec: optional(seconds(RANGES.splitSec)),
    rateSpm: optional(fc.integer(RANGES.rateSpm)),
    heartRateBpm: optional(fc.integer(RANGES.heartRateBpm)),
  })
  .filter(({ workSec, workM }) => workSec || workM);

/** Any valid session, with notes made of the characters that CSV and spreadsheets treat specially. */
export const sessionArbitrary = fc
  .record({
    id: fc.uuid(),
    activity: fc.constantFrom(...ACTIVITIES),
    localDate: fc.nat(2000).map((dayCount) => addDays('2020-01-01', dayCount)),
    localTime: fc.constantFrom(null, '00:00', '06:05', '12:30', '23:59'),
    durationSec: seconds(RANGES.durationSec),
    distanceM: optional(fc.integer({ ...RANGES.distanceM, min: 50 })),
    splitSec: seconds({ min: 61, max: 298 }),
    avgRateSpm: optional(fc.integer(RANGES.rateSpm)),
    rpe: fc.integer(RANGES.rpe),
    isRpeEstimated: fc.boolean(),
    structure: fc.constantFrom('splits', 'intervals'),
    intervals: fc.array(intervalArbitrary, { maxLength: 4 }),
    restSec: optional(seconds({ min: 1, max: 3600 })),
    restM: optional(fc.integer(RANGES.distanceM)),
    heartRateBpm: optional(fc.integer(RANGES.heartRateBpm)),
    dragFactor: optional(fc.integer(RANGES.dragFactor)),
    notes: fc.string({ unit: fc.constantFrom(...NOTE_FRAGMENTS) }),
    source: fc.constantFrom('manual', 'scan', 'import'),
    plannedSessionId: optional(fc.uuid()),
  })
  .map(({ activity, splitSec, ...fields }) => {
    const hasSplit = isRowingType(activity.type) && fields.distanceM;
    const durationSec = hasSplit ? computeDurationSec(fields.distanceM, splitSec) : fields.durationSec;
    const startedAt = toInstant(fields.localDate, fields.localTime);
    return buildRecord('session', { ...fields, ...activity, durationSec, startedAt });
  });
