import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeBests } from '@bowball/domain';
import { buildConcept2Csv, importSession, importTexts, listFields } from '../../support/transfer/index.js';

const FILES_BY_HEADER = {
  2015: 'Meters,Total Time,Pace,Date,Age,Class,Type,Comments,\n5000,20:31.5,2:03.1,2015-03-14,30,H,standard,Even,',
  'early 2016':
    'Date,Time (Formatted),Time (Seconds),Distance,Stroke Rate,Pace,Type,Comments\n' +
    '2015-03-14 09:00:00,20:31.5,1231.5,5000,22,2:03.1,Indoor Rower,Even',
  'late 2016':
    'Date,Description,Work Time (Formatted),Work Time (Seconds),Rest Time (Formatted),Rest Time (Seconds),Work Distance,Rest Distance,Stroke Rate,Pace,Type,Comments\n' +
    '2015-03-14 09:00:00,"5,000m row",20:31.5,1231.5,0:00.0,0,5000,0,22,2:03.1,Indoor Rower,Even',
  2019:
    '"ID","Date","Work Time (Formatted)","Work Time (Seconds)","Work Distance","Stroke Rate/Cadence","Stroke Count","Pace","Cal/Hour","Type","Comments"\n' +
    '"9","2015-03-14 09:00:00","""20:31.5""","","5000","22","451","2:03.1","944","Indoor Rower","Even"',
  2023: buildConcept2Csv([{ date: '2015-03-14 09:00:00', seconds: 1231.5, metres: 5000, comments: 'Even' }]),
};

function importRow(row) {
  return importSession(buildConcept2Csv([row]));
}

function listBestKeys(session) {
  return Object.keys(computeBests([session]).bestByKey);
}

for (const [header, text] of Object.entries(FILES_BY_HEADER)) {
  test(`reads the ${header} header`, async () => {
    const { type, localDate, durationSec, distanceM, structure, notes } = await importSession(text);
    assert.deepEqual(
      [type, localDate, durationSec, distanceM, structure, notes],
      ['erg', '2015-03-14', 1231.5, 5000, 'splits', 'Even'],
    );
  });
}

test('the start is the end less work and rest, and can be on the previous day', async () => {
  const { localDate, localTime } = await importRow({
    date: '2023-05-01 00:10:00',
    seconds: 600,
    restSec: 300,
  });
  assert.deepEqual([localDate, localTime], ['2023-04-30', '23:55']);
});

test('midnight is an unknown time, and keeps its date', async () => {
  const { localDate, localTime } = await importRow({ date: '2023-05-01 00:00:00' });
  assert.deepEqual([localDate, localTime], ['2023-05-01', null]);
});

for (const row of [
  { description: '4x500m/1:00r row', restSec: 240 },
  { description: '4x500m/r row' },
  { description: '4x30c/1:00r row' },
  { description: 'v2000m/2:00r...5 row' },
  { description: '2000m row', restSec: 60 },
  { description: '7:20 row', restM: 12 },
]) {
  test(`the total of ${JSON.stringify(row)} sets no best`, async () => {
    assert.deepEqual(listBestKeys(await importRow(row)), []);
  });
}

for (const description of ['1x2000m/1:00r row', 'v2000m/1:00r...1 row']) {
  test(`the single repetition ${description} is a whole piece`, async () => {
    assert.deepEqual(listBestKeys(await importRow({ description, restSec: 60 })), ['dist:2000']);
  });
}

test('fixed intervals keep their programmed distance and rest, and get no time', async () => {
  const { intervals } = await importRow({ description: '4x500m/0:30r row', restSec: 120 });
  const expected = {
    workSec: null,
    workM: 500,
    restSec: 30,
    splitSec: null,
    rateSpm: null,
    heartRateBpm: null,
  };
  assert.deepEqual(intervals, Array(4).fill(expected));
});

for (const [name, machine] of [
  ['BikeErg', 'bike'],
  ['SkiErg', 'ski'],
  ['Paddle', null],
]) {
  test(`a ${name} row is type "other" with no split or rate`, async () => {
    const session = await importRow({ type: name, metres: 5000, seconds: 590.6 });
    assert.deepEqual(
      [session.type, session.machine, session.avgSplitSec, session.avgRateSpm],
      ['other', machine, null, null],
    );
  });
}

test('slides and the Dynamic are ergs, and an outing is on water', async () => {
  const { records } = await importTexts([
    buildConcept2Csv(['Slides', 'Dynamic', 'On-Water'].map((type) => ({ type }))),
  ]);
  assert.deepEqual(listFields(records, 'type'), ['erg', 'erg', 'water']);
});

test('a heart rate of 0 and an out-of-range rate are left out', async () => {
  const { heartRateBpm, avgRateSpm } = await importRow({ heartRate: 0, rate: 9 });
  assert.deepEqual([heartRateBpm, avgRateSpm], [null, null]);
});

test('a row with time but no metres is kept', async () => {
  const { durationSec, distanceM } = await importRow({ seconds: 60, metres: 0 });
  assert.deepEqual([durationSec, distanceM], [60, null]);
});

test('a comment can span lines', async () => {
  assert.equal((await importRow({ comments: 'First, "fast"\nthen slow' })).notes, 'First, "fast"\nthen slow');
});

test('each row outside the limits is skipped with its number and reason', async () => {
  const rows = [
    { comments: 'Two\nlines' },
    { seconds: 0, metres: 0 },
    { seconds: 300, metres: 1 },
    { seconds: 30_000, metres: 100_001 },
    { seconds: 86_401, metres: 0 },
    { date: '2031-01-01 10:00:00' },
  ];
  assert.deepEqual((await importTexts([buildConcept2Csv(rows)])).skipped, [
    { row: 3, reason: 'No time' },
    { row: 4, reason: 'Split must be between 1:00 and 5:00' },
    { row: 5, reason: 'Distance must be between 1 and 100,000 m' },
    { row: 6, reason: 'The time is over 24 hours' },
    { row: 7, reason: 'The date is in the future' },
  ]);
});

test('an unquoted comma stays in a comment that precedes a trailing comma', async () => {
  assert.equal((await importSession(`${FILES_BY_HEADER[2015]} then fast,`)).notes, 'Even, then fast');
});
