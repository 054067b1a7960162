import { CONFIDENCE, sumReadings } from '../../../readings.js';
import { computePosterior } from '../../statistics.js';
import { DATE_FORMAT } from './dateFormat.js';
import { HEART_RATE_FORMAT, NUMBER_FORMAT, REST_METRES_FORMAT, REST_TIME_FORMAT } from './formats.js';
import { readRates } from './readRates.js';
import { readSetup } from './readSetup.js';
import { NOT_SHOWN, readUnchecked } from './readUnchecked.js';
import { readWork } from './readWork.js';

const NO_REST = { value: 0, confidence: CONFIDENCE.verified };

function readHeartRate(row) {
  const heartRate = readUnchecked(row.heartRate, HEART_RATE_FORMAT);
  return heartRate.value ? heartRate : NOT_SHOWN;
}

function readRest({ rest }, plan, setup) {
  if (!plan.isVariable)
    return { restSec: plan.structure === 'intervals' ? setup.restSec : NO_REST, restM: NOT_SHOWN };
  return {
    restSec: readUnchecked(rest?.time, REST_TIME_FORMAT),
    restM: readUnchecked(rest?.metres, NUMBER_FORMAT),
  };
}

function readTotalRest(table, rows) {
  const rests = rows.map(({ restM }) => restM).filter(({ value }) => value !== null);
  return rests.length > 0 ? sumReadings(rests) : readUnchecked(table.restTotal, REST_METRES_FORMAT);
}

function readConsensus(hypotheses, selectValue) {
  const value = selectValue(hypotheses[0]);
  const posterior = computePosterior(hypotheses, (other) => selectValue(other) === value);
  return { value, confidence: Math.min(posterior, CONFIDENCE.verified) };
}

/** Turns the solved table into `{ summary, rows, isComplete }`, with a `{ value, confidence }` a field. */
export function buildWorkout(table, hypotheses) {
  const [best] = hypotheses;
  const { plan, readings, totals } = best;
  const setup = readSetup(table, best);
  const [avgRateSpm, ...rates] = readRates(table, best);

  const rows = readings.map(({ row, printed }, index) => {
    const work = readWork(hypotheses, (hypothesis) => hypothesis.readings[index]);
    return {
      ...work,
      ...readRest(row, plan, setup),
      rateSpm: rates[index],
      heartRateBpm: readHeartRate(row),
      cumulative: plan.isCumulative ? { ...work[plan.field], value: printed[plan.field] } : NOT_SHOWN,
    };
  });

  const work = readWork(hypotheses, ({ summary }) => summary);
  const date = readUnchecked(table.date, DATE_FORMAT);
  const summary = {
    machine: readConsensus(hypotheses, ({ display }) => display.machine),
    title: setup.title,
    date: { ...date, value: date.value?.isoDate ?? null },
    structure: readConsensus(hypotheses, (hypothesis) => hypothesis.plan.structure),
    durationSec: work.workSec,
    distanceM: work.workM,
    avgSplitSec: work.splitSec,
    avgRateSpm,
    heartRateBpm: readHeartRate(table.summary),
    restM: readTotalRest(table, rows),
    intervalCount: setup.intervalCount,
  };
  return { summary, rows, isComplete: totals.isComplete };
}
