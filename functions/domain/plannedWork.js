import { SECONDS_PER_MINUTE } from './duration.js';
import { parseOutline } from './outline.js';
import { toPieceKey } from './pieces.js';
import { isRowingType } from './sessions.js';
import { computeDurationSec } from './split.js';

// Converts a distance to a time where an estimate is enough.
const NOMINAL_SPLIT_SEC = 120;

/** Rowers often name a session by its outline, so the title is parsed when the outline is blank. */
export function parsePlannedOutline({ intervalOutline, title, type }) {
  return parseOutline(intervalOutline.trim() || title, type);
}

/** The key of the longest piece in a planned session's outline, or null without an outline. */
export function getPlannedPieceKey(plannedSession) {
  const outline = parsePlannedOutline(plannedSession);
  if (!outline) return null;
  const { workM, workSec } = outline.intervals.reduce((longest, interval) =>
    estimateWorkSec(interval) > estimateWorkSec(longest) ? interval : longest,
  );
  return toPieceKey({ distanceM: workM, durationSec: workSec });
}

/** The work of a parsed outline in whole minutes, rounded up. */
export function estimatePlannedMin({ intervals }) {
  const workSec = intervals.reduce((total, interval) => total + estimateWorkSec(interval), 0);
  return Math.ceil(workSec / SECONDS_PER_MINUTE);
}

function estimateWorkSec({ workSec, workM }) {
  return workSec ?? computeDurationSec(workM, NOMINAL_SPLIT_SEC);
}

/**
 * The session fields that a planned session pre-fills. Planned minutes are used only without an
 * outline: beside an outline's distance they would make a result that nobody rowed.
 */
export function createDraftFromPlan(plannedSession, today) {
  const { id, date, type, plannedMin, plannedRpe } = plannedSession;
  // A session cannot be logged in the future, so one done early is dated today.
  const draft = { plannedSessionId: id, localDate: date < today ? date : today, type, rpe: plannedRpe };
  const outline = parsePlannedOutline(plannedSession);
  if (!outline) return { ...draft, durationSec: plannedMin * SECONDS_PER_MINUTE };

  const avgRateSpm = isRowingType(type) ? outline.rateSpm : null;
  if (outline.intervals.length > 1) {
    return { ...draft, avgRateSpm, structure: 'intervals', intervals: outline.intervals };
  }
  const [{ workSec, workM }] = outline.intervals;
  return { ...draft, avgRateSpm, structure: 'splits', durationSec: workSec, distanceM: workM };
}
