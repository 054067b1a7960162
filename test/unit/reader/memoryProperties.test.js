import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { readMemoryScreen } from '../../../functions/scan/reader/layouts/memory/index.js';
import {
  createWorkoutArbitrary,
  getExpectedPage,
  getMemoryPage,
  listPageStarts,
} from '../../support/drawing/index.js';
import { createTextScene } from '../../support/textPanel.js';

const PARAMETERS = { seed: 1, numRuns: 30, endOnFailure: true };
const COLUMN_WIDTHS = { time: 10, distance: 8, pace: 7, rate: 3, heartRate: 4 };
const HEADER_WIDTH = 22;

const formatRow = (cells) =>
  Object.entries(COLUMN_WIDTHS)
    .map(([column, width]) => String(cells[column] ?? '').padStart(width))
    .join('');

function readPage({ title, date, totalTime, headings, summary, rows }) {
  const header = [title, date.padEnd(HEADER_WIDTH) + (totalTime ?? '')];
  return readMemoryScreen(createTextScene([...header, ...[headings, summary, ...rows].map(formatRow)]));
}

for (const machine of ['row', 'bike']) {
  test(`every page of a ${machine} workout is read exactly, in any unit`, () =>
    fc.assert(
      fc.asyncProperty(
        createWorkoutArbitrary({ machine, maxRows: 20 }),
        fc.constantFrom('pace', 'watts', 'calories'),
        async (workout, unit) => {
          for (const firstRowIndex of listPageStarts(workout)) {
            const { parsed } = await readPage(getMemoryPage(workout, { unit, firstRowIndex }));
            const expected = getExpectedPage(workout, { firstRowIndex });
            assert.deepEqual(parsed, { ...expected, intervalCount: workout.intervals.length });
          }
        },
      ),
      PARAMETERS,
    ));
}

const assertNoResult = (lineArbitrary) =>
  fc.assert(
    fc.asyncProperty(fc.array(lineArbitrary, { maxLength: 12 }), async (lines) => {
      assert.equal(await readMemoryScreen(createTextScene(lines)), null);
    }),
    PARAMETERS,
  );

test('junk text gives no result', () => assertNoResult(fc.string({ maxLength: 40 })));

test('rows of random figures in the right columns give no result', () =>
  assertNoResult(
    fc.noBias(fc.stringMatching(/^ {3}[1-9]:[0-5]\d\.\d {4}[1-9]\d{3} [12]:[0-5]\d\.\d [1-3]\d$/)),
  ));
