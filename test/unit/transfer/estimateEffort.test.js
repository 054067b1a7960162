import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getEffortBand } from '@bowball/domain';
import { buildSession } from '../../support/records.js';
import { buildConcept2Csv, importSession, importTexts } from '../../support/transfer/index.js';

const TEST_2K = { seconds: 420, metres: 2000 };
const STEADY_10K = { seconds: 2600, metres: 10_000 };

/** The effort band of the last of `rows`. */
async function estimateBand(rows, existingRecords) {
  const { records } = await importTexts([buildConcept2Csv(rows)], { existingRecords });
  return getEffortBand(records.at(-1).rpe);
}

for (const [name, row, expected] of [
  ['a 10k at 2:10', STEADY_10K, 'easy'],
  ['a 5k at 1:58', { seconds: 1180, metres: 5000 }, 'moderate'],
  ['a 5k at 1:52', { seconds: 1120, metres: 5000 }, 'hard'],
  ['8 × 500 m at 1:45', { seconds: 840, metres: 4000, description: '8x500m/3:30r row' }, 'hard'],
]) {
  test(`for a rower with a 7:00 2k, ${name} is ${expected}`, async () => {
    assert.equal(await estimateBand([TEST_2K, row]), expected);
  });
}

test('a session already in the log can be the best of the period', async () => {
  const loggedTest = buildSession({ localDate: '2023-03-15', durationSec: 420 });
  assert.equal(await estimateBand([STEADY_10K], [loggedTest]), 'easy');
});

for (const [name, row] of [
  ['a faster 2k from years before', { seconds: 370, date: '2019-04-30 10:00:00' }],
  ['a sprint', { seconds: 82, metres: 500 }],
  ['a BikeErg result', { seconds: 450, metres: 5000, type: 'BikeErg' }],
]) {
  test(`${name} does not lower the effort of a 2k test`, async () => {
    assert.equal(await estimateBand([row, STEADY_10K, TEST_2K]), 'hard');
  });
}

test('a session with nothing to compare is estimated at 5', async () => {
  const { rpe, isRpeEstimated } = await importSession(buildConcept2Csv([STEADY_10K]));
  assert.deepEqual([rpe, isRpeEstimated], [5, true]);
});
