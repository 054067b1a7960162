import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import jwt from 'jsonwebtoken';
import { createAppleClient, createGoogleClient } from '../../functions/signIn/oauthClients.js';

const REDIRECT_URI = 'https://relay.example/signInRelay';
const GOOGLE = { clientId: 'google-client', clientSecret: 'google-secret', redirectUri: REDIRECT_URI };
const APPLE = { clientId: 'apple-service', teamId: 'TEAM', keyId: 'KEY', redirectUri: REDIRECT_URI };

export function computeSha256(value, encoding) {
  return createHash('sha256').update(value).digest(encoding);
}

/** Serves the token endpoints of Google and Apple, and Apple's revocation endpoint, on loopback. */
export async function startMockIdentityProvider() {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const grantsByCode = new Map();
  const revokedTokens = [];
  let isAvailable = true;

  function isGoogleClient(form) {
    return form.client_id === GOOGLE.clientId && form.client_secret === GOOGLE.clientSecret;
  }

  function isAppleClient(form) {
    const claims = { issuer: APPLE.teamId, subject: APPLE.clientId, audience: origin };
    try {
      const { header, payload } = jwt.verify(form.client_secret, publicKey, { ...claims, complete: true });
      return form.client_id === APPLE.clientId && header.kid === APPLE.keyId && 'exp' in payload;
    } catch {
      return false;
    }
  }

  function issueTokens(form) {
    const grant = grantsByCode.get(form.code);
    grantsByCode.delete(form.code);
    const isValid =
      form.grant_type === 'authorization_code' &&
      form.redirect_uri === REDIRECT_URI &&
      grant?.codeChallenge === computeSha256(form.code_verifier, 'base64url');
    if (!isValid) return [400, { error: 'invalid_grant' }];
    const idToken = jwt.sign({ sub: grant.subject, nonce: grant.nonce }, privateKey, { algorithm: 'ES256' });
    return [200, { id_token: idToken, refresh_token: `refresh-${grant.subject}` }];
  }

  function revokeToken(form) {
    revokedTokens.push(form.token);
    return [200];
  }

  function routeRequest(path, form) {
    if (!isAvailable) return [503];
    if (path === '/token' && isGoogleClient(form)) return issueTokens(form);
    if (path === '/auth/token' && isAppleClient(form)) return issueTokens(form);
    if (path === '/auth/revoke' && isAppleClient(form)) return revokeToken(form);
    return [400, { error: 'invalid_client' }];
  }

  const server = createServer(async (request, response) => {
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    const [status, body] = routeRequest(request.url, form);
    response.writeHead(status, { Connection: 'close' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;

  return {
    revokedTokens,
    /** The `identityProviders` service, with the release clients pointed at this server. */
    identityProviders: {
      secrets: [],
      createClients: () => ({
        google: createGoogleClient({ ...GOOGLE, origin }),
        apple: createAppleClient({ ...APPLE, origin, privateKey }),
      }),
    },
    /** Takes the place of the consent page: returns a single-use code for `{ subject, nonce, codeChallenge }`. */
    issueCode(grant) {
      const code = randomUUID();
      grantsByCode.set(code, grant);
      return code;
    },
    simulateOutage() {
      isAvailable = false;
    },
    close: () => once(server.close(), 'close'),
  };
}
