import { CONFIDENCE } from '../../../readings.js';

// No arithmetic backs these values, so agreement must be above 0.84 to escape the highlight.
const AGREEMENT_EXPONENT = 3;

export const NOT_SHOWN = { value: null, confidence: 0 };

/** `{ value, confidence }` for a value that nothing else on the screen can confirm. */
export function toUncheckedReading(cell, format, value) {
  if (value === null) return NOT_SHOWN;
  const agreement = cell.measureAgreement(format, value);
  return { value, confidence: Math.min(CONFIDENCE.verified, agreement ** AGREEMENT_EXPONENT) };
}

/** The likeliest value of `cell`, which may be absent. */
export const readUnchecked = (cell, format) =>
  toUncheckedReading(cell, format, cell?.readValue(format) ?? null);
