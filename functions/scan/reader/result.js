const SUMMARY_DEFAULTS = {
  machine: 'row',
  title: null,
  date: null,
  structure: null,
  durationSec: null,
  distanceM: null,
  avgSplitSec: null,
  avgRateSpm: null,
  heartRateBpm: null,
  restM: null,
  intervalCount: null,
};

const INTERVAL_DEFAULTS = {
  workSec: null,
  workM: null,
  restSec: null,
  splitSec: null,
  rateSpm: null,
  heartRateBpm: null,
  restM: null,
  cumulative: null,
};

export const createFailedResult = (rawText) => ({ status: 'failed', rawText, parsed: null, confidence: {} });

/** Completes what a layout read: a field that it left out gets its default, with confidence 0. */
export function createParsedResult({ parsed, confidence }, rawText) {
  const intervals = (parsed.intervals ?? []).map((interval) => ({ ...INTERVAL_DEFAULTS, ...interval }));
  const fields = [
    ...Object.keys(SUMMARY_DEFAULTS),
    'intervals',
    ...intervals.flatMap((interval, index) =>
      Object.keys(interval).map((key) => `intervals.${index}.${key}`),
    ),
  ];
  return {
    status: 'parsed',
    rawText,
    parsed: { ...SUMMARY_DEFAULTS, ...parsed, intervals },
    confidence: Object.fromEntries(
      fields.map((field) => [field, Number((confidence[field] ?? 0).toFixed(2))]),
    ),
  };
}
