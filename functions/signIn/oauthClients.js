import jwt from 'jsonwebtoken';

const REQUEST_TIMEOUT_MS = 10_000;
const APPLE_SECRET_LIFETIME_SEC = 300;

/** A provider answered with an error status. */
export class ProviderResponseError extends Error {
  constructor(url, status, body) {
    super(`POST ${url} returned status ${status}: ${body}`);
    this.status = status;
  }
}

async function postForm(url, fields) {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(fields),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new ProviderResponseError(url, response.status, await response.text());
  return response;
}

async function requestTokens(tokenUrl, credentials, { code, codeVerifier, redirectUri }) {
  const response = await postForm(tokenUrl, {
    ...credentials,
    grant_type: 'authorization_code',
    code,
    code_verifier: codeVerifier,
    redirect_uri: redirectUri,
  });
  const tokens = await response.json();
  return { idToken: tokens.id_token, refreshToken: tokens.refresh_token };
}

export function createGoogleClient({ origin, clientId, clientSecret, redirectUri }) {
  const credentials = { client_id: clientId, client_secret: clientSecret };
  return {
    exchangeCode: (grant) => requestTokens(`${origin}/token`, credentials, { ...grant, redirectUri }),
  };
}

export function createAppleClient({ origin, clientId, teamId, keyId, privateKey, redirectUri }) {
  // Apple has no static client secret: each request carries a short-lived JWT signed with the team's key.
  function createCredentials() {
    const clientSecret = jwt.sign({}, privateKey, {
      algorithm: 'ES256',
      keyid: keyId,
      issuer: teamId,
      subject: clientId,
      audience: origin,
      expiresIn: APPLE_SECRET_LIFETIME_SEC,
    });
    return { client_id: clientId, client_secret: clientSecret };
  }

  return {
    exchangeCode: (grant) =>
      requestTokens(`${origin}/auth/token`, createCredentials(), { ...grant, redirectUri }),
    async revokeToken(refreshToken) {
      const fields = { ...createCredentials(), token: refreshToken, token_type_hint: 'refresh_token' };
      await postForm(`${origin}/auth/revoke`, fields);
    },
  };
}
