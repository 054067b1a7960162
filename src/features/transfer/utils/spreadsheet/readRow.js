import {
  computeSplitSec,
  fieldSchemas,
  formatDuration,
  hasSplitMismatch,
  IMPORT_TIMESTAMP,
  parseRecord,
  RANGES,
  toInstant,
} from '@bowball/domain';
import { parseTimeOfDay } from '../cells/dates.js';
import { parseGroupedNumber } from '../cells/numbers.js';
import { quoteCell } from '../cells/text.js';
import { toConcept2Id } from '../sessionIdentity.js';
import { fromWallClockMs, getElapsedMs, toWallClockMs } from '../wallClock.js';
import { readActivity } from './activity.js';
import { resolveDateTime } from './dateOrder.js';
import { describeNoteProblem, readDetails } from './details.js';
import { readStructure } from './structure.js';
import { readWork } from './work.js';

// Instants are not negative in any time zone from this date on.
const EARLIEST_DATE = '1970-01-03';

/** Reads one row into `{ record, warning }`, or `{ error }` with the reason to skip it. */
export function readRow(row, context) {
  if (row.isMisaligned) return { error: 'There are more cells than headings. Check for a stray comma' };
  const dateTime = readDateTime(row.text, context);
  if (dateTime.error) return dateTime;

  const activity = readActivity(row, context);
  const work = readWork(row, activity, context);
  if (work.error) return work;
  if (!work.durationSec) return { error: 'No time' };
  // Checked before validation, because the start time is computed from it.
  if (work.durationSec > RANGES.durationSec.max) return { error: 'The time is over 24 hours' };

  const { record, error } = parseRecord(buildSession(row, { dateTime, activity, work }, context));
  if (error) return { error };
  return { record, warning: describeSplitMismatch(work) ?? describeNoteProblem(row.notes) };
}

function buildSession(row, { dateTime, activity, work }, context) {
  const session = {
    recordType: 'session',
    updatedAt: IMPORT_TIMESTAMP,
    source: 'import',
    type: activity.type,
    machine: activity.machine,
    localDate: dateTime.localDate,
    localTime: dateTime.localTime,
    durationSec: work.durationSec,
    distanceM: work.distanceM,
    ...readStructure(row, work, context),
    ...readDetails(row, context.origin),
  };
  // Concept2 gives the time at which a workout ended.
  if (context.origin === 'concept2' && dateTime.localTime) {
    Object.assign(session, fromWallClockMs(toWallClockMs(dateTime) - getElapsedMs(session)));
  }
  session.startedAt = toInstant(session.localDate, session.localTime);
  session.id = context.assignId(session, readStatedId(row.text, context.origin));
  return session;
}

function readDateTime({ date, startTime = '' }, context) {
  if (!date) return { error: 'No date' };
  const dateTime = resolveDateTime(date, context);
  if (!dateTime || dateTime.localDate < EARLIEST_DATE) {
    return { error: `${quoteCell(date)} isn't a date with a day, month and year` };
  }
  if (dateTime.localDate > context.today) return { error: 'The date is in the future' };
  return { ...dateTime, localTime: dateTime.localTime ?? parseTimeOfDay(startTime) };
}

// The ids of a rower's own spreadsheet are not unique across files, so they are ignored.
function readStatedId({ recordId, logId = '' }, origin) {
  if (origin === 'bowball') return fieldSchemas.id.safeParse(recordId).data;
  // In exponent notation (4.40E+07) a spreadsheet has dropped digits of the id.
  const number = origin === 'concept2' && !logId.includes('e') && parseGroupedNumber(logId);
  return Number.isSafeInteger(number) ? toConcept2Id(number) : null;
}

function describeSplitMismatch(work) {
  if (!hasSplitMismatch(work)) return null;
  const computedSplit = formatDuration(computeSplitSec(work.durationSec, work.distanceM));
  return `The split is ${formatDuration(work.splitSec)}, but time and distance give ${computedSplit}, which is used`;
}
