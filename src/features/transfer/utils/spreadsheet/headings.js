import { normalizeCell } from '../cells/text.js';
import { NAMES_BY_FIELD, TIME_UNIT_NAME } from './headingNames.js';

const TIME_UNIT_PATTERNS = {
  hours: /^(?:hh?|hrs?|hours?)$/,
  minutes: /^(?:mm?|mins?|minutes?)$/,
  seconds: /^(?:ss?|secs?|seconds?)$/,
};
const DISTANCE_UNIT_PATTERNS = {
  metres: /^(?:m|met(?:re|er)s?)$/,
  kilometres: /^(?:k|kms?|kilomet(?:re|er)s?)$/,
  miles: /^(?:mi|miles?)$/,
};
const DATE_ORDER_PATTERNS = { dayFirst: /^dd?$/, monthFirst: /^mm?$/ };
const UNIT_PATTERNS_BY_FIELD = {
  date: DATE_ORDER_PATTERNS,
  time: TIME_UNIT_PATTERNS,
  split: TIME_UNIT_PATTERNS,
  restTime: TIME_UNIT_PATTERNS,
  distance: DISTANCE_UNIT_PATTERNS,
  restDistance: DISTANCE_UNIT_PATTERNS,
};

const PER_500_PATTERN = /500 ?(?:met(?:re|er)s|m\b)?/;
const EFFORT_SCALE_PATTERN = /(?:[01] ?(?:[-–]|to)|\/|out of) ?10\b/;
const FILLER_PATTERN = /^(?:av[eg]?|average|mean|total|work|rowed|rowing|formatted|in|of|per|and|t|y+)$/;
// These words name a column when alone, and only qualify it otherwise ("Workout date", "Rate (spm)").
const QUALIFIER_PATTERN = /^(?:workout|session|activity|spm|bpm|hr)$/;

/**
 * Maps each recognized field to its columns, `[{ index, name, unit, isClock }]`, in order of preference.
 * `unit` is the first one that the heading states, which for a date is the order of day and month.
 * `isClock` is true for a heading with several units of time, such as "mm:ss".
 */
export function matchColumns(headings) {
  const columnsByField = {};
  for (const [index, heading] of headings.entries()) {
    const { field, ...column } = parseHeading(heading);
    if (field) (columnsByField[field] ??= []).push({ index, ...column });
  }
  for (const [field, columns] of Object.entries(columnsByField)) {
    columns.sort((first, second) => rankColumn(field, first) - rankColumn(field, second));
  }
  return columnsByField;
}

/** True for a cell such as `km` or `(mm:ss)`, as found in a row of units below the header. */
export function isUnitLabel(cell) {
  const text = normalizeCell(cell).replace(PER_500_PATTERN, '');
  return (
    !/\d/.test(text) && listWords(text).every((word) => isUnitWord(word) || QUALIFIER_PATTERN.test(word))
  );
}

// A spreadsheet can corrupt a formatted time, but not a number of seconds.
function rankColumn(field, { name, unit }) {
  return unit === 'seconds' ? -1 : NAMES_BY_FIELD[field].indexOf(name);
}

function parseHeading(heading) {
  const text = normalizeCell(heading.replace(/([a-z])([A-Z])/g, '$1 $2'));
  const label = text.replace(PER_500_PATTERN, '').replace(EFFORT_SCALE_PATTERN, '');
  // "Split 2" and "2k time" are not the figures of the whole session.
  if (/\d/.test(label)) return {};

  const words = listWords(label);
  const name = getName(words, PER_500_PATTERN.test(text));
  const field = Object.keys(NAMES_BY_FIELD).find((key) => NAMES_BY_FIELD[key].includes(name));
  if (field === 'split' && ['kilometres', 'miles'].includes(findUnit(words, DISTANCE_UNIT_PATTERNS)))
    return {};
  const isClock = new Set(words.flatMap((word) => findUnit([word], TIME_UNIT_PATTERNS) ?? [])).size > 1;
  return { field, name, unit: findUnit(words, UNIT_PATTERNS_BY_FIELD[field] ?? {}), isClock };
}

function listWords(text) {
  return (text.match(/[a-z]+/g) ?? []).filter((word) => !FILLER_PATTERN.test(word));
}

function getName(words, isPer500) {
  const keywords = words.filter((word) => !QUALIFIER_PATTERN.test(word));
  const name = keywords.filter((word) => !isUnitWord(word)).join(' ');
  if (isPer500 && ['', 'time'].includes(name)) return 'split';
  if (keywords.length === 0) return words[0];

  const unitName = getUnitName(keywords.filter(isUnitWord));
  return name === 'rest' && unitName === 'distance' ? 'rest distance' : name || unitName;
}

function getUnitName(unitWords) {
  const hasOnly = (patterns) => unitWords.length > 0 && unitWords.every((word) => findUnit([word], patterns));
  if (unitWords.join('/') === 's/m') return 'rate';
  if (unitWords.join('/') === 'm/s') return 'speed';
  if (hasOnly(DISTANCE_UNIT_PATTERNS)) return 'distance';
  return hasOnly(TIME_UNIT_PATTERNS) ? TIME_UNIT_NAME : null;
}

function isUnitWord(word) {
  return Object.values(UNIT_PATTERNS_BY_FIELD).some((patterns) => findUnit([word], patterns));
}

function findUnit(words, patterns) {
  const units = Object.keys(patterns);
  return words.map((word) => units.find((unit) => patterns[unit].test(word))).find(Boolean);
}
