import { CONFIDENCE, fromReadings, sumReadings, toReadings } from '../readings.js';
import { chooseRows } from './chooseRows.js';
import { hasSameRows, overlayRows } from './overlap.js';
import { hasValue, mergeRecords } from './records.js';

function listRestDistances(rows) {
  return rows.map((row) => row.restM).filter(hasValue);
}

function toPage({ summary, rows }) {
  // Fixed intervals print all their rest metres once, below the last row.
  return { rows, isLast: hasValue(summary.restM) && listRestDistances(rows).length === 0 };
}

/** A page photographed twice must not be laid end to end, even if that would match the totals. */
function mergeRepeatedPages(pages) {
  return pages.reduce((distinctPages, page) => {
    const index = distinctPages.findIndex(({ rows }) => hasSameRows(rows, page.rows));
    if (index === -1) return [...distinctPages, page];
    const { rows } = overlayRows(distinctPages[index].rows, page.rows, 0);
    return distinctPages.with(index, { rows, isLast: page.isLast || distinctPages[index].isLast });
  }, []);
}

/** Joins the parsed `results` of one workout's pages, in any order and with any overlap, into one result. */
export function joinPages(results) {
  if (results.length === 1) return results[0];

  const readings = results.map(toReadings);
  const summary = readings.map((page) => page.summary).reduce(mergeRecords);
  const { rows, isComplete } = chooseRows(mergeRepeatedPages(readings.map(toPage)), summary);

  const restDistances = listRestDistances(rows);
  if (restDistances.length > 0) summary.restM = sumReadings(restDistances);
  if (isComplete) summary.intervalCount = { value: rows.length, confidence: CONFIDENCE.verified };
  return {
    status: 'parsed',
    rawText: results.map(({ rawText }) => rawText).join('\n\n'),
    ...fromReadings({ summary, rows, isComplete }),
  };
}
