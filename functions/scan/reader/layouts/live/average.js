import { convertWattsToSplit, isInRange, RANGES, roundToTenth } from '@bowball/domain';
import { parsePaceFigure } from '../figures/parseFigures.js';

// Concept2's formula: cal/hr = watts × 4 × 0.8604 + 300.
const CALORIES_PER_HOUR_PER_WATT = 4 * 0.8604;
const RESTING_CALORIES_PER_HOUR = 300;

/** Reads the average field as a pace. One converted from watts or cal/hr has `isConverted`. */
export function readAveragePace(field) {
  if (field.kind === 'time') return parsePaceFigure(field);
  const amount = Number(field.text);
  const watts = field.label.includes('cal')
    ? (amount - RESTING_CALORIES_PER_HOUR) / CALORIES_PER_HOUR_PER_WATT
    : amount;
  const splitSec = convertWattsToSplit(watts);
  if (!isInRange(splitSec, RANGES.splitSec)) return null;
  return {
    value: roundToTenth(splitSec),
    confidence: field.confidence,
    resolution: convertWattsToSplit(watts - 1) - splitSec,
    isConverted: true,
  };
}
