import { hasEqualWork } from '@bowball/domain';
import { mapInChunks } from '../mapInChunks.js';
import { getActivityKey, hasConcept2Id } from '../sessionIdentity.js';
import { fromWallClockMs, getElapsedMs, toWallClockMs } from '../wallClock.js';

/**
 * The set of `candidates` that repeat one of `loggedSessions` under another id, such as a session
 * that was typed or scanned. Each logged session matches at most one candidate, and exact matches
 * are made first, so a second equal piece on the same day is kept.
 */
export async function findDuplicates(candidates, loggedSessions) {
  const duplicates = new Set();
  if (candidates.length === 0 || loggedSessions.length === 0) return duplicates;

  const sessionsByKey = new Map();
  await mapInChunks(loggedSessions, (session) => {
    for (const key of listIndexKeys(session)) {
      sessionsByKey.set(key, (sessionsByKey.get(key) ?? new Set()).add(session));
    }
  });

  for (const hasMatchingWork of [hasEqualWork, hasRoundedWork]) {
    const unmatched = candidates.filter((candidate) => !duplicates.has(candidate));
    await mapInChunks(unmatched, (candidate) => {
      const match = findMatch(candidate, sessionsByKey, hasMatchingWork);
      if (!match) return;
      duplicates.add(candidate);
      for (const key of listIndexKeys(match)) sessionsByKey.get(key).delete(match);
    });
  }
  return duplicates;
}

// A session that crosses midnight can have been logged under either date.
function listIndexKeys(session) {
  const endDate = fromWallClockMs(toWallClockMs(session) + getElapsedMs(session)).localDate;
  return [...new Set([session.localDate, endDate])].flatMap((localDate) => {
    const prefix = `${getActivityKey(session)}|${localDate}`;
    return [`${prefix}|${session.distanceM} m`, `${prefix}|${session.durationSec} s`];
  });
}

function findMatch(candidate, sessionsByKey, hasMatchingWork) {
  for (const key of listIndexKeys(candidate)) {
    for (const session of sessionsByKey.get(key) ?? []) {
      if (hasMatchingWork(candidate, session) && !areKnownDistinct(candidate, session)) return session;
    }
  }
  return null;
}

// The index guarantees an equal duration or distance. A rower can have left out the other figure,
// typed it without tenths, or had it computed from the split.
function hasRoundedWork(first, second) {
  if (first.avgSplitSec && first.avgSplitSec === second.avgSplitSec) return true;
  if (first.distanceM !== second.distanceM) return !first.distanceM || !second.distanceM;
  const hasWholeSeconds = Number.isInteger(first.durationSec) || Number.isInteger(second.durationSec);
  return hasWholeSeconds && Math.abs(first.durationSec - second.durationSec) < 1;
}

function areKnownDistinct(first, second) {
  if (hasConcept2Id(first) && hasConcept2Id(second)) return true;
  // The time of a typed or scanned session is often when it was logged, so it proves nothing.
  if (![first, second].every(({ source, localTime }) => source === 'import' && localTime)) return false;
  return Math.abs(toWallClockMs(first) - toWallClockMs(second)) > getElapsedMs(first);
}
