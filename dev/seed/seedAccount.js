import {
  addWeeks,
  getWeekStart,
  LIMITS,
  MS_PER_DAY,
  PROFILE_ID,
  PUSH_OUTCOMES,
  toInstant,
  toLocalDate,
} from '@bowball/domain';
import { getAccountRefs } from '../../functions/shared/index.js';
import { emulatorAdmin } from './emulatorAdmin.js';
import { signInToEmulator } from './emulatorUser.js';
import { createInProcessFunctions } from './inProcessFunctions.js';

const ESTABLISHED_ACCOUNT_AGE_MS = 60 * MS_PER_DAY;
const PRO_DURATION_MS = 300 * MS_PER_DAY;

const callFunction = createInProcessFunctions({ ...emulatorAdmin, clock: { now: () => Date.now() } });

/**
 * Creates the emulator account of the Google user `subject` with `records`, and returns its uid.
 * `tier` is 'trial', 'free' or 'pro'. `scansUsed` resets at `quotaResetsAt`, by default next Monday
 * in this process's time zone.
 */
export async function seedAccount({ subject, email, displayName = 'Test rower', records = [], ...options }) {
  const { uid } = await signInToEmulator({ subject, email });
  const { account } = await callFunction(uid, 'createAccount', { profile: { displayName } });

  // A profile among `records` must beat the one that createAccount has just written.
  const stampProfile = (record) =>
    record.id === PROFILE_ID ? { ...record, updatedAt: account.createdAt + 1 } : record;
  await pushRecords(uid, records.map(stampProfile));

  await getAccountRefs(emulatorAdmin.firestore, uid).user.update(createTierFields(account, options));
  return uid;
}

async function pushRecords(uid, records) {
  for (let start = 0; start < records.length; start += LIMITS.recordsPerPush) {
    const { results } = await callFunction(uid, 'syncRecords', {
      cursor: Number.MAX_SAFE_INTEGER,
      records: records.slice(start, start + LIMITS.recordsPerPush),
    });
    const failure = results.find(({ outcome }) => outcome !== PUSH_OUTCOMES.accepted);
    if (failure) throw new Error(`The server did not accept a seed record: ${JSON.stringify(failure)}`);
  }
}

function createTierFields(account, { tier = 'trial', scansUsed = 0, quotaResetsAt = getNextMonday() }) {
  const ageMs = tier === 'trial' ? 0 : ESTABLISHED_ACCOUNT_AGE_MS;
  return {
    createdAt: account.createdAt - ageMs,
    trialEndsAt: account.trialEndsAt - ageMs,
    entitlement: tier === 'pro' ? { period: 'yearly', expiresAt: account.createdAt + PRO_DURATION_MS } : null,
    scanQuota: scansUsed > 0 ? { used: scansUsed, resetsAt: quotaResetsAt } : account.scanQuota,
  };
}

function getNextMonday() {
  return toInstant(addWeeks(getWeekStart(toLocalDate(Date.now())), 1));
}
