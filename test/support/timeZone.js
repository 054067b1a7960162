/** Runs the synchronous `callback` with the process in `timeZone`, and returns its result. */
export function runInTimeZone(timeZone, callback) {
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  process.env.TZ = timeZone;
  try {
    return callback();
  } finally {
    process.env.TZ = originalTimeZone;
  }
}
