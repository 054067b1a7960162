// What each kind of cell can hold, and how the monitor prints it.
import { formatDuration, formatShortDuration, isInRange, parseDuration, RANGES } from '@bowball/domain';
import { compileTemplates } from '../../text/searchLattice.js';

// A BikeErg's cadence stands in the rate column.
const MAX_RATE = 199;

export const CLOCK_TEMPLATES = [':##', '#:##', '##:##', '#:##:##'];

export const listNumberTemplates = (maxDigitCount) =>
  Array.from({ length: maxDigitCount }, (_, index) => '#'.repeat(index + 1));

const dropZeroMinutes = (text) => text.replace(/^0:/, ':');
const parseClock = (text) => parseDuration(text).value;

/** A text is possible only if the monitor would print its value that way, so `07` is no number. */
function createFormat({ templates, parse, print }) {
  return {
    templateTrie: compileTemplates(templates),
    print,
    parse(text) {
      const value = parse(text);
      return value !== undefined && print(value) === text ? value : undefined;
    },
  };
}

/** A number of up to three digits, or null for a blank cell. */
function createOptionalFormat(isPossible) {
  return createFormat({
    templates: ['', ...listNumberTemplates(3)],
    parse(text) {
      if (text === '') return null;
      return isPossible(Number(text)) ? Number(text) : undefined;
    },
    print: (value) => String(value ?? ''),
  });
}

export const TIME_FORMAT = createFormat({
  templates: CLOCK_TEMPLATES.map((template) => `${template}.#`),
  parse: parseClock,
  print: (seconds) => dropZeroMinutes(formatDuration(seconds)),
});

export const NUMBER_FORMAT = createFormat({
  templates: listNumberTemplates(6),
  parse: Number,
  print: String,
});

export const RATE_FORMAT = createOptionalFormat((rate) => rate <= MAX_RATE);

// A monitor that has lost its belt prints 0.
export const HEART_RATE_FORMAT = createOptionalFormat(
  (bpm) => bpm === 0 || isInRange(bpm, RANGES.heartRateBpm),
);

export const REST_TIME_FORMAT = createFormat({
  templates: CLOCK_TEMPLATES.map((template) => `r${template}`),
  parse: (text) => parseClock(text.slice(1)),
  print: (seconds) => `r${dropZeroMinutes(formatShortDuration(seconds))}`,
});

export const REST_METRES_FORMAT = createFormat({
  templates: listNumberTemplates(5).map((template) => `r${template}`),
  parse: (text) => Number(text.slice(1)),
  print: (metres) => `r${metres}`,
});
