import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { describeDifference } from '../../../src/features/sessions/utils/comparison.js';
import {
  createRepeatDraft,
  findLongestPieceKey,
  findPreviousAttempt,
  formatWorkout,
} from '../../../src/features/sessions/utils/workout.js';
import { buildSession, repeatInterval } from '../../support/records.js';

function buildIntervalSession(intervals, fields) {
  return buildSession({ structure: 'intervals', intervals, ...fields });
}

describe('formatWorkout', () => {
  const sessionsByExpectedName = {
    '2000 m': buildSession({ durationSec: 420 }),
    '3000 m': buildSession({ durationSec: 720, distanceM: 3000 }),
    '30 min': buildSession({ durationSec: 1800, distanceM: 7500 }),
    '45 min': buildSession({ type: 'gym', durationSec: 2700, distanceM: null }),
    '4 × 500 m': buildIntervalSession(repeatInterval(4, { workM: 500, workSec: 110 })),
    '3 × 20 min': buildIntervalSession(repeatInterval(3, { workM: 4800, workSec: 1200 }), {
      distanceM: 14_400,
      durationSec: 3600,
    }),
    '2 intervals': buildIntervalSession([{ workM: 500 }, { workM: 1500 }]),
  };
  for (const [expected, session] of Object.entries(sessionsByExpectedName)) {
    test(`names "${expected}"`, () => {
      assert.equal(formatWorkout(session, 'm'), expected);
    });
  }

  test('counts repetitions from the totals when rows are missing', () => {
    const session = buildIntervalSession(repeatInterval(8, { workSec: 90 }), {
      durationSec: 1350,
      distanceM: 5364,
    });
    assert.equal(formatWorkout(session, 'm'), '15 × 1:30');
  });
});

test('findLongestPieceKey returns the top of a pyramid', () => {
  const session = buildIntervalSession([500, 1000, 500].map((workM) => ({ workM })));
  assert.equal(findLongestPieceKey(session), 'dist:1000');
});

describe('findPreviousAttempt', () => {
  const session = buildSession({ localDate: '2026-05-10' });

  test('returns the latest earlier session of the same piece', () => {
    const [later, expected, oldest] = ['2026-05-20', '2026-05-03', '2026-04-01'].map((localDate) =>
      buildSession({ localDate }),
    );
    assert.equal(findPreviousAttempt(session, [later, session, expected, oldest]), expected);
  });

  test('ignores intervals that add up to the same distance', () => {
    const intervals = buildIntervalSession(repeatInterval(4, { workM: 500 }), { localDate: '2026-05-03' });
    assert.equal(findPreviousAttempt(session, [session, intervals]), undefined);
  });

  test('ignores the same distance on the water', () => {
    const outing = buildSession({ type: 'water', localDate: '2026-05-03' });
    assert.equal(findPreviousAttempt(session, [session, outing]), undefined);
  });
});

describe('describeDifference', () => {
  test('compares a fixed distance by time', () => {
    assert.equal(
      describeDifference(buildSession({ durationSec: 419.1 }), buildSession({ durationSec: 419.4 })),
      '0.3 s faster',
    );
  });

  test('compares a fixed time by distance', () => {
    const [session, previous] = [7455, 7500].map((distanceM) =>
      buildSession({ durationSec: 1800, distanceM }),
    );
    assert.equal(describeDifference(session, previous), '45 m shorter');
  });
});

describe('createRepeatDraft', () => {
  test('keeps the distance of a 2k and drops its time', () => {
    const { distanceM, durationSec } = createRepeatDraft(buildSession());
    assert.deepEqual([distanceM, durationSec], [2000, undefined]);
  });

  test('keeps the length and rest of each interval and drops its result', () => {
    const session = buildIntervalSession(
      repeatInterval(4, { workM: 500, workSec: 110, restSec: 90, rateSpm: 30 }),
    );
    assert.deepEqual(
      createRepeatDraft(session).intervals,
      repeatInterval(4, { workM: 500, workSec: undefined, restSec: 90 }),
    );
  });
});
