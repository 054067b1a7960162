/** The `details.reason` of callable errors that any function can return. */
export const ERROR_REASONS = {
  accountDeleted: 'accountDeleted',
  accountMissing: 'accountMissing',
};

/** The server's decision on one pushed record. */
export const PUSH_OUTCOMES = {
  accepted: 'accepted',
  // The server holds a version with the same or a later `updatedAt`, returned as `winner`.
  superseded: 'superseded',
  // `updatedAt` is too far ahead of the server's clock. The client retries with the returned one.
  futureTimestamp: 'futureTimestamp',
  // The record is invalid, and `reason` is a message for the user.
  refused: 'refused',
};

/** The `details.reason` of the errors of `scanImage`. None of them uses a scan. */
export const SCAN_ERROR_REASONS = {
  quotaExceeded: 'quotaExceeded',
  dailyLimitReached: 'dailyLimitReached',
  invalidImage: 'invalidImage',
  imageTooLarge: 'imageTooLarge',
  unreadablePage: 'unreadablePage',
  differentWorkout: 'differentWorkout',
  serviceError: 'serviceError',
};

/** The `details.reason` of the errors of `verifyReceipt`. */
export const RECEIPT_ERROR_REASONS = {
  invalidReceipt: 'invalidReceipt',
  receiptInUse: 'receiptInUse',
};
