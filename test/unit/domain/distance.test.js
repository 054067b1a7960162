import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { formatDistance, parseDistance, roundTotalMetres } from '@bowball/domain';
import * as fc from 'fast-check';

describe('parseDistance', () => {
  for (const text of ['2000', '2,000', '2 000', '2\u202f000', '2.000', '2000m', '2000.0', '2k', '2,0 KM']) {
    test(`parses "${text}" as 2000 m`, () => {
      assert.deepEqual(parseDistance(text), { value: 2000 });
    });
  }

  test('applies bareUnit to a number without a unit', () => {
    assert.deepEqual(parseDistance('21,097', { bareUnit: 'km' }), { value: 21_097 });
  });

  test('prefers a typed unit to bareUnit', () => {
    assert.deepEqual(parseDistance('500m', { bareUnit: 'km' }), { value: 500 });
  });

  test('rejects a small decimal that is probably kilometres', () => {
    assert.match(parseDistance('2.5').error, /For 2\.5 km, type 2500/);
  });

  for (const text of ['far', '-500', '2 miles', '20 00', '1..5k']) {
    test(`rejects "${text}"`, () => {
      assert.match(parseDistance(text).error, /Type a distance/);
    });
  }
});

describe('formatDistance', () => {
  const cases = [
    [2000, 'm', '2000 m'],
    [14_400, 'm', '14,400 m'],
    [21_097, 'km', '21.097 km'],
    [12_345_678, 'km', '12,345.678 km'],
    [500, 'km', '500 m'],
  ];
  for (const [metres, unit, expected] of cases) {
    test(`formats ${metres} in ${unit} as "${expected}"`, () => {
      assert.equal(formatDistance(metres, unit), expected);
    });
  }

  test('round-trips through parseDistance', () => {
    const distances = fc.integer({ min: 1, max: 100_000 });
    const property = fc.property(distances, fc.constantFrom('m', 'km'), (metres, unit) => {
      assert.equal(parseDistance(formatDistance(metres, unit)).value, metres);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('roundTotalMetres', () => {
  test('keeps one decimal of a total in kilometres', () => {
    assert.equal(roundTotalMetres(62_835, 'km'), 62_800);
  });

  test('keeps a total in metres exact', () => {
    assert.equal(roundTotalMetres(62_835, 'm'), 62_835);
  });
});
