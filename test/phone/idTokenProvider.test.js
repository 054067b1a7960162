import { createHash } from 'node:crypto';
import { SIGN_IN_RETURN_URL } from '@bowball/domain';
import { describe, expect, jest, test } from '@jest/globals';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import appConfig from '../../app.config.js';
import { initializeFirebase } from '../../app/phone/firebase.js';
import { createIdTokenProvider } from '../../app/phone/idTokenProvider.js';

jest.mock('expo-web-browser');

const RELAY_URL = 'https://relay.example/signInRelay';

const idTokenProvider = createIdTokenProvider({
  functions: initializeFirebase({ apiKey: 'test-key', projectId: 'demo-bowball' }).functions,
  relayUrl: RELAY_URL,
  clientIds: { apple: 'apple-client', google: 'google-client' },
});

function mockRedirect(parameters) {
  openAuthSessionAsync.mockImplementationOnce(async (authorizationUrl, returnUrl) => {
    const state = new URL(authorizationUrl).searchParams.get('state');
    return { type: 'success', url: `${returnUrl}?${new URLSearchParams({ state, ...parameters })}` };
  });
}

async function completeSignIn(provider) {
  mockRedirect({ code: 'test-code' });
  fetch.mockResolvedValueOnce({ status: 200, json: async () => ({ result: { idToken: 'test-token' } }) });
  const result = await idTokenProvider.requestIdToken(provider);
  const [authorizationUrl, returnUrl] = openAuthSessionAsync.mock.lastCall;
  const [exchangeUrl, { body }] = fetch.mock.lastCall;
  const query = Object.fromEntries(new URL(authorizationUrl).searchParams);
  return { result, query, returnUrl, exchangeUrl, exchangeData: JSON.parse(body).data };
}

test('Apple is offered on iOS only', () => {
  expect(idTokenProvider.providers).toEqual({ ios: ['apple', 'google'], android: ['google'] }[Platform.OS]);
});

test("the relay's destination has the app's scheme", () => {
  expect(new URL(SIGN_IN_RETURN_URL).protocol).toBe(`${appConfig.scheme}:`);
});

test("the browser session waits for the relay's destination", async () => {
  expect((await completeSignIn('google')).returnUrl).toBe(SIGN_IN_RETURN_URL);
});

test('Apple is asked to post a form', async () => {
  expect((await completeSignIn('apple')).query.response_mode).toBe('form_post');
});

test.each(['state', 'nonce', 'code_challenge'])('each request has its own %s', async (name) => {
  const first = await completeSignIn('google');
  const second = await completeSignIn('google');
  expect(first.query[name]).not.toBe(second.query[name]);
});

describe.each([
  ['apple', 'user_cancelled_authorize'],
  ['google', 'access_denied'],
])('%s', (provider, cancellationCode) => {
  test('requests a code through the relay', async () => {
    const { query } = await completeSignIn(provider);
    expect(query).toMatchObject({
      client_id: `${provider}-client`,
      redirect_uri: RELAY_URL,
      response_type: 'code',
    });
  });

  test('has the server exchange the code for the ID token', async () => {
    const { result, query, exchangeUrl, exchangeData } = await completeSignIn(provider);
    expect(exchangeUrl).toMatch(/\/exchangeSignInCode$/);
    expect(exchangeData).toEqual({
      provider,
      code: 'test-code',
      nonce: query.nonce,
      codeVerifier: expect.any(String),
    });
    expect(result.idToken).toBe('test-token');
  });

  test('sends the server the verifier of the PKCE challenge', async () => {
    const { query, exchangeData } = await completeSignIn(provider);
    expect(createHash('sha256').update(exchangeData.codeVerifier).digest('base64url')).toBe(
      query.code_challenge,
    );
  });

  test('sends the provider the hash of the raw nonce', async () => {
    const { result, query } = await completeSignIn(provider);
    expect(createHash('sha256').update(result.rawNonce).digest('hex')).toBe(query.nonce);
  });

  test('rejects a response with another state', async () => {
    mockRedirect({ code: 'test-code', state: 'other' });
    await expect(idTokenProvider.requestIdToken(provider)).rejects.toMatchObject({ code: 'state_mismatch' });
  });

  test('rejects an error from the provider', async () => {
    mockRedirect({ error: 'server_error' });
    await expect(idTokenProvider.requestIdToken(provider)).rejects.toMatchObject({ code: 'server_error' });
  });

  test('resolves to null when the user declines', async () => {
    mockRedirect({ error: cancellationCode });
    await expect(idTokenProvider.requestIdToken(provider)).resolves.toBeNull();
  });
});

test.each(['cancel', 'dismiss'])('resolves to null when the browser reports "%s"', async (type) => {
  openAuthSessionAsync.mockResolvedValueOnce({ type });
  await expect(idTokenProvider.requestIdToken('google')).resolves.toBeNull();
});

test('rejects when the server is unreachable', async () => {
  mockRedirect({ code: 'test-code' });
  await expect(idTokenProvider.requestIdToken('google')).rejects.toMatchObject({
    code: 'functions/internal',
  });
});
