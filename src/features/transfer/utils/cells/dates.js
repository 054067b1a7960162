import { fieldSchemas, isInRange, MS_PER_DAY, padTwoDigits } from '@bowball/domain';
import { fromWallClockMs, MS_PER_SECOND } from '../wallClock.js';
import { parseDecimal } from './numbers.js';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');
const HOURS_PER_HALF_DAY = 12;
const FIRST_TWO_DIGIT_YEAR_OF_1900S = 70;
// Spreadsheets count days from this date. The range covers 1970 to 2099.
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const SERIAL_RANGE = { min: 25_569, max: 73_050 };

const TIME_OF_DAY_PATTERN = /^(\d{1,2})(?:[:.h](\d{2})(?:[:.]\d{2}(?:[.,]\d+)?)?)? ?(?:([ap])\.?m\.?)?$/;
const DATE_TIME_PATTERN =
  /^(.+?)(?:t|,? (?:at )?)(\d{1,2}(?::[\d:.,]+(?: ?[ap]\.?m\.?)?|(?:\.\d{2}){1,2}| ?[ap]m)) ?(?:z|utc|gmt)?(?:[+-]\d{2}(?::?\d{2})?)?$/;
const WEEKDAY_PATTERN = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]?/;
const DATE_FILLER_PATTERN = /(?<=\d)(?:st|nd|rd|th)\b|\bof\b/g;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;

/**
 * Parses a normalized date cell into `{ localDate, localTime }`, or null. `localTime` is null when
 * the cell has no time or has midnight, which stands for an unknown time.
 * `dateOrder` is "dayFirst", "monthFirst" or "yearFirst". A month name overrides the first two.
 */
export function parseDateTime(text, dateOrder) {
  const dateTime = parseSerial(text) ?? parseWrittenDateTime(text, dateOrder);
  return dateTime?.localTime === '00:00' ? { ...dateTime, localTime: null } : dateTime;
}

/** Parses `18:30`, `18:30:00` or `6:30 pm` into "HH:mm", or null. Seconds are truncated. */
export function parseTimeOfDay(text) {
  const [, hours, minutes, meridiem] = TIME_OF_DAY_PATTERN.exec(text) ?? [];
  if (!minutes && !meridiem) return null;
  const localTime = `${padTwoDigits(toHourOfDay(hours, meridiem))}:${minutes ?? '00'}`;
  return fieldSchemas.localTime.safeParse(localTime).data ?? null;
}

/** `meridiem` is "a", "p", or undefined for a 24-hour clock. */
export function toHourOfDay(hours, meridiem) {
  if (!meridiem) return Number(hours);
  return (Number(hours) % HOURS_PER_HALF_DAY) + (meridiem === 'p' ? HOURS_PER_HALF_DAY : 0);
}

function parseSerial(text) {
  const dayCount = parseDecimal(text);
  if (!isInRange(dayCount, SERIAL_RANGE)) return null;
  const secondCount = Math.round((dayCount * MS_PER_DAY) / MS_PER_SECOND);
  return fromWallClockMs(SERIAL_EPOCH_MS + secondCount * MS_PER_SECOND);
}

function parseWrittenDateTime(text, dateOrder) {
  const compactText = text.replace(WEEKDAY_PATTERN, '').replace(/\s+/g, ' ').trim();
  const [, dateText = compactText, timeText = ''] = DATE_TIME_PATTERN.exec(compactText) ?? [];
  const localDate = parseDate(dateText, dateOrder);
  return localDate && { localDate, localTime: parseTimeOfDay(timeText) };
}

function parseDate(text, dateOrder) {
  const parts =
    COMPACT_DATE_PATTERN.exec(text)?.slice(1) ?? text.replace(DATE_FILLER_PATTERN, '').match(/\d+|[a-z]+/g);
  if (parts?.length !== 3) return null;
  const { year, month, day } = assignDateParts(parts, dateOrder);
  const localDate = `${expandYear(year)}-${padTwoDigits(findMonthNumber(month) || month)}-${padTwoDigits(day)}`;
  return fieldSchemas.localDate.safeParse(localDate).data ?? null;
}

function assignDateParts([first, second, third], dateOrder) {
  if (/^\d{4}$/.test(first) || dateOrder === 'yearFirst') return { year: first, month: second, day: third };
  const isMonthFirst = findMonthNumber(first) || (dateOrder === 'monthFirst' && !findMonthNumber(second));
  return isMonthFirst
    ? { year: third, month: first, day: second }
    : { year: third, month: second, day: first };
}

/** 0 when `text` is neither a month name nor an abbreviation of one. */
function findMonthNumber(text) {
  return /^[a-z]{3}/.test(text) ? MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1 : 0;
}

function expandYear(year) {
  if (year.length !== 2) return year;
  return `${Number(year) < FIRST_TWO_DIGIT_YEAR_OF_1900S ? '20' : '19'}${year}`;
}
