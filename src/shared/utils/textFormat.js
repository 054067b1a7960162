import { formatNumber, METRES_PER_KILOMETRE } from '@bowball/domain';

/** "1 session", "3 sessions". Hermes has no Intl.PluralRules. */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** A distance as a bare number, for a field or column whose label names `distanceUnit`. */
export function formatDistanceValue(distanceM, distanceUnit) {
  return String(distanceUnit === 'km' ? distanceM / METRES_PER_KILOMETRE : distanceM);
}

/** Joins the non-empty `details` with middle dots. */
export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

/** Converts a `{ value: label }` map to the options of a choice control. */
export function toOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}
