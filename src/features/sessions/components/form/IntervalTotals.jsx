import { formatDistance, formatDuration, parseDistance, parseDuration } from '@bowball/domain';
import { useFormContext, useWatch } from 'react-hook-form';
import { AppText, Banner } from '#shared/components';
import { formatDistanceValue } from '#shared/utils';
import { useRowTotals } from '../../hooks/useRowTotals.js';

// A monitor rounds each row, so their sum can miss its summary by this much for each row.
const ROW_TOLERANCE = { durationSec: 0.2, distanceM: 1 };

/** Shows what the rows add up to, and offers to replace session totals that differ from it. */
export function IntervalTotals({ distanceUnit }) {
  const { setValue } = useFormContext();
  const [durationText, distanceText] = useWatch({
    name: ['durationSec', 'distanceM'],
  });
  const rowTotals = useRowTotals();
  const { durationSec, distanceM, splitSec, rowCount } = rowTotals;
  if (!durationSec && !distanceM) return null;

  const sessionTotals = {
    durationSec: parseDuration(durationText, { bareUnit: 'minutes' }).value,
    distanceM: parseDistance(distanceText, { bareUnit: distanceUnit }).value,
  };
  const isDifferent = Object.entries(ROW_TOLERANCE).some(
    ([field, tolerance]) =>
      sessionTotals[field] &&
      rowTotals[field] &&
      Math.abs(sessionTotals[field] - rowTotals[field]) > tolerance * rowCount,
  );

  function applyRowTotals() {
    const options = { shouldDirty: true, shouldValidate: true };
    if (durationSec) setValue('durationSec', formatDuration(durationSec), options);
    if (distanceM) setValue('distanceM', formatDistanceValue(distanceM, distanceUnit), options);
    setValue('avgSplitSec', splitSec ? formatDuration(splitSec) : '', options);
  }

  const figures = [
    distanceM && formatDistance(distanceM, distanceUnit),
    durationSec && formatDuration(durationSec),
  ];
  const summary = `These rows add up to ${figures.filter(Boolean).join(' in ')}`;
  if (!isDifferent) return <AppText variant="footnote">{`${summary}.`}</AppText>;
  return (
    <Banner
      message={`${summary}, which differs from the totals above.`}
      actionLabel="Use as totals"
      onAction={applyRowTotals}
    />
  );
}
