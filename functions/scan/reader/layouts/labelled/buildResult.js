import { CONFIDENCE, fromReadings, isConfident, sumReadings } from '../../../readings.js';
import { toSummaryRecord } from '../figures/agreement.js';
import { readDate, readIntervalTitle } from './context.js';
import { toRowRecord } from './splits.js';
import { chooseReading } from './summary.js';

const NO_REST = { value: 0, confidence: CONFIDENCE.verified };

function omitMissing(record) {
  return Object.fromEntries(Object.entries(record).filter(([, reading]) => reading));
}

function readStructure({ text, candidates, splits }, title) {
  const hasRest =
    splits.rows.some((row) => row.restTime || row.restDistance) ||
    candidates.some(({ quantity }) => quantity === 'restTime' || quantity === 'restDistance');
  if (title || hasRest) return { value: 'intervals', confidence: CONFIDENCE.verified };
  // Some apps also head the splits of one continuous piece "Intervals".
  if (text.includes('interval')) return { value: 'intervals', confidence: CONFIDENCE.doubtful };
  return { value: 'splits', confidence: CONFIDENCE.verified };
}

function readRestDistance({ candidates, splits }) {
  const readings = splits.rows.flatMap((row) => row.restDistance ?? []);
  return chooseReading(candidates, 'restDistance') ?? (readings.length > 0 && sumReadings(readings));
}

function readAverageRate({ candidates, work }) {
  const rate = chooseReading(candidates, 'rate');
  // Where the pace is that of the last stroke, so is the rate.
  return rate && !isConfident(work.pace) ? { ...rate, confidence: CONFIDENCE.doubtful } : rate;
}

/** Assembles `{ parsed, confidence }` from what readLabelledScreen has read. */
export function buildResult(screen) {
  const { text, machine, dateTokens, candidates, work, splits } = screen;
  const title = readIntervalTitle(text);
  const structure = readStructure(screen, title);
  const defaultRest = structure.value === 'splits' ? NO_REST : title?.restTime;
  const summary = omitMissing({
    machine: { value: machine, confidence: CONFIDENCE.verified },
    date: dateTokens.length > 0 && readDate(dateTokens[0]),
    structure,
    ...toSummaryRecord(work),
    avgRateSpm: readAverageRate(screen),
    heartRateBpm: chooseReading(candidates, 'heartRate'),
    restM: readRestDistance(screen),
    intervalCount: title?.intervalCount,
  });
  const rows = splits.rows.map((row) =>
    omitMissing({
      ...toRowRecord(row),
      rateSpm: row.rate,
      heartRateBpm: row.heartRate,
      restSec: row.restTime ?? defaultRest,
      // Rest metres without a rest time are those of the whole workout, below its last row.
      restM: row.restTime && row.restDistance,
    }),
  );
  const hasNoTable = rows.length === 0 && !screen.hasUnreadRows;
  return fromReadings({ summary, rows, isComplete: splits.isComplete || (hasNoTable && !title) });
}
