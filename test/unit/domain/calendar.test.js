import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, countDaysBetween, getWeekStart, toInstant, toLocalDate } from '@bowball/domain';
import { runInTimeZone } from '../../support/timeZone.js';

const MS_PER_HOUR = 3_600_000;

test('a Monday morning in Sydney stays in its week when viewed in London', () => {
  const localDate = runInTimeZone('Australia/Sydney', () => toLocalDate(Date.parse('2026-06-07T20:00Z')));
  const weekStart = runInTimeZone('Europe/London', () => getWeekStart(localDate));
  assert.equal(weekStart, '2026-06-08');
});

test('the week ends at local midnight on the day daylight saving ends', () => {
  const weekStarts = runInTimeZone('Europe/London', () => {
    const sundayNight = toInstant('2026-10-25', '23:30');
    return [sundayNight, sundayNight + MS_PER_HOUR].map((instant) => getWeekStart(toLocalDate(instant)));
  });
  assert.deepEqual(weekStarts, ['2026-10-19', '2026-10-26']);
});

test('a week can start in the previous year', () => {
  assert.equal(getWeekStart('2027-01-03'), '2026-12-28');
});

test('addDays crosses a leap day', () => {
  assert.equal(addDays('2028-02-28', 2), '2028-03-01');
});

test('countDaysBetween is unaffected by daylight saving', () => {
  const dayCount = runInTimeZone('America/New_York', () => countDaysBetween('2026-03-07', '2026-03-09'));
  assert.equal(dayCount, 2);
});
