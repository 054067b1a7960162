import { LIMITS } from '@bowball/domain';
import { z } from 'zod';
import { pullRecords } from './pullRecords.js';
import { pushRecords } from './pushRecords.js';

function hasUniqueIds(records) {
  return new Set(records.map(({ id }) => id)).size === records.length;
}

async function handleSync(context, { cursor, records }) {
  const { results, previousCounter, counter } = await pushRecords(context, records);
  // A client that was up to date would only download the records that it has just sent.
  const page =
    cursor >= previousCounter ? { records: [], cursor: counter } : await pullRecords(context, cursor);
  return { results, ...page, latestCursor: Math.max(counter, page.cursor) };
}

/** Pushes `records`, then pulls one page. More pages remain while `cursor` < `latestCursor`. */
export const syncRecords = {
  options: { memory: '512MiB', cpu: 1, concurrency: 20, timeoutSeconds: 60 },
  inputFields: {
    cursor: z.int().nonnegative(),
    // Records are validated individually, so that an invalid one blocks no other.
    records: z
      .array(z.looseObject({ id: z.string() }))
      .max(LIMITS.recordsPerPush, `A push can have at most ${LIMITS.recordsPerPush} records.`)
      .refine(hasUniqueIds, 'Each id can appear only once in a push.'),
  },
  handler: handleSync,
};
