import { parseDuration, roundToTenth, SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@bowball/domain';
import { toHourOfDay } from './dates.js';
import { parseDecimal, parseGroupedNumber } from './numbers.js';

const SECONDS_PER_UNIT = {
  seconds: 1,
  minutes: SECONDS_PER_MINUTE,
  hours: SECONDS_PER_HOUR,
  days: 24 * SECONDS_PER_HOUR,
};
const CLOCK_PATTERN = /^(\d+):(\d{2})(?::(\d{1,2}))? ?(?:([ap])m)?$/;
// A spreadsheet stores a time as a fraction of a day, and writes that when the cell has no format.
const DAY_FRACTION_PATTERN = /^0[.,]\d{4,}$|e-\d+$/;

/**
 * Every number of seconds that a normalized time cell can mean, the most literal first.
 * `units` are the possible units of a bare number. An unreadable cell gives an empty list.
 */
export function listDurations(text, units) {
  if (parseGroupedNumber(text) !== null) return listNumberDurations(text, units);
  const clockMatch = CLOCK_PATTERN.exec(text);
  const spellings = clockMatch ? listClockSpellings(clockMatch.slice(1), units[0]) : [text];
  return spellings.map((spelling) => parseDuration(spelling).value).filter(Number.isFinite);
}

function listNumberDurations(text, units) {
  return units
    .filter((unit) => unit !== 'days' || DAY_FRACTION_PATTERN.test(text))
    .flatMap((unit) => {
      const amounts =
        unit === 'seconds' ? [parseGroupedNumber(text), parseDecimal(text)] : [parseDecimal(text)];
      return amounts.filter(Number.isFinite).map((amount) => roundToTenth(amount * SECONDS_PER_UNIT[unit]));
    });
}

// A spreadsheet takes a typed 20:30 for a time of day and saves it as `20:30:00` or `8:30:00 PM`.
function listClockSpellings([firstPart, secondPart, thirdPart, meridiem], leadingUnit) {
  const pair = `${toHourOfDay(firstPart, meridiem)}:${secondPart}`;
  if (thirdPart === undefined) return leadingUnit === 'hours' ? [`${pair}:00`, pair] : [pair, `${pair}:00`];

  const asHours = `${pair}:${thirdPart}`;
  const tenths = String(Number(thirdPart));
  return tenths.length === 1 ? [asHours, `${pair}.${tenths}`] : [asHours];
}

/** Rewrites `7.20` as `7:20`, or returns null. A spreadsheet drops the last zero, which gives `7.2`. */
export function toClockNotation(text) {
  const [, minutes, seconds] = /^(\d+)[.,]([0-5]\d?)$/.exec(text) ?? [];
  return minutes ? `${minutes}:${seconds.padEnd(2, '0')}` : null;
}
