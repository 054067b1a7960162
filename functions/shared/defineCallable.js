import { HttpsError, onCall } from 'firebase-functions/https';
import { z } from 'zod';
import { assertNotDeleted } from './accountGuards.js';
import { getAccountRefs } from './paths.js';

const MAX_TIME_ZONE_LENGTH = 64;

const ENVELOPE_FIELDS = {
  uid: z.string().regex(/^[\w-]{1,128}$/),
  timeZone: z.string().max(MAX_TIME_ZONE_LENGTH),
};

/**
 * Defines a callable for signed-in users.
 * - `options`: the runtime options of `onCall`, such as memory and concurrency.
 * - `inputFields`: a zod schema for each request field besides `uid` and `timeZone`.
 * - `handler(context, input)`: `context` is `{ services, uid, timeZone, now, refs }`.
 * The reply is the handler's result plus `account` and `serverTime`.
 */
export function defineCallable(services, { options, inputFields = {}, handler }) {
  const requestSchema = z.strictObject({ ...ENVELOPE_FIELDS, ...inputFields });

  return onCall(options, async (request) => {
    const { uid, timeZone, ...input } = parseRequest(request, requestSchema);
    const refs = getAccountRefs(services.firestore, uid);
    assertNotDeleted(await refs.deletionMarker.get());

    const now = await services.clock.now(uid);
    const result = await handler({ services, uid, timeZone, now, refs }, input);

    const user = (await refs.user.get()).data();
    const serverTime = await services.clock.now(uid);
    return { ...result, account: user ? toAccountReply(user, serverTime) : null, serverTime };
  });
}

function parseRequest({ auth, data }, requestSchema) {
  if (!auth) throw new HttpsError('unauthenticated', 'The request has no ID token.');

  const result = requestSchema.safeParse(data);
  if (!result.success) {
    const [{ message, path }] = result.error.issues;
    throw new HttpsError('invalid-argument', message, { path: path.join('.') });
  }
  // Data prepared for one account must not be sent with the token of the next account to sign in.
  if (result.data.uid !== auth.uid) {
    throw new HttpsError('permission-denied', 'The uid of the request differs from the uid of its ID token.');
  }
  return result.data;
}

function toAccountReply({ createdAt, trialEndsAt, entitlement, scanQuota }, checkedAt) {
  return { createdAt, trialEndsAt, entitlement, scanQuota, checkedAt };
}
