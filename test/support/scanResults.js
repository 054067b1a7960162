import { readFileSync } from 'node:fs';
import { buildWorkout } from './drawing/index.js';

const HIGH_CONFIDENCE = 0.99;

/** The reader's fixed response for test/fixtures/sample-monitor.jpg. */
export const SAMPLE_SCAN_RESULT = JSON.parse(
  readFileSync(new URL('../fixtures/sample-scan.json', import.meta.url), 'utf8'),
);

export const FAILED_SCAN_RESULT = { status: 'failed', rawText: '', parsed: null, confidence: {} };

/** The sample result with `parsedFields` replaced. Fields that `confidence` omits have high confidence. */
export function buildScanResult(parsedFields, confidence = {}) {
  const parsed = { ...SAMPLE_SCAN_RESULT.parsed, ...parsedFields };
  const paths = [
    ...Object.keys(parsed),
    ...parsed.intervals.flatMap((interval, index) =>
      Object.keys(interval).map((field) => `intervals.${index}.${field}`),
    ),
  ];
  const defaults = Object.fromEntries(paths.map((path) => [path, HIGH_CONFIDENCE]));
  return { status: 'parsed', rawText: '', parsed, confidence: { ...defaults, ...confidence } };
}

/** 15 × 500 m, of which the monitor shows 8 intervals a page. */
export const TWO_PAGE_WORKOUT = buildWorkout({
  kind: 'fixedIntervals',
  rows: Array.from({ length: 15 }, (_, index) => ({
    workSec: (1040 + 7 * index) / 10,
    workM: 500,
    restSec: 60,
    restM: 10,
    rateSpm: 28,
  })),
});
