import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importSession, importTexts, listFields } from '../../support/transfer/index.js';

function buildFile(headings, ...rows) {
  return [`Date,${headings}`, ...rows.map((cells) => `2024-02-03,${cells}`)].join('\n');
}

const WORK_CASES = [
  ['Distance,Split', '2000,1:50.0', 440, 2000],
  ['Time,Avg Pace (/500m)', '30:00,2:00.0', 1800, 7500],
  ['Time,Split', '1:00,1:30.0', 60, 333],
  ['Time,Split', '0:45,2:15.0', 2700, 10_000],
  ['Metres,/500m', '"2,000",1:50/500m', 440, 2000],
  ['Distance (km),Time (min)', '5,20.25', 1215, 5000],
  ['Distance (km),Time (h)', '"21,097",1.5', 5400, 21_097],
  ['Miles,Duration', '2,14:00', 840, 3219],
  ['distance_m,duration_s', '2000,440.4', 440.4, 2000],
  ['totalMeters,totalSeconds', '5000,"1,231.5"', 1231.5, 5000],
  ['Meters rowed,Hours,Minutes,Seconds', '21097,1,25,3.4', 5103.4, 21_097],
  ['Distance,Time', '10k,41m 30s', 2490, 10_000],
  ['Distance,Time', '12.5,1:05', 3900, 12_500],
  ['Distance,Time', '7500,30', 1800, 7500],
  ['Distance,Time', '500,91.2', 91.2, 500],
  ['Distance,Time', '2000,7.20.4', 440.4, 2000],
  ['Distance,Time', '2000,7:20:4', 440.4, 2000],
  ['Distance,Time (mm.ss)', '2000,7.2', 440, 2000],
  ['Distance,Time,Split', '2000,7.20,1.50', 440, 2000],
  ['Distance,Time,Split 1,Pace (min/km),km/h', '2000,7:20,1:45,3:40,16', 440, 2000],
  // The rest are times as a spreadsheet rewrites them.
  ['Distance,Time', '2000,07:20:00', 440, 2000],
  ['Distance,Time', '5000,8:30:00 PM', 1230, 5000],
  ['Distance,Time', '10000,41:30:00', 2490, 10_000],
  ['Distance,Time', '2000,12:07:20 AM', 440, 2000],
  ['Distance,Time', '2000,00:07:20.400', 440.4, 2000],
  ['Distance,Time', '2000,0.005097222', 440.4, 2000],
  ['Distance,Split', '2000,01:50:00', 440, 2000],
  ['Time,Split', '4:00:00,1:40:00', 240, 1200],
  ['Time,Split', '30:00:00,2:00:00 AM', 1800, 7500],
  ['Distance,Time,Split', '21097,54:03.4,02:42.1', 6843.4, 21_097],
];

for (const [headings, cells, expectedSec, expectedM] of WORK_CASES) {
  test(`reads ${cells} under ${headings}`, async () => {
    const { durationSec, distanceM } = await importSession(buildFile(headings, cells));
    assert.deepEqual([durationSec, distanceM], [expectedSec, expectedM]);
  });
}

for (const [headings, cells, reason] of [
  ['Distance,Time', '#REF!,7:20', "Can't read the distance “#ref!”"],
  ['Distance,Time', '2000,7:75', "Can't read the time “7:75”"],
  ['Distance,Split', '2000,fast', "“fast” isn't a split per 500 m"],
  ['Distance,Time', '2000,n/a', 'No time'],
  ['Time,Distance,Notes', '20:00,5,250,easy', 'There are more cells than headings. Check for a stray comma'],
]) {
  test(`skips ${cells} under ${headings}`, async () => {
    assert.deepEqual((await importTexts([buildFile(headings, cells)])).skipped, [{ row: 2, reason }]);
  });
}

test('a row of units below the header gives the units', async () => {
  assert.equal((await importSession('Date,Distance,Time\n,miles,min\n2024-02-03,2,14')).distanceM, 3219);
});

test('a time with a point and nothing to check it against gives a question', async () => {
  const { question } = await importTexts([buildFile('Distance,Time', '2000,7.20')]);
  assert.deepEqual(listFields(question.options, 'label'), ['7:20', '7:12']);
});

test('the answer "clock" reads the digits after the point as seconds', async () => {
  const answers = { timeNotation: 'clock' };
  const { records } = await importTexts([buildFile('Distance,Time', '2000,7.25', '5000,20.3')], { answers });
  assert.deepEqual(listFields(records, 'durationSec'), [445, 1230]);
});

test('one fraction above .59 makes the whole column decimal minutes', async () => {
  const { records } = await importTexts([buildFile('Distance,Time', '2000,7.25', '5000,20.75')]);
  assert.deepEqual(listFields(records, 'durationSec'), [435, 1245]);
});

test('beside a duration, "Time" is the time of day', async () => {
  const { localTime, durationSec } = await importSession(
    buildFile('Time,Duration,Distance', '18:30,20:10,5000'),
  );
  assert.deepEqual([localTime, durationSec], ['18:30', 1210]);
});

test('a "Time" column that contradicts distance and split is the time of day', async () => {
  const rows = ['06:30,5000,2:00', '18:30,5000,2:01', '07:00,10000,2:05'];
  const { records } = await importTexts([buildFile('Time,Distance,Split', ...rows)]);
  assert.deepEqual(listFields(records, 'durationSec'), [1200, 1210, 2500]);
});

test('a split that contradicts time and distance gives a warning', async () => {
  const { records, warnings } = await importTexts([buildFile('Distance,Time,Split', '2000,8:00,1:50')]);
  assert.equal(records[0].avgSplitSec, 120);
  assert.match(warnings[0].reason, /split is 1:50\.0, but time and distance give 2:00\.0/);
});

test('a running total never fills a blank distance', async () => {
  assert.equal((await importSession(buildFile('Meters,Total meters,Time', ',9000,45:00'))).distanceM, null);
});

test('beside "Total time", a "Time" column that gives impossible splits is the time of day', async () => {
  const rows = ['06:30,20:00,5000', '18:30,20:10,5000', '07:00,41:40,10000'];
  const { records } = await importTexts([buildFile('Time,Total time,Distance', ...rows)]);
  assert.deepEqual(listFields(records, 'durationSec'), [1200, 1210, 2500]);
});
