import assert from 'node:assert/strict';
import { test } from 'node:test';
import path from 'node:path';
import { execaNode } from 'execa';
import { listFields } from '../../support/transfer/index.js';

const SCRIPT_PATH = path.join(import.meta.dirname, '../../../scripts/logbook.js');
const FIXTURE_DIRECTORY = path.join(import.meta.dirname, '../../fixtures/logbooks');

function runLogbook(args, env) {
  return execaNode(SCRIPT_PATH, args, { cwd: FIXTURE_DIRECTORY, env, reject: false });
}

test('prints the sessions, skipped rows, duplicates and bests of its files', async () => {
  const { sessions, skipped, duplicates, bests } = JSON.parse(
    (await runLogbook(['season.csv', 'season.csv'])).stdout,
  );
  assert.deepEqual(listFields(sessions, 'distanceM'), [2000, 1000, 5000, 7410, 10_000]);
  assert.deepEqual(skipped, Array(2).fill({ row: 5, reason: 'No time' }));
  assert.equal(duplicates, 5);
  assert.deepEqual(bests, { 'dist:2000': 424.6, 'dist:10000': 2650.3, 'time:1800': 7410 });
});

test('the output, ids included, is the same in every time zone', async () => {
  const args = ['--day-first', 'season.csv', 'ambiguous-dates.csv'];
  const [sydney, losAngeles] = await Promise.all(
    ['Australia/Sydney', 'America/Los_Angeles'].map((TZ) => runLogbook(args, { TZ })),
  );
  assert.deepEqual(JSON.parse(sydney.stdout), JSON.parse(losAngeles.stdout));
});

test('an ambiguous file exits 1 with the cause and the flags that resolve it', async () => {
  const { exitCode, stderr } = await runLogbook(['ambiguous-dates.csv']);
  assert.equal(exitCode, 1);
  assert.match(stderr, /ambiguous-dates\.csv: Day and month .*03\/04\/2024.* --day-first or --month-first/);
});
