import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MS_PER_DAY } from '@bowball/domain';
import * as fc from 'fast-check';
import { getCurrentQuota } from '../../../functions/scan/quotaWeek.js';

const INITIAL_QUOTA = { used: 0, resetsAt: 0 };
const MS_PER_HOUR = 3_600_000;

function getResetTime(scanQuota, isoTime, timeZone) {
  return new Date(getCurrentQuota(scanQuota, Date.parse(isoTime), timeZone).resetsAt).toISOString();
}

test('a quota week ends at Monday 00:00 in the sent time zone', () => {
  const resetTime = getResetTime(INITIAL_QUOTA, '2026-06-10T12:00Z', 'Australia/Sydney');
  assert.equal(resetTime, '2026-06-14T14:00:00.000Z');
});

test('a first scan late on Sunday resets a minute later', () => {
  assert.equal(getResetTime(INITIAL_QUOTA, '2026-06-14T23:59Z', 'UTC'), '2026-06-15T00:00:00.000Z');
});

test('a quota week ends at local midnight after daylight saving ends', () => {
  const resetTime = getResetTime(INITIAL_QUOTA, '2026-10-21T12:00Z', 'Europe/London');
  assert.equal(resetTime, '2026-10-26T00:00:00.000Z');
});

test('an open quota week ignores the sent time zone', () => {
  const scanQuota = { used: 2, resetsAt: Date.parse('2026-06-15T00:00Z') };
  assert.equal(getCurrentQuota(scanQuota, Date.parse('2026-06-14T20:00Z'), 'Pacific/Auckland'), scanQuota);
});

test('a new quota week starts exactly at resetsAt with no scans used', () => {
  const resetsAt = Date.parse('2026-06-15T00:00Z');
  const expected = { used: 0, resetsAt: resetsAt + 7 * MS_PER_DAY };
  assert.deepEqual(getCurrentQuota({ used: 2, resetsAt }, resetsAt, 'UTC'), expected);
});

test('a zone where it is still Sunday does not end the new week on the same Monday', () => {
  const aucklandWeek = { used: 2, resetsAt: Date.parse('2026-06-14T12:00Z') };
  assert.equal(getResetTime(aucklandWeek, '2026-06-14T13:00Z', 'UTC'), '2026-06-22T00:00:00.000Z');
});

test('hourly calls from any time zones over three Mondays open four quota weeks', () => {
  const wednesday = Date.parse('2026-06-10T00:00Z');
  const hourCount = 21 * 24;
  const timeZoneArbitrary = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const property = fc.property(
    fc.array(timeZoneArbitrary, { minLength: hourCount, maxLength: hourCount }),
    (timeZones) => {
      let scanQuota = INITIAL_QUOTA;
      const resetTimes = timeZones.map((timeZone, hour) => {
        scanQuota = getCurrentQuota(scanQuota, wednesday + hour * MS_PER_HOUR, timeZone);
        return scanQuota.resetsAt;
      });
      assert.equal(new Set(resetTimes).size, 4);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 50 });
});

test('an unknown time zone counts as UTC', () => {
  assert.equal(getResetTime(INITIAL_QUOTA, '2026-06-10T12:00Z', 'Not/A_Zone'), '2026-06-15T00:00:00.000Z');
});
