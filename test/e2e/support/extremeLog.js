import { addDays, LIMITS, PROFILE_ID } from '@bowball/domain';
import {
  buildGoal,
  buildPlannedSession,
  buildRecord,
  buildReminder,
  buildSession,
  repeatInterval,
} from '../../support/records.js';

const NOTES_LENGTH = 400;

function createLongText(length) {
  return 'Winter endurance block before the Hochschulmeisterschaften '.repeat(10).slice(0, length);
}

/** Records with the longest titles and the widest figures that a layout has to fit. */
export function buildExtremeLog() {
  // The browser's time zone is UTC.
  const today = new Date().toISOString().slice(0, 10);
  const title = createLongText(LIMITS.titleLength);
  const notes = createLongText(NOTES_LENGTH);
  const goal = buildGoal({
    title,
    pieceKey: 'dist:21097',
    targetValue: 5399.9,
    deadline: addDays(today, 400),
  });
  const result = { localDate: addDays(today, -1), notes, avgRateSpm: 18, heartRateBpm: 148, dragFactor: 125 };
  const interval = { workM: 8250, workSec: 2230.4, restSec: 630, rateSpm: 18, heartRateBpm: 148 };
  return [
    buildRecord('profile', { id: PROFILE_ID, displayName: title, mainGoalId: goal.id, distanceUnit: 'km' }),
    goal,
    buildReminder({ message: title }),
    buildPlannedSession({
      date: today,
      title,
      notes,
      plannedMin: 1440,
      plannedRpe: 10,
      intervalOutline: title,
    }),
    buildSession({ ...result, distanceM: 21_097, durationSec: 5554.2 }),
    buildSession({
      ...result,
      rpe: 6,
      distanceM: 99_000,
      durationSec: 26_764.8,
      structure: 'intervals',
      intervals: repeatInterval(12, interval),
    }),
  ];
}
