import { formatDate } from '#shared/utils';
import { parseDateTime } from '../cells/dates.js';
import { quoteCell } from '../cells/text.js';
import { AmbiguityError } from '../ImportError.js';

const LAST_MONTH = 12;
const ORDER_LABELS = { dayFirst: 'Day first', monthFirst: 'Month first', yearFirst: 'Year first' };
const NUMERIC_DATE_PATTERN = /^[a-z., ]*(\d{1,2})([/. -]) ?(\d{1,2})\2 ?(\d{2,4})/;
const FULL_YEAR_FIRST_PATTERN = /^\d{4}/;

/** The orders of day, month and year that remain possible after reading a whole date column. */
export function listDateOrders(dateTexts, layout) {
  const numericDates = dateTexts
    .map((text) => NUMERIC_DATE_PATTERN.exec(text))
    .filter(Boolean)
    .map(([, first, separator, second, third]) => ({ first, separator, second, third }));
  const yearLastOrders = listYearLastOrders(numericDates, layout);
  return canBeYearFirst(numericDates) ? [...yearLastOrders, 'yearFirst'] : yearLastOrders;
}

function listYearLastOrders(numericDates, { columns, delimiter }) {
  const provenOrders = new Set();
  for (const { first, second } of numericDates) {
    const isDayFirst = Number(first) > LAST_MONTH;
    const isMonthFirst = Number(second) > LAST_MONTH;
    if (isDayFirst !== isMonthFirst) provenOrders.add(isDayFirst ? 'dayFirst' : 'monthFirst');
  }
  if (provenOrders.size > 0) return [...provenOrders];

  const [{ unit: statedOrder }] = columns.date;
  if (statedOrder) return [statedOrder];
  // Every locale that saves semicolons and dotted dates writes the day before the month.
  const isDayFirstLocale = delimiter === ';' && numericDates.every(({ separator }) => separator === '.');
  return isDayFirstLocale ? ['dayFirst'] : ['dayFirst', 'monthFirst'];
}

// In a training log the year varies least, so 24-01-13 and 24-01-14 are probably not a year apart.
function canBeYearFirst(numericDates) {
  const countValues = (part) => new Set(numericDates.map((date) => date[part])).size;
  return countValues('third') > countValues('first');
}

/**
 * Parses a date cell like `parseDateTime`. When the possible `dateOrders` give different dates,
 * `answers.dateOrder` selects one; without it, this throws an `AmbiguityError`.
 */
export function resolveDateTime(text, { dateOrders, answers }) {
  if (FULL_YEAR_FIRST_PATTERN.test(text)) return parseDateTime(text, 'yearFirst');

  const readings = dateOrders
    .map((order) => ({ order, dateTime: parseDateTime(text, order) }))
    .filter(({ dateTime }) => dateTime);
  const answeredReading = readings.find(({ order }) => order === answers.dateOrder);
  if (answeredReading) return answeredReading.dateTime;

  const localDates = new Set(readings.map(({ dateTime }) => dateTime.localDate));
  if (localDates.size > 1) throw new AmbiguityError(createQuestion(text, readings));
  return readings[0]?.dateTime ?? null;
}

function createQuestion(text, readings) {
  const options = readings.map(({ order, dateTime }) => ({
    value: order,
    label: formatDate(dateTime.localDate, 'd MMMM yyyy'),
    detail: ORDER_LABELS[order],
  }));
  const alternatives = options.map(({ label }) => label).join(' or ');
  const parts = options.some(({ value }) => value === 'yearFirst') ? 'Day, month and year' : 'Day and month';
  return {
    key: 'dateOrder',
    title: 'Which date is right?',
    text: `${parts} can't be told apart. Does the date ${quoteCell(text)} mean ${alternatives}?`,
    options,
  };
}
