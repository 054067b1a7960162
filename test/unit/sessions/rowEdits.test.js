import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyRowEdits } from '../../../src/features/sessions/utils/rowEdits.js';

const [FIRST, SECOND, THIRD] = ['355', '358', '349'].map((workM) => ({
  workSec: '1:30.0',
  workM,
  rateSpm: '26',
}));
const EDITED_SECOND = { ...SECOND, rateSpm: '28' };

test('an edit stays on its row when a later page is added', () => {
  const rows = applyRowEdits({
    previousRows: [FIRST, SECOND],
    editedRows: [FIRST, EDITED_SECOND],
    nextRows: [FIRST, SECOND, THIRD],
  });
  assert.deepEqual(rows, [FIRST, EDITED_SECOND, THIRD]);
});

test('an edit moves with its row when an earlier page is added', () => {
  const rows = applyRowEdits({
    previousRows: [SECOND, THIRD],
    editedRows: [EDITED_SECOND, THIRD],
    nextRows: [FIRST, SECOND, THIRD],
  });
  assert.deepEqual(rows, [FIRST, EDITED_SECOND, THIRD]);
});

test('a row added by hand is not repeated when its page is scanned', () => {
  const rows = applyRowEdits({
    previousRows: [FIRST],
    editedRows: [FIRST, SECOND],
    nextRows: [FIRST, SECOND, THIRD],
  });
  assert.deepEqual(rows, [FIRST, SECOND, THIRD]);
});
