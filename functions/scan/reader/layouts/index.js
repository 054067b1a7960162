import { deferToLabels } from './labelled/deferToLabels.js';
import { readLabelledScreen } from './labelled/index.js';
import { readLiveScreen } from './live/index.js';
import { readMemoryScreen } from './memory/index.js';

/** Each takes a scene and resolves to `{ parsed, confidence }`, or to null if the screen is not its kind. */
export const LAYOUTS = [deferToLabels(readMemoryScreen), readLiveScreen, readLabelledScreen];
