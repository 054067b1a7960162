import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { readLabelledScreen } from '../../../functions/scan/reader/layouts/labelled/index.js';
import {
  APP_SCREENS,
  assertFieldsEqual,
  createScreenshotScene,
  createSplitsTable,
  createTextScene,
  listHighlightedFields,
  pickRows,
  SAMPLE_WORKOUT,
  screenshotArbitrary,
  SUMMARY_FIELDS,
  WORK_FIELDS,
} from '../../support/drawing/index.js';

const HEADINGS = { time: 'Time', distance: 'Meters', pace: 'Pace', rate: 'S/M' };
const FIGURES = { Time: '7:20.0', Distance: '2,000 m', Pace: '1:50.0' };

const readBlocks = (blocks, options) =>
  readLabelledScreen(createTextScene(createScreenshotScene(blocks, options)));
const createList = (figures) => ({ list: Object.entries(figures) });

test('figures and splits are read under any labels, in any order and arrangement', async () => {
  const property = fc.asyncProperty(screenshotArbitrary, async ({ workout, blocks, options }) => {
    const result = await readBlocks(blocks, options);
    assertFieldsEqual(result.parsed, workout, SUMMARY_FIELDS);
    assert.deepEqual(pickRows(result.parsed), pickRows(workout));
    assert.deepEqual(listHighlightedFields(result), []);
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});

for (const [name, createBlocks] of Object.entries(APP_SCREENS)) {
  test(`the summary of the ${name} screen is read past its other figures`, async () => {
    const { parsed } = await readBlocks(createBlocks(SAMPLE_WORKOUT));
    assertFieldsEqual(parsed, SAMPLE_WORKOUT, SUMMARY_FIELDS);
  });
}

for (const text of ['00:07:20', '7m 20s', '7:20,0', `7'20"`, '7:2O.0', '7:200']) {
  test(`"${text}" is read as a time`, async () => {
    const { parsed } = await readBlocks([createList({ ...FIGURES, Time: text })]);
    assert.equal(parsed.durationSec, 440);
  });
}

for (const text of ['Oct 23, 2026', '23rdOctober2026', '0ct232026', '2026-10-23', '23.10.2026', '10/23/26']) {
  test(`"${text}" is read as a date`, async () => {
    const { parsed } = await readBlocks([{ lines: [text] }, createList(FIGURES)]);
    assert.equal(parsed.date, '2026-10-23');
  });
}

test('a date whose day and month can be swapped is highlighted', async () => {
  const result = await readBlocks([{ lines: ['01/05/2027'] }, createList(FIGURES)]);
  assert.deepEqual(listHighlightedFields(result), ['date']);
});

test('a pace that is not the average is replaced, and every figure is highlighted', async () => {
  const result = await readBlocks([createList({ ...FIGURES, Pace: '2:31', SPM: '17' })]);
  assert.equal(result.parsed.avgSplitSec, 110);
  assert.deepEqual(listHighlightedFields(result), SUMMARY_FIELDS);
});

test('a SkiErg result is not reported as rowing', async () => {
  const { parsed } = await readBlocks([{ heading: 'SkiErg' }, createList(FIGURES)]);
  assert.equal(parsed.machine, 'ski');
});

test('an interval title gives the structure and the rest of every row', async () => {
  const table = createSplitsTable(SAMPLE_WORKOUT, HEADINGS, { totalRow: 'first' });
  const { parsed } = await readBlocks([{ heading: '4x500m/1:30r' }, table]);
  assert.equal(parsed.structure, 'intervals');
  assert.deepEqual(
    parsed.intervals.map(({ restSec }) => restSec),
    [90, 90, 90, 90],
  );
});

test('a rest line belongs to the row above it', async () => {
  const table = [
    ['Time', 'Meters', 'Pace'],
    ['5:30.0', '1,500', '1:50.0'],
    ['r: 3:00', '41', ''],
    ['1:50.0', '500', '1:50.0'],
    ['r: 1:00', '12', ''],
  ];
  const { parsed } = await readBlocks([createList(FIGURES), { table }]);
  assert.deepEqual(
    parsed.intervals.map(({ restSec }) => restSec),
    [180, 60],
  );
  assert.equal(parsed.restM, 53);
});

test('a total that includes the rests is reduced to the work', async () => {
  const table = [
    ['Lap', 'Time', 'Distance', 'Pace'],
    ['1', '3:40.0', '1,000', '1:50.0'],
    ['Rest', '2:00.0', '100', '10:00'],
    ['2', '3:40.0', '1,000', '1:50.0'],
    ['Total', '9:20.0', '2,100', '2:13.3'],
  ];
  const result = await readBlocks([{ table }]);
  assertFieldsEqual(result.parsed, SAMPLE_WORKOUT, WORK_FIELDS);
  assert.deepEqual(listHighlightedFields(result), []);
});

test('a table that is cut off keeps its rows and is highlighted', async () => {
  const { table } = createSplitsTable(SAMPLE_WORKOUT, HEADINGS, { cumulativeField: 'workM' });
  const result = await readBlocks([createList(FIGURES), { table: table.slice(0, -1) }]);
  assert.deepEqual(pickRows(result.parsed), pickRows(SAMPLE_WORKOUT).slice(0, -1));
  assert.deepEqual(listHighlightedFields(result), ['intervals']);
});

test('a row whose figures disagree is highlighted', async () => {
  const { table } = createSplitsTable(SAMPLE_WORKOUT, HEADINGS);
  const result = await readBlocks([
    createList(FIGURES),
    { table: table.with(2, ['1:50.6', '500', '1:56.6', '29']) },
  ]);
  assert.deepEqual(listHighlightedFields(result), [
    'intervals.1.workSec',
    'intervals.1.workM',
    'intervals.1.splitSec',
  ]);
});

test('the totals of splits without a summary are highlighted', async () => {
  const result = await readBlocks([{ heading: 'Splits' }, createSplitsTable(SAMPLE_WORKOUT, HEADINGS)]);
  assertFieldsEqual(result.parsed, SAMPLE_WORKOUT, WORK_FIELDS);
  assert.deepEqual(listHighlightedFields(result), [...WORK_FIELDS, 'intervals']);
});
