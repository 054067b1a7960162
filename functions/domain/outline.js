import { parseDistance } from './distance.js';
import { parseDuration } from './duration.js';
import { isInRange, LIMITS, RANGES } from './limits.js';
import { normalizeOutline } from './outlineText.js';
import { isRowingType } from './sessions.js';

// The shortest distance that a monitor accepts. Below it, `30` and `30m` mean minutes.
const MIN_PIECE_M = 100;
// Without a unit, `5r` is five minutes of rest and `90r` is ninety seconds.
export const MAX_BARE_REST_MIN = 10;
// Above these, `/250` and `250m rest` are more likely metres, which an interval's rest cannot hold.
const MAX_BARE_REST_SEC = 240;
const MAX_REST_SEC = 3600;

const TIME = String.raw`(?:\d*:\d{2}|\d+(?:'|min)\d{2}"?|\d+(?:\.\d+)?) ?(?:'|"|minutes?|mins?|m|seconds?|secs?|s)?`;
const REST_MARKER = '(?:rest|recovery|rec|off|light|paddle|ri|r)';
const REST_PATTERNS = [
  new RegExp(String.raw`^(.*?)(?<![\d:.])(${TIME}) ?${REST_MARKER}$`),
  new RegExp(String.raw`^(.*?)${REST_MARKER}(?:: | )?(${TIME})$`),
  // After a repeated piece, a slash alone marks the rest: `10x1'/1'`.
  new RegExp(String.raw`^([^/]*x[^/]*|)/ ?(${TIME})$`),
];
const SET_PATTERN = /^(\d+) ?x ?\(([^()]+)\)(.*)$/;
const LEADING_COUNT_PATTERN = /^(\d+) ?x(.+)$/;
const TRAILING_COUNT_PATTERN = /^(.+)x ?(\d+)$/;
const WORK_SEPARATOR_PATTERN = /[-+,/]/;
// `10x30/30` is in seconds and `3x20/2` in minutes, and nothing in the text tells them apart.
const UNITLESS_TIMES_PATTERN = /^\d{1,2} ?x ?\d{1,2} ?\/ ?\d+$/;
// On the water, `2x 16k` is more likely 16 km in a double scull than two pieces.
const BOAT_CLASS_PATTERN = /^[248]x /;

/**
 * Parses an outline such as `8x500m/3:30r` into `{ intervals, rateSpm }`, where each interval is
 * `{ workSec, workM, restSec }`. A continuous piece has one interval. Any other text gives null.
 */
export function parseOutline(outlineText, sessionType) {
  if (outlineText.length > LIMITS.shortTextLength) return null;
  const { notation, rateSpm } = normalizeOutline(outlineText);
  const intervals = SET_PATTERN.test(notation)
    ? parseSets(notation, sessionType)
    : parseRepetitions(notation, sessionType);
  return intervals && { intervals, rateSpm };
}

function parseSets(notation, sessionType) {
  const [, setCount, setNotation, suffix] = SET_PATTERN.exec(notation);
  const hasCount = LEADING_COUNT_PATTERN.test(setNotation);
  const intervals = parseRepetitions(hasCount ? setNotation : `1x${setNotation}`, sessionType);
  const { workText, restSec } = extractRest(suffix);
  if (!intervals || workText !== '' || restSec === null) return null;

  const lastInterval = intervals.at(-1);
  const set = [...intervals.slice(0, -1), { ...lastInterval, restSec: restSec || lastInterval.restSec }];
  return repeatIntervals(set, Number(setCount));
}

function parseRepetitions(notation, sessionType) {
  const { workText, restSec } = extractRest(notation);
  const isBoatClass = sessionType === 'water' && restSec === 0 && BOAT_CLASS_PATTERN.test(workText);
  if (isBoatClass || UNITLESS_TIMES_PATTERN.test(trimPunctuation(notation))) return null;

  const { listText, count } = extractCount(workText);
  const works = parseWorkList(listText, sessionType);
  if (!works || restSec === null) return null;
  const intervals = works.map((work) => ({ ...work, restSec }));
  return repeatIntervals(intervals, count);
}

function repeatIntervals(intervals, count) {
  if (count < 1 || count * intervals.length > LIMITS.intervalsPerSession) return null;
  return Array.from({ length: count }, () => intervals).flat();
}

/** `restSec` is 0 when the notation has no rest, and null when its rest is invalid. */
function extractRest(notation) {
  const text = trimPunctuation(notation);
  const match = REST_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match) return { workText: text, restSec: 0 };

  const [, workText, restText] = match;
  const bareUnit = Number(restText) > MAX_BARE_REST_MIN ? 'seconds' : 'minutes';
  const { value } = parseDuration(restText, { bareUnit });
  const isTime = value <= (bareUnit === 'seconds' ? MAX_BARE_REST_SEC : MAX_REST_SEC);
  return { workText: trimPunctuation(workText.replace(/-$/, '')), restSec: isTime ? value : null };
}

function extractCount(workText) {
  const leadingMatch = LEADING_COUNT_PATTERN.exec(workText);
  if (leadingMatch && Number(leadingMatch[1]) <= LIMITS.intervalsPerSession) {
    return { count: Number(leadingMatch[1]), listText: leadingMatch[2] };
  }
  const [, listText = workText, count = 1] = TRAILING_COUNT_PATTERN.exec(workText) ?? [];
  return { count: Number(count), listText };
}

function parseWorkList(listText, sessionType) {
  const items = listText.split(WORK_SEPARATOR_PATTERN).map((item) => item.trim());
  // A unit on the last item applies to the bare numbers before it: `1-2-3-2-1 min`.
  const [sharedUnit] = /\D*$/.exec(items.at(-1));
  const works = items.map((item) => parseWork(/^[\d.]+$/.test(item) ? item + sharedUnit : item, sessionType));
  if (works.includes(null)) return null;

  // In `2k/7:00` the time could be a goal, a pace or a rest, but it is not a second piece.
  const hasMixedMeasures = works.some((work) => work.workM) && works.some((work) => work.workSec);
  return hasMixedMeasures && !listText.includes('+') ? null : works;
}

function parseWork(text, sessionType) {
  const [, bareAmount] = /^(\d+(?:\.\d)?) ?m?$/.exec(text) ?? [];
  if (Number(bareAmount) < MIN_PIECE_M) {
    // In the gym, `3x10` counts lifts.
    return isRowingType(sessionType) ? parseTimedWork(`${bareAmount}min`) : null;
  }
  const { value: distanceM } = parseDistance(text);
  if (distanceM === undefined) return parseTimedWork(text);
  return isInRange(distanceM, RANGES.distanceM) ? { workSec: null, workM: distanceM } : null;
}

function parseTimedWork(text) {
  const { value: durationSec } = parseDuration(text);
  return isInRange(durationSec, RANGES.durationSec) ? { workSec: durationSec, workM: null } : null;
}

// A hyphen directly after a number stays, so that the boat class `4-` is not four minutes.
function trimPunctuation(text) {
  return text.replace(/^[ ,;(]+|(?:[ ,;/().@]| -)+$/g, '');
}
