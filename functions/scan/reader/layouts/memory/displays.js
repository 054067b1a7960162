// A display is a machine together with the unit of its third column.
import { computeSplitSec, convertSplitToWatts, convertWattsToSplit } from '@bowball/domain';
import { NUMBER_FORMAT, TIME_FORMAT } from './formats.js';

// Concept2's formula: calories an hour = 4 × 0.8604 × watts + 300.
const CALORIES_PER_WATT_HOUR = 3.4416;
const RESTING_CALORIES_PER_HOUR = 300;
const HEADING_MISMATCH_SCORE = -4;
const ANY_HEADING = /^/;

export const convertCaloriesToWatts = (caloriesPerHour) =>
  (caloriesPerHour - RESTING_CALORIES_PER_HOUR) / CALORIES_PER_WATT_HOUR;

const computeWatts = (seconds, metres) => convertSplitToWatts(computeSplitSec(seconds, metres));

// A BikeErg covers two metres for a rower's one: its split is per 1000 m.
const MACHINES = [
  { machine: 'bike', distanceFactor: 2, headingPattern: /[^5]000|rp[mr]/i },
  { machine: 'row', distanceFactor: 1, headingPattern: ANY_HEADING },
];

// `predict` gives the printed value for a time and a rowed distance; `toSplitSec` is its inverse.
// Power comes from unrounded figures, but a split from the printed ones, so a near miss is suspect there.
const UNITS = [
  {
    format: NUMBER_FORMAT,
    headingPattern: /wat/i,
    resolution: 1,
    inexactScore: 0,
    predict: (seconds, metres) => Math.round(computeWatts(seconds, metres)),
    toSplitSec: convertWattsToSplit,
  },
  {
    format: NUMBER_FORMAT,
    headingPattern: /[ck]al/i,
    resolution: CALORIES_PER_WATT_HOUR,
    inexactScore: 0,
    predict: (seconds, metres) =>
      Math.round(CALORIES_PER_WATT_HOUR * computeWatts(seconds, metres) + RESTING_CALORIES_PER_HOUR),
    toSplitSec: (calories) => convertWattsToSplit(convertCaloriesToWatts(calories)),
  },
  {
    format: TIME_FORMAT,
    headingPattern: ANY_HEADING,
    resolution: 0.1,
    inexactScore: -5,
    predict: computeSplitSec,
    toSplitSec: (splitSec) => splitSec,
    isSplit: true,
  },
];

/** The first option whose pattern matches is the one that the heading names. The last matches any. */
function scoreOptions(options, headingText) {
  const named = options.find(({ headingPattern }) => headingPattern.test(headingText));
  return options.map((option) => ({ option, score: option === named ? 0 : HEADING_MISMATCH_SCORE }));
}

/** Every `{ display, score }`. The heading only suggests one: the arithmetic of the rows decides. */
export function listDisplays(headingText) {
  return scoreOptions(MACHINES, headingText).flatMap((machine) =>
    scoreOptions(UNITS, headingText).map((unit) => ({
      display: { ...machine.option, ...unit.option },
      score: machine.score + unit.score,
    })),
  );
}
