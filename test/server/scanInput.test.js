// These tests go through the Functions emulator and the real reader.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { LIMITS } from '@bowball/domain';
import sharp from 'sharp';
import { assertRejectsWithReason } from '../support/scanClient.js';
import { createTestAccount } from '../support/server.js';

const SAMPLE_PHOTO = readFileSync(new URL('../fixtures/sample-monitor.jpg', import.meta.url));
const OVERSIZED_PHOTO = await sharp({
  create: { width: 8000, height: 7000, channels: 3, background: 'white' },
})
  .jpeg()
  .toBuffer();

function scanBytes(user, imageBytes, extraFields) {
  const imageBase64 = imageBytes.toString('base64');
  return user.call('scanImage', {
    scanId: 'scan-1',
    page: 1,
    imageRef: 'image-1',
    imageBase64,
    ...extraFields,
  });
}

test('scanImage reads the sample photo', async () => {
  const { parsed } = await scanBytes(await createTestAccount(), SAMPLE_PHOTO);
  assert.deepEqual([parsed.distanceM, parsed.durationSec, parsed.intervals.length], [2000, 440, 4]);
});

const REFUSED_INPUTS = [
  ['an empty file', Buffer.alloc(0), 'invalidImage'],
  ['a text file', Buffer.from('2000 m in 7:20.0'), 'invalidImage'],
  ['a truncated photo', SAMPLE_PHOTO.subarray(0, SAMPLE_PHOTO.length / 2), 'invalidImage'],
  ['a file over the byte limit', Buffer.alloc(LIMITS.photoBytes + 1), 'imageTooLarge'],
  ['a photo over the pixel limit', OVERSIZED_PHOTO, 'imageTooLarge'],
];

for (const [description, imageBytes, reason] of REFUSED_INPUTS) {
  test(`${description} is refused and uses no scan`, async () => {
    const user = await createTestAccount({ tier: 'free' });
    await assertRejectsWithReason(scanBytes(user, imageBytes), reason);
    assert.equal((await user.refs.user.get()).get('scanQuota.used'), 0);
  });
}

test('a scan request that claims a tier is refused', async () => {
  const user = await createTestAccount({ tier: 'free', scansUsed: 2 });
  await assert.rejects(scanBytes(user, SAMPLE_PHOTO, { tier: 'pro' }), {
    code: 'functions/invalid-argument',
  });
});
