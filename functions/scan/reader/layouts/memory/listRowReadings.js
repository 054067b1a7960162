import { computeDistanceM, computeDurationSec, computeSplitSec, roundToTenth } from '@bowball/domain';
import { maxBy } from '../../statistics.js';
import { NUMBER_FORMAT, TIME_FORMAT } from './formats.js';

// On top of what one metre more would change.
const PACE_TOLERANCE_SHARE = 0.01;
const ZERO_METRES_SCORE = -8;

const listValues = (cell, format) => cell.listCandidates(format).map(({ value }) => value);

/** The value of the third column that best fits both its cell and the row's time and metres. */
function readPace(cell, display, workSec, workM) {
  if (workM === 0) return { value: null, score: ZERO_METRES_SCORE };
  const predict = (metres) => display.predict(workSec, metres / display.distanceFactor);
  const predicted = predict(workM);
  const tolerance =
    Math.abs(predict(workM + 1) - predicted) + PACE_TOLERANCE_SHARE * predicted + display.resolution;
  const inexact = cell
    .listCandidates(display.format)
    .filter(({ value }) => Math.abs(value - predicted) <= tolerance)
    .map(({ value, score }) => ({ value, score: score + display.inexactScore }));
  const exact = { value: predicted, score: cell.scoreValue(display.format, predicted) };
  return maxBy([exact, ...inexact], ({ score }) => score);
}

/** Pairs of time and metres: each as read, as expected, or as derived from the other and the pace. */
function listPairs(row, display, offset, expected) {
  const collect = (cell, format, field) => [
    ...new Set(
      [...listValues(cell, format).map((value) => value - offset[field]), ...expected[field]].map(
        roundToTenth,
      ),
    ),
  ];
  const times = collect(row.time, TIME_FORMAT, 'workSec');
  const distances = collect(row.metres, NUMBER_FORMAT, 'workM');
  const pairs = times.flatMap((workSec) => distances.map((workM) => [workSec, workM]));

  const pace = row.pace.readValue(display.format);
  if (pace) {
    const splitSec = display.toSplitSec(pace);
    const { distanceFactor } = display;
    pairs.push(
      ...times.map((workSec) => [workSec, computeDistanceM(workSec * distanceFactor, splitSec)]),
      ...distances.map((workM) => [computeDurationSec(workM / distanceFactor, splitSec), workM]),
    );
  }
  const possible = pairs.filter(
    ([workSec, workM]) => workSec > 0 && workM >= 0 && Number.isFinite(workSec + workM),
  );
  return [...new Map(possible.map((pair) => [pair.join(), pair])).values()];
}

/**
 * Lists the readings of a row in which time, metres and pace agree, scored by how well they fit its
 * cells. By field (`workSec`, `workM`), `offset` is what a cumulative column had reached before this
 * row, and `expected` lists the values that the rest of the table suggests.
 */
export function listRowReadings(row, display, offset, expected) {
  return listPairs(row, display, offset, expected).map(([workSec, workM]) => {
    const pace = readPace(row.pace, display, workSec, workM);
    const printed = {
      workSec: roundToTenth(offset.workSec + workSec),
      workM: offset.workM + workM,
      pace: pace.value,
    };
    const isSplitDerived = !display.isSplit && workM > 0;
    return {
      row,
      workSec,
      workM,
      splitSec: isSplitDerived ? computeSplitSec(workSec, workM / display.distanceFactor) : pace.value,
      printed,
      score:
        row.time.scoreValue(TIME_FORMAT, printed.workSec) +
        row.metres.scoreValue(NUMBER_FORMAT, printed.workM) +
        pace.score,
    };
  });
}
