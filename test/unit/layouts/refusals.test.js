import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { readLabelledScreen } from '../../../functions/scan/reader/layouts/labelled/index.js';
import { readLiveScreen } from '../../../functions/scan/reader/layouts/live/index.js';
import {
  createMemoryScene,
  createScreenshotScene,
  createTextScene,
  createWorkoutArbitrary,
  NON_RESULT_SCREENS,
  WORK_FIELDS,
} from '../../support/drawing/index.js';

const ROWING_TEXTS = [
  ...['Time', 'Meters', 'Pace', 'Splits', 'Total', 'Rest', 'ave', 'projected', '/500m', 'watt', 'spm', 'r'],
  ...['0', '28', '500', '2,000 m', '0.00 km', ':00', '1:50.0', '7:20.0', '99:99', '4x500m/1:99r', '99/99/99'],
];

async function readDrawnScene(drawnScene) {
  const scene = createTextScene(drawnScene);
  return (await readLiveScreen(scene)) ?? readLabelledScreen(scene);
}

/** Generates scenes with texts from `textArbitrary` in a grid of three columns. */
function createGridArbitrary(textArbitrary) {
  const toElement = (text, index) => ({
    textBox: {
      text,
      left: (index % 3) * 110,
      top: Math.floor(index / 3) * 45,
      width: text.length * 14,
      height: 28,
    },
  });
  return fc
    .array(textArbitrary, { maxLength: 24, size: 'max' })
    .map((texts) => ({ elements: texts.map(toElement) }));
}

for (const [name, blocks] of Object.entries(NON_RESULT_SCREENS)) {
  test(`the ${name} screen gives no result`, async () => {
    assert.equal(await readDrawnScene(createScreenshotScene(blocks)), null);
  });
}

test('a memory screen is left to the memory layout', async () => {
  const property = fc.asyncProperty(createWorkoutArbitrary({ maxRows: 12 }), async (workout) => {
    assert.equal(await readDrawnScene(createMemoryScene(workout)), null);
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

test('a memory screen whose headings were not read gives no result', async () => {
  const property = fc.asyncProperty(createWorkoutArbitrary(), async (workout) => {
    const { elements } = createMemoryScene(workout);
    const isRead = ({ textBox }) => !['View Detail', 'time', 'meter'].includes(textBox?.text);
    assert.equal(await readDrawnScene({ elements: elements.filter(isRead) }), null);
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

test('random text gives no result', async () => {
  const property = fc.asyncProperty(createGridArbitrary(fc.string({ minLength: 1 })), async (scene) => {
    assert.equal(await readDrawnScene(scene), null);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test('shuffled rowing words and figures give no result or one with positive totals', async () => {
  const property = fc.asyncProperty(createGridArbitrary(fc.constantFrom(...ROWING_TEXTS)), async (scene) => {
    const result = await readDrawnScene(scene);
    const isPositive = (field) => Number.isFinite(result.parsed[field]) && result.parsed[field] > 0;
    assert.ok(result === null || WORK_FIELDS.every(isPositive));
  });
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
