import { parseDuration } from '@bowball/domain';
import { isConfident, matchesTotals } from '../readings.js';
import { getRowKey } from './overlap.js';
import { hasValue } from './records.js';
import { listSequences } from './sequences.js';

// Matching totals outweigh an overlap of two equal rows, which steady rowing can produce by chance.
const TOTALS_EVIDENCE = 2.5;
const MIN_SCORE_MARGIN = 1;
// "v3000m/3:00r...10" or "v1:00/1:00r...3": the title of variable intervals names the first one.
const VARIABLE_TITLE_PATTERN = /^v(?:(?<metres>\d+)m|(?<time>[\d:]+))\//;

function isInCumulativeOrder(rows) {
  const readings = rows.map((row) => row.cumulative).filter((cell) => hasValue(cell) && isConfident(cell));
  return readings.slice(1).every(({ value }, index) => value > readings[index].value);
}

function startsAsTitled([firstRow], summary) {
  const { metres, time } = VARIABLE_TITLE_PATTERN.exec(summary.title?.value)?.groups ?? {};
  if (metres) return firstRow.workM.value === Number(metres);
  return !time || firstRow.workSec.value === parseDuration(time).value;
}

function isWholeWorkout(rows, summary) {
  const rowCount = summary.intervalCount?.value ?? rows.length;
  return rows.length === rowCount && matchesTotals(rows, summary) && startsAsTitled(rows, summary);
}

function rankSequences(pages, summary) {
  const maxRowCount = summary.intervalCount?.value ?? Infinity;
  return listSequences(pages)
    .filter(({ rows }) => rows.length <= maxRowCount && isInCumulativeOrder(rows))
    .map(({ rows, evidence }) => {
      const isWhole = isWholeWorkout(rows, summary);
      return { rows, isWhole, score: evidence + (isWhole ? TOTALS_EVIDENCE : 0) };
    })
    .sort((first, second) => second.score - first.score);
}

function getSequenceKey({ rows }) {
  return rows.map(getRowKey).join(';');
}

/**
 * Returns the likeliest `rows` of `pages`. `isComplete` is true only if they add up to `summary` and no
 * other order or overlap is as likely. Pages that fit no sequence are left out, the latest first.
 */
export function chooseRows(pages, summary) {
  const [best, ...others] = rankSequences(pages, summary);
  if (!best) {
    const { rows } = pages.length === 1 ? pages[0] : chooseRows(pages.slice(0, -1), summary);
    return { rows, isComplete: false };
  }
  const bestKey = getSequenceKey(best);
  const isAmbiguous = others.some(
    (other) => best.score - other.score < MIN_SCORE_MARGIN && getSequenceKey(other) !== bestKey,
  );
  return { rows: best.rows, isComplete: best.isWhole && !isAmbiguous };
}
