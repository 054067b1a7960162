import { maxBy, sum } from '../../statistics.js';
import { getHeight, getHorizontalGap, getVerticalGap, isSameLine, listFollowing } from '../figures/bounds.js';
import { isFigure } from '../figures/tokens.js';
import { isLabel } from './elements.js';
import { parseQuantity } from './vocabulary.js';

// Gaps and costs are in label heights. A label beside a figure costs less than one above or below it.
const MAX_BESIDE_COST = 1;
const MAX_TRAILING_LABEL_GAP = 3;
const MAX_STACKED_GAP = 2.5;
const MAX_STACKED_OFFSET = 4;
const OTHER_SIDE_COST = 0.75;
const UNPAIRED_LABEL_COST = 6;

function getBesideCost(label, figure, elements) {
  const gap = getHorizontalGap(label, figure) / getHeight(label);
  if (listFollowing(label, elements)[0] === figure) return Math.min(gap, MAX_BESIDE_COST);
  const isTrailing = listFollowing(figure, elements)[0] === label && gap < MAX_TRAILING_LABEL_GAP;
  return isTrailing ? gap : Infinity;
}

function getStackedCost(label, figure, preferredSide) {
  const lineHeight = getHeight(label.words[0]);
  const gap = Math.max(0, getVerticalGap(label, figure)) / lineHeight;
  const offset = Math.max(0, getHorizontalGap(label, figure)) / lineHeight;
  if (gap > MAX_STACKED_GAP || offset > MAX_STACKED_OFFSET) return Infinity;
  const side = label.top < figure.top ? 'above' : 'below';
  return MAX_BESIDE_COST + gap + offset + (side === preferredSide ? 0 : OTHER_SIDE_COST);
}

function listCandidatePairs(elements, preferredSide) {
  return elements.filter(isLabel).flatMap((label) =>
    elements
      .filter((figure) => isFigure(figure) && (label.quantity === 'other' || parseQuantity(figure, label)))
      .map((figure) => ({
        label,
        figure,
        cost: isSameLine(label, figure)
          ? getBesideCost(label, figure, elements)
          : getStackedCost(label, figure, preferredSide),
      }))
      .filter(({ cost }) => cost < UNPAIRED_LABEL_COST),
  );
}

function pairNearestFirst(candidates) {
  const pairs = [];
  for (const candidate of candidates.toSorted((first, second) => first.cost - second.cost)) {
    const isTaken = pairs.some(
      ({ label, figure }) => label === candidate.label || figure === candidate.figure,
    );
    if (!isTaken) pairs.push(candidate);
  }
  return pairs;
}

/**
 * Returns `[{ label, figure }]`. In a grid a label stands between two figures, so both sides are tried
 * for the screen as a whole, and the side that pairs more labels more closely wins.
 */
export function pairLabels(elements) {
  const pairable = elements.filter((element) => isLabel(element) || isFigure(element));
  const pairings = ['above', 'below'].map((side) => pairNearestFirst(listCandidatePairs(pairable, side)));
  return maxBy(pairings, (pairs) => sum(pairs.map(({ cost }) => UNPAIRED_LABEL_COST - cost)));
}
