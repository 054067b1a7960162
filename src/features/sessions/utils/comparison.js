import { formatDistance, roundToTenth } from '@bowball/domain';

/** Compares two results of one workout, such as "3.2 s faster" or "45 m further". */
export function describeDifference(session, previous, distanceUnit) {
  if (session.distanceM === previous.distanceM) {
    return describeSeconds(session.durationSec - previous.durationSec) ?? 'Same result';
  }
  if (session.durationSec === previous.durationSec) {
    const differenceM = session.distanceM - previous.distanceM;
    return `${formatDistance(Math.abs(differenceM), distanceUnit)} ${differenceM > 0 ? 'further' : 'shorter'}`;
  }
  const splitDifference = describeSeconds(session.avgSplitSec - previous.avgSplitSec);
  return splitDifference ? `${splitDifference} per 500 m` : 'Same split';
}

function describeSeconds(differenceSec) {
  const seconds = roundToTenth(differenceSec);
  if (seconds === 0) return null;
  return `${Math.abs(seconds).toFixed(1)} s ${seconds < 0 ? 'faster' : 'slower'}`;
}
