export const DISTANCE_UNITS = ['m', 'km'];
export const METRES_PER_KILOMETRE = 1000;

// Below this, a fractional number of metres ("2.5") is more likely kilometres without the unit.
const MIN_FRACTIONAL_METRES = 100;
// Rowers write 2000 and 6000 without a separator.
const MIN_GROUPED_NUMBER = 10_000;
const KILOMETRE_TOTAL_STEP_M = 100;

const DISTANCE_PATTERN = /^([\d.,'’ ]*\d) ?(?:(k|km|kilomet(?:re|er)s?)|(m|met(?:re|er)s?))?$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}(?:[.,'’ ]\d{3})+)(?:[.,](\d{1,2}))?$/;
const DECIMAL_PATTERN = /^\d*[.,]?\d+$/;

const FORMAT_ERROR = 'Type a distance like 2000 or 2k';

/**
 * Parses a typed distance into `{ value }` in whole metres, or `{ error }` with a message for the user.
 * Blank text gives `{ value: null }`. `bareUnit` ("m" or "km") applies when the text names no unit.
 */
export function parseDistance(text, { bareUnit = 'm' } = {}) {
  const normalized = text.normalize('NFKC').toLowerCase().trim().replace(/\s+/g, ' ');
  if (normalized === '') return { value: null };

  const match = DISTANCE_PATTERN.exec(normalized);
  if (!match) return { error: FORMAT_ERROR };
  const [, amount, kilometreSuffix, metreSuffix] = match;
  const isKilometres = Boolean(kilometreSuffix) || (!metreSuffix && bareUnit === 'km');
  return isKilometres ? parseKilometres(amount) : parseMetres(amount);
}

function parseKilometres(amount) {
  if (!DECIMAL_PATTERN.test(amount)) return { error: FORMAT_ERROR };
  return { value: Math.round(parseDecimal(amount) * METRES_PER_KILOMETRE) };
}

function parseMetres(amount) {
  const groupedMatch = GROUPED_PATTERN.exec(amount);
  if (groupedMatch) {
    const [, integerPart, fraction = '0'] = groupedMatch;
    return { value: Math.round(Number(`${integerPart.replace(/\D/g, '')}.${fraction}`)) };
  }
  if (!DECIMAL_PATTERN.test(amount)) return { error: FORMAT_ERROR };

  const metres = parseDecimal(amount);
  if (!Number.isInteger(metres) && metres < MIN_FRACTIONAL_METRES) {
    return { error: `This is in metres. For ${amount} km, type ${parseKilometres(amount).value}` };
  }
  return { value: Math.round(metres) };
}

function parseDecimal(amount) {
  return Number(amount.replace(',', '.'));
}

/** Formats a number with thousands separators from 10,000 up. */
export function formatNumber(value) {
  return value < MIN_GROUPED_NUMBER ? String(value) : String(value).replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** Returns `{ value, unit }` for display. Distances under a kilometre stay in metres. */
export function formatDistanceParts(metres, distanceUnit = 'm') {
  if (distanceUnit === 'km' && metres >= METRES_PER_KILOMETRE) {
    return { value: formatNumber(metres / METRES_PER_KILOMETRE), unit: 'km' };
  }
  return { value: formatNumber(metres), unit: 'm' };
}

export function formatDistance(metres, distanceUnit) {
  const { value, unit } = formatDistanceParts(metres, distanceUnit);
  return `${value} ${unit}`;
}

/** Rounds the total of several sessions, so that it has at most one decimal when shown in kilometres. */
export function roundTotalMetres(metres, distanceUnit) {
  if (formatDistanceParts(metres, distanceUnit).unit === 'm') return metres;
  return Math.round(metres / KILOMETRE_TOTAL_STEP_M) * KILOMETRE_TOTAL_STEP_M;
}
