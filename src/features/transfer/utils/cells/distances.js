import { METRES_PER_KILOMETRE, parseDistance } from '@bowball/domain';
import { parseDecimal, parseGroupedNumber } from './numbers.js';

const METRES_PER_MILE = 1609.344;
// The shortest piece that a monitor accepts. A smaller number without a unit is kilometres.
const MIN_BARE_METRES = 100;
const MILES_PATTERN = /^([\d.,]+) ?(?:mi|miles?)$/;

/** Parses a normalized distance cell into whole metres, or null. `unit` is the heading's, if any. */
export function parseDistanceCell(text, unit) {
  const milesMatch = MILES_PATTERN.exec(text);
  if (milesMatch) return parseDistanceCell(milesMatch[1], 'miles');

  const groupedAmount = parseGroupedNumber(text);
  if (groupedAmount === null) return parseDistance(text).value ?? null;

  const decimalAmount = parseDecimal(text) ?? groupedAmount;
  if (unit === 'miles') return Math.round(decimalAmount * METRES_PER_MILE);
  const isKilometres = unit ? unit === 'kilometres' : groupedAmount < MIN_BARE_METRES;
  return Math.round(isKilometres ? decimalAmount * METRES_PER_KILOMETRE : groupedAmount);
}
