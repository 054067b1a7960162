import { computeSplitSec, formatDistance, formatDuration, hasSplitMismatch } from '@bowball/domain';

/** Explains why the split of `work` disagrees with its time and distance; null when they agree. */
export function describeMismatch(work, distanceUnit) {
  if (!hasSplitMismatch(work)) return null;
  const { durationSec, distanceM, splitSec } = work;
  const result = `${formatDistance(distanceM, distanceUnit)} in ${formatDuration(durationSec)}`;
  const computedSplit = formatDuration(computeSplitSec(durationSec, distanceM));
  return `${result} is a ${computedSplit} split, not ${formatDuration(splitSec)}.`;
}
