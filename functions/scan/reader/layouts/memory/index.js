import { fromReadings } from '../../../readings.js';
import { maxBy } from '../../statistics.js';
import { PASSES } from '../../table/readPanel.js';
import { buildWorkout } from './buildWorkout.js';
import { findTable } from './findTable.js';
import { listDoubtfulCells } from './listDoubtfulCells.js';
import { solveTable } from './solveTable.js';
import { isVerified } from './verifyReading.js';

// Three numbers can agree by chance, so one verified row also needs the heading or a second row.
const MIN_EVIDENCE_COUNT = 2;

async function solveWithRereads(panel, table) {
  let hypotheses = solveTable(table);
  for (const pass of [PASSES.cell, PASSES.original, PASSES.darkInk]) {
    const cells = listDoubtfulCells(table, hypotheses[0]);
    if (cells.length === 0) break;
    await panel.reread(cells, pass);
    hypotheses = solveTable(table);
  }
  return hypotheses;
}

const countVerifiedRows = ({ display, summary, readings }) =>
  [summary, ...readings].filter((reading) => isVerified(reading, display)).length;

/** Whether the top row is the summary. If the photo cuts that off, a split must not pass for the total. */
function hasSummary(table, { totals, readings }) {
  if (table.headingText) return !totals.isExceeded;
  return totals.isComplete || (totals.isPartial && readings.length === table.rows.length);
}

async function readTable(panel) {
  const table = findTable(panel);
  const hypotheses = table ? await solveWithRereads(panel, table) : [];
  const [best] = hypotheses;
  if (!best || !hasSummary(table, best)) return null;
  const verifiedCount = countVerifiedRows(best);
  if (verifiedCount + (table.headingText ? 1 : 0) < MIN_EVIDENCE_COUNT) return null;
  const isWholePage =
    best.totals.isComplete || (table.isPageFull && best.readings.length === table.rows.length);
  return { table, hypotheses, verifiedCount, isWholePage };
}

/** The "View Detail" screen in the memory of a Concept2 PM3, PM4 or PM5. */
export async function readMemoryScreen(scene) {
  const attempts = [];
  for await (const panel of scene.readPanels()) {
    const attempt = await readTable(panel);
    if (attempt) attempts.push(attempt);
    if (attempt?.isWholePage) break;
  }
  const best = maxBy(attempts, ({ verifiedCount }) => verifiedCount);
  return best ? fromReadings(buildWorkout(best.table, best.hypotheses)) : null;
}
