import { CONFIDENCE } from '../../../readings.js';
import { maxBy, mean, median, sum } from '../../statistics.js';
import { RATE_FORMAT } from './formats.js';
import { toUncheckedReading } from './readUnchecked.js';

// Rates of one workout lie close together, which settles a doubt between 26 and 76, or 2.
const SCORE_PER_STROKE = -0.2;
const MIN_CLOSENESS_SCORE = -4;

function readRate(cell, typicalRate) {
  const scoreCloseness = (rate) =>
    Math.max(MIN_CLOSENESS_SCORE, SCORE_PER_STROKE * Math.abs(rate - typicalRate));
  const legible = cell.listCandidates(RATE_FORMAT).filter(({ value }) => cell.isShowing(RATE_FORMAT, value));
  const best = maxBy(legible, ({ value, score }) => score + scoreCloseness(value ?? 0));
  return toUncheckedReading(cell, RATE_FORMAT, best?.value ?? null);
}

/** Depending on its firmware, a monitor truncates either the plain or the time-weighted mean of its rows. */
function isPlausibleAverage(average, rates, readings) {
  const values = rates.map(({ value }) => value ?? 0);
  const times = readings.map(({ workSec }) => workSec);
  const weightedMean = sum(values.map((value, index) => value * times[index])) / sum(times);
  return [mean(values), weightedMean].some((expected) => Math.abs(Math.floor(expected) - average.value) <= 1);
}

/** The rate of the summary and then of each row, as `{ value, confidence }`. */
export function readRates(table, { readings, totals }) {
  const cells = [table.summary.rate, ...readings.map(({ row }) => row.rate)];
  const typicalRate = median(cells.map((cell) => cell.readValue(RATE_FORMAT)).filter(Boolean)) ?? 0;
  const rates = cells.map((cell) => readRate(cell, typicalRate));
  if (!totals.isComplete || isPlausibleAverage(rates[0], rates.slice(1), readings)) return rates;

  const suspect = maxBy(rates, ({ confidence }) => -confidence);
  return rates.with(rates.indexOf(suspect), {
    ...suspect,
    confidence: Math.min(suspect.confidence, CONFIDENCE.doubtful),
  });
}
