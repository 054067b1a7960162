import { addWeeks, getWeekStart } from './calendar.js';
import { SECONDS_PER_MINUTE, toTenths } from './duration.js';
import { computeLoad } from './effort.js';
import { getVolumeM } from './sessions.js';

/** Totals of `sessions`. The keys `metres` and `minutes` are the volume units of a goal. */
export function sumVolume(sessions) {
  let metres = 0;
  let durationTenths = 0;
  let loadTenths = 0;
  for (const session of sessions) {
    metres += getVolumeM(session);
    durationTenths += toTenths(session.durationSec);
    loadTenths += toTenths(computeLoad(session));
  }
  const minutes = Math.round(durationTenths / toTenths(SECONDS_PER_MINUTE));
  return { metres, minutes, load: loadTenths / 10, sessionCount: sessions.length };
}

/** The sessions dated in the `weekCount` weeks that begin at `weekStart`. */
export function filterSessionsByWeek(sessions, weekStart, weekCount = 1) {
  const endDate = addWeeks(weekStart, weekCount);
  return sessions.filter(({ localDate }) => localDate >= weekStart && localDate < endDate);
}

/** `weekStart` and the `sumVolume` totals of the last `weekCount` weeks, ending with today's. */
export function computeWeeklyVolume(sessions, { today, weekCount }) {
  const firstWeekStart = addWeeks(getWeekStart(today), 1 - weekCount);
  const recentSessions = filterSessionsByWeek(sessions, firstWeekStart, weekCount);
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const weekStart = addWeeks(firstWeekStart, weekIndex);
    return { weekStart, ...sumVolume(filterSessionsByWeek(recentSessions, weekStart)) };
  });
}
