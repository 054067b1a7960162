import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LOW_CONFIDENCE_THRESHOLD } from '@bowball/domain';
import { readMemoryScreen } from '../../../functions/scan/reader/layouts/memory/index.js';
import { createTextScene } from '../../support/textPanel.js';

const DISTANCE_SCREEN = `
2000m
Jan 05 2027
     time   meter  /500m s/m
   7:20.0    2000 1:50.0 30
   1:48.2     500 1:48.2 32
   1:50.6    1000 1:50.6 29
   1:51.4    1500 1:51.4 29
   1:49.8    2000 1:49.8 31`;

const INTERVAL_SCREEN = `
3x3:00/2:00r         Total Time:
Jan 05 2027          15:00.0
     time   meter  /500m s/m
   9:00.0    2193 2:03.1 26
   3:00.0     726 2:03.9 26
   3:00.0     731 2:03.1 26
   3:00.0     736 2:02.2 27
              r91`;

const readScreen = (screen) => readMemoryScreen(createTextScene(screen.split('\n')));
const listColumn = ({ parsed }, field) => parsed.intervals.map((interval) => interval[field]);
const isHighlighted = ({ confidence }, field) => confidence[field] < LOW_CONFIDENCE_THRESHOLD;

test('a cumulative column gives each row its own length, without a highlight', async () => {
  const result = await readScreen(DISTANCE_SCREEN);
  assert.deepEqual(listColumn(result, 'workM'), [500, 500, 500, 500]);
  assert.equal(isHighlighted(result, 'intervals.2.workM'), false);
});

test('the split overrules the likelier reading of the metres', async () => {
  const result = await readScreen(INTERVAL_SCREEN.replace('731', '7{83}1'));
  assert.equal(result.parsed.intervals[1].workM, 731);
  assert.equal(isHighlighted(result, 'intervals.1.workM'), false);
});

test('a value that stands in for an unreadable cell is highlighted', async () => {
  const result = await readScreen(INTERVAL_SCREEN.replace('731', '   '));
  assert.equal(result.parsed.intervals[1].workM, 731);
  assert.equal(isHighlighted(result, 'intervals.1.workM'), true);
});

test('an unreadable total time comes from the rows and is highlighted', async () => {
  const result = await readScreen(DISTANCE_SCREEN.replace('7:20.0', '      '));
  assert.equal(result.parsed.durationSec, 440);
  assert.equal(isHighlighted(result, 'durationSec'), true);
});

test('a split that is a tenth off its row stays as printed', async () => {
  const result = await readScreen(DISTANCE_SCREEN.replace('1:50.0', '1:50.1'));
  assert.equal(result.parsed.avgSplitSec, 110.1);
});

test('a hidden row is reported missing and not invented', async () => {
  const result = await readScreen(DISTANCE_SCREEN.replace('1:50.6    1000 1:50.6 29', ''));
  assert.deepEqual(listColumn(result, 'cumulative'), [500, 1500, 2000]);
  assert.equal(isHighlighted(result, 'intervals'), true);
});

test('the rows after an unreadable one keep their own length', async () => {
  const result = await readScreen(DISTANCE_SCREEN.replace('1:50.6    1000 1:50.6', '    77      77     77'));
  assert.deepEqual(listColumn(result, 'workM'), [500, 500, 500]);
});

test('a line of noise below the table is no row', async () => {
  const result = await readScreen(`${DISTANCE_SCREEN}\n     2013   56224    297 41`);
  assert.equal(result.parsed.intervals.length, 4);
});

test('an ambiguous rate is highlighted', async () => {
  const result = await readScreen(INTERVAL_SCREEN.replace('2:03.9 26', '2:03.9 2{68}'));
  assert.equal(isHighlighted(result, 'intervals.0.rateSpm'), true);
});

test('an average rate that contradicts the rows is highlighted', async () => {
  const result = await readScreen(DISTANCE_SCREEN.replace('1:50.0 30', '1:50.0 38'));
  assert.equal(isHighlighted(result, 'avgRateSpm'), true);
});

test('a blank rate is null', async () => {
  const result = await readScreen(DISTANCE_SCREEN.replace(' 31', ''));
  assert.deepEqual(listColumn(result, 'rateSpm'), [32, 29, 29, null]);
});

test('Total Time settles an ambiguous rest in the title', async () => {
  const result = await readScreen(INTERVAL_SCREEN.replace('/2:00r', '/{32}:00r'));
  assert.deepEqual(listColumn(result, 'restSec'), [120, 120, 120]);
});

test('without a title, the rest comes from Total Time and is highlighted', async () => {
  const result = await readScreen(INTERVAL_SCREEN.replace('3x3:00/2:00r', ' '.repeat(12)));
  assert.equal(result.parsed.intervals[0].restSec, 120);
  assert.equal(isHighlighted(result, 'intervals.0.restSec'), true);
});

test('a verification code is not taken for Total Time', async () => {
  const result = await readScreen(
    INTERVAL_SCREEN.replace('Total Time:', '8623-3668').replace('15:00.0', '41AF-1200'),
  );
  assert.equal(isHighlighted(result, 'intervals.0.restSec'), false);
});

test('a table without its header is read, with no date', async () => {
  const { parsed } = await readScreen(DISTANCE_SCREEN.split('\n').slice(4).join('\n'));
  assert.deepEqual([parsed.distanceM, parsed.structure, parsed.date], [2000, 'splits', null]);
});

test('rows without their summary give no result', async () => {
  assert.equal(await readScreen(INTERVAL_SCREEN.split('\n').slice(5).join('\n')), null);
});

test('a first split is not taken for a cut-off summary', async () => {
  const rows = ['   5:00.0    1256 1:59.4 19', '  10:00.0    1280 1:57.1 19', '  10:11.0      50 1:50.0 22'];
  assert.equal(await readScreen(rows.join('\n')), null);
});

test('a last split of 0 metres is kept, without a pace', async () => {
  const rows = ['   5:00.4    1256 1:59.5 19', '   5:00.0    1256 1:59.4 19', '   5:00.4       0'];
  const result = await readScreen(rows.join('\n'));
  assert.deepEqual(listColumn(result, 'splitSec'), [119.4, null]);
});

test('a table under the headings of an app is left to another layout', async () => {
  assert.equal(await readScreen(DISTANCE_SCREEN.replace('/500m', ' Pace')), null);
});

for (const [printedDate, isoDate] of [
  ['Okt 05 2026', '2026-10-05'],
  ['Mrt 05 2026', '2026-03-05'],
  ['Dic 05 2026', '2026-12-05'],
  ['05 Avr 2026', '2026-04-05'],
]) {
  test(`the date "${printedDate}" is read`, async () => {
    const { parsed } = await readScreen(DISTANCE_SCREEN.replace('Jan 05 2027', printedDate));
    assert.equal(parsed.date, isoDate);
  });
}
