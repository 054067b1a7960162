import { fromReadings } from '../../../readings.js';
import { PASSES } from '../../table/readPanel.js';
import { buildWorkout } from './buildWorkout.js';
import { findTable } from './findTable.js';
import { listDoubtfulCells } from './listDoubtfulCells.js';
import { checkLegibility } from './listRowReadings.js';
import { solveTable } from './solveTable.js';

// Three numbers can agree by chance, so one consistent row also needs the heading or a second row.
const MIN_EVIDENCE_COUNT = 2;

function isResult(table, { display, summary, readings, totals }) {
  const consistentRows = [{ ...summary, row: table.summary }, ...readings].filter((reading) =>
    Object.values(checkLegibility(reading.row, display, reading)).every(Boolean),
  );
  const evidenceCount = consistentRows.length + (table.headingText ? 1 : 0);
  // Rows that exceed the first one show that it is no summary.
  return evidenceCount >= MIN_EVIDENCE_COUNT && !totals.isExceeded;
}

/** The "View Detail" screen in the memory of a Concept2 PM3, PM4 or PM5. */
export async function readMemoryScreen(scene) {
  const panel = await scene.readPanel();
  const table = panel && findTable(panel);
  if (!table) return null;

  // No arithmetic checks a rate, so each is also read on its own.
  await panel.reread(
    [table.summary, ...table.rows].map(({ rate }) => rate),
    PASSES.cell,
  );
  let hypotheses = solveTable(table);
  for (const pass of [PASSES.cell, PASSES.original]) {
    const cells = hypotheses.length > 0 ? listDoubtfulCells(table, hypotheses[0]) : [];
    if (cells.length === 0) break;
    await panel.reread(cells, pass);
    hypotheses = solveTable(table);
  }
  const hasResult = hypotheses.length > 0 && isResult(table, hypotheses[0]);
  return hasResult ? fromReadings(buildWorkout(table, hypotheses)) : null;
}
