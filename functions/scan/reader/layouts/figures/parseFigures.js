// Each parser turns a figure token into a reading, or into null if the figure cannot be that quantity.
import {
  isInRange,
  METRES_PER_KILOMETRE,
  parseDistance,
  parseDuration,
  RANGES,
  SECONDS_PER_MINUTE,
} from '@bowball/domain';

const METRES_PER_UNIT = { km: METRES_PER_KILOMETRE, mi: 1609.344 };
// Wide enough for a BikeErg's cadence.
const RATE_RANGE = { min: RANGES.rateSpm.min, max: 140 };

function createReading(figure, value, range, resolution) {
  return isInRange(value, range) ? { value, confidence: figure.confidence, resolution } : null;
}

function parseDecimal({ text }) {
  return Number(text.replace(',', '.'));
}

function getTimeResolution(text) {
  if (/[.,]\d+$/.test(text)) return 0.1;
  return /m(in)?$/.test(text) ? SECONDS_PER_MINUTE : 1;
}

export function parseTimeFigure(figure, range = RANGES.durationSec) {
  if (figure.kind !== 'time') return null;
  // The recogniser can drop the point before the tenths, or read it as a colon.
  const text = figure.text.replace(/(?<=:\d\d):?(?=\d$)/, '.');
  return createReading(figure, parseDuration(text).value, range, getTimeResolution(text));
}

export function parsePaceFigure(figure) {
  return parseTimeFigure(figure, RANGES.splitSec);
}

/** Without a `unit`, a figure like "5.01" is in kilometres and any other in metres. */
export function parseDistanceFigure(figure) {
  if (figure.kind !== 'number') return null;
  const unit = figure.unit ?? (/^\d\d?[.,]\d\d?$/.test(figure.text) ? 'km' : 'm');
  if (unit === 'm')
    return createReading(figure, parseDistance(figure.text.replace(', ', ',')).value, RANGES.distanceM, 1);
  const decimalCount = figure.text.split(/[.,]/)[1]?.length ?? 0;
  const metres = Math.round(parseDecimal(figure) * METRES_PER_UNIT[unit]);
  return createReading(figure, metres, RANGES.distanceM, METRES_PER_UNIT[unit] / 10 ** decimalCount);
}

export function parseRateFigure(figure) {
  return createReading(figure, Math.round(parseDecimal(figure)), RATE_RANGE);
}

export function parseHeartRateFigure(figure) {
  return createReading(figure, Math.round(parseDecimal(figure)), RANGES.heartRateBpm);
}
