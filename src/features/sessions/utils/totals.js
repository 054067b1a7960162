import { completeWork, getIntervalWork, isRowingType, sumIntervalWork } from '@bowball/domain';

// A monitor rounds each row, so their sum can miss its summary by this much for each row.
const ROW_TOLERANCE = { durationSec: 0.2, distanceM: 1 };

/** False when a known total differs from the sum of `intervals` by more than rounding explains. */
export function doIntervalsMatchTotals({ intervals, ...totals }) {
  const intervalTotals = sumIntervalWork(intervals);
  return Object.entries(ROW_TOLERANCE)
    .filter(([field]) => totals[field] && intervalTotals[field])
    .every(
      ([field, tolerance]) => Math.abs(totals[field] - intervalTotals[field]) <= tolerance * intervals.length,
    );
}

function computeAverageRate(intervals) {
  const { durationSec } = sumIntervalWork(intervals);
  if (!durationSec || intervals.some((interval) => !interval.rateSpm)) return null;
  const weightedRates = intervals.map((interval) => interval.rateSpm * getIntervalWork(interval).durationSec);
  return Math.round(weightedRates.reduce((total, value) => total + value) / durationSec);
}

/** Fills in blank totals: from the intervals if none is missing, otherwise from the typed split. */
export function resolveTotals(fields) {
  const intervals = doIntervalsMatchTotals(fields) ? fields.intervals : [];
  const intervalTotals = sumIntervalWork(intervals);
  const { durationSec, distanceM } = completeWork({
    durationSec: fields.durationSec ?? intervalTotals.durationSec,
    distanceM: fields.distanceM ?? intervalTotals.distanceM,
    splitSec: fields.avgSplitSec,
  });
  return {
    durationSec,
    distanceM,
    avgSplitSec: isRowingType(fields.type) ? completeWork({ durationSec, distanceM }).splitSec : null,
    avgRateSpm: fields.avgRateSpm ?? computeAverageRate(intervals),
  };
}
