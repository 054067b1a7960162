import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeBests } from '@bowball/domain';
import { buildSession, repeatInterval } from '../../support/records.js';

function getBestTimes(sessions) {
  const entries = Object.entries(computeBests(sessions).bestByKey);
  return Object.fromEntries(entries.map(([pieceKey, piece]) => [pieceKey, piece.durationSec]));
}

function getPbFlags(sessions) {
  const { pbKeysBySessionId } = computeBests(sessions);
  return sessions.map((session) => session.id in pbKeysBySessionId);
}

test('a piece faster by tenths is a PB, and a tie is not', () => {
  const sessions = [
    buildSession({ localDate: '2026-05-01', durationSec: 419.4 }),
    buildSession({ localDate: '2026-05-02', durationSec: 419.1 }),
    buildSession({ localDate: '2026-05-03', durationSec: 419.1 }),
  ];
  assert.deepEqual(getPbFlags(sessions), [true, true, false]);
});

test('a faster piece added for an earlier date removes the later PB tag', () => {
  const sessions = [
    buildSession({ localDate: '2026-05-10', durationSec: 430 }),
    buildSession({ localDate: '2026-05-01', durationSec: 425 }),
  ];
  assert.deepEqual(getPbFlags(sessions), [false, true]);
});

test('editing the best 10k into a 5k recomputes both keys', () => {
  const faster = buildSession({ distanceM: 10_000, durationSec: 2280 });
  const slower = buildSession({ distanceM: 10_000, durationSec: 2340 });
  const edited = { ...faster, distanceM: 5000, durationSec: 1140 };
  assert.deepEqual(getBestTimes([edited, slower]), { 'dist:10000': 2340, 'dist:5000': 1140 });
});

for (const restSec of [120, 0]) {
  test(`4 × 500 m with ${restSec} s rest sets a 500 m best only`, () => {
    const intervals = repeatInterval(4, { workM: 500, workSec: 100, restSec });
    const session = buildSession({ durationSec: 400, structure: 'intervals', intervals });
    assert.deepEqual(getBestTimes([session]), { 'dist:500': 100 });
  });
}

test('an interval without its own time or split sets nothing', () => {
  const session = buildSession({ structure: 'intervals', intervals: repeatInterval(4, { workM: 500 }) });
  assert.deepEqual(getBestTimes([session]), {});
});

test('the splits of a 2k set no 500 m best', () => {
  const intervals = repeatInterval(4, { workM: 500, workSec: 110 });
  assert.deepEqual(getBestTimes([buildSession({ structure: 'splits', intervals })]), { 'dist:2000': 440 });
});

test('a BikeErg result sets no best', () => {
  const session = buildSession({ type: 'other', machine: 'bike', distanceM: 5000, durationSec: 590.6 });
  assert.deepEqual(getBestTimes([session]), {});
});

test('a water session sets no best', () => {
  assert.deepEqual(getBestTimes([buildSession({ type: 'water' })]), {});
});

test('the best timed piece is the longest distance', () => {
  const sessions = [7400, 7522, 7500].map((distanceM) => buildSession({ durationSec: 1800, distanceM }));
  assert.equal(computeBests(sessions).bestByKey['time:1800'].distanceM, 7522);
});
