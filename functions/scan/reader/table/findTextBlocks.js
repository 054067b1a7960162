import { createRotation, findBounds, transformPoint } from '../picture/transforms.js';
import { median, sum } from '../statistics.js';
import { isWordAlong } from '../text/findTextDirection.js';

// Lines of a monitor lie two to four stripe thicknesses apart; its logo and buttons lie further off.
const MAX_LINE_DISTANCE_THICKNESSES = 5.5;
const MAX_WORD_GAP_THICKNESSES = 7;
const MIN_STRIPE_COUNT = 3;
const MAX_PITCH_SPREAD = 1.7;
// Three digits seen side-on.
const MIN_ELONGATION = 1.5;

const measureGap = (a, b) => Math.abs(a.x - b.x) - (a.length + b.length) / 2;

function areNeighbours(a, b) {
  const thickness = Math.min(a.thickness, b.thickness);
  return (
    Math.abs(a.y - b.y) < MAX_LINE_DISTANCE_THICKNESSES * thickness &&
    measureGap(a, b) < MAX_WORD_GAP_THICKNESSES * thickness
  );
}

function groupNeighbours(stripes) {
  const remaining = new Set(stripes);
  const groups = [];
  for (const seed of remaining) {
    const group = new Set([seed]);
    for (const member of group) {
      remaining.delete(member);
      for (const stripe of remaining) if (areNeighbours(member, stripe)) group.add(stripe);
    }
    groups.push([...group]);
  }
  return groups;
}

function measurePitch(stripes) {
  const distances = stripes.map((upper) => {
    const below = stripes.filter(
      (lower) => lower.y - upper.y > upper.thickness && measureGap(upper, lower) < 0,
    );
    return Math.min(...below.map((lower) => lower.y - upper.y));
  });
  // Rest rows leave the right-hand columns empty on every other line, which doubles their distances.
  const finite = distances.filter(Number.isFinite);
  const middle = median(finite);
  const lowerQuartile = median(finite.filter((distance) => distance <= middle));
  return median(finite.filter((distance) => distance < MAX_PITCH_SPREAD * lowerQuartile));
}

function describeBlock(stripes) {
  const ends = stripes.flatMap(({ x, y, length }) => [
    { x: x - length / 2, y },
    { x: x + length / 2, y },
  ]);
  return {
    stripes,
    bounds: findBounds(ends),
    pitchPx: measurePitch(stripes),
    textAmount: sum(stripes.map(({ length, thickness }) => length / thickness)),
  };
}

/**
 * Groups stripes into blocks of closely set lines, the one with the most text first. `bounds` is in
 * coordinates turned by `angleRad`, and `pitchPx` is the distance from one line to the next.
 */
export function findTextBlocks(stripes, angleRad) {
  const levelling = createRotation(-angleRad);
  const words = stripes
    .filter((stripe) => isWordAlong(stripe, angleRad, MIN_ELONGATION))
    .map((stripe) => ({ ...stripe, ...transformPoint(levelling, stripe) }));
  return groupNeighbours(words)
    .filter((group) => group.length >= MIN_STRIPE_COUNT)
    .map(describeBlock)
    .filter(({ pitchPx }) => pitchPx !== undefined)
    .sort((a, b) => b.textAmount - a.textAmount);
}
