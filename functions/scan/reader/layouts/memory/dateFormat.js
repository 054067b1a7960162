import { z } from 'zod';
import { foldToAscii } from '../../text/alphabet.js';
import { compileTemplates } from '../../text/searchLattice.js';

const MONITOR_LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'nl', 'pt', 'sv', 'da', 'nb'];
const MONTHS_PER_YEAR = 12;
const DATE_SCHEMA = z.iso.date();

function listMonthNames(language) {
  const formatter = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    foldToAscii(formatter.format(Date.UTC(2000, index))).toLowerCase(),
  );
}

/** Three letters, or four where three are ambiguous, as in the French juin and juillet. */
function abbreviateMonth(name, names) {
  const isAmbiguous = names.some((other) => other !== name && other.startsWith(name.slice(0, 3)));
  return name.slice(0, isAmbiguous ? 4 : 3);
}

const MONTH_NUMBERS = new Map([
  // The German and Dutch abbreviations of March that are not its first letters.
  ['mrz', 3],
  ['mrt', 3],
  ...MONITOR_LANGUAGES.map(listMonthNames).flatMap((names) =>
    names.map((name, index) => [abbreviateMonth(name, names), index + 1]),
  ),
]);

function parseDate(text) {
  const [month] = text.match(/[a-z]+/);
  const [, day, year] = text.replace(month, '').match(/^(\d\d)(\d{4})$/);
  const isoDate = `${year}-${String(MONTH_NUMBERS.get(month)).padStart(2, '0')}-${day}`;
  return DATE_SCHEMA.safeParse(isoDate).success ? { text, isoDate } : undefined;
}

/** Dates such as `Mar 07 2023` and `07 Okt 2023`. */
export const DATE_FORMAT = {
  templateTrie: compileTemplates(
    [...MONTH_NUMBERS.keys()].flatMap((month) => [`${month}##20##`, `##${month}20##`]),
  ),
  parse: parseDate,
  print: ({ text }) => text,
};
