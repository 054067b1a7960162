import {
  parseDistanceFigure,
  parseHeartRateFigure,
  parsePaceFigure,
  parseRateFigure,
  parseTimeFigure,
} from '../figures/parseFigures.js';

export const WORK_QUANTITIES = ['time', 'distance', 'pace'];

// `label` matches a label without its qualifiers, spaces and punctuation. `unit` matches a figure's unit.
const QUANTITIES = {
  time: {
    label: /^(lap|split)?(time|duration)(min|h*m+s+)?$|^(hr)?minsec$/,
    unit: /^(min|h)$/,
    parse: parseTimeFigure,
  },
  distance: {
    label: /^(lap|split)?dist(ance)?(k?m|mi|met(er|re)s)?$|^(k?m|(kilo)?met(er|re)s?|miles)$/,
    unit: /^(k?m|mi)$/,
    parse: parseDistanceFigure,
  },
  pace: {
    label: /^(500m?)?(pace|split)+$|^(pace|split)?(time|min)?(per)?(500|1000)m?$/,
    unit: /^(min)?(\/|per)(500|1000)m?$/,
    parse: parsePaceFigure,
  },
  rate: {
    label: /^((stroke)?(rate|rating)|cadence|sr|strokes?(per)?min(ute)?|sp?m|smin|rpm)+$/,
    unit: /^(spm|s\/m|s\/min|rpm)$/,
    parse: parseRateFigure,
  },
  heartRate: { label: /^(heartrate|hr|pulse|bpm)+$/, unit: /^bpm$/, parse: parseHeartRateFigure },
  restTime: { label: /^rest(time)?$/, unit: /^min$/, parse: parseTimeFigure },
  restDistance: { label: /^rest(dist(ance)?|met(er|re)s|m)$/, unit: /^k?m$/, parse: parseDistanceFigure },
};

const QUALIFIERS =
  /av(erage|g|e)|mean|tot(al)?|overall|work(out)?|moving|elapsed|active|session|row(ing|ed)/g;
const PREFERRED_LABEL = /av(erage|g|e)|mean|work(?!out)|moving|active/;
// A total can include rests and pauses, and a lone "m" can belong to an elevation.
const FALLBACK_LABEL = /tot|overall|elapsed|^m$/;
// Labels of figures that are no total or average of the workout.
const OTHER_LABEL =
  /max|minimum|^min[hpsr]|best|fastest|peak|current|target|goal|proj|predict|remain|paceboat|start|^end|week|month|season|lifetime|elev|ascent|descent|length|drive|stroke|cal|energy|watt|power|drag|speed/;
const OTHER_UNIT = /^(w|k?cal|km\/h|[km]ph|[ap]m|(min)?\/(km|mi|100m?))$/;

function getLabelUnit(name) {
  if (/km$|^kilo/.test(name)) return 'km';
  return /mi$|^miles/.test(name) ? 'mi' : undefined;
}

/**
 * Returns what the label `text` names: `{ quantity, rank, unit }`, or null for text that is no label.
 * `quantity` is a key of QUANTITIES or "other". Of two labels of one quantity, the higher `rank` is used.
 */
export function classifyLabel(text) {
  const compactText = text.replace(/[^a-z\d]/g, '');
  const name = compactText === 'elapsed' ? 'time' : compactText.replace(QUALIFIERS, '');
  const quantity = Object.keys(QUANTITIES).find((key) => QUANTITIES[key].label.test(name));
  if (!quantity) return OTHER_LABEL.test(compactText) ? { quantity: 'other' } : null;
  const rank = Number(PREFERRED_LABEL.test(compactText)) - Number(FALLBACK_LABEL.test(compactText));
  return { quantity, rank, unit: getLabelUnit(name) };
}

export function findUnitQuantity(unit) {
  return Object.keys(QUANTITIES).find((key) => QUANTITIES[key].unit.test(unit));
}

/** Returns `text` as a unit, or null if it is none. */
export function parseUnit(text) {
  const unit = text.replaceAll(' ', '');
  return findUnitQuantity(unit) || OTHER_UNIT.test(unit) ? unit : null;
}

/** Returns the reading of `figure` under `label`, or null if its notation, unit or size rules that out. */
export function parseQuantity(figure, label) {
  const definition = QUANTITIES[label.quantity];
  if (!definition || (figure.unit && !definition.unit.test(figure.unit))) return null;
  return definition.parse({ ...figure, unit: figure.unit ?? label.unit });
}
