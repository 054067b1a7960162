import { getMemoryPage } from './memoryPage.js';
import { createLcdLines, createLcdScene, createLcdText, drawMonitor, LCD_TEXT_COLOR } from './monitor.js';
import { createShape } from './scene.js';

const TEXT_SIZE_PX = 31;
const COLUMN_RIGHTS = { time: 160, distance: 276, pace: 402, rate: 466, heartRate: 540 };
const HEADING_BASELINE = 176;
const SUMMARY_BASELINE = 225;
const FIRST_ROW_BASELINE = 273;
const ROW_HEIGHT_PX = 41;

const FRAME_PATH = 'M20 50H538l10 10V578l-10 10H20l-10-10V60zM10 191H548M10 238H548';
const HEART_PATH = 'M516 177l-12-13a7 7 0 0 1 12-7a7 7 0 0 1 12 7z';
const SCROLL_ICONS_PATH = [
  'M560 106l14-16l14 16zM560 126l14-16l14 16z',
  'M560 222l14-28l14 28zM560 226h28v3h-28z',
  'M560 308l14 28l14-28zM560 301h28v3h-28z',
  'M560 512l14 16l14-16zM560 532l14 16l14-16z',
].join('');

function createLabel(text, x, y, align = 'left') {
  return createLcdText(text, { x, y, size: TEXT_SIZE_PX, align });
}

function createRow(cells, baseline) {
  return Object.entries(cells)
    .filter(([, text]) => text !== null)
    .map(([column, text]) => createLabel(String(text), COLUMN_RIGHTS[column], baseline, 'right'));
}

function createHeader({ title, date, totalTime }) {
  return [
    createLabel('View Detail', 20, 38),
    createLabel(title, 22, 90),
    createLabel(date, 22, 134),
    ...(totalTime
      ? [createLabel('Total Time:', 524, 90, 'right'), createLabel(totalTime, 524, 130, 'right')]
      : []),
  ];
}

export function createMemoryScene(workout, options) {
  const page = getMemoryPage(workout, options);
  return createLcdScene([
    createLcdLines(FRAME_PATH),
    createShape('path', { d: HEART_PATH + SCROLL_ICONS_PATH, fill: LCD_TEXT_COLOR }),
    ...createHeader(page),
    ...createRow(page.headings, HEADING_BASELINE),
    ...createRow(page.summary, SUMMARY_BASELINE),
    ...page.rows.flatMap((cells, index) => createRow(cells, FIRST_ROW_BASELINE + index * ROW_HEIGHT_PX)),
  ]);
}

/** Returns a JPEG of a memory screen. `options`: those of getMemoryPage, and `tiltDeg`. */
export function drawMemoryScreen(workout, options) {
  return drawMonitor(createMemoryScene(workout, options), options);
}
