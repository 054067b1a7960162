import { MS_PER_DAY, parseRecord, PROFILE_ID, TRIAL_DAYS } from '@bowball/domain';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';
import { assertNotDeleted } from '../shared/index.js';
import { writeRecords } from '../sync/index.js';

function createRecord(fields, now) {
  const { record, error, path } = parseRecord({ ...fields, updatedAt: now, deletedAt: null });
  if (error) throw new HttpsError('invalid-argument', error, { path: `${fields.recordType}.${path}` });
  return record;
}

function createFirstRecords({ profile, mainGoal }, now) {
  const goals = mainGoal ? [createRecord({ ...mainGoal, recordType: 'goal' }, now)] : [];
  const mainGoalId = goals[0]?.id ?? null;
  return [createRecord({ ...profile, id: PROFILE_ID, recordType: 'profile', mainGoalId }, now), ...goals];
}

async function handleCreateAccount({ services, refs, now }, input) {
  const records = createFirstRecords(input, now);
  await services.firestore.runTransaction(async (transaction) => {
    const [markerSnapshot, userSnapshot] = await transaction.getAll(refs.deletionMarker, refs.user);
    assertNotDeleted(markerSnapshot);
    if (userSnapshot.exists) return;
    transaction.set(refs.user, {
      createdAt: now,
      trialEndsAt: now + TRIAL_DAYS * MS_PER_DAY,
      entitlement: null,
      scanQuota: { used: 0, resetsAt: 0 },
      syncCounter: writeRecords(transaction, refs, records, 0),
    });
  });
}

/** Creates the account with its profile and starts the trial. An existing account is not changed. */
export const createAccount = {
  options: { memory: '256MiB', cpu: 1, concurrency: 40, timeoutSeconds: 30 },
  inputFields: { profile: z.looseObject({}), mainGoal: z.looseObject({}).nullish() },
  handler: handleCreateAccount,
};
