import { LIMITS, SCAN_ERROR_REASONS as REASONS } from '@bowball/domain';
import { SAVE_FAILED_MESSAGE } from '#shared/copy';

const MAX_MEGAPIXELS = LIMITS.photoPixels / 1e6;
const MAX_MEGABYTES = LIMITS.photoBytes / 2 ** 20;

/** `reason` is a key of SCAN_PROBLEMS. */
export class ScanError extends Error {
  constructor(reason, options) {
    super(`Scan failed: ${reason}`, options);
    this.name = 'ScanError';
    this.reason = reason;
  }
}

/**
 * What the rower sees for each failure. `action` is "retry", with the same photo, or "openSettings".
 * `isUnanswered` marks a request that is still pending.
 */
export const SCAN_PROBLEMS = {
  offline: {
    icon: 'offline',
    title: 'Scanning needs a connection',
    message: 'Enter the result by hand, or take a photo with your camera app and scan it later.',
  },
  offlineWithPhoto: {
    icon: 'offline',
    title: 'Scanning needs a connection',
    message: "Your photo is ready to send. Try again when you're back online, or enter the result by hand.",
    action: 'retry',
    isUnanswered: true,
  },
  noReply: {
    icon: 'offline',
    title: "The result didn't arrive",
    message: "Check your connection. Trying again won't use another scan.",
    action: 'retry',
    isUnanswered: true,
  },
  unexpected: { title: 'Something went wrong', message: 'Try the photo again, or enter the result by hand.' },
  storageFailed: { title: "Couldn't start the scan", message: SAVE_FAILED_MESSAGE, action: 'retry' },
  cameraDenied: {
    icon: 'camera',
    title: 'Camera access is off',
    message:
      'Bowball needs the camera to photograph your monitor. Allow it in Settings, or use a photo that you already have.',
    action: 'openSettings',
  },
  photosDenied: {
    icon: 'image',
    title: 'Photo access is off',
    message: 'Bowball needs access to your photos to read a picture of your monitor. Allow it in Settings.',
    action: 'openSettings',
  },
  cameraFailed: {
    icon: 'camera',
    title: "The camera didn't start",
    message: 'Close any other app that is using it, or choose a photo from your library.',
  },
  [REASONS.serviceError]: {
    title: "Scanning isn't working right now",
    message: "The problem is on our side, and it didn't use a scan.",
    action: 'retry',
  },
  [REASONS.quotaExceeded]: {
    icon: 'image',
    title: "This photo hasn't been read yet",
    message: 'No scan was available when it was sent.',
    action: 'retry',
  },
  [REASONS.dailyLimitReached]: {
    icon: 'clock',
    title: "That's all the scans for today",
    message: `The limit is ${LIMITS.scanAttemptsPerDay} attempts a day. You can still enter results by hand.`,
  },
  [REASONS.invalidImage]: {
    icon: 'image',
    title: "That file isn't a photo we can open",
    message: "Choose a photo or screenshot of your result. This didn't use a scan.",
  },
  [REASONS.imageTooLarge]: {
    icon: 'image',
    title: 'That photo is too large',
    message: `The limit is ${MAX_MEGAPIXELS} megapixels or ${MAX_MEGABYTES} MB. Crop it to the monitor and try again.`,
  },
  [REASONS.unreadablePage]: {
    title: "Couldn't read the screen",
    message: "Try again with the whole screen in view. Extra pages don't use a scan.",
  },
  [REASONS.differentWorkout]: {
    title: 'That page is from a different workout',
    message: 'Scroll down on the same result, and keep its totals row in the photo.',
  },
};
