import { isInRange, RANGES } from '@bowball/domain';
import { CONFIDENCE } from '../../../readings.js';
import { median } from '../../statistics.js';
import { completeReadings, isConsistent, isSameValue, setConfidence } from '../figures/agreement.js';
import { getHeight } from '../figures/bounds.js';
import { isFigure } from '../figures/tokens.js';
import { pairLabels } from './pairLabels.js';
import { findUnitQuantity, parseQuantity, WORK_QUANTITIES } from './vocabulary.js';

// Below the rank of any label: a figure with only a unit can be a title or a chart's axis.
const UNIT_ONLY_RANK = -2;
// A headline figure without label or unit counts only where two other figures confirm it.
const HEADLINE_RANK = -3;
const MIN_HEADLINE_SCALE = 1.5;
const MAX_CANDIDATES_PER_QUANTITY = 6;

function inferLabel(figure, elements) {
  if (figure.unit) return { quantity: findUnitQuantity(figure.unit), rank: UNIT_ONLY_RANK };
  if (getHeight(figure) < MIN_HEADLINE_SCALE * median(elements.map(getHeight))) return { quantity: 'other' };
  return { quantity: figure.kind === 'time' ? 'time' : 'distance', rank: HEADLINE_RANK };
}

/** Lists the readings that a label or a unit names, each with its `quantity`, the most likely first. */
export function listCandidates(elements) {
  const pairs = pairLabels(elements);
  return elements
    .filter(isFigure)
    .flatMap((figure) => {
      const label = pairs.find((pair) => pair.figure === figure)?.label ?? inferLabel(figure, elements);
      const reading = parseQuantity(figure, label);
      return reading ? { ...reading, quantity: label.quantity, rank: label.rank } : [];
    })
    .sort((first, second) => second.rank - first.rank);
}

function filterCandidates(candidates, quantity) {
  return candidates.filter((reading) => reading.quantity === quantity).slice(0, MAX_CANDIDATES_PER_QUANTITY);
}

/** Returns the best reading of `quantity`, highlighted if another is as likely. Undefined if there is none. */
export function chooseReading(candidates, quantity) {
  const [best, ...others] = filterCandidates(candidates, quantity);
  const isAmbiguous = others.some(({ rank, value }) => rank === best.rank && value !== best.value);
  return isAmbiguous ? { ...best, confidence: CONFIDENCE.doubtful } : best;
}

function listConsistentWork(candidates, machine) {
  const [times, distances, paces] = WORK_QUANTITIES.map((quantity) => filterCandidates(candidates, quantity));
  return times
    .flatMap((time) => distances.flatMap((distance) => paces.map((pace) => ({ time, distance, pace }))))
    .filter((work) => isConsistent(work, machine));
}

function isOtherWorkout(first, second) {
  return !isSameValue(first.time, second.time) && !isSameValue(first.distance, second.distance);
}

/**
 * Chooses the workout's `{ time, distance, pace }` from `candidates`, preferring three that agree.
 * Returns null without both a time and a distance, and for a feed that shows several workouts.
 */
export function chooseWork(candidates, machine) {
  const [agreed, ...alternatives] = listConsistentWork(candidates, machine);
  if (alternatives.some((work) => isOtherWorkout(agreed, work))) return null;
  if (agreed) return setConfidence(agreed, CONFIDENCE.verified);

  const named = candidates.filter(({ rank }) => rank !== HEADLINE_RANK);
  const [time, distance, pace] = WORK_QUANTITIES.map((quantity) => chooseReading(named, quantity));
  if (!time || !distance) return null;
  const work = completeReadings({ time, distance }, machine, Math.min(time.confidence, distance.confidence));
  if (!isInRange(work.pace.value, RANGES.splitSec)) return null;
  // A pace that disagrees is either that of the last stroke or the sign of a misread total.
  const isCertain = !pace && distance.rank !== UNIT_ONLY_RANK;
  return isCertain ? work : setConfidence(work, CONFIDENCE.doubtful);
}
