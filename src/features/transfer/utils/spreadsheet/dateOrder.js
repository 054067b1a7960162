import { formatDate } from '#shared/utils';
import { parseDateTime } from '../cells/dates.js';
import { quoteCell } from '../cells/text.js';
import { AmbiguityError } from '../ImportError.js';

const DATE_ORDERS = ['dayFirst', 'monthFirst'];
const MONTHS_PER_YEAR = 12;
const NUMERIC_DATE_PATTERN = /^[a-z., ]*(\d{1,2})([/.-]) ?(\d{1,2})\2 ?\d{2}/;
const DOTTED_DATE_PATTERN = /\d\. ?\d{1,2}\. ?\d/;

/** The order of day and month that a date column shows, or null when it shows neither or both. */
export function inferDateOrder(dateTexts, { columns, delimiter }) {
  const provenOrders = new Set();
  for (const text of dateTexts) {
    const [, first, , second] = NUMERIC_DATE_PATTERN.exec(text) ?? [];
    const isDayFirst = Number(first) > MONTHS_PER_YEAR;
    const isMonthFirst = Number(second) > MONTHS_PER_YEAR;
    if (isDayFirst !== isMonthFirst) provenOrders.add(isDayFirst ? 'dayFirst' : 'monthFirst');
  }
  if (provenOrders.size > 0) return provenOrders.size === 1 ? [...provenOrders][0] : null;

  // Every locale that saves semicolons and dotted dates writes the day first.
  const isContinental = delimiter === ';' && dateTexts.every((text) => DOTTED_DATE_PATTERN.test(text));
  return columns.date[0].unit ?? (isContinental ? 'dayFirst' : null);
}

/**
 * Parses a date cell like `parseDateTime`. `dateOrder` only decides between two valid dates;
 * when it is null, such a cell throws an `AmbiguityError`.
 */
export function resolveDateTime(text, dateOrder) {
  if (/^\d{4}/.test(text)) return parseDateTime(text);

  const [dayFirst, monthFirst] = DATE_ORDERS.map((order) => parseDateTime(text, order));
  if (!dayFirst || !monthFirst || dayFirst.localDate === monthFirst.localDate) return dayFirst ?? monthFirst;
  if (dateOrder) return { dayFirst, monthFirst }[dateOrder];

  const [dayFirstLabel, monthFirstLabel] = [dayFirst, monthFirst].map(formatLongDate);
  throw new AmbiguityError({
    key: 'dateOrder',
    title: 'Which date is right?',
    text: `Day and month can't be told apart. Is the date ${quoteCell(text)} ${dayFirstLabel} or ${monthFirstLabel}?`,
    options: [
      { value: 'dayFirst', label: dayFirstLabel },
      { value: 'monthFirst', label: monthFirstLabel },
    ],
  });
}

function formatLongDate({ localDate }) {
  return formatDate(localDate, 'd MMMM yyyy');
}
