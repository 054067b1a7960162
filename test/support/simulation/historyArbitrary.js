import { MS_PER_DAY, MS_PER_MINUTE } from '@bowball/domain';
import { array, constant, constantFrom, integer, nat, oneof, option, record } from 'fast-check';

export const PHONE_COUNT = 3;

const ACTION_WEIGHTS = {
  saveSession: 16,
  editSession: 22,
  deleteSession: 6,
  importSession: 5,
  saveReminder: 3,
  requestSync: 8,
  releaseDelayedCall: 10,
  toggleConnection: 4,
  setClockSkew: 5,
  scheduleCrash: 8,
  scheduleWriteFailure: 3,
  restart: 2,
  signOut: 2,
  switchUserInFirebase: 2,
  deleteAccount: 1,
};

const CALL_FAULT_WEIGHTS = {
  none: 8,
  lostRequest: 1,
  lostReply: 2,
  repeated: 1,
  delayedRequest: 1,
  delayedReply: 2,
};

function createWeightedArbitrary(weightsByValue) {
  return oneof(
    ...Object.entries(weightsByValue).map(([value, weight]) => ({ arbitrary: constant(value), weight })),
  );
}

const stepArbitrary = record({
  action: createWeightedArbitrary(ACTION_WEIGHTS),
  phoneIndex: nat(PHONE_COUNT - 1),
  // Most steps concern the first person, so that phones often edit the same records.
  personIndex: constantFrom(0, 0, 0, 1),
  // Selects a session, an import row, a delayed call or a number of writes.
  choice: nat(5),
  durationSec: integer({ min: 400, max: 420 }),
  clockSkewMs: constantFrom(
    0,
    2 * MS_PER_MINUTE,
    -2 * MS_PER_MINUTE,
    MS_PER_DAY,
    -MS_PER_DAY,
    400 * MS_PER_DAY,
  ),
  // Starts the next step after this many microtasks, while this step is still in progress.
  microtaskCount: option(nat(60), { freq: 2 }),
});

/** `callFaults` apply to successive server calls, cyclically. */
export const historyArbitrary = record({
  steps: array(stepArbitrary, { maxLength: 120, size: 'max' }),
  callFaults: array(createWeightedArbitrary(CALL_FAULT_WEIGHTS), {
    minLength: 1,
    maxLength: 40,
    size: 'max',
  }),
});
