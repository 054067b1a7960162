import { addDays, format } from 'date-fns';
import * as fc from 'fast-check';
import { SPLIT_DISTANCES_M } from './monitorText.js';
import { buildWorkout } from './workouts.js';

export const WORKOUT_KINDS = ['distance', 'time', 'abandoned', 'fixedIntervals', 'variableIntervals'];

const ROW_LENGTHS = { distance: [250, 400, 500, 1000, 2000], time: [45, 60, 90, 240, 300, 360] };
const RESTS_SEC = [20, 30, 45, 60, 90, 120, 180];
const ABANDONED_ROW_FRACTION = 0.6;
const FIRST_DATE = new Date(2016, 0, 1);

const createRange = (min, max) => fc.noBias(fc.integer({ min, max }));

const dateArbitrary = createRange(0, 4000).map((days) => format(addDays(FIRST_DATE, days), 'yyyy-MM-dd'));

function createRowPlanArbitrary(unit) {
  return fc.record({
    length: fc.constantFrom(...ROW_LENGTHS[unit]),
    splitOffsetSec: createRange(-40, 40).map((tenths) => tenths / 10),
    rateOffset: createRange(-2, 2),
    heartRateBpm: createRange(120, 190),
    restSec: fc.constantFrom(...RESTS_SEC),
    restM: createRange(0, 60),
  });
}

function buildRow(plan, index) {
  const { kind, machine, intervalUnit, rowPlans } = plan;
  const own = rowPlans[index];
  const programmed = kind === 'variableIntervals' ? own : rowPlans[0];
  const isAbandoned = kind === 'abandoned' && index === rowPlans.length - 1;
  const length = programmed.length * (isAbandoned ? ABANDONED_ROW_FRACTION : 1);
  const speed = SPLIT_DISTANCES_M[machine] / (plan.splitSec + own.splitOffsetSec);
  return {
    workSec: intervalUnit === 'time' ? length : Math.round((length / speed) * 10) / 10,
    workM: intervalUnit === 'time' ? Math.round(length * speed) : length,
    rateSpm: plan.rate + own.rateOffset,
    heartRateBpm: plan.hasHeartRate ? own.heartRateBpm : null,
    ...(kind.endsWith('Intervals') && { restSec: programmed.restSec, restM: own.restM }),
  };
}

function listUnits(kind) {
  if (kind.endsWith('Intervals')) return ['distance', 'time'];
  return [kind === 'time' ? 'time' : 'distance'];
}

/** Generates self-consistent workouts, as buildWorkout returns them. */
export function createWorkoutArbitrary({
  kinds = WORKOUT_KINDS,
  machine = 'row',
  minRows = 2,
  maxRows = 8,
} = {}) {
  const variants = kinds.flatMap((kind) => listUnits(kind).map((intervalUnit) => ({ kind, intervalUnit })));
  return fc
    .constantFrom(...variants)
    .chain((variant) =>
      fc
        .record({
          date: dateArbitrary,
          splitSec: createRange(95, 160),
          rate: machine === 'bike' ? createRange(65, 95) : createRange(18, 36),
          hasHeartRate: fc.boolean(),
          rowPlans: fc.array(createRowPlanArbitrary(variant.intervalUnit), {
            minLength: minRows,
            maxLength: maxRows,
            size: 'max',
          }),
        })
        .map((plan) => ({ ...plan, ...variant, machine })),
    )
    .map((plan) => buildWorkout({ ...plan, rows: plan.rowPlans.map((_, index) => buildRow(plan, index)) }));
}
