import { isInRange, RANGES } from '@bowball/domain';
import { joinText } from '../../text/decodeGreedy.js';
import { isConsistent } from '../figures/agreement.js';
import { getHorizontalGap, isSameLine } from '../figures/bounds.js';
import { listTokens } from '../figures/tokens.js';
import { buildResult } from './buildResult.js';
import {
  findMachine,
  hasOtherSportPace,
  hasOtherSubject,
  hasRowingWords,
  hasSplitWords,
  isHistory,
  isMonitorScreen,
} from './context.js';
import { listElements } from './elements.js';
import { findTable, hasUnlabelledRows } from './findTable.js';
import { estimateWork, excludeRest, findTotalRow, resolveSplits } from './splits.js';
import { chooseReading, chooseWork, listCandidates } from './summary.js';

/** Returns the summary's `candidates`, those of the table's total row included, and the other `rows`. */
function readFigures(elements, machine) {
  const table = findTable(elements);
  if (!table) return { candidates: listCandidates(elements), rows: [] };

  const isOutsideTable = (element) =>
    !isSameLine(element, table.bounds) || getHorizontalGap(element, table.bounds) > 0;
  const candidates = listCandidates(elements.filter(isOutsideTable));
  const labelled = {
    time: chooseReading(candidates, 'time'),
    distance: chooseReading(candidates, 'distance'),
  };
  const totalRow = findTotalRow(table.rows, labelled, machine);
  const totals = Object.entries(totalRow ?? {}).flatMap(([quantity, reading]) =>
    reading ? { ...reading, quantity, rank: 0 } : [],
  );
  return {
    candidates: [...totals, ...candidates],
    rows: table.rows.map(({ cells }) => cells).filter((cells) => cells !== totalRow),
  };
}

function isRowingResult({ text, machine, candidates, work, splits, hasUnreadRows }) {
  // A printed pace that agrees with time and distance per 500 m identifies the sport without any word.
  if ([work, ...splits.rows].some((row) => isConsistent(row, machine))) return true;
  if (hasUnreadRows || hasOtherSubject(text)) return false;
  // A runner's "spm" counts steps, and is far above any stroke rate.
  const hasStrokeRate = isInRange(chooseReading(candidates, 'rate')?.value, RANGES.rateSpm);
  return hasStrokeRate || hasRowingWords(text);
}

/** Reads an app's screenshot or another maker's monitor: labelled figures and a table of splits. */
export async function readLabelledScreen(scene) {
  const textBoxes = await scene.readTextBoxes();
  const text = joinText(textBoxes, '\n').toLowerCase();
  const tokens = listTokens(textBoxes);
  const dateTokens = tokens.filter(({ kind }) => kind === 'date');
  if (isMonitorScreen(text) || hasOtherSportPace(text) || isHistory(dateTokens)) return null;

  const machine = findMachine(text);
  const elements = listElements(tokens);
  const { candidates, rows } = readFigures(elements, machine);
  const total = chooseWork(candidates, machine);
  const printedWork = total && excludeRest(total, rows, machine);
  const work = printedWork ?? (hasSplitWords(text) ? estimateWork(rows, machine) : null);
  if (!work) return null;

  const splits = resolveSplits(rows, printedWork ?? {}, machine);
  const hasUnreadRows = rows.length === 0 && hasUnlabelledRows(elements);
  const screen = { text, machine, dateTokens, candidates, work, splits, hasUnreadRows };
  return isRowingResult(screen) ? buildResult(screen) : null;
}
