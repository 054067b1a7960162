export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 3600;

// A longer bare number is more likely a time without separators ("720" for 7:20) than minutes.
const MAX_BARE_MINUTES = 300;

const BARE_NUMBER_PATTERN = /^\d+(\.\d)?$/;
const COLON_PATTERN = /^(?:(\d+):)?(\d*):(\d{2})(?:\.(\d)\d{0,2})?$/;
// A phone's decimal keypad has no colon, so a dot also separates hours, minutes and seconds.
const KEYPAD_PATTERN = /^(?:(\d+)\.)?(\d*)\.(\d{2})(?:\.(\d))?$/;
const UNIT_PATTERN =
  /^(?:(\d+(?:\.\d+)?)(?:h|hrs?|hours?))?(?:(\d+(?:\.\d+)?)(?:m|mins?|minutes?|'|$))?(?:(\d+(?:\.\d+)?)(?:s|secs?|seconds?|"|''|$))?$/;

const FORMAT_ERROR = 'Type a time like 7:20.0 or 7.20.0';

/** Arithmetic on times uses whole tenths, which floating point represents exactly. */
export function toTenths(seconds) {
  return Math.round(seconds * 10);
}

export function roundToTenth(value) {
  return toTenths(value) / 10;
}

/**
 * Parses a typed time into `{ value }` in seconds, or `{ error }` with a message for the user.
 * Blank text gives `{ value: null }`. `bareUnit` ("minutes" or "seconds") is the unit of a number
 * typed without separators; without it, a bare integer is ambiguous.
 */
export function parseDuration(text, { bareUnit } = {}) {
  const normalized = normalizeDurationText(text);
  if (normalized === '') return { value: null };
  if (BARE_NUMBER_PATTERN.test(normalized)) return parseBareNumber(normalized, bareUnit);

  const clockMatch = COLON_PATTERN.exec(normalized) ?? KEYPAD_PATTERN.exec(normalized);
  if (clockMatch) return parseClockParts(clockMatch.slice(1));

  const unitMatch = /[a-z'"]/.test(normalized) && UNIT_PATTERN.exec(normalized);
  if (!unitMatch) return { error: FORMAT_ERROR };
  const [hours, minutes, seconds] = unitMatch.slice(1).map((part) => Number(part ?? 0));
  return { value: roundToTenth(hours * SECONDS_PER_HOUR + minutes * SECONDS_PER_MINUTE + seconds) };
}

function normalizeDurationText(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/,/g, '.')
    .replace(/[‘’′]/g, "'")
    .replace(/[“”]/g, '"')
    .trim()
    .replace(/\s*([^\d\s])\s*/g, '$1');
}

function parseBareNumber(text, bareUnit) {
  const amount = Number(text);
  const hasTenths = text.includes('.');
  if (amount === 0 || bareUnit === 'seconds' || (hasTenths && !bareUnit)) return { value: amount };
  if (amount > MAX_BARE_MINUTES) return { error: FORMAT_ERROR };
  if (bareUnit === 'minutes' && !hasTenths) return { value: amount * SECONDS_PER_MINUTE };
  return { error: 'Minutes or seconds? Type both, like 1.30 or 1:30' };
}

function parseClockParts(parts) {
  const [hours, minutes, seconds, tenths] = parts.map((part) => Number(part ?? 0));
  if (seconds >= SECONDS_PER_MINUTE) return { error: 'Seconds must be under 60' };
  if (parts[0] !== undefined && minutes >= 60) return { error: 'Minutes must be under 60' };
  const wholeSeconds = hours * SECONDS_PER_HOUR + minutes * SECONDS_PER_MINUTE + seconds;
  return { value: (wholeSeconds * 10 + tenths) / 10 };
}

/** Formats seconds as a monitor does: `7:20.0` or `1:02:03.4`. */
export function formatDuration(seconds) {
  const tenths = toTenths(seconds);
  const wholeSeconds = Math.floor(tenths / 10);
  const hours = Math.floor(wholeSeconds / SECONDS_PER_HOUR);
  const minutes = Math.floor((wholeSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
  const prefix = hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : minutes;
  return `${prefix}:${padTwoDigits(wholeSeconds % SECONDS_PER_MINUTE)}.${tenths % 10}`;
}

/** Like `formatDuration`, without a zero tenth: `30:00`. */
export function formatShortDuration(seconds) {
  return formatDuration(seconds).replace(/\.0$/, '');
}

export function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}
