import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { asyncProperty, check, defaultReportMessage } from 'fast-check';
import { historyArbitrary } from '../../support/simulation/historyArbitrary.js';
import { runHistory } from '../../support/simulation/runHistory.js';

mock.timers.enable({ apis: ['setTimeout'] });

// This runs before `test` is called, because the runner's async hooks would double its duration.
const result = await check(
  asyncProperty(historyArbitrary, (history) => runHistory(history, mock.timers)),
  { seed: 2000, numRuns: 1000, unbiased: true, includeErrorInReport: true },
);

test('three phones converge without loss or leak in 1,000 histories of faults', () => {
  assert.equal(result.failed, false, defaultReportMessage(result));
});
