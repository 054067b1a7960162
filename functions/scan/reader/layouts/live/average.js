import { convertWattsToSplit, isInRange, RANGES, roundToTenth } from '@bowball/domain';
import { parsePaceFigure } from '../figures/parseFigures.js';
import { convertCaloriesToWatts } from '../memory/displays.js';

/** Reads the average field as a pace. One converted from watts or cal/hr has `isConverted`. */
export function readAveragePace(field) {
  if (field.kind === 'time') return parsePaceFigure(field);
  const amount = Number(field.text);
  const watts = field.label.includes('cal') ? convertCaloriesToWatts(amount) : amount;
  const splitSec = convertWattsToSplit(watts);
  if (!isInRange(splitSec, RANGES.splitSec)) return null;
  return {
    value: roundToTenth(splitSec),
    confidence: field.confidence,
    resolution: convertWattsToSplit(watts - 1) - splitSec,
    isConverted: true,
  };
}
