// A session's intervals in one CSV cell: `time 1:42.0 metres 500 rest 3:30.0 | time 1:41.5 ...`.
import { formatDuration, parseDuration } from '@bowball/domain';

const DURATION_CODEC = { format: formatDuration, parse: (text) => parseDuration(text).value ?? NaN };
const INTEGER_CODEC = { format: String, parse: Number };
const INTERVAL_FIELDS = [
  { label: 'time', key: 'workSec', ...DURATION_CODEC },
  { label: 'metres', key: 'workM', ...INTEGER_CODEC },
  { label: 'split', key: 'splitSec', ...DURATION_CODEC },
  { label: 'rate', key: 'rateSpm', ...INTEGER_CODEC },
  { label: 'hr', key: 'heartRateBpm', ...INTEGER_CODEC },
  { label: 'rest', key: 'restSec', ...DURATION_CODEC },
];

export function formatIntervalList(intervals) {
  return intervals.map(formatInterval).join(' | ');
}

function formatInterval(interval) {
  return INTERVAL_FIELDS.filter(({ key }) => interval[key])
    .map(({ label, key, format }) => `${label} ${format(interval[key])}`)
    .join(' ');
}

/** An unreadable figure becomes NaN, so that record validation rejects the row. */
export function parseIntervalList(text) {
  return text === '' ? [] : text.split('|').map(parseInterval);
}

function parseInterval(text) {
  const words = text.trim().split(/\s+/);
  const entries = INTERVAL_FIELDS.filter(({ label }) => words.includes(label)).map(
    ({ label, key, parse }) => [key, parse(words[words.indexOf(label) + 1] ?? '')],
  );
  return Object.fromEntries(entries);
}
