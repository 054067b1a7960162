import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getExpectedPage, listPageStarts } from '../support/drawing/index.js';
import { assertRejectsWithReason, createScanClient } from '../support/scanClient.js';
import {
  buildScanResult,
  FAILED_SCAN_RESULT,
  SAMPLE_SCAN_RESULT,
  TWO_PAGE_WORKOUT,
} from '../support/scanResults.js';

const scanId = 'scan-1';
const [FIRST_PAGE, SECOND_PAGE] = listPageStarts(TWO_PAGE_WORKOUT).map((firstRowIndex) =>
  buildScanResult(getExpectedPage(TWO_PAGE_WORKOUT, { firstRowIndex }), { intervals: 0.2 }),
);

/** A free user who has used the week's last scan on page 1. The next read gives `nextResult`. */
async function scanFirstPage(nextResult = SECOND_PAGE) {
  const client = await createScanClient({ scansUsed: 1, readImage: async () => nextResult });
  client.readerMock.mockImplementationOnce(async () => FIRST_PAGE);
  await client.scan({ scanId });
  return client;
}

test('page 2 joins page 1 and uses no scan', async () => {
  const client = await scanFirstPage();
  const { parsed, account } = await client.scan({ scanId, page: 2 });
  const getWorkSec = ({ workSec }) => workSec;
  assert.deepEqual(parsed.intervals.map(getWorkSec), TWO_PAGE_WORKOUT.intervals.map(getWorkSec));
  assert.equal(account.scanQuota.used, 2);
});

test('a repeated page returns the stored result with no second read', async () => {
  const client = await scanFirstPage();
  const request = { scanId, page: 2, imageRef: 'image-2' };
  const firstReply = await client.scan(request);
  assert.deepEqual((await client.scan(request)).parsed, firstReply.parsed);
  assert.equal(client.readerMock.callCount(), 2);
});

test('a new image replaces the stored page 2', async () => {
  const client = await scanFirstPage();
  client.readerMock.mockImplementationOnce(async () => FIRST_PAGE);
  await client.scan({ scanId, page: 2 });
  assert.equal((await client.scan({ scanId, page: 2 })).parsed.intervals.length, 15);
});

test('a page of a different workout is refused', async () => {
  const client = await scanFirstPage(SAMPLE_SCAN_RESULT);
  await assertRejectsWithReason(client.scan({ scanId, page: 2 }), 'differentWorkout');
});

test('an unreadable page is refused', async () => {
  const client = await scanFirstPage(FAILED_SCAN_RESULT);
  await assertRejectsWithReason(client.scan({ scanId, page: 2 }), 'unreadablePage');
});

test('page 2 is not read without a parsed page 1', async () => {
  const client = await createScanClient({ scansUsed: 2 });
  await assert.rejects(client.scan({ scanId, page: 2 }), { code: 'failed-precondition' });
  assert.equal(client.readerMock.callCount(), 0);
});

test('a fifth page is refused with the limit', async () => {
  const client = await scanFirstPage();
  await assert.rejects(client.scan({ scanId, page: 5 }), /at most 4 pages/);
});

test('cancelling a finished scan returns the rows and images of all its pages', async () => {
  const client = await scanFirstPage();
  await client.scan({ scanId, page: 2 });
  const { parsed, imageRefs } = await client.cancel(scanId);
  assert.deepEqual([parsed.intervals.length, imageRefs.length], [15, 2]);
});
