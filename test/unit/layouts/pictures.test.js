import assert from 'node:assert/strict';
import { test } from 'node:test';
import { joinPages } from '../../../functions/scan/pages/index.js';
import { createReader } from '../../../functions/scan/reader/index.js';
import {
  APP_SCREENS,
  assertFieldsEqual,
  buildWorkout,
  drawLiveScreen,
  drawMemoryScreen,
  drawScreenshot,
  NON_RESULT_SCREENS,
  pickRows,
  SAMPLE_WORKOUT,
  SUMMARY_FIELDS,
  WORK_FIELDS,
} from '../../support/drawing/index.js';

const reader = await createReader();

test('a tilted photo of a live screen is read', async () => {
  const { parsed } = await reader.readImage(await drawLiveScreen(SAMPLE_WORKOUT, { tiltDeg: 6 }));
  assertFieldsEqual(parsed, SAMPLE_WORKOUT, WORK_FIELDS);
});

test('a dark screenshot is read with its date and splits', async () => {
  const picture = await drawScreenshot(APP_SCREENS.logbook(SAMPLE_WORKOUT), { themeName: 'dark' });
  const { parsed } = await reader.readImage(picture);
  assertFieldsEqual(parsed, SAMPLE_WORKOUT, ['date', ...SUMMARY_FIELDS]);
  assert.deepEqual(pickRows(parsed), pickRows(SAMPLE_WORKOUT));
});

test('a screenshot of a run fails', async () => {
  const { status } = await reader.readImage(await drawScreenshot(NON_RESULT_SCREENS.run));
  assert.equal(status, 'failed');
});

test('two photos of a long piece join, the later page first', async () => {
  const rows = Array.from({ length: 10 }, (_, index) => ({ workSec: 240 - index, workM: 1000, rateSpm: 22 }));
  const workout = buildWorkout({ kind: 'distance', rows });
  const lastPage = await reader.readImage(await drawMemoryScreen(workout, { firstRowIndex: 2 }));
  const firstPage = await reader.readImage(await drawMemoryScreen(workout));
  assert.deepEqual(pickRows(joinPages([lastPage, firstPage]).parsed), pickRows(workout));
});
