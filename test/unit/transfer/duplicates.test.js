import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSession } from '../../support/records.js';
import { buildConcept2Csv, importTexts, listFields } from '../../support/transfer/index.js';

const CONCEPT2_2K = buildConcept2Csv([{ date: '2023-04-30 13:07:00', seconds: 440.4 }]);

function buildOwnFile(...rows) {
  return ['Date,Distance,Time', ...rows].join('\n');
}

async function countOutcomes(texts, existingRecords) {
  const { records, duplicateCount } = await importTexts(texts, { existingRecords });
  return { added: records.length, duplicates: duplicateCount };
}

test('the same file twice adds each row once', async () => {
  assert.deepEqual(await countOutcomes([CONCEPT2_2K, CONCEPT2_2K]), { added: 1, duplicates: 1 });
});

test('equal rows with different Concept2 ids are different sessions', async () => {
  const texts = [buildConcept2Csv([{ id: 1 }]), buildConcept2Csv([{ id: 2 }])];
  assert.deepEqual(await countOutcomes(texts), { added: 2, duplicates: 0 });
});

test('a Concept2 id repeated within a file is a duplicate', async () => {
  assert.deepEqual(await countOutcomes([buildConcept2Csv([{ id: 1 }, { id: 1 }])]), {
    added: 1,
    duplicates: 1,
  });
});

test('without ids, the log gets as many equal rows as the file that has most', async () => {
  const texts = [2, 3, 1].map((count) => buildOwnFile(...Array(count).fill('2023-04-30,500,1:40')));
  assert.deepEqual(await countOutcomes(texts), { added: 3, duplicates: 3 });
});

test("the row numbers of a rower's own files are not identities", async () => {
  const texts = ['2023-04-29', '2023-04-30'].map((date) => `ID,Date,Distance,Time\n1,${date},2000,7:20`);
  assert.deepEqual(await countOutcomes(texts), { added: 2, duplicates: 0 });
});

test('a row without an id or a time of day matches the same row of a newer export', async () => {
  const texts = [buildOwnFile('2023-04-30,2000,7:20.4'), CONCEPT2_2K];
  assert.deepEqual(await countOutcomes(texts), { added: 1, duplicates: 1 });
});

test('equal results at different times of day in two files are different sessions', async () => {
  const texts = [buildOwnFile('2023-04-30 07:00,2000,7:20.4'), CONCEPT2_2K];
  assert.deepEqual(await countOutcomes(texts), { added: 2, duplicates: 0 });
});

for (const [name, fields, duplicates] of [
  ['scanned', { durationSec: 440.4, source: 'scan' }, 1],
  ['typed without tenths', { durationSec: 440 }, 1],
  ['typed without a distance', { durationSec: 440.4, distanceM: null }, 1],
  ['half a second slower', { durationSec: 440.9 }, 0],
  ['on another day', { durationSec: 440.4, localDate: '2023-04-29' }, 0],
  ['on water', { durationSec: 440.4, type: 'water' }, 0],
]) {
  test(`a logged session ${name} ${duplicates ? 'matches' : 'does not match'} the row`, async () => {
    const session = buildSession({ localDate: '2023-04-30', ...fields });
    assert.deepEqual(await countOutcomes([CONCEPT2_2K], [session]), { added: 1 - duplicates, duplicates });
  });
}

test('a session logged after midnight matches a row that started before midnight', async () => {
  const text = buildConcept2Csv([{ date: '2023-05-01 00:03:00', seconds: 440 }]);
  const session = buildSession({ localDate: '2023-05-01' });
  assert.deepEqual(await countOutcomes([text], [session]), { added: 0, duplicates: 1 });
});

test('one logged session matches only its closest row', async () => {
  const text = buildConcept2Csv([{ seconds: 440.4 }, { seconds: 440 }]);
  const { records } = await importTexts([text], {
    existingRecords: [buildSession({ localDate: '2023-04-30' })],
  });
  assert.deepEqual(listFields(records, 'durationSec'), [440.4]);
});

test('a copied row with other figures under the same id is a session of its own', async () => {
  const text = buildConcept2Csv([{ id: 1 }, { id: 1, seconds: 450 }]);
  assert.deepEqual(await countOutcomes([text]), { added: 2, duplicates: 0 });
});
