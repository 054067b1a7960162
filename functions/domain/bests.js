import { listPieces, listStandardKeys } from './pieces.js';
import { compareSessions } from './sessions.js';

/**
 * Derives personal bests from `sessions`, given in any order.
 * - `attemptsByKey`: every piece of each standard key, oldest first, with `isPb`.
 * - `bestByKey`: the current best piece of each key that has one.
 * - `pbKeysBySessionId`: the keys for which a session beat every earlier piece.
 */
export function computeBests(sessions) {
  const attemptsByKey = {};
  const bestByKey = {};
  const pbKeysBySessionId = {};

  for (const [pieceKey, pieces] of Object.entries(groupStandardPieces(sessions))) {
    attemptsByKey[pieceKey] = markPersonalBests(pieces);
    const personalBests = attemptsByKey[pieceKey].filter((attempt) => attempt.isPb);
    bestByKey[pieceKey] = personalBests.at(-1);
    for (const sessionId of new Set(personalBests.map((attempt) => attempt.session.id))) {
      (pbKeysBySessionId[sessionId] ??= []).push(pieceKey);
    }
  }
  return { attemptsByKey, bestByKey, pbKeysBySessionId };
}

function groupStandardPieces(sessions) {
  const piecesByKey = {};
  for (const session of sessions) {
    for (const piece of listPieces(session)) {
      for (const pieceKey of listStandardKeys(piece)) (piecesByKey[pieceKey] ??= []).push(piece);
    }
  }
  return piecesByKey;
}

function markPersonalBests(pieces) {
  let best = null;
  return pieces
    .sort((first, second) => compareSessions(first.session, second.session))
    .map((piece) => {
      const isPb = best === null || isBetterResult(piece, best);
      if (isPb) best = piece;
      return { ...piece, isPb };
    });
}

// Pieces of one key share either distance or duration, so only the other figure can differ.
function isBetterResult(piece, other) {
  return piece.durationSec < other.durationSec || piece.distanceM > other.distanceM;
}
