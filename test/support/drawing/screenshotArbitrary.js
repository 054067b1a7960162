import { formatDuration } from '@bowball/domain';
import * as fc from 'fast-check';
import { createSplitsTable } from './appScreens.js';
import { createWorkoutArbitrary } from './arbitraries.js';

const COLUMNS = ['number', 'time', 'distance', 'pace', 'rate', 'watts'];
const OTHER_FIGURES = Object.entries({
  Calories: '44',
  'Best Pace': '1:29.9',
  'Max Rate': '47',
  'Drag Factor': '128',
});

const shuffle = (items) => fc.shuffledSubarray(items, { minLength: items.length });

const labelsArbitrary = fc.record({
  number: fc.constantFrom('Lap', 'Split'),
  time: fc.constantFrom('Time', 'TIME', 'Duration'),
  distance: fc.constantFrom('Distance', 'Dist.', 'DIST'),
  pace: fc.constantFrom('Pace', 'Avg Split', '/500m'),
  rate: fc.constantFrom('Rate', 'SPM', 's/m', 'Rating'),
  watts: fc.constantFrom('Watts', 'Power'),
});

const gridArbitrary = fc.record({
  columnCount: fc.integer({ min: 1, max: 3 }),
  align: fc.constantFrom('left', 'center'),
  isLabelAbove: fc.boolean(),
});

const tableOptionsArbitrary = fc.record({
  totalRow: fc.constantFrom('first', 'last', undefined),
  cumulativeField: fc.constantFrom('workSec', 'workM', undefined),
  align: fc.constantFrom('left', 'center', 'right'),
});

const DISTANCE_FORMATTERS = [
  (metres) => `${metres}m`,
  (metres) => `${metres.toLocaleString('en-US')} m`,
  (metres) => metres.toLocaleString('de-DE'),
  (metres) => `${(metres / 1000).toFixed(3)} km`,
];

function listFigures({ workout, labels, formatDistance }) {
  return [
    [labels.time, formatDuration(workout.durationSec)],
    [labels.distance, formatDistance(workout.distanceM)],
    [labels.pace, formatDuration(workout.avgSplitSec)],
    [labels.rate, String(workout.avgRateSpm)],
    ...OTHER_FIGURES,
  ];
}

function buildScreenshot({ workout, labels, columns, grid, tableOptions, options }, figures) {
  const headings = Object.fromEntries(columns.map((column) => [column, labels[column]]));
  const summary = grid ? { ...grid, grid: figures } : { list: figures };
  return { workout, options, blocks: [summary, createSplitsTable(workout, headings, tableOptions)] };
}

/** Generates `{ workout, blocks, options }`: a result with labels, order, units and theme chosen at random. */
export const screenshotArbitrary = fc
  .record({
    workout: createWorkoutArbitrary({ kinds: ['distance', 'time', 'abandoned'] }),
    labels: labelsArbitrary,
    columns: shuffle(COLUMNS),
    grid: fc.option(gridArbitrary, { freq: 3 }),
    tableOptions: tableOptionsArbitrary,
    formatDistance: fc.constantFrom(...DISTANCE_FORMATTERS),
    options: fc.record({
      themeName: fc.constantFrom('light', 'dark'),
      font: fc.constantFrom('regular', 'bold', 'italic'),
    }),
  })
  .chain((plan) => shuffle(listFigures(plan)).map((figures) => buildScreenshot(plan, figures)));
