import {
  computeLoad,
  convertSplitToWatts,
  formatDistanceParts,
  formatDuration,
  formatShortDuration,
  getTotalRestSec,
  isRowingType,
  parsePieceKey,
  RANGES,
} from '@bowball/domain';
import { inferPieceKey } from './workout.js';

const MAX_CARD_FIGURES = 3;

/** Distance, time, split and rate as `{ label, value, unit }`, without those that the session lacks. */
export function listMainFigures(session, distanceUnit) {
  const { type, durationSec, distanceM, avgSplitSec, avgRateSpm } = session;
  const formatTime = isRowingType(type) ? formatDuration : formatShortDuration;
  return [
    distanceM && { label: 'Distance', ...formatDistanceParts(distanceM, distanceUnit) },
    { label: 'Time', value: formatTime(durationSec) },
    avgSplitSec && { label: 'Split', value: formatDuration(avgSplitSec), unit: '/500m' },
    avgRateSpm && { label: 'Rate', value: String(avgRateSpm), unit: 'spm' },
  ].filter(Boolean);
}

export function listSecondaryFigures(session, distanceUnit) {
  const { type, rpe, isRpeEstimated, avgSplitSec, heartRateBpm, dragFactor, restM } = session;
  const watts = type === 'erg' && avgSplitSec && Math.round(convertSplitToWatts(avgSplitSec));
  const restSec = getTotalRestSec(session);
  return [
    {
      label: isRpeEstimated ? 'Effort (estimated)' : 'Effort',
      value: String(rpe),
      unit: `of ${RANGES.rpe.max}`,
    },
    { label: 'Load', value: computeLoad(session).toFixed(1) },
    watts && { label: 'Power', value: String(watts), unit: 'W' },
    heartRateBpm && { label: 'Heart rate', value: String(heartRateBpm), unit: 'bpm' },
    dragFactor && { label: 'Drag factor', value: String(dragFactor) },
    restSec && { label: 'Rest time', value: formatShortDuration(restSec) },
    restM && { label: 'Rest distance', ...formatDistanceParts(restM, distanceUnit) },
  ].filter(Boolean);
}

/** The label of the figure that was set before a continuous piece, and so is in its name. */
function getPresetLabel(session) {
  if (session.structure === 'intervals') return null;
  return parsePieceKey(inferPieceKey(session)).distanceM ? 'Distance' : 'Time';
}

/** The figures that fit on one line of a card, without the one in its title. */
export function listCardFigures(session, distanceUnit) {
  const presetLabel = getPresetLabel(session);
  const load = { label: 'Load', value: String(Math.round(computeLoad(session))), unit: 'load' };
  return [...listMainFigures(session, distanceUnit), load]
    .filter((figure) => figure.label !== presetLabel)
    .slice(0, MAX_CARD_FIGURES);
}

/** The figure that rowers quote: the split of intervals, the metres of a timed piece, otherwise the time. */
export function chooseHeadlineFigure(session, mainFigures) {
  const findFigure = (label) => mainFigures.find((figure) => figure.label === label);
  if (session.structure === 'intervals') return findFigure('Split') ?? findFigure('Time');
  return (getPresetLabel(session) === 'Time' && findFigure('Distance')) || findFigure('Time');
}
