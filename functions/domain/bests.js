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

  function addAttempt(pieceKey, { session, durationSec, distanceM, splitSec }) {
    const best = bestByKey[pieceKey];
    const isPb = !best || isBetterResult({ durationSec, distanceM }, best);
    const attempt = { session, durationSec, distanceM, splitSec, isPb };
    (attemptsByKey[pieceKey] ??= []).push(attempt);
    if (!isPb) return;

    bestByKey[pieceKey] = attempt;
    const pbKeys = (pbKeysBySessionId[session.id] ??= []);
    if (!pbKeys.includes(pieceKey)) pbKeys.push(pieceKey);
  }

  for (const session of [...sessions].sort(compareSessions)) {
    for (const piece of listPieces(session)) {
      for (const pieceKey of listStandardKeys(piece)) addAttempt(pieceKey, piece);
    }
  }
  return { attemptsByKey, bestByKey, pbKeysBySessionId };
}

// Pieces of one key share either distance or duration, so only the other figure can differ.
function isBetterResult(piece, other) {
  return piece.durationSec < other.durationSec || piece.distanceM > other.distanceM;
}
