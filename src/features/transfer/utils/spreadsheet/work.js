import {
  completeWork,
  formatShortDuration,
  hasSplitMismatch,
  isInRange,
  isRowingType,
  RANGES,
} from '@bowball/domain';
import { parseDistanceCell } from '../cells/distances.js';
import { listDurations, toClockNotation } from '../cells/durations.js';
import { quoteCell } from '../cells/text.js';
import { AmbiguityError } from '../ImportError.js';
import { chooseDuration } from './chooseDuration.js';

const SPLIT_SUFFIX_PATTERN = / ?(?:min ?)?\/ ?500 ?m?$/;

/**
 * Reads a row's `{ durationSec, distanceM, splitSec }`, or `{ error }` for an unreadable cell.
 * `splitSec` is the file's own figure when it has one. Where a cell has several readings, the
 * other figures select one; if they cannot, this throws an `AmbiguityError`.
 */
export function readWork(row, activity, context) {
  const pointCell = findClockPointCell(row, context);
  if (!pointCell) return readFigures(row, activity, context);

  const readAs = (timeNotation) => readFigures(row, activity, { ...context, timeNotation });
  const consistentWorks = ['clock', 'decimal']
    .map(readAs)
    .filter((work) => !work.error && !hasSplitMismatch(work));
  if (consistentWorks.length === 1) return consistentWorks[0];

  const timeNotation =
    context.timeNotationByColumn.get(pointCell.column).statedNotation ?? context.answers.timeNotation;
  if (!timeNotation) throw new AmbiguityError(createNotationQuestion(pointCell.text));
  return readAs(timeNotation);
}

function findClockPointCell({ cells }, { timeNotationByColumn }) {
  return [cells.time?.[0], cells.split?.[0]].find(
    (cell) =>
      cell && timeNotationByColumn.get(cell.column).allowsClockPoint && /^\d+[.,]\d*[1-9]0*$/.test(cell.text),
  );
}

function createNotationQuestion(text) {
  const clockLabel = toClockNotation(text);
  const decimalLabel = formatShortDuration(listDurations(text, ['minutes'])[0]);
  return {
    key: 'timeNotation',
    title: 'Which time is right?',
    text: `Does the time ${quoteCell(text)} mean ${clockLabel}, or is it a decimal (${decimalLabel})?`,
    options: [
      { value: 'clock', label: clockLabel },
      { value: 'decimal', label: decimalLabel },
    ],
  };
}

function readFigures({ cells, text }, { type, machine }, context) {
  const distanceM = text.distance ? parseDistanceCell(text.distance, cells.distance[0].column.unit) : 0;
  if (distanceM === null) return { error: `Can't read the distance ${quoteCell(text.distance)}` };
  const durations = listCellDurations(cells.time, context);
  if (text.time && durations.length === 0) return { error: `Can't read the time ${quoteCell(text.time)}` };

  // Other sports give their pace per kilometre or per mile.
  const hasSplit = isRowingType(type) || machine === 'ski';
  const splits = hasSplit ? listCellDurations(cells.split, context) : [];
  const splitSec = splits.find((seconds) => isInRange(seconds, RANGES.splitSec)) ?? null;
  const durationSec = chooseDuration(durations, { type, distanceM, splitSec });
  const work = { durationSec, distanceM: distanceM || null, splitSec };
  // Concept2 derives its pace from time and distance, so the pace cannot supply either.
  if (context.origin === 'concept2' || (durationSec && distanceM)) return work;

  const isSplitInvalid = hasSplit && text.split && splits[0] !== 0 && !splitSec;
  return isSplitInvalid ? { error: `${quoteCell(text.split)} isn't a split per 500 m` } : completeWork(work);
}

/** The readings of the first readable cell. */
function listCellDurations(cells = [], { timeNotationByColumn, timeNotation }) {
  for (const { text, column } of cells) {
    const { listReadings, allowsClockPoint } = timeNotationByColumn.get(column);
    const clockText = allowsClockPoint && timeNotation === 'clock' ? toClockNotation(text) : null;
    const durations = listReadings(clockText ?? text.replace(SPLIT_SUFFIX_PATTERN, ''));
    if (durations.length > 0) return durations;
  }
  return [];
}
