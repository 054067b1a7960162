import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRejectsWithReason, createScanClient } from '../support/scanClient.js';
import { SAMPLE_SCAN_RESULT } from '../support/scanResults.js';
import { emulatorAdmin } from '../support/server.js';

const scanId = 'scan-1';

test('a lost reply is fetched again with no scans left and no second read', async () => {
  const client = await createScanClient({ scansUsed: 1 });
  await client.scan({ scanId });
  const reply = await client.scan({ scanId });
  assert.deepEqual(reply.parsed, SAMPLE_SCAN_RESULT.parsed);
  assert.equal(reply.account.scanQuota.used, 2);
  assert.equal(client.readerMock.callCount(), 1);
});

test('a retry during the first read uses one scan in total', async () => {
  const client = await createScanClient({ scansUsed: 1 });
  const { reply, finishRead } = await client.startBlockedScan({ scanId });
  await client.scan({ scanId });
  finishRead();
  assert.equal((await reply).account.scanQuota.used, 2);
});

test('a service error leaves the last scan available', async () => {
  const client = await createScanClient({ scansUsed: 1 });
  client.readerMock.mockImplementationOnce(() => Promise.reject(new Error('Simulated reader failure')));
  await assertRejectsWithReason(client.scan(), 'serviceError');
  assert.equal((await client.scan()).status, 'parsed');
});

test('a cancel during the read frees the scan and withholds the result', async () => {
  const client = await createScanClient({ scansUsed: 1 });
  const { reply, finishRead } = await client.startBlockedScan({ scanId });
  await client.cancel(scanId);
  finishRead();
  const { status, parsed } = await reply;
  assert.deepEqual({ status, parsed }, { status: 'cancelled', parsed: undefined });
  assert.equal((await client.scan()).status, 'parsed');
});

test('a cancel that arrives before the upload prevents the read', async () => {
  const client = await createScanClient();
  await client.cancel(scanId);
  assert.equal((await client.scan({ scanId })).status, 'cancelled');
  assert.equal(client.readerMock.callCount(), 0);
});

test('a cancel after the read returns the result, and the scan still counts', async () => {
  const client = await createScanClient();
  await client.scan({ scanId });
  const reply = await client.cancel(scanId);
  assert.deepEqual(reply.parsed, SAMPLE_SCAN_RESULT.parsed);
  assert.equal(reply.account.scanQuota.used, 1);
});

test("another user's scanId gives no access to its result", async () => {
  const [owner, otherUser] = [await createScanClient(), await createScanClient()];
  await owner.scan({ scanId });
  assert.equal((await otherUser.cancel(scanId)).status, 'cancelled');
});

test('a scan record holds the result and no image', async () => {
  const client = await createScanClient();
  await client.scan({ scanId, imageRef: 'image-1' });
  assert.deepEqual((await client.refs.scans.doc(scanId).get()).data(), {
    createdAt: client.now,
    status: 'parsed',
    pages: [{ imageRef: 'image-1', result: SAMPLE_SCAN_RESULT }],
  });
});

test('a read that finishes after the account was deleted stores nothing', async () => {
  const client = await createScanClient();
  const { reply, finishRead } = await client.startBlockedScan();
  await client.refs.deletionMarker.set({ requestedAt: Date.now(), completedAt: Date.now() });
  await emulatorAdmin.firestore.recursiveDelete(client.refs.user);
  finishRead();
  await assertRejectsWithReason(reply, 'accountDeleted');
  assert.equal((await client.refs.scans.get()).size, 0);
});
