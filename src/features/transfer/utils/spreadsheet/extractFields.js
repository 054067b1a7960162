import { parseDecimal } from '../cells/numbers.js';
import { normalizeCell } from '../cells/text.js';
import { TIME_UNIT_NAME } from './headingNames.js';

const TIME_PART_UNITS = ['hours', 'minutes', 'seconds'];
const TIME_PART_BASE = 60;

/**
 * Maps a table row to `{ cells, text, notes, isMisaligned }`. `cells[field]` lists the
 * field's non-blank `{ text, column }`, `text[field]` is the first of those texts, and `notes` is verbatim.
 */
export function extractFields({ cells: rawCells }, layout) {
  const cells = {};
  const text = {};
  for (const field of Object.keys(layout.columns)) {
    const columns = layout.columns[field];
    const fieldCells = [];
    for (const column of columns) {
      const cellText = normalizeCell(rawCells[column.index] ?? '');
      if (cellText !== '') fieldCells.push({ column, text: cellText });
    }
    cells[field] = columns[1]?.name === TIME_UNIT_NAME ? joinTimeParts(fieldCells) : fieldCells;
    text[field] = cells[field][0]?.text;
  }
  return { cells, text, ...extractNotes(rawCells, layout) };
}

// "Minutes" and "Seconds" are two parts of one time, unless the seconds are a total of their own.
function joinTimeParts(cells) {
  const parts = TIME_PART_UNITS.flatMap((unit) => cells.find((cell) => cell.column.unit === unit) ?? []);
  const hasTotal = parts.slice(1).some(({ text }) => parseDecimal(text) >= TIME_PART_BASE);
  if (parts.length < 2 || hasTotal) return cells;
  return [{ ...parts[0], text: parts.map(({ text, column }) => text + column.unit).join('') }];
}

// Surplus cells come from an unquoted delimiter. It is harmless inside a final note, but inside a
// number (5,250) it shifts every later cell.
function extractNotes(rawCells, { columns, columnCount, lastHeadingIndex, delimiter, origin }) {
  const [notesColumn] = columns.notes ?? (origin === 'custom' ? columns.description : null) ?? [];
  const notes = rawCells[notesColumn?.index] ?? '';
  const lastCellIndex = rawCells.findLastIndex((cell) => cell.trim());
  const hasSurplusCells = rawCells.length > columnCount && lastCellIndex > lastHeadingIndex;
  if (!hasSurplusCells) return { notes, isMisaligned: false };

  const isFinalNote = notesColumn?.index === lastHeadingIndex && /[^\d\s:.]/.test(notes);
  return {
    notes: rawCells.slice(lastHeadingIndex, lastCellIndex + 1).join(delimiter),
    isMisaligned: !isFinalNote,
  };
}
