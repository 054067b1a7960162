import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatShortDuration, parseOutline } from '@bowball/domain';
import * as fc from 'fast-check';
import { buildSession, repeatInterval } from '../../support/records.js';

function buildDistances(distancesM, restSec = 0) {
  return distancesM.map((workM) => ({ workSec: null, workM, restSec }));
}

function buildTimes(durationsSec, restSec = 0) {
  return durationsSec.map((workSec) => ({ workSec, workM: null, restSec }));
}

const NOTATIONS = [
  {
    expected: repeatInterval(8, { workSec: null, workM: 500, restSec: 210 }),
    texts: [
      '8x500m/3:30r',
      '8 × 500 m / 3:30 rest',
      '8X500 R3:30',
      '8*500m, rest 3:30',
      '8x500m (3\'30" rest)',
      '8 x 500m / 3min30 rest',
      '8x500m w/ 3.5 min rest',
      '8x500/3:30',
      '8x500m-3:30 paddle',
      '500m x 8 / 210s rest',
      '500x8 3.30r',
      '8x500m @ 1:45 / 3:30r',
      '8x500m @2k-3, 3:30 rest',
      '8x500m 2k pace, 3:30 rest',
      '8x(500m/3:30r)',
    ],
  },
  {
    expected: buildTimes([1200, 1200, 1200], 120),
    texts: [
      "3 x 20' / 2'r",
      '3 x 20’ / 2’r',
      '3x20:00/2:00r',
      '3x20min with 2 minutes rest',
      '3x20m/2m rest',
      '3x20/2r',
      "3x20' r2",
      "3x20' UT2 r18-20, 2' off",
      "3x20' on 2' off",
    ],
  },
  { expected: buildTimes([45, 45], 90), texts: ['2x45"/90"r', '2x:45/1:30r', '2 x 45s r90', "2x45''/90r"] },
  { expected: buildDistances([6000]), texts: ['6k', '6 km', '6000', '6,000m', '6 000 m', ' 6K test '] },
  { expected: buildDistances([21_097]), texts: ['HM', 'Half marathon', '21,097m'] },
  { expected: buildTimes([3600]), texts: ["60'", '60 min steady state', '1 hour', '1hr', '1:00:00'] },
  {
    expected: buildDistances([250, 500, 750, 500, 250], 120),
    texts: ['250-500-750-500-250/2:00r', "250/500/750/500/250m 2'r", '250,500,750,500,250 rest 2 min'],
  },
  { expected: buildDistances([3000, 2500, 2000], 300), texts: ["3k, 2.5k, 2k / 5'r", '3k–2,5k–2k R5'] },
  { expected: buildTimes([60, 120, 60], 60), texts: ["1'-2'-1'/1'r", '1-2-1 min, 1 min rest'] },
  { expected: [...buildDistances([2000], 180), ...buildTimes([600], 180)], texts: ["2k + 10' / 3'r"] },
  {
    expected: [60, 300, 60, 300].flatMap((restSec) => buildDistances([500], restSec)),
    texts: ["2x(2x500m/1'r)/5'r", '2 x (2 x 500m, 1 min rest), 5 min rest'],
  },
];

for (const { texts, expected } of NOTATIONS) {
  for (const text of texts) {
    test(`parses the outline ${text}`, () => {
      assert.deepEqual(parseOutline(text, 'erg')?.intervals, expected);
    });
  }
}

for (const text of ['30r20', '30R20', "30' r20", "30'@20", '30 min @ 20spm', '30:00 at rate 20']) {
  test(`${text} is 30 minutes at rate 20`, () => {
    assert.deepEqual(parseOutline(text, 'erg'), { intervals: buildTimes([1800]), rateSpm: 20 });
  });
}

for (const text of [
  '2x6k r18 / 90s rest',
  '2x6k r18/90r',
  '2x6k r18, 90 rest',
  '2x6k/1:30r r18',
  '2x6k 1:30r 18spm',
]) {
  test(`${text} has both a rate and a rest`, () => {
    assert.deepEqual(parseOutline(text, 'erg'), { intervals: buildDistances([6000, 6000], 90), rateSpm: 18 });
  });
}

test('a unit after r makes the number a rest', () => {
  assert.deepEqual(parseOutline('2x500m r30s', 'erg'), {
    intervals: buildDistances([500, 500], 30),
    rateSpm: null,
  });
});

test('a range of rates fills no rate', () => {
  assert.equal(parseOutline("60' r18-22", 'erg').rateSpm, null);
});

for (const text of ["3x10' @22,24,26", "3x10' r22, 24, 26", "3x10' @ 22,24,26 spm"]) {
  test(`${text} lists rates, not pieces`, () => {
    assert.deepEqual(parseOutline(text, 'erg'), { intervals: buildTimes([600, 600, 600]), rateSpm: null });
  });
}

test('a rest after a rate and a comma is not a second rate', () => {
  const expected = { intervals: buildTimes([600, 600], 30), rateSpm: 20 };
  assert.deepEqual(parseOutline("2x10' r20, 30s rest", 'erg'), expected);
});

test('with a rest, 2x on the water is a count and not a boat class', () => {
  assert.deepEqual(parseOutline("2x 4k / 3'r", 'water').intervals, buildDistances([4000, 4000], 180));
});

const OTHER_TEXTS = [
  '',
  'Steady state',
  '3x10 squats',
  '10x20 strokes',
  '2k/7:00',
  '0x500m',
  '101x500m',
  '200k',
  '4x500m/3:75r',
  '8x500m/250m rest',
  '4x500/750',
  '2x',
  '8+',
  '4-',
  '4x-',
  '2x 16k',
  '10x30/30',
  '8x20/10',
  '2k pace intervals',
];

for (const text of OTHER_TEXTS) {
  test(`"${text}" is not an outline`, () => {
    assert.equal(parseOutline(text, 'water'), null);
  });
}

test('sets and reps in the gym are not minutes', () => {
  assert.equal(parseOutline('5x5', 'gym'), null);
});

test('timed intervals in the gym are an outline', () => {
  assert.deepEqual(parseOutline('2x40s/20s', 'gym').intervals, buildTimes([40, 40], 20));
});

test('any count, distance and rest survive formatting and parsing', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 100 }),
    fc.integer({ min: 100, max: 100_000 }),
    fc.integer({ min: 1, max: 1800 }),
    fc.constantFrom('', ' '),
    (count, workM, restSec, space) => {
      const text = [count, 'x', workM, 'm', '/', formatShortDuration(restSec), 'r'].join(space);
      const expected = repeatInterval(count, { workSec: null, workM, restSec });
      assert.deepEqual(parseOutline(text, 'erg').intervals, expected);
    },
  );
  fc.assert(property, { seed: 1 });
});

test('any text gives null or intervals that a session accepts', () => {
  const token = fc.constantFrom(...'0 1 8 30 500 x / - , . : ( ) r m k s \' " @'.split(' '), ' ');
  const property = fc.property(fc.string({ unit: token, maxLength: 8 }), (text) => {
    const intervals = parseOutline(text, 'erg')?.intervals ?? [];
    assert.doesNotThrow(() => buildSession({ intervals }));
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});
