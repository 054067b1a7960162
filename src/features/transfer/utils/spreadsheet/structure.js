import { fieldSchemas, MAX_BARE_REST_MIN, parseOutline, sumIntervalWork } from '@bowball/domain';
import { parseDistanceCell } from '../cells/distances.js';
import { listDurations } from '../cells/durations.js';
import { parseIntervalList } from '../formats/intervalList.js';

const OUTLINE_FIELDS = ['description', 'intervals', 'structure', 'activity'];
const SINGLE_REPETITION_PATTERN = /^1 ?[x×] ?[^x×+]+$|^v[\d:].*\.\.\.1\b/;
// `8x500m/0:30r` has the count first. `v500m/2:00r...5` names one repetition and has the count last.
const REPETITIONS_PATTERN = /\d[a-z']{0,3} ?[x×*] ?\(?[\d:]|^v[\d:].*\.\.\.\d|interval/;
// Undefined rest (`/r`) and the machine's name are not part of the outline notation.
const CONCEPT2_SUFFIX_PATTERN = /(?:\/r)?(?: (?:row|ski|bike)(?:erg)?)?$/;
const LEADING_OUTLINE_PATTERN = /^\d+ ?[x×] ?[\d:.]+ ?(?:min|km|[km'])?/i;

/**
 * Reads `{ structure, intervals, restSec, restM }` for a row with the totals `work`.
 * The total of several repetitions must not be stored as one piece, where it could set a false best.
 */
export function readStructure(row, work, { origin, parseCachedOutline }) {
  const rest = readRest(row.cells);
  if (origin === 'bowball') {
    return { structure: row.text.structure, intervals: parseIntervalList(row.text.intervals ?? ''), ...rest };
  }

  const texts = OUTLINE_FIELDS.flatMap((field) => row.cells[field] ?? []).map((cell) => cell.text);
  if (SINGLE_REPETITION_PATTERN.test(row.text.description ?? '')) {
    const interval = { workSec: work.durationSec, workM: work.distanceM, restSec: rest.restSec ?? 0 };
    return { structure: 'intervals', intervals: [interval], ...rest };
  }

  const isMarkedAsIntervals =
    rest.restSec ||
    rest.restM ||
    hasRepetitionCount(row.text) ||
    texts.some((text) => REPETITIONS_PATTERN.test(text));
  // Concept2 marks every interval workout.
  if (origin === 'concept2' && !isMarkedAsIntervals) return { structure: 'splits', intervals: [], ...rest };

  const outlines = [...texts, ...listNoteOutlines(row.notes)];
  const outline = outlines
    .map(parseCachedOutline)
    .find((candidate) => candidate && matchesTotals(candidate, work));
  const structure = isMarkedAsIntervals || outline ? 'intervals' : 'splits';
  return { structure, intervals: outline?.intervals ?? [], ...rest };
}

function readRest({ restTime: [timeCell] = [], restDistance: [distanceCell] = [] }) {
  const bareUnit = Number(timeCell?.text) > MAX_BARE_REST_MIN ? 'seconds' : 'minutes';
  const restSec = timeCell && listDurations(timeCell.text, [timeCell.column.unit ?? bareUnit])[0];
  const restM = distanceCell && parseDistanceCell(distanceCell.text, distanceCell.column.unit ?? 'metres');
  return {
    restSec: (restSec && fieldSchemas.restSec.safeParse(restSec).data) || null,
    restM: (restM && fieldSchemas.restM.safeParse(restM).data) || null,
  };
}

function hasRepetitionCount({ intervals }) {
  return intervals === 'yes' || Number(intervals) > 1;
}

function listNoteOutlines(notes) {
  return LEADING_OUTLINE_PATTERN.exec(notes.trim()) ?? [];
}

/**
 * The `{ intervals, total }` of an outline with several repetitions, or null. Each interval has only
 * its programmed time or distance, because files give no result for one repetition.
 */
export function parseIntervalOutline(text) {
  const { intervals = [] } = parseOutline(text.replace(CONCEPT2_SUFFIX_PATTERN, ''), 'erg') ?? {};
  return intervals.length > 1 ? { intervals, total: sumIntervalWork(intervals) } : null;
}

function matchesTotals({ total }, { durationSec, distanceM }) {
  return total.durationSec === durationSec || (distanceM !== null && total.distanceM === distanceM);
}
