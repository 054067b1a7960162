// Beam search, row by row, for the reading of the whole table that best fits both the recogniser's
// probabilities and the monitor's arithmetic. Scores are log likelihoods.
import { roundToTenth } from '@bowball/domain';
import { keepBest, sum } from '../../statistics.js';
import { checkTotals } from './checkTotals.js';
import { listDisplays } from './displays.js';
import { listPlans, readColumn, WORK_FIELDS } from './listPlans.js';
import { listRowReadings } from './listRowReadings.js';
import { TITLE_FORMAT } from './titleFormat.js';
import { checkLegibility } from './verifyReading.js';

const BEAM_WIDTH = 48;
const MAX_SUMMARY_COUNT = 5;
const MAX_SCORE_GAP = 14;
const IRREGULAR_ROW_SCORE = -9;
const SHORT_LAST_INTERVAL_SCORE = -3;
// Allows one unreadable cell in a row, but not two.
const MIN_ROW_SCORE = -26;
const NO_OFFSET = { workSec: 0, workM: 0 };

const mapFields = (getValue) => Object.fromEntries(WORK_FIELDS.map((field) => [field, getValue(field)]));

function prune(hypotheses, count) {
  const best = keepBest(hypotheses, count);
  return best.filter(({ score }) => best[0].score - score < MAX_SCORE_GAP);
}

function listSummaries(table, title) {
  const expected = mapFields((field) => {
    const column = readColumn(table.rows, field);
    return [sum(column), column.at(-1), title?.[field] * (title?.intervalCount ?? 1)].filter(Boolean);
  });
  const summaries = listDisplays(table.headingText).flatMap(({ display, score }) =>
    listRowReadings(table.summary, display, NO_OFFSET, expected).map((summary) => ({
      display,
      summary,
      score: score + summary.score,
    })),
  );
  return prune(summaries, MAX_SUMMARY_COUNT);
}

/** What the cumulative column had reached before `row`. Rows that are not visible were whole steps. */
function findOffset({ plan: { field, step, isCumulative }, readings }, row) {
  if (!isCumulative) return NO_OFFSET;
  const [printed] = readColumn([row], field);
  const previous = readings.at(-1);
  const isAfterGap = previous?.row.y !== row.previousY;
  const reached = isAfterGap && printed ? (Math.ceil(printed / step) - 1) * step : previous?.printed[field];
  return { ...NO_OFFSET, [field]: reached ?? 0 };
}

function scoreRegularity(plan, reading, plannedLength, isLastRow) {
  if (!plan.field || reading[plan.field] === plannedLength) return 0;
  const isCutShort = isLastRow && !plan.isCumulative && reading[plan.field] < plannedLength;
  return isCutShort ? SHORT_LAST_INTERVAL_SCORE : IRREGULAR_ROW_SCORE;
}

function extendHypothesis(hypothesis, row, isLastRow) {
  const { plan, display, summary, readings } = hypothesis;
  const offset = findOffset(hypothesis, row);
  const plannedLength =
    plan.field && Math.min(plan.step, roundToTenth(summary[plan.field] - offset[plan.field]));
  const expected = mapFields((field) => {
    if (field === plan.field) return [plannedLength];
    return isLastRow ? [summary[field] - sum(readings.map((reading) => reading[field]))] : [];
  });
  return listRowReadings(row, display, offset, expected).map((reading) => ({
    ...hypothesis,
    readings: [...readings, reading],
    score: hypothesis.score + reading.score + scoreRegularity(plan, reading, plannedLength, isLastRow),
  }));
}

/** Whether the picture supports the newest reading. If not, its line is noise or is lost in glare. */
function isRowSupported({ display, summary, readings }) {
  const reading = readings.at(-1);
  const { workSec, workM, splitSec } = checkLegibility(reading, display);
  const isSurplus = checkTotals({ summary, readings: readings.slice(0, -1) }).isComplete;
  // Once the totals are met, only a last split of a few tenths can follow. With 0 metres it has no pace.
  if (isSurplus) return workSec && workM && (splitSec || reading.workM === 0);
  return (workSec || workM) && reading.score > MIN_ROW_SCORE;
}

/**
 * Returns the likeliest hypotheses, best first: `{ display, plan, summary, readings, totals, score }`.
 * A row of which too little is legible has no reading.
 */
export function solveTable(table) {
  const title = table.title.readValue(TITLE_FORMAT);
  const plans = listPlans(table, title);
  let beam = listSummaries(table, title).flatMap((start) =>
    plans.map(({ plan, score }) => ({ ...start, plan, readings: [], score: start.score + score })),
  );
  for (const row of table.rows) {
    const extended = beam.flatMap((hypothesis) =>
      extendHypothesis(hypothesis, row, row === table.rows.at(-1)),
    );
    const pruned = prune(extended, BEAM_WIDTH);
    if (pruned.length > 0 && isRowSupported(pruned[0])) beam = pruned;
  }
  const finished = beam.map((hypothesis) => {
    const totals = checkTotals(hypothesis, table.isPageFull);
    return { ...hypothesis, totals, score: hypothesis.score + totals.score };
  });
  return prune(finished, BEAM_WIDTH);
}
