import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, buildPlanWeeks, copyPlannedWeek, linkPlannedSessions } from '@bowball/domain';
import * as fc from 'fast-check';
import { buildPlannedSession, buildSession } from '../../support/records.js';

const MONDAY = '2026-05-11';
const NEXT_WEEK_COPY = { sourceWeekStart: MONDAY, destinationWeekStart: '2026-05-18' };

function buildWeeks(plannedSessions, sessions = [], today = MONDAY) {
  return buildPlanWeeks(linkPlannedSessions(plannedSessions, sessions), sessions, { today, weekCount: 4 });
}

for (const status of ['planned', 'skipped']) {
  test(`a ${status} session is done while a logged session links to it`, () => {
    const plannedSession = buildPlannedSession({ status });
    const loggedSession = buildSession({ plannedSessionId: plannedSession.id });
    const expected = [{ plannedSession, loggedSession, status: 'done' }];
    assert.deepEqual(linkPlannedSessions([plannedSession], [loggedSession]), expected);
  });
}

test('an unlinked session on the same day leaves a planned session planned', () => {
  const [item] = linkPlannedSessions([buildPlannedSession()], [buildSession({ localDate: MONDAY })]);
  assert.equal(item.status, 'planned');
});

test('on Sunday the plan still starts with the current week', () => {
  const weekStarts = buildWeeks([], [], '2026-05-17').map((week) => week.weekStart);
  assert.deepEqual(weekStarts, ['2026-05-11', '2026-05-18', '2026-05-25', '2026-06-01']);
});

test('60 minutes at RPE 5 and 30 minutes at RPE 8 plan a load of 540', () => {
  const [week] = buildWeeks([
    buildPlannedSession({ plannedMin: 60, plannedRpe: 5 }),
    buildPlannedSession({ plannedMin: 30, plannedRpe: 8, date: '2026-05-17' }),
  ]);
  assert.equal(week.plannedLoad, 540);
});

test('a skipped session adds no planned load', () => {
  assert.equal(buildWeeks([buildPlannedSession({ status: 'skipped' })])[0].plannedLoad, 0);
});

test('done load includes sessions that were not planned', () => {
  assert.equal(buildWeeks([], [buildSession({ localDate: MONDAY })])[0].doneLoad, 66);
});

test('done load falls on the day rowed, not the day planned', () => {
  const plannedSession = buildPlannedSession();
  const session = buildSession({ localDate: '2026-05-12', plannedSessionId: plannedSession.id });
  const [monday, tuesday] = buildWeeks([plannedSession], [session])[0].days;
  assert.deepEqual([monday.doneLoad, tuesday.doneLoad], [0, 66]);
});

test('a session whose planned session was deleted is listed as unplanned', () => {
  const session = buildSession({ localDate: MONDAY, plannedSessionId: 'deleted' });
  assert.deepEqual(buildWeeks([], [session])[0].days[0].unplannedSessions, [session]);
});

test('the copy of a skipped session is planned and has no id', () => {
  const [copy] = copyPlannedWeek([buildPlannedSession({ status: 'skipped' })], NEXT_WEEK_COPY);
  assert.deepEqual([copy.status, copy.id], ['planned', undefined]);
});

test('copying a week twice adds nothing', () => {
  const original = buildPlannedSession();
  const copies = copyPlannedWeek([original], NEXT_WEEK_COPY).map(buildPlannedSession);
  assert.deepEqual(copyPlannedWeek([original, ...copies], NEXT_WEEK_COPY), []);
});

test('a copied week has the same load on each weekday', () => {
  const fieldsArbitrary = fc.record({
    date: fc.integer({ min: -7, max: 6 }).map((dayOffset) => addDays(MONDAY, dayOffset)),
    plannedMin: fc.integer({ min: 1, max: 180 }),
  });
  const property = fc.property(fc.array(fieldsArbitrary.map(buildPlannedSession)), (originals) => {
    const copies = copyPlannedWeek(originals, NEXT_WEEK_COPY).map(buildPlannedSession);
    const weeks = buildWeeks([...originals, ...copies]);
    const [sourceLoads, copiedLoads] = weeks.map((week) => week.days.map((day) => day.plannedLoad));
    assert.deepEqual(copiedLoads, sourceLoads);
  });
  fc.assert(property, { seed: 1 });
});
