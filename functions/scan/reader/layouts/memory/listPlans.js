// A plan is how a workout was set up: which field has the same length (`step`) in every row, and
// whether its column is cumulative. Variable intervals and calorie workouts fix no field.
import { roundToTenth } from '@bowball/domain';
import { keepBest } from '../../statistics.js';
import { NUMBER_FORMAT, TIME_FORMAT } from './formats.js';

const MAX_STEP_COUNT = 2;
const STRUCTURE_MISMATCH_SCORE = -8;
const UNSHOWN_INTERVALS_SCORE = -2;
const NO_FIXED_FIELD_SCORE = -6;
// Small, because an abandoned distance piece is titled with its time.
const TITLE_FIELD_MISMATCH_SCORE = -1;

export const WORK_FIELDS = ['workSec', 'workM'];

/** The column of `field` as each cell reads on its own. */
export const readColumn = (rows, field) =>
  rows.map((row) =>
    field === 'workSec' ? row.time.readValue(TIME_FORMAT) : row.metres.readValue(NUMBER_FORMAT),
  );

function listCommonest(values) {
  const counted = [...new Set(values.filter((value) => value > 0))].map((value) => ({
    value,
    score: values.filter((other) => other === value).length,
  }));
  return keepBest(counted, MAX_STEP_COUNT).map(({ value }) => value);
}

function listFixedPlans(rows, field, title) {
  const values = readColumn(rows, field);
  const differences = values.map((value, index) => roundToTenth(value - (values[index - 1] ?? 0)));
  const titleSteps = title?.intervalCount ? [title[field]] : [];
  return [
    ...listCommonest(differences).map((step) => ({ field, step, isCumulative: true, structure: 'splits' })),
    ...listCommonest([...titleSteps, ...values]).map((step) => ({ field, step, structure: 'intervals' })),
  ];
}

const countRestRows = (rows) => rows.filter(({ rest }) => rest).length;

/** 'intervals' or 'splits' as the title or a rest row shows, or null if neither is visible. */
function findShownStructure({ rows, restTotal }, title) {
  if (title && countRestRows(rows) <= 1) return title.intervalCount ? 'intervals' : 'splits';
  return restTotal || countRestRows(rows) > 0 ? 'intervals' : null;
}

/** Every `{ plan, score }` that the table could follow. */
export function listPlans(table, title) {
  const hasRestRows = countRestRows(table.rows) > table.rows.length / 2;
  const shownStructure = findShownStructure(table, title);
  if (title?.isVariable || (shownStructure === 'intervals' && hasRestRows)) {
    return [{ plan: { structure: 'intervals', isVariable: true }, score: 0 }];
  }
  const scorePlan = ({ structure, field }) =>
    (shownStructure && structure !== shownStructure ? STRUCTURE_MISMATCH_SCORE : 0) +
    (!shownStructure && structure === 'intervals' ? UNSHOWN_INTERVALS_SCORE : 0) +
    (title && !title[field] ? TITLE_FIELD_MISMATCH_SCORE : 0);
  return [
    ...WORK_FIELDS.flatMap((field) => listFixedPlans(table.rows, field, title)).map((plan) => ({
      plan,
      score: scorePlan(plan),
    })),
    { plan: { structure: shownStructure ?? 'splits' }, score: NO_FIXED_FIELD_SCORE },
  ];
}
