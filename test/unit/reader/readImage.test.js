import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { LOW_CONFIDENCE_THRESHOLD } from '@bowball/domain';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { createReader } from '../../../functions/scan/reader/index.js';
import {
  createWorkoutArbitrary,
  drawMemoryScreen,
  getExpectedPage,
  SAMPLE_WORKOUT,
  WORKOUT_KINDS,
} from '../../support/drawing/index.js';

const reader = await createReader();
const photo = await readFile(new URL('../../fixtures/sample-monitor.jpg', import.meta.url));

async function assertReadsWorkout(bytes, workout) {
  const { parsed } = await reader.readImage(bytes);
  assert.deepEqual(parsed, { ...getExpectedPage(workout), intervalCount: workout.intervals.length });
}

test('every field of a result has a confidence', async () => {
  const { parsed, confidence } = await reader.readImage(photo);
  const intervalFields = parsed.intervals.flatMap((interval, index) =>
    Object.keys(interval).map((field) => `intervals.${index}.${field}`),
  );
  assert.deepEqual(Object.keys(confidence), [...Object.keys(parsed), ...intervalFields]);
});

const VARIANTS = {
  tilted: (picture) => picture.rotate(15),
  sideways: (picture) => picture.rotate(90),
  'upside down': (picture) => picture.rotate(180),
  dim: (picture) => picture.linear(0.15, 5),
  small: (picture) => picture.resize(480).jpeg({ quality: 50 }),
};

for (const [name, distort] of Object.entries(VARIANTS)) {
  test(`the sample photo is read when it is ${name}`, async () => {
    await assertReadsWorkout(await distort(sharp(photo)).toBuffer(), SAMPLE_WORKOUT);
  });
}

for (const sigma of [5, 7, 9]) {
  test(`a photo blurred by ${sigma} pixels gives no wrong total without a highlight`, async () => {
    const { parsed, confidence } = await reader.readImage(await sharp(photo).blur(sigma).toBuffer());
    const isSilentlyWrong = (field) =>
      confidence[field] >= LOW_CONFIDENCE_THRESHOLD && parsed[field] !== SAMPLE_WORKOUT[field];
    assert.deepEqual(['durationSec', 'distanceM', 'avgSplitSec', 'avgRateSpm'].filter(isSilentlyWrong), []);
  });
}

for (const kind of WORKOUT_KINDS) {
  test(`a drawn screen of the kind ${kind} is read exactly`, () =>
    fc.assert(
      fc.asyncProperty(createWorkoutArbitrary({ kinds: [kind] }), async (workout) => {
        await assertReadsWorkout(await drawMemoryScreen(workout), workout);
      }),
      { seed: 1, numRuns: 2, endOnFailure: true },
    ));
}

for (const [width, height] of [
  [1, 1],
  [2000, 3],
  [300, 400],
]) {
  test(`a blank picture of ${width}x${height} pixels has no result`, async () => {
    const bytes = await sharp({ create: { width, height, channels: 3, background: 'grey' } })
      .png()
      .toBuffer();
    assert.deepEqual(await reader.readImage(bytes), {
      status: 'failed',
      rawText: '',
      parsed: null,
      confidence: {},
    });
  });
}
