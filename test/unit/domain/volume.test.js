import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, computeWeeklyVolume, sumVolume, toLocalDate } from '@bowball/domain';
import * as fc from 'fast-check';
import { buildSession } from '../../support/records.js';
import { runInTimeZone } from '../../support/timeZone.js';

function getMetresByWeek(sessions, today) {
  const weeks = computeWeeklyVolume(sessions, { today, weekCount: 2 });
  return Object.fromEntries(weeks.map(({ weekStart, metres }) => [weekStart, metres]));
}

test('volume adds rest metres, while minutes and load count work only', () => {
  const session = buildSession({ distanceM: 4000, durationSec: 816, restSec: 1680, restM: 1200 });
  assert.deepEqual(sumVolume([session]), { metres: 5200, minutes: 14, load: 122.4, sessionCount: 1 });
});

test('minutes are rounded after summing', () => {
  assert.equal(sumVolume([buildSession(), buildSession(), buildSession()]).minutes, 22);
});

test('a week without sessions is listed with zero metres', () => {
  assert.deepEqual(getMetresByWeek([], '2027-01-03'), { '2026-12-21': 0, '2026-12-28': 0 });
});

test('sessions an hour apart across Sunday midnight fall in two weeks when the clocks go back', () => {
  const sessions = runInTimeZone('Europe/London', () => [
    buildSession({
      localDate: toLocalDate(Date.parse('2026-10-25T23:30Z')),
      distanceM: 10_000,
      durationSec: 2400,
    }),
    buildSession({
      localDate: toLocalDate(Date.parse('2026-10-26T00:30Z')),
      distanceM: 6000,
      durationSec: 1440,
    }),
  ]);
  assert.deepEqual(getMetresByWeek(sessions, '2026-10-26'), { '2026-10-19': 10_000, '2026-10-26': 6000 });
});

test('a Monday morning session in Sydney stays in its week in London', () => {
  const session = buildSession({ localDate: '2026-06-08', startedAt: Date.parse('2026-06-08T06:00+10:00') });
  const metresByWeek = runInTimeZone('Europe/London', () => getMetresByWeek([session], '2026-06-08'));
  assert.deepEqual(metresByWeek, { '2026-06-01': 0, '2026-06-08': 2000 });
});

test('each session of the last 12 weeks is counted exactly once', () => {
  const sunday = '2026-05-10';
  const property = fc.property(fc.array(fc.integer({ min: 0, max: 100 })), (agesInDays) => {
    const sessions = agesInDays.map((ageInDays) => buildSession({ localDate: addDays(sunday, -ageInDays) }));
    const weeks = computeWeeklyVolume(sessions, { today: sunday, weekCount: 12 });
    const sessionCount = weeks.reduce((total, week) => total + week.sessionCount, 0);
    assert.equal(sessionCount, agesInDays.filter((ageInDays) => ageInDays < 84).length);
  });
  fc.assert(property, { seed: 1 });
});
