import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EMULATOR_HOST, EMULATOR_PORTS, PROJECT_ID } from '../../dev/emulatorConfig.js';

const RELAY_URL = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/us-central1/signInRelay`;

function sendQuery(parameters) {
  return fetch(`${RELAY_URL}?${new URLSearchParams(parameters)}`, { redirect: 'manual' });
}

function postForm(parameters) {
  return fetch(RELAY_URL, { method: 'POST', body: new URLSearchParams(parameters), redirect: 'manual' });
}

test("Google's query is relayed to the app", async () => {
  const response = await sendQuery({ state: 's', code: '4/abc', scope: 'email' });
  assert.equal(response.headers.get('location'), 'bowball://sign-in?state=s&code=4%2Fabc');
});

test("Apple's form is relayed to the app as a GET, without the user's details", async () => {
  const response = await postForm({ state: 's', code: 'c', user: '{"email":"rower@example.com"}' });
  assert.equal(response.status, 303);
  assert.equal(response.headers.get('location'), 'bowball://sign-in?state=s&code=c');
});

test('a cancellation is relayed to the app', async () => {
  const response = await postForm({ state: 's', error: 'user_cancelled_authorize' });
  assert.equal(response.headers.get('location'), 'bowball://sign-in?state=s&error=user_cancelled_authorize');
});

test('no parameter changes the destination', async () => {
  const response = await sendQuery({ state: 's', code: 'c', redirect_uri: 'https://other.example' });
  assert.equal(response.headers.get('location'), 'bowball://sign-in?state=s&code=c');
});

test('separators and line breaks stay inside their parameter', async () => {
  const parameters = { state: 'a&code=b#c\r\nX-Header: d', code: 'c' };
  const response = await sendQuery(parameters);
  assert.deepEqual(Object.fromEntries(new URL(response.headers.get('location')).searchParams), parameters);
});

test('the response is not cached', async () => {
  const response = await sendQuery({ state: 's', code: 'c' });
  assert.equal(response.headers.get('cache-control'), 'no-store');
});

for (const [description, parameters] of [
  ['no state', { code: 'c' }],
  ['no code or error', { state: 's' }],
  ['a repeated parameter', 'state=a&state=b&code=c'],
  ['an oversized parameter', { state: 's', code: 'x'.repeat(2049) }],
]) {
  test(`a request with ${description} is refused`, async () => {
    assert.equal((await sendQuery(parameters)).status, 400);
  });
}
