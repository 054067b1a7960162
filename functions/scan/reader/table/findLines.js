import { keepWithinBudget, sum } from '../statistics.js';
import { isWordAlong } from '../text/findTextDirection.js';
import { PITCH_PX } from './straightenBlock.js';

const MAX_OFFSET_PX = 0.4 * PITCH_PX;
// A stripe stops short of its text, and the recogniser wants some white at both ends.
const END_MARGIN_PX = 0.5 * PITCH_PX;
// Scroll arrows and the heart are as high as they are wide; two digits are wider.
const MIN_TEXT_ASPECT = 1.25;
// The shortest line is a title such as ":20".
const MIN_LINE_ELONGATION = 1.6;
// Twice the text of a full screen. Bounds the time spent on a page of prose.
const MAX_TOTAL_WIDTH_PX = 320 * PITCH_PX;

function describeLine(stripes) {
  return {
    y: sum(stripes.map(({ y, width }) => y * width)) / sum(stripes.map(({ width }) => width)),
    left: Math.min(...stripes.map(({ x, width }) => x - width / 2)) - END_MARGIN_PX,
    right: Math.max(...stripes.map(({ x, width }) => x + width / 2)) + END_MARGIN_PX,
  };
}

/** Joins the stripes of a straightened block into lines, `{ y, left, right }`, from top to bottom. */
export function findLines(stripes) {
  const textStripes = stripes.filter(({ width, height }) => width > MIN_TEXT_ASPECT * height);
  const groups = [];
  for (const stripe of textStripes.sort((a, b) => b.width - a.width)) {
    const group = groups.find(([widest]) => Math.abs(widest.y - stripe.y) < MAX_OFFSET_PX);
    if (group) group.push(stripe);
    else if (isWordAlong(stripe, 0, MIN_LINE_ELONGATION)) groups.push([stripe]);
  }
  const lines = groups.map(describeLine).sort((a, b) => a.y - b.y);
  return keepWithinBudget(lines, ({ left, right }) => right - left, MAX_TOTAL_WIDTH_PX);
}
