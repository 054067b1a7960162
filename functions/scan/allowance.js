// Each function takes the data of `users/{uid}`. Those that change it return the fields to update.
import { countScansLeft, LIMITS, MS_PER_DAY, MS_PER_MINUTE, SCAN_ERROR_REASONS } from '@bowball/domain';
import { getCurrentQuota } from './quotaWeek.js';
import { createScanError } from './scanErrors.js';

// Longer than the timeout of scanImage, so only the reservation of a terminated call expires.
const RESERVATION_TTL_MS = 2 * MS_PER_MINUTE;

/** Counts one attempt in the UTC day. The cap bounds the work that the weekly quota does not count. */
export function countAttempt({ scanAttempts }, now) {
  const epochDay = Math.floor(now / MS_PER_DAY);
  const count = scanAttempts?.epochDay === epochDay ? scanAttempts.count : 0;
  if (count >= LIMITS.scanAttemptsPerDay) throw createScanError(SCAN_ERROR_REASONS.dailyLimitReached);
  return { scanAttempts: { epochDay, count: count + 1 } };
}

/** Holds one scan of the quota for `scanId`. A retry with the same `scanId` renews its reservation. */
export function addReservation(user, scanId, { now, timeZone }) {
  const scanQuota = getCurrentQuota(user.scanQuota, now, timeZone);
  const reservations = listOtherReservations(user, scanId).filter(({ expiresAt }) => now < expiresAt);
  if (reservations.length >= countScansLeft({ ...user, scanQuota }, now)) {
    throw createScanError(SCAN_ERROR_REASONS.quotaExceeded);
  }
  return { scanQuota, scanReservations: [...reservations, { scanId, expiresAt: now + RESERVATION_TTL_MS }] };
}

export function hasReservation({ scanReservations = [] }, scanId) {
  return scanReservations.some((reservation) => reservation.scanId === scanId);
}

export function releaseReservation(user, scanId) {
  return { scanReservations: listOtherReservations(user, scanId) };
}

export function consumeReservation(user, scanId) {
  const scanQuota = { ...user.scanQuota, used: user.scanQuota.used + 1 };
  return { ...releaseReservation(user, scanId), scanQuota };
}

function listOtherReservations({ scanReservations = [] }, scanId) {
  return scanReservations.filter((reservation) => reservation.scanId !== scanId);
}
