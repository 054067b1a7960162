import { fieldSchemas, MAX_BARE_REST_MIN, parseOutline, sumIntervalWork } from '@bowball/domain';
import { parseDistanceCell } from '../cells/distances.js';
import { listDurations } from '../cells/durations.js';
import { parseIntervalList } from '../formats/intervalList.js';

// `8x500m/0:30r` has the count first. `v500m/2:00r...5` names one repetition and has the count last.
const FIXED_COUNT_PATTERN = /(?<![\d.:])(\d+) ?[x×*] ?\(?[\d:]/;
const VARIABLE_COUNT_PATTERN = /^v[\d:].*\.\.\.(\d+)/;
// Undefined rest (`/r`) and the machine's name are not part of the outline notation.
const CONCEPT2_SUFFIX_PATTERN = /(?:\/r)?(?: (?:row|ski|bike)(?:erg)?)?$/;
const LEADING_OUTLINE_PATTERN = /^\d+ ?[x×] ?[\d:.]+ ?(?:min|km|[km'])?/i;

/**
 * Reads `{ structure, intervals, restSec, restM }` for a row with the totals `work`.
 * The total of several repetitions must not be stored as one piece, where it could set a false best.
 */
export function readStructure(row, work, origin) {
  const rest = readRest(row.cells);
  if (origin === 'bowball') {
    return { ...rest, structure: row.text.structure, intervals: parseIntervalList(row.text.intervals ?? '') };
  }

  const texts = ['description', 'intervals', 'structure', 'activity'].flatMap((field) =>
    (row.cells[field] ?? []).map((cell) => cell.text),
  );
  const outline = texts.find(countRepetitions);
  if (outline && countRepetitions(outline) === 1 && !outline.includes('+')) {
    const interval = { workSec: work.durationSec, workM: work.distanceM, restSec: rest.restSec ?? 0 };
    return { ...rest, structure: 'intervals', intervals: [interval] };
  }

  // A note can mention another workout, so its outline counts only when it adds up to the totals.
  const [noteOutline] = (origin === 'custom' && LEADING_OUTLINE_PATTERN.exec(row.notes.trim())) || [];
  const intervals = listStatedIntervals(outline ?? noteOutline, work);
  const hasIntervals =
    outline ||
    intervals.length > 1 ||
    rest.restSec ||
    rest.restM ||
    texts.some((text) => text.includes('interval'));
  return {
    ...rest,
    structure: hasIntervals ? 'intervals' : 'splits',
    intervals: hasIntervals ? intervals : [],
  };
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

function countRepetitions(text) {
  const [, count = 0] = VARIABLE_COUNT_PATTERN.exec(text) ?? FIXED_COUNT_PATTERN.exec(text) ?? [];
  return Number(count);
}

/** Each interval has only its programmed time or distance: files give no result for one repetition. */
function listStatedIntervals(outline, { durationSec, distanceM }) {
  const intervals = outline && parseOutline(outline.replace(CONCEPT2_SUFFIX_PATTERN, ''), 'erg')?.intervals;
  if (!intervals) return [];
  const total = sumIntervalWork(intervals);
  return total.durationSec === durationSec || (distanceM && total.distanceM === distanceM) ? intervals : [];
}
