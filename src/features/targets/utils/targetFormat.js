import { formatDistance, formatDuration } from '@bowball/domain';
import { formatDate } from '#shared/utils';

export function describeReference(reference, distanceUnit) {
  const time = formatDuration(reference.durationSec);
  if (!reference.session) return `From your baseline 2k of ${time}`;
  const distance = formatDistance(reference.distanceM, distanceUnit);
  return `From your ${distance} in ${time} on ${formatDate(reference.session.localDate)}`;
}

export function formatTrainingRange({ fastestSplitSec, slowestSplitSec }) {
  return `${formatDuration(fastestSplitSec)}–${formatDuration(slowestSplitSec)}`;
}
