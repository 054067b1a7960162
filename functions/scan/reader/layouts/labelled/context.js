// What the screen's text says besides its figures. `text` is all of it, in lower case, one text box a line.
import { parseDuration } from '@bowball/domain';
import { format, isValid, parse } from 'date-fns';
import { CONFIDENCE } from '../../../readings.js';

// "View Detail" and "time meter", allowing for misread letters. Apps write both in the plural.
const MEMORY_SCREEN = /\b\w\w?ew ?deta(?!ils)|^(ti\w{2,3} ?)?meter(?!s)/m;
const LIVE_SCREEN = /^(ave|projected)$/m;
const OTHER_SPORT_PACE = /(\/|per) ?(km|mi(le)?|100 ?(m|yd))\b/;
const OTHER_SPORT_NAME = /\b(run|running|treadmill|walk|ride|cycling|swim|swimming)\b|rpm/;
const ROWING_PACE = /(\/|per) ?500/;
const ROWING_WORD = /(\b|ing|door|noon|just)row(s|ed|er|ing)?\b|erg\b|waterrower|concept ?2|stroke|\bs\/m\b/;
const PERIOD_TOTALS =
  /(this|last) ?(week|month|year|season)|(week|month)ly|year ?to ?date|lifetime|all ?time/;
const INTERVAL_TITLE = /\b(?<count>\d\d?) ?x ?[\d:,]+ ?(?:k?m|k|min)?(?: ?\/ ?(?<rest>\d*:\d\d) ?r)?/;
// A history shows a date on every row.
const MIN_HISTORY_DATES = 3;

const DATE_FORMATS = ['MMM d yyyy', 'd MMM yyyy', 'M d yy', 'd M yy', 'M d yyyy', 'd M yyyy', 'yyyy M d'];
// Two-digit years resolve to within 50 years of this date.
const REFERENCE_DATE = new Date(2050, 0, 1);

/** True for a Concept2 monitor, whose columns and labels follow rules that other layouts know. */
export function isMonitorScreen(text) {
  return MEMORY_SCREEN.test(text) || LIVE_SCREEN.test(text);
}

export function hasOtherSportPace(text) {
  return !ROWING_PACE.test(text) && OTHER_SPORT_PACE.test(text);
}

export function hasRowingWords(text) {
  return ROWING_PACE.test(text) || ROWING_WORD.test(text);
}

export function hasSplitWords(text) {
  return /splits|\blaps?\b|interval/.test(text);
}

/** True for the name of another sport, or the totals of a week or a season. */
export function hasOtherSubject(text) {
  return OTHER_SPORT_NAME.test(text) || PERIOD_TOTALS.test(text);
}

export function isHistory(dateTokens) {
  return dateTokens.length >= MIN_HISTORY_DATES;
}

export function findMachine(text) {
  if (/\/ ?1000 ?m/.test(text)) return 'bike';
  return /(row|ski|bike) ?erg/.exec(text)?.[1] ?? 'row';
}

/** Reads a title like "4x500m/1:00r" into the readings `intervalCount` and `restTime`. Null without one. */
export function readIntervalTitle(text) {
  const { count, rest } = INTERVAL_TITLE.exec(text)?.groups ?? {};
  if (!count) return null;
  return {
    intervalCount: { value: Number(count), confidence: CONFIDENCE.verified },
    restTime: rest && { value: parseDuration(rest).value ?? null, confidence: CONFIDENCE.verified },
  };
}

/** Returns the reading of a date token, highlighted if day and month can be swapped. */
export function readDate({ text, confidence }) {
  const parts = text
    .replace(/(?<=\d)(st|nd|rd|th)/, ' ')
    .match(/\d+|(?<![a-z])[a-z]{3}/g)
    .join(' ');
  // The recogniser can drop the space between day and year.
  const normalized = parts.replace(/(?<=\d)(?=20\d\d$)/, ' ');
  const dates = DATE_FORMATS.map((pattern) => parse(normalized, pattern, REFERENCE_DATE))
    .filter(isValid)
    .map((date) => format(date, 'yyyy-MM-dd'))
    .filter((date) => date.startsWith('20'));
  return {
    value: dates[0] ?? null,
    confidence: new Set(dates).size === 1 ? confidence : CONFIDENCE.doubtful,
  };
}
