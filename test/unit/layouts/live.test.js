import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { readLiveScreen } from '../../../functions/scan/reader/layouts/live/index.js';
import {
  assertFieldsEqual,
  createLiveScene,
  createTextScene,
  createWorkoutArbitrary,
  listHighlightedFields,
  SAMPLE_WORKOUT,
  WORK_FIELDS,
} from '../../support/drawing/index.js';

const readWorkout = (workout, options) => readLiveScreen(createTextScene(createLiveScene(workout, options)));

function readWithReplacedText(replacements, options) {
  const scene = createLiveScene(SAMPLE_WORKOUT, options);
  for (const { textBox } of scene.elements.filter((element) => element.textBox)) {
    textBox.text = replacements[textBox.text] ?? textBox.text;
  }
  return readLiveScreen(createTextScene(scene));
}

for (const machine of ['row', 'bike']) {
  test(`the totals and average of a ${machine} are read in every unit`, async () => {
    const workouts = createWorkoutArbitrary({ kinds: ['time'], machine });
    const units = fc.constantFrom('pace', 'watts', 'calories');
    const property = fc.asyncProperty(workouts, units, async (workout, unit) => {
      const result = await readWorkout(workout, { unit });
      assertFieldsEqual(result.parsed, workout, ['machine', ...WORK_FIELDS]);
      assert.deepEqual(listHighlightedFields(result), []);
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
}

test('the momentary rate is not reported as an average', async () => {
  const { parsed } = await readWorkout(SAMPLE_WORKOUT);
  assert.equal(parsed.avgRateSpm, undefined);
});

for (const [countdown, field] of Object.entries({ distance: 'distanceM', time: 'durationSec' })) {
  test(`a ${countdown} that has counted down to zero is recovered and highlighted`, async () => {
    const result = await readWorkout(SAMPLE_WORKOUT, { countdown });
    assertFieldsEqual(result.parsed, SAMPLE_WORKOUT, WORK_FIELDS);
    assert.deepEqual(listHighlightedFields(result), [field]);
  });
}

test('a countdown that has not finished highlights every figure', async () => {
  const result = await readWithReplacedText({ 0: '3000' }, { countdown: 'distance' });
  assert.deepEqual(listHighlightedFields(result), WORK_FIELDS);
});

test('the totals are read after the big figure has gone blank', async () => {
  const { parsed } = await readWithReplacedText({ '2:12': '' });
  assertFieldsEqual(parsed, SAMPLE_WORKOUT, WORK_FIELDS);
});

test('the display of one interval is not a result', async () => {
  assert.equal(await readWithReplacedText({ split: 'interval' }), null);
});

test('a monitor that has not started is not a result', async () => {
  assert.equal(await readWithReplacedText({ '7:20': ':00', 2000: '0', '1:50.0': ':00.0' }), null);
});
