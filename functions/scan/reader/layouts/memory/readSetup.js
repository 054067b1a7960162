import { CONFIDENCE } from '../../../readings.js';
import { computePosterior, keepBest } from '../../statistics.js';
import { TIME_FORMAT } from './formats.js';
import { NOT_SHOWN } from './readUnchecked.js';
import { TITLE_FORMAT } from './titleFormat.js';

const TABLE_MISMATCH_SCORE = -5;
const TOTAL_TIME_MISMATCH_SCORE = -5;
// A monitor's rest is set in steps of five seconds.
const REST_STEP_SEC = 5;
const ODD_REST_SCORE = -3;

const countPlannedRows = ({ plan, summary }) =>
  plan.field ? Math.ceil(summary[plan.field] / plan.step) : null;

function fitsTable(title, hypothesis) {
  const { plan, summary } = hypothesis;
  if (plan.isVariable) return title.isVariable;
  if (plan.structure === 'splits') {
    return title.workM === summary.workM || title.workSec === Math.floor(summary.workSec);
  }
  return title[plan.field] === plan.step && title.intervalCount === countPlannedRows(hypothesis);
}

/** "Total Time" is the work plus one rest for each interval. Null if it gives no such rest. */
function deriveRestSec({ totalTime }, hypothesis) {
  const totalSec = totalTime.readValue(TIME_FORMAT);
  const rowCount = countPlannedRows(hypothesis);
  if (!rowCount || totalSec === null || totalSec < hypothesis.summary.workSec) return null;
  const restSec = Math.round((totalSec - hypothesis.summary.workSec) / rowCount);
  return restSec % REST_STEP_SEC === 0 ? restSec : null;
}

function rankTitles(table, hypothesis, derivedRestSec) {
  const scoreFit = (title) =>
    (fitsTable(title, hypothesis) ? 0 : TABLE_MISMATCH_SCORE) +
    (derivedRestSec === null || title.restSec === derivedRestSec ? 0 : TOTAL_TIME_MISMATCH_SCORE) +
    (title.restSec % REST_STEP_SEC === 0 ? 0 : ODD_REST_SCORE);
  const titles = table.title
    .listCandidates(TITLE_FORMAT)
    .filter(({ value }) => table.title.isShowing(TITLE_FORMAT, value))
    .map(({ value, score }) => ({ ...value, score: score + scoreFit(value) }));
  return keepBest(titles, titles.length);
}

function readTitleField(titles, field, hypothesis) {
  const value = titles[0]?.[field] ?? null;
  if (value === null) return NOT_SHOWN;
  const ceiling = fitsTable(titles[0], hypothesis) ? CONFIDENCE.verified : CONFIDENCE.doubtful;
  return {
    value,
    confidence: Math.min(
      ceiling,
      computePosterior(titles, (title) => title[field] === value),
    ),
  };
}

function chooseRest(titleRest, derivedRestSec) {
  if (derivedRestSec === null) return titleRest;
  if (titleRest.value === derivedRestSec) return { value: derivedRestSec, confidence: CONFIDENCE.verified };
  return { value: titleRest.value ?? derivedRestSec, confidence: CONFIDENCE.doubtful };
}

/** The `title`, the `intervalCount` and the `restSec` of fixed intervals, each `{ value, confidence }`. */
export function readSetup(table, hypothesis) {
  const derivedRestSec = deriveRestSec(table, hypothesis);
  const titles = rankTitles(table, hypothesis, derivedRestSec);
  const rowCount = hypothesis.totals.isComplete ? hypothesis.readings.length : countPlannedRows(hypothesis);
  return {
    title: readTitleField(titles, 'text', hypothesis),
    restSec: chooseRest(readTitleField(titles, 'restSec', hypothesis), derivedRestSec),
    intervalCount: rowCount
      ? { value: rowCount, confidence: CONFIDENCE.verified }
      : readTitleField(titles, 'intervalCount', hypothesis),
  };
}
