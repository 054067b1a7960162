import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { formatDuration, formatShortDuration, parseDuration } from '@bowball/domain';
import * as fc from 'fast-check';

describe('parseDuration', () => {
  const validCases = [
    ['7:20', 440],
    ['7:20.0', 440],
    ['07:20,0', 440],
    ['7.20.0', 440],
    ['7,20,0', 440],
    ['7.20', 440],
    [' 7:20 ', 440],
    ['7’20”', 440],
    ['7:20.46', 440.4],
    ['1:02:03.4', 3723.4],
    ['1.02.03.4', 3723.4],
    ['1.02.03', 3723],
    [':45.0', 45],
    ['.45', 45],
    ['45.3', 45.3],
    ['90:00', 5400],
    ['45 min', 2700],
    ['1h 30', 5400],
    ['1.5 hours', 5400],
    ['90s', 90],
    ['', null],
  ];
  for (const [text, expected] of validCases) {
    test(`parses "${text}" as ${expected}`, () => {
      assert.deepEqual(parseDuration(text), { value: expected });
    });
  }

  const invalidCases = [
    ['7:75', /Seconds must be under 60/],
    ['1:75:00', /Minutes must be under 60/],
    ['7:2', /Type a time/],
    ['7 20', /Type a time/],
    ['7.205', /Type a time/],
    ['-7:20', /Type a time/],
    ['fast', /Type a time/],
    ['30', /Minutes or seconds\?/],
  ];
  for (const [text, expectedMessage] of invalidCases) {
    test(`rejects "${text}"`, () => {
      assert.match(parseDuration(text).error, expectedMessage);
    });
  }

  test('parses a bare integer in the given unit', () => {
    assert.deepEqual(parseDuration('45', { bareUnit: 'minutes' }), { value: 2700 });
  });

  test('does not parse "720" as 12 hours', () => {
    assert.match(parseDuration('720', { bareUnit: 'minutes' }).error, /Type a time/);
  });

  test('rejects a decimal that could be minutes or seconds', () => {
    assert.match(parseDuration('22.5', { bareUnit: 'minutes' }).error, /Minutes or seconds\?/);
  });
});

describe('formatDuration', () => {
  test('carries a rounded-up tenth into the minutes', () => {
    assert.equal(formatDuration(119.96), '2:00.0');
  });

  for (const format of [formatDuration, formatShortDuration]) {
    test(`${format.name} round-trips through parseDuration`, () => {
      const property = fc.property(fc.integer({ min: 1, max: 864_000 }), (tenths) => {
        assert.equal(parseDuration(format(tenths / 10)).value, tenths / 10);
      });
      fc.assert(property, { seed: 1 });
    });
  }
});
