import { createLcdLines, createLcdScene, createLcdText, drawMonitor } from './monitor.js';
import {
  formatIntensity,
  formatMonitorTime,
  formatWholeSeconds,
  getIntensityLabel,
  getRateLabel,
  SPLIT_DISTANCES_M,
} from './monitorText.js';

const VALUE_RIGHT = 372;
const LABEL_LEFT = 400;
const LABEL_LINE_HEIGHT_PX = 38;
const PROJECTION_SEC = 1800;
const MOMENTARY_SLOWDOWN = 1.2;
const MOMENTARY_RATE = 17;

function createField(value, labels, { baseline, right = VALUE_RIGHT, labelLeft = LABEL_LEFT, size = 80 }) {
  return [
    createLcdText(String(value), { x: right, y: baseline, size, font: 'bold', align: 'right' }),
    ...labels
      .toReversed()
      .map((label, index) =>
        createLcdText(label, { x: labelLeft, y: baseline - index * LABEL_LINE_HEIGHT_PX, size: 31 }),
      ),
  ];
}

function createProjection({ machine, durationSec, distanceM, avgSplitSec }, countdown) {
  const position = { baseline: 584 };
  if (countdown === 'distance') {
    return createField(formatWholeSeconds(durationSec), ['projected', 'finish'], position);
  }
  if (countdown === 'time') return createField(distanceM, ['projected', 'meters'], position);
  const projectedM = Math.round((PROJECTION_SEC * SPLIT_DISTANCES_M[machine]) / avgSplitSec);
  return createField(projectedM, ['projected', `m ${formatWholeSeconds(PROJECTION_SEC)}`], position);
}

/**
 * The "all data" display at the end of a piece. `countdown` names the total that has run down to zero:
 * "distance", "time", or null for Just Row. A distance piece shows its metres at the top.
 */
export function createLiveScene(workout, { unit = 'pace', countdown = null } = {}) {
  const { machine, avgSplitSec } = workout;
  const unitLabel = getIntensityLabel(machine, unit);
  // A distance piece ends with its time to the tenth.
  const formatTime = countdown === 'distance' ? formatMonitorTime : formatWholeSeconds;
  const time = [formatTime(countdown === 'time' ? 0 : workout.durationSec), []];
  const distance = [countdown === 'distance' ? 0 : workout.distanceM, ['m']];
  const [topTotal, lowerTotal] = countdown === 'distance' ? [distance, time] : [time, distance];
  const momentary = formatIntensity(avgSplitSec * MOMENTARY_SLOWDOWN, unit).replace(/\.\d$/, '');
  const lastSplit = formatIntensity(workout.intervals.at(-1).splitSec, unit);
  const average = formatIntensity(avgSplitSec, unit);
  return createLcdScene([
    createLcdLines('M10 104H590M380 10V104M10 236H590M430 236V328M10 420H590M10 508H590'),
    createLcdLines('M10 330H590', 10),
    ...createField(...topTotal, { baseline: 86, right: 320, labelLeft: 334 }),
    ...createField(MOMENTARY_RATE, [getRateLabel(machine)], { baseline: 86, right: 514, labelLeft: 530 }),
    ...createField(momentary, [unitLabel], { baseline: 218, right: 420, labelLeft: 446, size: 132 }),
    ...createField(average, ['ave', unitLabel], { baseline: 310, right: 296, labelLeft: 316 }),
    ...createField(...lowerTotal, { baseline: 406 }),
    ...createField(lastSplit, ['split', unitLabel], { baseline: 494 }),
    ...createProjection(workout, countdown),
  ]);
}

/** Returns a JPEG of a live screen. `options`: those of createLiveScene, and `tiltDeg`. */
export function drawLiveScreen(workout, options) {
  return drawMonitor(createLiveScene(workout, options), options);
}
