import { formatDistance } from './distance.js';
import { formatDuration, formatShortDuration, SECONDS_PER_MINUTE } from './duration.js';
import { getIntervalWork } from './sessions.js';
import { computeSplitSec } from './split.js';

const STANDARD_DISTANCES_M = [500, 1000, 2000, 5000, 6000, 10_000, 21_097];
const STANDARD_DURATIONS_SEC = [60, 240, 1800, 3600];

const KEY_BY_DISTANCE_M = new Map(
  STANDARD_DISTANCES_M.map((distanceM) => [distanceM, toPieceKey({ distanceM })]),
);
const KEY_BY_DURATION_SEC = new Map(
  STANDARD_DURATIONS_SEC.map((durationSec) => [durationSec, toPieceKey({ durationSec })]),
);

export const DISTANCE_PIECE_KEYS = [...KEY_BY_DISTANCE_M.values()];
export const TIME_PIECE_KEYS = [...KEY_BY_DURATION_SEC.values()];
export const STANDARD_PIECE_KEYS = [...DISTANCE_PIECE_KEYS, ...TIME_PIECE_KEYS];

/** A piece key names a fixed distance (`dist:2000`) or a fixed time (`time:1800`). */
export function toPieceKey({ distanceM, durationSec }) {
  return distanceM ? `dist:${distanceM}` : `time:${durationSec}`;
}

/** The inverse of `toPieceKey`: `{ distanceM }` or `{ durationSec }`. */
export function parsePieceKey(pieceKey) {
  const [measure, amount] = pieceKey.split(':');
  return measure === 'dist' ? { distanceM: Number(amount) } : { durationSec: Number(amount) };
}

export function formatPieceKey(pieceKey, distanceUnit) {
  const { distanceM, durationSec } = parsePieceKey(pieceKey);
  if (distanceM) return formatDistance(distanceM, distanceUnit);
  const minutes = durationSec / SECONDS_PER_MINUTE;
  return Number.isInteger(minutes) ? `${minutes} min` : formatShortDuration(durationSec);
}

/** The figure that a piece leaves open: the time of a fixed distance, or the distance of a fixed time. */
export function getResultField(pieceKey) {
  return parsePieceKey(pieceKey).distanceM ? 'durationSec' : 'distanceM';
}

export function formatPieceResult({ durationSec, distanceM }, pieceKey, distanceUnit) {
  const isTime = getResultField(pieceKey) === 'durationSec';
  return isTime ? formatDuration(durationSec) : formatDistance(distanceM, distanceUnit);
}

/**
 * The uninterrupted erg efforts in a session, as `{ session, durationSec, distanceM, splitSec }`.
 * A continuous session is one piece. An interval session has one for each interval with a result.
 */
export function listPieces(session) {
  if (session.type !== 'erg') return [];
  const works = session.structure === 'intervals' ? session.intervals.map(getIntervalWork) : [session];
  return works
    .filter(({ durationSec, distanceM }) => durationSec && distanceM)
    .map(({ durationSec, distanceM }) => ({
      session,
      durationSec,
      distanceM,
      splitSec: computeSplitSec(durationSec, distanceM),
    }));
}

/** A piece can match two keys: 1000 m in exactly 4:00.0 is also a 4-minute result. */
export function listStandardKeys({ durationSec, distanceM }) {
  return [KEY_BY_DISTANCE_M.get(distanceM), KEY_BY_DURATION_SEC.get(durationSec)].filter(Boolean);
}
