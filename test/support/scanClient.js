import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mock } from 'node:test';
import { addDays, addWeeks, getWeekStart, toLocalDate } from '@bowball/domain';
import { cancelScan, scanImage } from '../../functions/scan/index.js';
import { defineCallable } from '../../functions/shared/index.js';
import { SAMPLE_SCAN_RESULT } from './scanResults.js';
import { createTestAccount, emulatorAdmin } from './server.js';

const WEEK_START = getWeekStart(toLocalDate(Date.now()));
const WEDNESDAY = Date.parse(addDays(WEEK_START, 2));
export const NEXT_MONDAY = Date.parse(addWeeks(WEEK_START, 1));

/**
 * A new account whose scan functions run in this process against the Firestore emulator, with
 * `readImage` as the reader. The server's clock is `client.now`, which starts this Wednesday in UTC.
 */
export async function createScanClient({ readImage = async () => SAMPLE_SCAN_RESULT, ...seedOptions } = {}) {
  const { uid, refs } = await createTestAccount({ tier: 'free', quotaResetsAt: NEXT_MONDAY, ...seedOptions });
  const reader = { readImage: mock.fn(readImage) };
  const services = { ...emulatorAdmin, clock: { now: () => client.now }, loadReader: async () => reader };

  function callFunction(definition, data) {
    return defineCallable(services, definition).run({
      auth: { uid },
      data: { uid, timeZone: 'UTC', ...data },
    });
  }

  /** Starts a scan and resolves, once it is being read, to its pending `reply` and `finishRead()`. */
  async function startBlockedScan(data) {
    let reply;
    const finishRead = await new Promise((resolveStarted, reject) => {
      reader.readImage.mock.mockImplementationOnce(
        () => new Promise((resolveRead) => resolveStarted(() => resolveRead(SAMPLE_SCAN_RESULT))),
      );
      reply = client.scan(data);
      reply.catch(reject);
    });
    return { reply, finishRead };
  }

  const client = {
    now: WEDNESDAY,
    refs,
    readerMock: reader.readImage.mock,
    scan: (data) =>
      callFunction(scanImage, {
        scanId: randomUUID(),
        page: 1,
        imageRef: randomUUID(),
        imageBase64: 'AA==',
        ...data,
      }),
    cancel: (scanId) => callFunction(cancelScan, { scanId }),
    startBlockedScan,
    getUsedCount: async () => (await refs.user.get()).get('scanQuota.used'),
  };
  return client;
}

export function assertRejectsWithReason(promise, reason) {
  return assert.rejects(promise, { details: { reason } });
}
