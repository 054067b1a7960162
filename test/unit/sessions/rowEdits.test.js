import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyRowEdits } from '../../../src/features/sessions/utils/rowEdits.js';

function buildRows(distances) {
  return distances.map((workM, draftIndex) => ({ workSec: '1:30.0', workM, rateSpm: '26', draftIndex }));
}

const NEXT_ROWS = buildRows(['355', '358', '349']);

function listRatesAfterRefill(previousRows, editedRows) {
  return applyRowEdits({ previousRows, editedRows, nextRows: NEXT_ROWS }).map((row) => row.rateSpm);
}

test('an edit stays on its row when a later page is added', () => {
  const [first, second] = buildRows(['355', '358']);
  assert.deepEqual(listRatesAfterRefill([first, second], [first, { ...second, rateSpm: '28' }]), [
    '26',
    '28',
    '26',
  ]);
});

test('an edit moves with its row when an earlier page is added', () => {
  const [second, third] = buildRows(['358', '349']);
  assert.deepEqual(listRatesAfterRefill([second, third], [{ ...second, rateSpm: '28' }, third]), [
    '26',
    '28',
    '26',
  ]);
});

test('an edit is kept after another row was removed', () => {
  const [first, second] = buildRows(['355', '358']);
  assert.deepEqual(listRatesAfterRefill([first, second], [{ ...second, rateSpm: '28' }]), ['26', '28', '26']);
});

test('a row added by hand is not repeated when its page is scanned', () => {
  const previousRows = buildRows(['355']);
  const editedRows = [...previousRows, { workSec: '1:30.0', workM: '358' }];
  assert.deepEqual(applyRowEdits({ previousRows, editedRows, nextRows: NEXT_ROWS }), NEXT_ROWS);
});
