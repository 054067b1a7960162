import { addDays, addWeeks, countDaysBetween, getWeekStart, listWeekDates } from './calendar.js';
import { computePlannedLoad } from './effort.js';
import { compareSessions } from './sessions.js';
import { filterSessionsByWeek, sumVolume } from './volume.js';

/** The earliest date that Plan shows: Monday of last week. */
export function getFirstPlanDate(today) {
  return addWeeks(getWeekStart(today), -1);
}

/**
 * Pairs each planned session with the session logged for it, as
 * `{ plannedSession, loggedSession, status }`. The status is "done" while such a session exists.
 */
export function linkPlannedSessions(plannedSessions, sessions) {
  const linkedSessions = sessions.filter((session) => session.plannedSessionId).sort(compareSessions);
  const sessionByPlannedId = new Map(linkedSessions.map((session) => [session.plannedSessionId, session]));
  return plannedSessions.map((plannedSession) => {
    const loggedSession = sessionByPlannedId.get(plannedSession.id) ?? null;
    return { plannedSession, loggedSession, status: loggedSession ? 'done' : plannedSession.status };
  });
}

/**
 * `weekCount` weeks from today's, each `{ weekStart, plannedLoad, doneLoad, days }`. A day is
 * `{ date, items, unplannedSessions, plannedLoad, doneLoad, maxPlannedRpe, maxDoneRpe }`.
 * `planItems` come from `linkPlannedSessions`.
 */
export function buildPlanWeeks(planItems, sessions, { today, weekCount }) {
  const firstWeekStart = getWeekStart(today);
  const recentSessions = filterSessionsByWeek(sessions, firstWeekStart, weekCount).sort(compareSessions);
  const upcomingItems = planItems.filter((item) => item.plannedSession.date >= firstWeekStart);
  const linkedSessions = new Set(planItems.map((item) => item.loggedSession));

  function buildDay(date) {
    const items = upcomingItems.filter((item) => item.plannedSession.date === date);
    const daySessions = recentSessions.filter((session) => session.localDate === date);
    return {
      date,
      items,
      unplannedSessions: daySessions.filter((session) => !linkedSessions.has(session)),
      plannedLoad: sumPlannedLoad(items),
      doneLoad: sumVolume(daySessions).load,
      maxPlannedRpe: Math.max(0, ...listUnskipped(items).map(({ plannedRpe }) => plannedRpe)),
      maxDoneRpe: Math.max(0, ...daySessions.map(({ rpe }) => rpe)),
    };
  }

  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const weekStart = addWeeks(firstWeekStart, weekIndex);
    const days = listWeekDates(weekStart).map(buildDay);
    return {
      weekStart,
      days,
      plannedLoad: sumPlannedLoad(days.flatMap((day) => day.items)),
      doneLoad: sumVolume(filterSessionsByWeek(recentSessions, weekStart)).load,
    };
  });
}

function listUnskipped(items) {
  return items.filter((item) => item.status !== 'skipped').map((item) => item.plannedSession);
}

function sumPlannedLoad(items) {
  return listUnskipped(items).reduce(
    (total, plannedSession) => total + computePlannedLoad(plannedSession),
    0,
  );
}

/**
 * The fields of the new planned sessions that repeat one week in another. A session that the
 * destination already has on that day is omitted, so copying twice adds nothing.
 */
export function copyPlannedWeek(plannedSessions, { sourceWeekStart, destinationWeekStart }) {
  const offsetDays = countDaysBetween(sourceWeekStart, destinationWeekStart);
  const sourceDates = listWeekDates(sourceWeekStart);
  return plannedSessions
    .filter(({ date }) => sourceDates.includes(date))
    .map(({ id, updatedAt, ...fields }) => ({
      ...fields,
      date: addDays(fields.date, offsetDays),
      status: 'planned',
    }))
    .filter((copy) => !plannedSessions.some((existing) => isSamePlannedSession(existing, copy)));
}

function isSamePlannedSession(first, second) {
  return first.date === second.date && first.type === second.type && first.title === second.title;
}
