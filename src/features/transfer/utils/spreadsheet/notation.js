import { listDurations, toClockNotation } from '../cells/durations.js';
import { parseDecimal, parseGroupedNumber } from '../cells/numbers.js';
import { normalizeCell } from '../cells/text.js';
import { mapInChunks } from '../mapInChunks.js';
import { memoize } from '../memoize.js';
import { listDateOrders } from './dateOrder.js';

// A column with a larger bare number counts seconds.
const MAX_BARE_MINUTES = 360;
// Decimal minutes are unlikely to have this many different fractions with none above .59.
const SUSPECT_FRACTION_COUNT = 6;

/**
 * Infers from whole columns what no single cell shows. Returns the possible `dateOrders`, and
 * `timeNotationByColumn`, which has for each time and split column:
 * - `listReadings(text)`: `listDurations` with the units that a bare number can have in that column.
 * - `allowsClockPoint`: whether `7.20` can mean 7:20.
 * - `statedNotation`: "clock" or "decimal" when the heading settles that.
 */
export async function inferNotation(rows, layout) {
  const [dateColumn] = layout.columns.date;
  // A row of totals has no date, and its figures would distort the inference.
  const datedRows = rows.filter(({ cells }) => /\d/.test(cells[dateColumn.index] ?? ''));
  const readColumn = async ({ index }) =>
    (await mapInChunks(datedRows, ({ cells }) => normalizeCell(cells[index] ?? ''))).filter(Boolean);

  const timeNotationByColumn = new Map();
  for (const field of ['time', 'split']) {
    for (const column of layout.columns[field] ?? []) {
      const { units, ...notation } =
        column.unit === 'seconds'
          ? { units: [column.unit] }
          : inferTimeNotation(await readColumn(column), column, field);
      const listReadings = memoize((text) => listDurations(text, units));
      timeNotationByColumn.set(column, { listReadings, ...notation });
    }
  }
  return { dateOrders: listDateOrders(await readColumn(dateColumn), layout), timeNotationByColumn };
}

function inferTimeNotation(texts, { unit, isClock }, field) {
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
