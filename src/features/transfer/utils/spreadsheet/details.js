import { formatNumber, isInRange, LIMITS, RANGES } from '@bowball/domain';
import { parseDecimal } from '../cells/numbers.js';
import { unescapeFormulas } from '../formats/formulaEscape.js';
import { DEFAULT_RPE } from '../merge/estimateEffort.js';

const UNIT_SUFFIX_PATTERN = / ?(?:spm|s\/m|bpm|\/ ?10)$|^[r@]/;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** The optional fields of a session. A figure outside its range is left out and the row is kept. */
export function readDetails({ text, notes }, origin) {
  const rpe = parseInteger(text.effort, RANGES.rpe);
  return {
    avgRateSpm: parseInteger(text.rate, RANGES.rateSpm),
    heartRateBpm: parseInteger(text.heartRate, RANGES.heartRateBpm),
    dragFactor: parseInteger(text.dragFactor, RANGES.dragFactor),
    rpe: rpe ?? DEFAULT_RPE,
    isRpeEstimated: rpe === null || text.effortEstimated === 'yes',
    notes: unescapeFormulas(origin === 'bowball' ? notes : notes.trim().normalize()).slice(
      0,
      LIMITS.notesLength,
    ),
  };
}

export function describeNoteProblem(notes) {
  if (unescapeFormulas(notes).length > LIMITS.notesLength) {
    return `The note is cut to ${formatNumber(LIMITS.notesLength)} characters`;
  }
  if (!notes.includes(REPLACEMENT_CHARACTER)) return null;
  return "Some letters of the note can't be read. Save the file as CSV (UTF-8) to keep them";
}

function parseInteger(text = '', range) {
  const value = Math.round(parseDecimal(text.replace(UNIT_SUFFIX_PATTERN, '')));
  return isInRange(value, range) ? value : null;
}
