import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importSession, importTexts, listFields } from '../../support/transfer/index.js';

function buildFile(dates, heading = 'Date') {
  return [`${heading},Distance,Time`, ...dates.map((date) => `"${date}",2000,7:20.0`)].join('\n');
}

for (const date of [
  '2024/2/3',
  '20240203',
  '3 Feb 2024',
  '03-Feb-24',
  '3rd of February, 2024',
  'Feb. 3, 2024',
  'Saturday, February 3, 2024',
  'Sat 3 Feb 24',
  '03FEB2024',
  '45325',
]) {
  test(`reads the date "${date}"`, async () => {
    assert.equal((await importSession(buildFile([date]))).localDate, '2024-02-03');
  });
}

for (const dateTime of [
  '2024-02-13T18:30:59+01:00',
  '2024-02-13T18:30:00.000Z',
  '13/02/2024 18:30',
  '2/13/24 6:30 PM',
  'Feb 13, 2024, 6:30:00 p.m.',
  '13 Feb 2024 at 18:30',
  '13.2.2024 18.30',
  '45335.7708333333',
]) {
  test(`reads the local date and time "${dateTime}"`, async () => {
    const { localDate, localTime } = await importSession(buildFile([dateTime]));
    assert.deepEqual([localDate, localTime], ['2024-02-13', '18:30']);
  });
}

for (const date of ['3 Feb', '30/02/2024', '2023-02-29', '0000-00-00 00:00:00', '1899-12-30', 'Total']) {
  test(`skips a row dated "${date}" and quotes the date`, async () => {
    const { skipped } = await importTexts([buildFile([date])]);
    assert.deepEqual(skipped, [
      { row: 2, reason: `“${date.toLowerCase()}” isn't a date with a day, month and year` },
    ]);
  });
}

test('one unambiguous date settles the order of the whole file', async () => {
  const { records } = await importTexts([buildFile(['02/03/2024', '02/13/2024'])]);
  assert.deepEqual(listFields(records, 'localDate'), ['2024-02-03', '2024-02-13']);
});

test('the heading can state the order', async () => {
  assert.equal((await importSession(buildFile(['02/03/24'], 'Date (mm/dd/yy)'))).localDate, '2024-02-03');
});

test('dotted dates in a file with semicolons have the day first', async () => {
  assert.equal((await importSession('Date;Distance;Time\n02.03.2024;2000;7:20,0')).localDate, '2024-03-02');
});

test('an equal day and month need no question', async () => {
  assert.equal((await importSession(buildFile(['03/03/2024']))).localDate, '2024-03-03');
});

test('an ambiguous file gives a question and no sessions', async () => {
  const { question, records } = await importTexts([buildFile(['02/03/2024', '04/03/2024'])]);
  assert.deepEqual(listFields(question.options, 'label'), ['2 March 2024', '3 February 2024']);
  assert.deepEqual(records, []);
});

test('a file with both orders gives a question about its ambiguous date', async () => {
  const { question } = await importTexts([buildFile(['13/02/2024', '02/14/2024', '02/03/2024'])]);
  assert.match(question.text, /02\/03\/2024/);
});

test('the answer applies to every row', async () => {
  const answers = { dateOrder: 'monthFirst' };
  const { records } = await importTexts([buildFile(['02/03/2024', '04/03/2024'])], { answers });
  assert.deepEqual(listFields(records, 'localDate'), ['2024-02-03', '2024-04-03']);
});

test('two-digit dates that vary only at the end give a question about the year', async () => {
  const { question } = await importTexts([buildFile(['24-01-13', '24-01-14'])]);
  assert.deepEqual(listFields(question.options, 'label'), ['24 January 2013', '13 January 2024']);
});
