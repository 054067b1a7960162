import { CONFIDENCE } from '../../../readings.js';

// No arithmetic backs these values, so agreement must be above 0.84 to escape the highlight.
const AGREEMENT_EXPONENT = 3;

export const NOT_SHOWN = { value: null, confidence: 0 };

export const measureConfidence = (cell, format, value) =>
  Math.min(CONFIDENCE.verified, cell.measureAgreement(format, value) ** AGREEMENT_EXPONENT);

/** `{ value, confidence }` of a cell that nothing else on the screen can confirm. */
export function readUnchecked(cell, format) {
  const value = cell?.readValue(format) ?? null;
  return value === null ? NOT_SHOWN : { value, confidence: measureConfidence(cell, format, value) };
}
