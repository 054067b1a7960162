/** Reads a row's `{ type, machine }`. A row that names no sport is an erg session. */
export function readActivity(
  { cells: { activity = [], description = [] }, text },
  { origin, parseCachedActivity },
) {
  const findActivity = (cells) => cells.map((cell) => parseCachedActivity(cell.text)).find(Boolean);
  const namedActivity = findActivity(activity);
  if (namedActivity) return namedActivity;
  if (activity.some(({ column }) => column.name === 'boat')) return { type: 'water' };

  const hasDistance = Boolean(text.distance || text.split);
  const describedActivity = findActivity(description);
  // With a distance, "2k + core" and "Strength endurance" describe rowing.
  if (describedActivity && !(describedActivity.type === 'gym' && hasDistance)) return describedActivity;

  // Concept2's type is always a machine or a sport. A rower's own can be a kind of row ("UT2").
  const isOtherSport = text.activity && (origin === 'concept2' || !hasDistance);
  return { type: isOtherSport ? 'other' : 'erg' };
}
