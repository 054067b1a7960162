import { formatDuration, getEffortBand, getWeekStart, parseDistance } from '@bowball/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { formatDate } from '#shared/utils';
import { formatSessionType, formatWorkout } from './workout.js';

// "8 × 500 m" and "8x500m" normalise alike, as do "10,000 m", "10000m" and "10k".
function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .replace(/(\d)\s*[x×]\s*(?=\d)/g, '$1x')
    .replace(/(\d),(?=\d{3})/g, '$1')
    .replace(/(\d) (?=(?:k|km|m|min)\b)/g, '$1')
    .replace(/\d+(?:\.\d+)?km?\b/g, (distance) => `${parseDistance(distance).value}m`);
}

const formatMonth = weakMapMemoize((yearMonth) => formatDate(`${yearMonth}-01`, 'MMMM'));

const getSearchText = weakMapMemoize((session) => {
  const { distanceM, durationSec, localDate, notes, rpe } = session;
  const names = `${formatWorkout(session, 'm')} ${formatSessionType(session)}`;
  const dates = `${localDate} ${formatMonth(localDate.slice(0, 7))}`;
  const terms = [
    names,
    distanceM && `${distanceM}m`,
    formatDuration(durationSec),
    dates,
    getEffortBand(rpe),
    notes,
  ];
  return normalizeSearchText(terms.join(' '));
});

// A number matches only from its first digit, so that "2k" does not find 12 km or 8.2 km.
function containsTerm(searchText, term) {
  if (!/^\d/.test(term)) return searchText.includes(term);
  const precedingTexts = searchText.split(term).slice(0, -1);
  return precedingTexts.some((text) => !/\d[.:]?$/.test(text));
}

/** Keeps the sessions of `type` (null for all) that match every word of `query`; "pb" matches a best. */
export function filterSessions(sessions, { query, type }, pbKeysBySessionId) {
  const terms = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  const isMatch = (session, term) =>
    (term === 'pb' && Object.hasOwn(pbKeysBySessionId, session.id)) ||
    containsTerm(getSearchText(session), term);
  return sessions.filter(
    (session) => (type === null || session.type === type) && terms.every((term) => isMatch(session, term)),
  );
}

/** Groups `sessions`, sorted newest first, into the `{ key, weekStart, data }` sections of a SectionList. */
export function groupSessionsByWeek(sessions) {
  const sections = [];
  for (const session of sessions) {
    if (sections.length === 0 || session.localDate < sections.at(-1).weekStart) {
      const weekStart = getWeekStart(session.localDate);
      sections.push({ key: weekStart, weekStart, data: [] });
    }
    sections.at(-1).data.push(session);
  }
  return sections;
}
