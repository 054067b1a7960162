import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chooseComputedField } from '../../../src/features/sessions/utils/workAutofill.js';

const TEXTS = { durationSec: '8:00', distanceM: '2000', splitSec: '2:00.0' };

test('computes the only blank field', () => {
  const texts = { ...TEXTS, durationSec: '' };
  assert.equal(chooseComputedField({ texts, editedField: 'splitSec' }), 'durationSec');
});

test('keeps recomputing the field that it filled in', () => {
  const edit = { texts: TEXTS, editedField: 'distanceM', previousComputedField: 'splitSec' };
  assert.equal(chooseComputedField(edit), 'splitSec');
});

test('overwrites nothing once the user has typed all three', () => {
  const edit = { texts: TEXTS, editedField: 'splitSec', previousComputedField: 'splitSec' };
  assert.equal(chooseComputedField(edit), null);
});
