// A display is a machine together with the unit of its third column.
import { computeSplitSec, convertSplitToWatts, convertWattsToSplit } from '@bowball/domain';
import { NUMBER_FORMAT, TIME_FORMAT } from './formats.js';

// Concept2's formula: calories an hour = 4 × 0.8604 × watts + 300.
const CALORIES_PER_WATT_HOUR = 3.4416;
const RESTING_CALORIES_PER_HOUR = 300;
const HEADING_MISMATCH_SCORE = -4;

// A BikeErg covers two metres for a rower's one: its split is per 1000 m.
const MACHINES = [
  { machine: 'bike', distanceFactor: 2, headingPattern: /[^5]000|rp[mr]/i },
  { machine: 'row', distanceFactor: 1, headingPattern: /(?:)/ },
];

// `predict` gives the printed value for a time and a rowed distance; `toSplitSec` is its inverse.
const UNITS = [
  {
    format: NUMBER_FORMAT,
    headingPattern: /wat/i,
    resolution: 1,
    predict: (seconds, metres) => Math.round(convertSplitToWatts(computeSplitSec(seconds, metres))),
    toSplitSec: convertWattsToSplit,
  },
  {
    format: NUMBER_FORMAT,
    headingPattern: /[ck]al/i,
    resolution: CALORIES_PER_WATT_HOUR,
    predict: (seconds, metres) =>
      Math.round(
        CALORIES_PER_WATT_HOUR * convertSplitToWatts(computeSplitSec(seconds, metres)) +
          RESTING_CALORIES_PER_HOUR,
      ),
    toSplitSec: (calories) =>
      convertWattsToSplit((calories - RESTING_CALORIES_PER_HOUR) / CALORIES_PER_WATT_HOUR),
  },
  {
    format: TIME_FORMAT,
    headingPattern: /(?:)/,
    resolution: 0.1,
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
