import { HttpsError, onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import { storeAppleToken } from './appleTokens.js';
import { ProviderResponseError } from './oauthClients.js';
import { oauthParameterSchema } from './oauthParameterSchema.js';

const HTTP_SERVER_ERROR = 500;

const OPTIONS = { memory: '256MiB', cpu: 1, concurrency: 40, maxInstances: 10, timeoutSeconds: 30 };

const requestSchema = z.strictObject({
  provider: z.enum(['apple', 'google']),
  code: oauthParameterSchema,
  codeVerifier: oauthParameterSchema,
  nonce: oauthParameterSchema,
});

async function exchangeCode(client, grant) {
  try {
    return await client.exchangeCode(grant);
  } catch (error) {
    logger.warn('The authorization code exchange failed.', error);
    const isRejected = error instanceof ProviderResponseError && error.status < HTTP_SERVER_ERROR;
    throw isRejected
      ? new HttpsError('permission-denied', 'The provider rejected the authorization code.')
      : new HttpsError('unavailable', 'The provider could not be reached.');
  }
}

async function handleExchangeSignInCode({ firestore, identityProviders }, data) {
  const result = requestSchema.safeParse(data);
  if (!result.success) throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  const { provider, nonce, ...grant } = result.data;

  const client = identityProviders.createClients()[provider];
  if (!client) throw new HttpsError('failed-precondition', `The provider "${provider}" is not configured.`);
  const { idToken, refreshToken } = await exchangeCode(client, grant);

  // The token came directly from the provider over TLS; Firebase Auth verifies its signature.
  const claims = jwt.decode(idToken);
  if (claims?.nonce !== nonce) {
    throw new HttpsError('permission-denied', 'The nonce of the ID token differs from that of the request.');
  }
  if (provider === 'apple') await storeAppleToken(firestore, claims.sub, refreshToken);
  return { idToken };
}

/** Exchanges an authorization code for an ID token. Its caller is not signed in yet. */
export function defineExchangeSignInCode(services) {
  const options = { ...OPTIONS, secrets: services.identityProviders.secrets };
  return onCall(options, ({ data }) => handleExchangeSignInCode(services, data));
}
