import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS, MS_PER_DAY, MS_PER_MINUTE } from '@bowball/domain';
import { assertRejectsWithReason, createScanClient, NEXT_MONDAY } from '../support/scanClient.js';
import { FAILED_SCAN_RESULT } from '../support/scanResults.js';

const MS_PER_HOUR = 60 * MS_PER_MINUTE;

test('a free user is refused at two scans used, before the image is read', async () => {
  const client = await createScanClient();
  await client.scan();
  await client.scan();
  await assertRejectsWithReason(client.scan(), 'quotaExceeded');
  assert.equal(client.readerMock.callCount(), 2);
});

test('of 20 concurrent scans by a free user, exactly 2 are read', async () => {
  const client = await createScanClient();
  const outcomes = await Promise.allSettled(Array.from({ length: 20 }, () => client.scan()));
  assert.equal(client.readerMock.callCount(), 2);
  assert.equal(outcomes.filter(({ status }) => status === 'fulfilled').length, 2);
  assert.equal(await client.getUsedCount(), 2);
});

test('a reply carries the scans used and the time of the reset', async () => {
  const client = await createScanClient();
  const { account } = await client.scan({ timeZone: 'Asia/Tokyo' });
  assert.deepEqual(account.scanQuota, { used: 1, resetsAt: NEXT_MONDAY - 9 * MS_PER_HOUR });
});

test('the quota resets on Monday', async () => {
  const client = await createScanClient({ scansUsed: 2 });
  client.now = NEXT_MONDAY;
  assert.equal((await client.scan()).account.scanQuota.used, 1);
});

test('changing time zone at every call gains no scans', async () => {
  const client = await createScanClient();
  // Follows Sunday 23:30 westwards, so each named zone reaches Monday before the next call.
  for (let offsetHours = 14; offsetHours >= -12; offsetHours -= 1) {
    client.now = NEXT_MONDAY - (offsetHours + 0.5) * MS_PER_HOUR;
    const timeZone = `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
    await Promise.allSettled([client.scan({ timeZone })]);
  }
  // One scan before the first Monday midnight, and two in the week after it.
  assert.equal(client.readerMock.callCount(), 3);
});

for (const tier of ['trial', 'pro']) {
  test(`a ${tier} user scans past the free quota`, async () => {
    const client = await createScanClient({ tier, scansUsed: 2 });
    assert.equal((await client.scan()).status, 'parsed');
  });
}

test("the trial ends by the server's clock", async () => {
  const client = await createScanClient({ tier: 'trial' });
  client.now += 14 * MS_PER_DAY;
  await client.scan();
  await client.scan();
  await assertRejectsWithReason(client.scan(), 'quotaExceeded');
});

test('an unreadable photo uses a scan', async () => {
  const client = await createScanClient({ readImage: async () => FAILED_SCAN_RESULT });
  assert.equal((await client.scan()).status, 'failed');
  assert.equal(await client.getUsedCount(), 1);
});

test('the reservation of a call that never finishes expires', async () => {
  const client = await createScanClient({ scansUsed: 1 });
  await client.startBlockedScan();
  await assertRejectsWithReason(client.scan(), 'quotaExceeded');
  client.now += 2 * MS_PER_MINUTE;
  assert.equal((await client.scan()).status, 'parsed');
});

test('a read whose reservation went to another scan gives no result', async () => {
  const client = await createScanClient({ scansUsed: 1 });
  const { reply, finishRead } = await client.startBlockedScan();
  client.now += 2 * MS_PER_MINUTE;
  await client.scan();
  finishRead();
  await assertRejectsWithReason(reply, 'serviceError');
});

test('attempts are capped for the rest of the day, also for Pro', async () => {
  const client = await createScanClient({ tier: 'pro' });
  for (let attempt = 0; attempt < LIMITS.scanAttemptsPerDay; attempt += 1) {
    await client.cancel(`scan-${attempt}`);
  }
  await assertRejectsWithReason(client.scan(), 'dailyLimitReached');
  client.now += MS_PER_DAY;
  assert.equal((await client.scan()).status, 'parsed');
});
