import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deferToLabels } from '../../../functions/scan/reader/layouts/labelled/deferToLabels.js';
import {
  APP_SCREENS,
  assertFieldsEqual,
  createMemoryScene,
  createScreenshotScene,
  createTextScene,
  SAMPLE_WORKOUT,
  SUMMARY_FIELDS,
} from '../../support/drawing/index.js';

const POSITIONAL_READING = { parsed: { distanceM: 200 }, confidence: {} };
const readLayout = deferToLabels(async () => POSITIONAL_READING);

test('the labels of a screenshot override a reading by position', async () => {
  const scene = createTextScene(createScreenshotScene(APP_SCREENS.logbook(SAMPLE_WORKOUT)));
  const { parsed } = await readLayout(scene);
  assertFieldsEqual(parsed, SAMPLE_WORKOUT, SUMMARY_FIELDS);
});

test('a memory screen keeps its reading by position', async () => {
  assert.equal(await readLayout(createTextScene(createMemoryScene(SAMPLE_WORKOUT))), POSITIONAL_READING);
});
