// Files carry local times with no zone. Treating them as UTC keeps arithmetic on them independent
// of the device's time zone.
import { getTotalRestSec } from '@bowball/domain';

export const MS_PER_SECOND = 1000;

export function toWallClockMs({ localDate, localTime }) {
  return Date.parse(`${localDate}T${localTime ?? '00:00'}:00Z`);
}

export function fromWallClockMs(wallClockMs) {
  const isoText = new Date(wallClockMs).toISOString();
  return { localDate: isoText.slice(0, 10), localTime: isoText.slice(11, 16) };
}

/** The time from a session's start to its end: work plus rest. */
export function getElapsedMs(session) {
  return Math.round((session.durationSec + getTotalRestSec(session)) * MS_PER_SECOND);
}
