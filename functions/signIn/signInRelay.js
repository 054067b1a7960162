import { SIGN_IN_RETURN_URL } from '@bowball/domain';
import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';
import { oauthParameterSchema } from './oauthParameterSchema.js';

const HTTP_SEE_OTHER = 303;
const HTTP_BAD_REQUEST = 400;

const OPTIONS = { memory: '256MiB', cpu: 1, concurrency: 80, maxInstances: 10, invoker: 'public' };

// Any other parameter, such as Apple's `user`, is dropped.
const authorizationResponseSchema = z.union([
  z.object({ state: oauthParameterSchema, error: oauthParameterSchema }),
  z.object({ state: oauthParameterSchema, code: oauthParameterSchema }),
]);

function relayAuthorizationResponse(request, response) {
  // Apple posts a form; Google redirects with a query string.
  const result = authorizationResponseSchema.safeParse(
    request.method === 'POST' ? request.body : request.query,
  );
  response.set('Cache-Control', 'no-store');
  if (result.success) {
    response.redirect(HTTP_SEE_OTHER, `${SIGN_IN_RETURN_URL}?${new URLSearchParams(result.data)}`);
  } else {
    response.status(HTTP_BAD_REQUEST).type('text').send('Sign-in failed. Go back to Bowball and try again.');
  }
}

/** Apple and Google redirect only to HTTPS addresses, so this function forwards their response to the app. */
export function defineSignInRelay() {
  return onRequest(OPTIONS, relayAuthorizationResponse);
}
