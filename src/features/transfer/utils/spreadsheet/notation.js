import { toClockNotation } from '../cells/durations.js';
import { parseDecimal, parseGroupedNumber } from '../cells/numbers.js';
import { inferDateOrder } from './dateOrder.js';

// A column with a larger bare number counts seconds.
const MAX_BARE_MINUTES = 360;
// Decimal minutes are unlikely to have this many different fractions with none above .59.
const SUSPECT_FRACTION_COUNT = 6;

/**
 * Infers from whole columns what no single cell shows. Returns the `dateOrder` and `timeNotation`
 * (null when unknown), and `timeNotationByColumn`, which has for each time and split column:
 * - `units`: the possible units of a bare number.
 * - `allowsClockPoint`: whether `7.20` can mean 7:20.
 * - `statedNotation`: "clock" or "decimal" when the heading settles that.
 */
export function inferNotation(rows, layout, answers) {
  // A row of totals has no date, and its figures would distort the inference.
  const datedRows = rows.filter((row) => /\d/.test(row.text.date ?? ''));
  const timeNotationByColumn = new Map();
  for (const field of ['time', 'split']) {
    const cells = datedRows.flatMap((row) => row.cells[field] ?? []);
    for (const column of layout.columns[field] ?? []) {
      const texts = cells.filter((cell) => cell.column === column).map((cell) => cell.text);
      timeNotationByColumn.set(column, inferTimeNotation(texts, column, field));
    }
  }
  const dateTexts = datedRows.map((row) => row.text.date);
  return {
    dateOrder: inferDateOrder(dateTexts, layout) ?? answers.dateOrder ?? null,
    timeNotation: answers.timeNotation ?? null,
    timeNotationByColumn,
  };
}

function inferTimeNotation(texts, { unit, isClock }, field) {
  if (unit === 'seconds') return { units: [unit] };
  const numbers = texts.filter((text) => parseGroupedNumber(text) !== null);
  if (!unit && numbers.some((text) => (parseDecimal(text) ?? Infinity) > MAX_BARE_MINUTES)) {
    return { units: ['seconds', 'minutes'] };
  }

  const fractionalNumbers = numbers.filter((text) => !Number.isInteger(parseDecimal(text)));
  const fractions = new Set(fractionalNumbers.map((text) => text.split(/[.,]/).at(-1)));
  const statesDecimals = unit && field === 'time' && fractions.size < SUSPECT_FRACTION_COUNT;
  return {
    units: unit ? [unit, 'days'] : ['minutes', 'hours', 'seconds', 'days'],
    allowsClockPoint:
      fractionalNumbers.every(toClockNotation) &&
      (isClock || [...fractions].some(({ length }) => length > 1)),
    statedNotation: (isClock && 'clock') || (statesDecimals && 'decimal') || null,
  };
}
