import { formatDistance, formatDuration, getResultField, isInRange, RANGES } from '@bowball/domain';
import { useFormState } from 'react-hook-form';
import { Banner } from '#shared/components';
import { describeMismatch } from '../../utils/mismatch.js';
import { computeField } from '../../utils/workAutofill.js';
import { inferPieceKey } from '../../utils/workout.js';

const OUT_OF_RANGE_MESSAGE =
  'Check the time and distance. For an outing with long stops, enter the rowing time only, or no distance.';

// A prefilled figure gives way to a typed one. Otherwise the result changes, not the set length.
function chooseAdjustedField(work, dirtyFields) {
  const prefilledFields = ['durationSec', 'distanceM'].filter((field) => !dirtyFields[field]);
  return prefilledFields.length === 1 ? prefilledFields[0] : getResultField(inferPieceKey(work));
}

/** Explains a split that differs from time and distance, and offers `onRecompute(field)` to settle it. */
export function SplitNotice({ work, distanceUnit, onRecompute }) {
  const { dirtyFields, errors } = useFormState({ name: ['durationSec', 'distanceM', 'avgSplitSec'] });
  const computedSplitSec = computeField(work, 'splitSec');
  if (!computedSplitSec) return null;
  if (errors.avgSplitSec && !isInRange(computedSplitSec, RANGES.splitSec)) {
    return <Banner message={OUT_OF_RANGE_MESSAGE} />;
  }
  if (!isInRange(work.splitSec, RANGES.splitSec) || work.splitSec === computedSplitSec) return null;

  const field = chooseAdjustedField(work, dirtyFields);
  const value = computeField(work, field);
  const change =
    field === 'distanceM'
      ? `distance to ${formatDistance(value, distanceUnit)}`
      : `time to ${formatDuration(value)}`;
  const action = { actionLabel: `Change ${change}`, onAction: () => onRecompute(field) };

  const mismatch = describeMismatch(work, distanceUnit);
  if (mismatch) {
    return (
      <Banner tone="warning" title="Time, distance and split don't agree" message={mismatch} {...action} />
    );
  }
  // Whole metres cannot give every split, so a distance computed from the split can differ slightly.
  if (!dirtyFields.avgSplitSec || computeField(work, 'distanceM') === work.distanceM) return null;
  return (
    <Banner
      message={`This time and distance are saved as a ${formatDuration(computedSplitSec)} split.`}
      {...action}
    />
  );
}
