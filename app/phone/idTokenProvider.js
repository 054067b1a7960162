import { SIGN_IN_RETURN_URL } from '@bowball/domain';
import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { httpsCallable } from 'firebase/functions';
import { Platform } from 'react-native';

const EXCHANGE_TIMEOUT_MS = 30_000;

const PROVIDER_OPTIONS = {
  apple: {
    authorizationEndpoint: 'https://appleid.apple.com/auth/authorize',
    scopes: ['email'],
    // Apple requires form_post whenever a scope is requested.
    extraParams: { response_mode: 'form_post' },
    cancellationCode: 'user_cancelled_authorize',
  },
  google: {
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    scopes: ['openid', 'email'],
    // Without this, Google reuses the browser's account and the user cannot switch after signing out.
    extraParams: { prompt: 'select_account' },
    cancellationCode: 'access_denied',
  },
};

/** Runs the authorization code flow with PKCE in the system browser. Resolves to null when cancelled. */
async function requestAuthorizationCode(provider, { clientId, redirectUri, nonce }) {
  const { authorizationEndpoint, scopes, extraParams, cancellationCode } = PROVIDER_OPTIONS[provider];
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes,
    state: randomUUID(),
    extraParams: { ...extraParams, nonce },
  });
  const authorizationUrl = await request.makeAuthUrlAsync({ authorizationEndpoint });

  // request.promptAsync() would wait for `redirectUri`, which is the relay and never reaches the app.
  const browserResult = await openAuthSessionAsync(authorizationUrl, SIGN_IN_RETURN_URL);
  if (browserResult.type !== 'success') return null;

  // parseReturnUrl reports a `state` mismatch as an error.
  const { error, params } = request.parseReturnUrl(browserResult.url);
  if (error?.code === cancellationCode) return null;
  if (error) throw error;
  return { code: params.code, codeVerifier: request.codeVerifier };
}

/** The IdTokenProvider for phones. The server exchanges the code, because that needs a client secret. */
export function createIdTokenProvider({ functions, relayUrl, clientIds }) {
  const exchangeSignInCode = httpsCallable(functions, 'exchangeSignInCode', { timeout: EXCHANGE_TIMEOUT_MS });

  return {
    providers: Platform.OS === 'ios' ? ['apple', 'google'] : ['google'],

    async requestIdToken(provider) {
      // The provider puts the hash in the ID token; Firebase receives the raw value and hashes it again.
      const rawNonce = randomUUID();
      const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
      const grant = await requestAuthorizationCode(provider, {
        clientId: clientIds[provider],
        redirectUri: relayUrl,
        nonce,
      });
      if (!grant) return null;

      const { data } = await exchangeSignInCode({ provider, nonce, ...grant });
      return { idToken: data.idToken, rawNonce };
    },
  };
}
