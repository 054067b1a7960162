import { FREE_SCANS_PER_WEEK, LIMITS, SCAN_ERROR_REASONS as REASONS } from '@bowball/domain';
import { HttpsError } from 'firebase-functions/https';

const ERRORS_BY_REASON = {
  [REASONS.quotaExceeded]: {
    code: 'resource-exhausted',
    message: `A free account has ${FREE_SCANS_PER_WEEK} scans a week.`,
  },
  [REASONS.dailyLimitReached]: {
    code: 'resource-exhausted',
    message: `An account has ${LIMITS.scanAttemptsPerDay} scan attempts a day.`,
  },
  [REASONS.invalidImage]: {
    code: 'invalid-argument',
    message: 'imageBase64 is not a complete JPEG, PNG or WebP image.',
  },
  [REASONS.imageTooLarge]: {
    code: 'invalid-argument',
    message: `imageBase64 exceeds ${LIMITS.photoBytes} bytes or ${LIMITS.photoPixels} pixels.`,
  },
  [REASONS.unreadablePage]: { code: 'failed-precondition', message: 'The page has no readable result.' },
  [REASONS.differentWorkout]: {
    code: 'failed-precondition',
    message: 'The summary of the page differs from that of page 1.',
  },
  [REASONS.serviceError]: { code: 'unavailable', message: 'The read failed. Retry with the same scanId.' },
};

export function createScanError(reason) {
  const { code, message } = ERRORS_BY_REASON[reason];
  return new HttpsError(code, message, { reason });
}
