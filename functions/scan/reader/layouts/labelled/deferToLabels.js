import { CONFIDENCE } from '../../../readings.js';
import { isMonitorScreen } from './context.js';
import { readLabelledScreen } from './index.js';

/**
 * Wraps a layout that knows its columns by position. An app's table can fit those positions by chance,
 * so where the monitor's own wording is missing, a verified reading of the labels is used instead.
 */
export function deferToLabels(readLayout) {
  return async (scene) => {
    const reading = await readLayout(scene);
    if (!reading || isMonitorScreen(scene.rawText.toLowerCase())) return reading;
    const labelledReading = await readLabelledScreen(scene);
    return labelledReading?.confidence.durationSec >= CONFIDENCE.verified ? labelledReading : reading;
  };
}
