import {
  formatDistance,
  formatDuration,
  parseDistance,
  parseDuration,
  sumIntervalWork,
} from '@bowball/domain';
import { useFormContext, useWatch } from 'react-hook-form';
import { AppText, Banner } from '#shared/components';
import { useParsedIntervals } from '../../hooks/useParsedIntervals.js';
import { BLANK_TOTALS } from '../../utils/formValues.js';
import { doIntervalsMatchTotals } from '../../utils/totals.js';

/** Shows what the rows add up to, and offers to replace session totals that differ from it. */
export function IntervalTotals({ distanceUnit }) {
  const { setValue } = useFormContext();
  const [durationText, distanceText] = useWatch({ name: ['durationSec', 'distanceM'] });
  const intervals = useParsedIntervals();
  const { durationSec, distanceM } = sumIntervalWork(intervals);
  if (!durationSec && !distanceM) return null;

  const figures = [
    distanceM && formatDistance(distanceM, distanceUnit),
    durationSec && formatDuration(durationSec),
  ];
  const summary = `These rows add up to ${figures.filter(Boolean).join(' in ')}`;
  const isMatching = doIntervalsMatchTotals({
    intervals,
    durationSec: parseDuration(durationText, { bareUnit: 'minutes' }).value,
    distanceM: parseDistance(distanceText, { bareUnit: distanceUnit }).value,
  });
  if (isMatching) return <AppText variant="footnote">{`${summary}.`}</AppText>;

  function clearTotals() {
    for (const [name, text] of Object.entries(BLANK_TOTALS)) setValue(name, text, { shouldDirty: true });
  }

  return (
    <Banner
      message={`${summary}, which differs from the totals above.`}
      actionLabel="Use as totals"
      onAction={clearTotals}
    />
  );
}
