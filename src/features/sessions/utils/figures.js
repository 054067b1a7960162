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
import { doIntervalsMatchTotals } from './totals.js';
import { inferPieceKey } from './workout.js';

const MAX_CARD_FIGURES = 3;
// Heart rate is health data, so it is never put on a share card.
const SHARED_EXTRA_LABELS = ['Power', 'Effort', 'Load'];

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
  const restSec = doIntervalsMatchTotals(session) && getTotalRestSec(session);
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
  const load = { label: 'Load', value: String(Math.round(computeLoad(session))), unit: 'load' };
  const presetLabel = getPresetLabel(session);
  return [...listMainFigures(session, distanceUnit), load]
    .filter(({ label }) => label !== presetLabel)
    .slice(0, MAX_CARD_FIGURES);
}

/** The `headline` is what rowers quote: the split of intervals, otherwise the result of the piece. */
export function getShareFigures(session, distanceUnit) {
  const mainFigures = listMainFigures(session, distanceUnit);
  const resultFigures = mainFigures.filter(({ label }) => label !== getPresetLabel(session));
  const intervalSplit =
    session.structure === 'intervals' && mainFigures.find(({ label }) => label === 'Split');
  const headline = intervalSplit || resultFigures[0] || mainFigures[0];

  const secondaryFigures = listSecondaryFigures(session, distanceUnit);
  const extraFigures = SHARED_EXTRA_LABELS.flatMap((extraLabel) =>
    secondaryFigures.filter(({ label }) => label === extraLabel),
  );
  const details = [...resultFigures.filter((figure) => figure !== headline), ...extraFigures];
  return { headline, details: details.slice(0, MAX_CARD_FIGURES), hasResult: resultFigures.length > 0 };
}
