import { MS_PER_DAY } from './calendar.js';

export const TRIAL_DAYS = 7;
export const FREE_SCANS_PER_WEEK = 2;

const ACCOUNT_CACHE_TTL_MS = 3 * MS_PER_DAY;

/** The tier at `now`: "pro", "trial" or "free". A null `account` is free. */
export function getTier(account, now) {
  if (!account) return 'free';
  if (account.entitlement && now < account.entitlement.expiresAt) return 'pro';
  return now < account.trialEndsAt ? 'trial' : 'free';
}

/** The scans that `account` has left in the quota week that contains `now`. Infinity for trial and Pro. */
export function countScansLeft(account, now) {
  return getTier(account, now) === 'free' ? countFreeScansLeft(account?.scanQuota, now) : Infinity;
}

/** Like `countScansLeft` for the phone's cached `account`, which counts as free once it is stale. */
export function countCachedScansLeft(account, now) {
  const isStale = account && now - account.checkedAt > ACCOUNT_CACHE_TTL_MS;
  return isStale ? countFreeScansLeft(account.scanQuota, now) : countScansLeft(account, now);
}

export function isQuotaWeekOpen(scanQuota, now) {
  return Boolean(scanQuota) && now < scanQuota.resetsAt;
}

function countFreeScansLeft(scanQuota, now) {
  const usedCount = isQuotaWeekOpen(scanQuota, now) ? scanQuota.used : 0;
  return Math.max(0, FREE_SCANS_PER_WEEK - usedCount);
}
