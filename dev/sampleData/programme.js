// A club rower's training programme. `paceOffsetSec` is added to the all-out split for the piece.

function defineErgWorkout(title, intervalOutline, plannedMin, plannedRpe, paceOffsetSec, rateSpm) {
  return { type: 'erg', title, intervalOutline, plannedMin, plannedRpe, paceOffsetSec, rateSpm };
}

const STEADY_WORKOUTS = [
  defineErgWorkout('Steady state', "3 x 20' / 2'r", 60, 4, 17, 18),
  defineErgWorkout('Long steady row', '12k', 52, 4, 11, 20),
  defineErgWorkout('Steady state', '2x6k/90s rest', 52, 4, 15, 19),
];

const INTERVAL_WORKOUTS = [
  defineErgWorkout('Speed intervals', '8x500m/3:30r', 14, 9, 7, 32),
  defineErgWorkout('Threshold', "5x1500m/5'r", 28, 7, 9, 26),
  defineErgWorkout('Pyramid', '250-500-750-1000-750-500-250/2:00r', 15, 8, 8, 30),
  defineErgWorkout('Race pace', "4x1k/5'r", 15, 9, 6, 30),
];

const TEST_WORKOUTS = [
  defineErgWorkout('Rate-capped half hour', '30r20', 30, 7, 5, 20),
  defineErgWorkout('6k test', '6k', 23, 9, 0.8, 27),
  defineErgWorkout('Four-minute test', "4'", 4, 9, 1, 33),
  defineErgWorkout('5k test', '5k', 19, 9, 0.8, 28),
  defineErgWorkout('2k test', '2k', 7, 10, 0, 32),
  defineErgWorkout('Tempo 10k', '10k', 41, 7, 3, 24),
];

const STRENGTH_WORKOUT = {
  type: 'gym',
  title: 'Strength',
  intervalOutline: '',
  plannedMin: 45,
  plannedRpe: 6,
};

const TECHNIQUE_OUTING = {
  type: 'water',
  title: 'Technique in the single',
  intervalOutline: '10k',
  plannedMin: 55,
  plannedRpe: 3,
  paceOffsetSec: 42,
  rateSpm: 18,
};

const CREW_OUTING = {
  type: 'water',
  title: 'Crew outing',
  intervalOutline: '16k',
  plannedMin: 75,
  plannedRpe: 5,
  paceOffsetSec: 16,
  rateSpm: 22,
};

const RECOVERY_WORKOUTS = [
  defineErgWorkout('Easy hour', "60'", 60, 3, 12, 18),
  { type: 'other', title: 'Easy run', intervalOutline: '', plannedMin: 40, plannedRpe: 3 },
];

// Monday first. A day has one rotation for each of its sessions, and a rotation advances weekly.
// A null entry is a week without that session.
const ROTATIONS_BY_WEEKDAY = [
  [STEADY_WORKOUTS],
  [INTERVAL_WORKOUTS],
  [[TECHNIQUE_OUTING, TECHNIQUE_OUTING, TECHNIQUE_OUTING, null]],
  [],
  [TEST_WORKOUTS, [STRENGTH_WORKOUT]],
  [[CREW_OUTING, CREW_OUTING, CREW_OUTING, null, CREW_OUTING]],
  [RECOVERY_WORKOUTS],
];

export const NOTES_BY_TYPE = {
  erg: [
    '',
    'Legs heavy at first, better after halfway.',
    '',
    'Held the rate well.',
    '',
    'Went off too fast.',
  ],
  water: ['Flat water and no wind.', '', 'Headwind on the way home. Catches felt sharp.', 'Pause drills.'],
  gym: ['Squat 4×6, bench pull 4×8, core.', 'Deadlift 5×3, pull-ups, core.'],
  other: ['Along the towpath.', ''],
};

/** `weekOffset` is 0 for the current week and negative for past weeks. `weekday` is 1 for Monday. */
export function listWorkouts(weekOffset, weekday) {
  return ROTATIONS_BY_WEEKDAY[weekday - 1]
    .map((rotation) => rotation.at(weekOffset % rotation.length))
    .filter(Boolean);
}
