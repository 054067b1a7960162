// Redraws test/fixtures/sample-monitor.jpg: node scripts/drawSampleMonitor.js
import { writeFile } from 'node:fs/promises';
import { drawMemoryScreen, SAMPLE_WORKOUT } from '../test/support/drawing/index.js';

const OUTPUT_URL = new URL('../test/fixtures/sample-monitor.jpg', import.meta.url);
const TILT_DEG = -3;

await writeFile(OUTPUT_URL, await drawMemoryScreen(SAMPLE_WORKOUT, { tiltDeg: TILT_DEG }));
