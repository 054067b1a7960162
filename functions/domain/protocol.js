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
