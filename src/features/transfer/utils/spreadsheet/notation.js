import { listDurations, toClockNotation } from '../cells/durations.js';
import { parseDecimal, parseGroupedNumber } from '../cells/numbers.js';
import { memoize } from '../memoize.js';
import { inferDateOrder } from './dateOrder.js';

// A column with a larger bare number counts seconds.
const MAX_BARE_MINUTES = 360;
// Decimal minutes are unlikely to have this many different fractions with none above .59.
const SUSPECT_FRACTION_COUNT = 6;

/**
 * Infers from whole columns what no single cell shows. Returns the `dateOrder` and `timeNotation`
 * (null when unknown), and `timeNotationByColumn`, which has for each time and split column:
 * - `listReadings(text)`: `listDurations` with the units that a bare number can have in that column.
 * - `allowsClockPoint`: whether `7.20` can mean 7:20.
 * - `statedNotation`: "clock" or "decimal" when the heading settles that.
 */
export function inferNotation(rows, layout, answers) {
  // A row of totals has no date, and its figures would distort the inference.
  const datedRows = rows.filter((row) => /\d/.test(row.text.date ?? ''));
  const timeNotationByColumn = new Map();
  for (const field of ['time', 'split']) {
    for (const column of layout.columns[field] ?? []) {
      const texts = datedRows.map((row) => row.cells[field].find((cell) => cell.column === column)?.text);
      const { units, ...notation } = inferTimeNotation(texts.filter(Boolean), column, field);
      timeNotationByColumn.set(column, {
        listReadings: memoize((text) => listDurations(text, units)),
        ...notation,
      });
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
    units: unit ? [unit, 'days'] : [...orderLeadingUnits(texts), 'seconds', 'days'],
    allowsClockPoint:
      fractionalNumbers.every(toClockNotation) &&
      (isClock || [...fractions].some(({ length }) => length > 1)),
    statedNotation: (isClock && 'clock') || (statesDecimals && 'decimal') || null,
  };
}

// A column such as 0:30, 0:45, 1:10 counts hours and minutes.
function orderLeadingUnits(texts) {
  const isHours =
    texts.every((text) => /^0?[0-3]:\d{2}$/.test(text)) && texts.some((text) => /^0+:/.test(text));
  return isHours ? ['hours', 'minutes'] : ['minutes', 'hours'];
}
