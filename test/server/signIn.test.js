import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, test } from 'node:test';
import { createInProcessFunctions } from '../../dev/seed/inProcessFunctions.js';
import { defineExchangeSignInCode } from '../../functions/signIn/index.js';
import { computeSha256, startMockIdentityProvider } from '../support/mockIdentityProvider.js';
import { emulatorAdmin, signInTestUser } from '../support/server.js';

let mockProvider;

beforeEach(async () => {
  mockProvider = await startMockIdentityProvider();
});

afterEach(() => mockProvider.close());

function createServices() {
  return {
    ...emulatorAdmin,
    clock: { now: () => Date.now() },
    identityProviders: mockProvider.identityProviders,
  };
}

function exchangeSignInCode(data) {
  return defineExchangeSignInCode(createServices()).run({ data });
}

function authorizeUser(provider) {
  const [subject, rawNonce, codeVerifier] = [randomUUID(), randomUUID(), randomUUID()];
  const nonce = computeSha256(rawNonce, 'hex');
  const code = mockProvider.issueCode({
    subject,
    nonce,
    codeChallenge: computeSha256(codeVerifier, 'base64url'),
  });
  return { subject, rawNonce, request: { provider, code, codeVerifier, nonce } };
}

async function signInWith(provider) {
  const { subject, rawNonce, request } = authorizeUser(provider);
  const { idToken } = await exchangeSignInCode(request);
  const { backend } = await signInTestUser();
  await backend.signIn(provider, { idToken, rawNonce });
  const { uid } = await new Promise(backend.subscribeToUser);
  return { uid, subject };
}

function deleteAccount(uid) {
  return createInProcessFunctions(createServices())(uid, 'deleteAccount');
}

for (const provider of ['apple', 'google']) {
  test(`${provider}: the exchanged ID token signs in to Firebase`, async () => {
    const { uid, subject } = await signInWith(provider);
    const user = await emulatorAdmin.auth.getUserByProviderUid(`${provider}.com`, subject);
    assert.equal(user.uid, uid);
  });

  test(`${provider}: the reply holds only the ID token`, async () => {
    const reply = await exchangeSignInCode(authorizeUser(provider).request);
    assert.deepEqual(Object.keys(reply), ['idToken']);
  });

  for (const field of ['code', 'codeVerifier', 'nonce']) {
    test(`${provider}: a wrong ${field} is rejected`, async () => {
      const request = { ...authorizeUser(provider).request, [field]: 'wrong' };
      await assert.rejects(exchangeSignInCode(request), { code: 'permission-denied' });
    });
  }
}

for (const [description, fields] of [
  ['an unknown provider', { provider: 'other' }],
  ['an oversized code', { code: 'x'.repeat(2049) }],
  ['its own redirect URI', { redirectUri: 'https://other.example' }],
]) {
  test(`a request with ${description} is invalid`, async () => {
    const request = { ...authorizeUser('google').request, ...fields };
    await assert.rejects(exchangeSignInCode(request), { code: 'invalid-argument' });
  });
}

test('a provider outage is reported as unavailable', async () => {
  mockProvider.simulateOutage();
  await assert.rejects(exchangeSignInCode(authorizeUser('google').request), { code: 'unavailable' });
});

test("deleting an Apple account revokes that account's token only", async () => {
  await signInWith('apple');
  const { uid, subject } = await signInWith('apple');
  await deleteAccount(uid);
  assert.deepEqual(mockProvider.revokedTokens, [`refresh-${subject}`]);
});

test('deleting an Apple account removes the stored token', async () => {
  const { uid, subject } = await signInWith('apple');
  const tokenRef = emulatorAdmin.firestore.doc(`appleTokens/${subject}`);
  assert.equal((await tokenRef.get()).exists, true);
  await deleteAccount(uid);
  assert.equal((await tokenRef.get()).exists, false);
});

test('deletion goes ahead when revocation fails', async () => {
  const { uid } = await signInWith('apple');
  mockProvider.simulateOutage();
  await deleteAccount(uid);
  await assert.rejects(emulatorAdmin.auth.getUser(uid), { code: 'auth/user-not-found' });
});
