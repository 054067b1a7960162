import { isInRange, RANGES } from './limits.js';

const RATE_LIST = String.raw`(\d{2})((?: ?[-/] ?\d{2})*)`;
// A unit after the number makes it a time: `r30s` is rest, while `r30` is a stroke rate.
const NO_TIME_UNIT = String.raw`(?![\d:.'"r]| ?(?:s|secs?|seconds?|m|mins?|minutes?)\b)`;
const RATE_PATTERNS = [
  new RegExp(String.raw`(?:@ ?|\b)${RATE_LIST} ?(?:spm|s/m)\b`),
  new RegExp(String.raw`(?:@ ?(?:rate|sr|r)?|(?<![a-z])(?:rate|sr|r)) ?${RATE_LIST}${NO_TIME_UNIT}`),
];
// Commas also separate pieces, so they separate rates only after a rate marker: `@22,24,26`.
const COMMA_RATE_LIST_PATTERN = /(?:@|rate|r) ?\d{2}(?:, ?[1-4]\d(?!\d))+/g;

const PACE_PATTERN =
  /(?:@|\bat) ?(?:\d:\d{2}(?:\.\d)?(?: ?- ?\d:\d{2})?(?: ?\/ ?500m?)?|\d+k(?: ?[+-] ?\d+)?)|\b\d+k pace\b/g;
const ANNOTATION_PATTERN =
  /\b(?:ut ?[123]|at|tr|an|ss|tt|steady|state|easy|hard|max|all[ -]out|test|time trial|race|pace|piece|erg|row|intervals?|pyramid|ladder|waterfall|on|with|between|each)\b|\bw\//g;

function normalizeNotation(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’′`]/g, "'")
    .replace(/[“”]|''/g, '"')
    .replace(/[×*]/g, 'x')
    .replace(/[–—−]/g, '-')
    .replace(/\b(?:half[ -]marathon|hm)\b/g, '21097m')
    .replace(/\b(?:(?:full )?marathon|fm)\b/g, '42195m')
    .replace(COMMA_RATE_LIST_PATTERN, (rateList) => rateList.replace(/,/g, '/'))
    .replace(/(?<![\d,])(\d{1,2}),(\d{3})(?!\d)/g, '$1$2')
    .replace(/(?<![\d,])(\d+),(\d ?k)/g, '$1.$2')
    .replace(/\s+/g, ' ');
}

function extractRate(text) {
  for (const pattern of RATE_PATTERNS) {
    const [match, firstRate, otherRates] = pattern.exec(text) ?? [];
    if (match && isInRange(Number(firstRate), RANGES.rateSpm)) {
      return { text: text.replace(pattern, ' '), rateSpm: otherRates ? null : Number(firstRate) };
    }
  }
  return { text, rateSpm: null };
}

/**
 * Reduces a typed outline to its work and rest `notation`, without pace, zone names or stroke rate.
 * `rateSpm` is null unless the outline names exactly one rate.
 */
export function normalizeOutline(outlineText) {
  const { text, rateSpm } = extractRate(normalizeNotation(outlineText).replace(PACE_PATTERN, ' '));
  return { notation: text.replace(ANNOTATION_PATTERN, ' ').replace(/\s+/g, ' ').trim(), rateSpm };
}
