import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@bowball/domain';
import { importSession, importTexts } from '../../support/transfer/index.js';

function buildFile(headings, cells) {
  return `Date,Distance,Time,${headings}\n2024-02-03,2000,8:00,${cells}`;
}

for (const [headings, cells, expected] of [
  ['Type', 'Ergo', 'erg'],
  ['Type', 'UT2', 'erg'],
  ['Machine', 'WaterRower', 'erg'],
  ['Workout', 'Erg at the gym', 'erg'],
  ['Workout', 'Race run-through', 'erg'],
  ['Session type', 'On water', 'water'],
  ['Type,Boat', 'Steady,2x', 'water'],
  ['Boat', 'Blue Heron', 'water'],
  ['Activity', 'Weights', 'gym'],
  ['Sport', 'Run', 'other'],
  ['Type', 'Indoor cycling', 'other'],
  ['Workout', 'Bike 2k', 'bike'],
  ['Machine', 'Ski Erg', 'ski'],
]) {
  test(`${cells} under ${headings} is ${expected}`, async () => {
    const { type, machine } = await importSession(buildFile(headings, cells));
    assert.equal(machine ?? type, expected);
  });
}

for (const [headings, cells, expected] of [
  ['Workout', '4 × 500m', 'intervals'],
  ['Workout', '500m x 4', 'intervals'],
  ['Workout', '1x1000, 2x500', 'intervals'],
  ['Workout', '250-500-500-500-250', 'intervals'],
  ['Workout', '2k test', 'splits'],
  ['Type', 'Intervals', 'intervals'],
  ['Rest', '3:00', 'intervals'],
  ['Reps', '4', 'intervals'],
  ['Intervals', 'No', 'splits'],
  ['Notes', '4x500 with 3 min off', 'intervals'],
  ['Notes', '3x10 squats afterwards', 'splits'],
]) {
  test(`${cells} under ${headings} gives the structure "${expected}"`, async () => {
    assert.equal((await importSession(buildFile(headings, cells))).structure, expected);
  });
}

test('reads rate, heart rate, drag factor and effort', async () => {
  const session = await importSession(
    buildFile('s/m,Max HR,Avg HR (bpm),Drag,RPE (1-10)', '24 spm,190,161,125,7/10'),
  );
  const { avgRateSpm, heartRateBpm, dragFactor, rpe, isRpeEstimated } = session;
  assert.deepEqual([avgRateSpm, heartRateBpm, dragFactor, rpe, isRpeEstimated], [24, 161, 125, 7, false]);
});

test('a gym time of 1:15 is hours and minutes', async () => {
  assert.equal((await importSession('Date,Type,Distance,Time\n2024-02-03,Gym,,1:15')).durationSec, 4500);
});

test('an unquoted comma in a final note stays in the note', async () => {
  assert.equal((await importSession(buildFile('Notes', 'cold, wet'))).notes, 'cold, wet');
});

test('a note past the limit is truncated, with a warning', async () => {
  const { records, warnings } = await importTexts([buildFile('Notes', 'a'.repeat(LIMITS.notesLength + 1))]);
  assert.equal(records[0].notes.length, LIMITS.notesLength);
  assert.deepEqual(warnings, [{ row: 2, reason: 'The note is cut to 5000 characters' }]);
});
