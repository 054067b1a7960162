import {
  completeWork,
  computeSplitSec,
  formatShortDuration,
  hasSplitMismatch,
  isInRange,
  isRowingType,
  RANGES,
  SECONDS_PER_HOUR,
} from '@bowball/domain';
import { parseDistanceCell } from '../cells/distances.js';
import { listDurations, toClockNotation } from '../cells/durations.js';
import { quoteCell } from '../cells/text.js';
import { AmbiguityError } from '../ImportError.js';

// The readings of a time differ by a factor of at least 24, so at most one fits a range of splits.
const CROSS_TRAINING_SPLIT_SEC = { min: 30, max: 700 };
const TYPICAL_DURATION_SEC = { min: 180, max: 8 * SECONDS_PER_HOUR };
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
    context.timeNotationByColumn.get(pointCell.column).statedNotation ?? context.timeNotation;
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
  const figures = { distanceM: distanceM || null, splitSec };
  const work = { ...figures, durationSec: chooseDuration(durations, figures, hasSplit) || null };
  // Concept2 derives its pace from time and distance, so the pace cannot supply either.
  if (context.origin === 'concept2' || (work.durationSec && work.distanceM)) return work;

  const isSplitInvalid = hasSplit && text.split && splits[0] !== 0 && !splitSec;
  return isSplitInvalid ? { error: `${quoteCell(text.split)} isn't a split per 500 m` } : completeWork(work);
}

/** The readings of the first readable cell. */
function listCellDurations(cells = [], { timeNotationByColumn, timeNotation }) {
  for (const { text, column } of cells) {
    const { units, allowsClockPoint } = timeNotationByColumn.get(column);
    const clockText = allowsClockPoint && timeNotation === 'clock' ? toClockNotation(text) : null;
    const durations = listDurations(clockText ?? text.replace(SPLIT_SUFFIX_PATTERN, ''), units);
    if (durations.length > 0) return durations;
  }
  return [];
}

function chooseDuration(durations, { distanceM, splitSec }, hasSplit) {
  const [literalSec] = durations;
  if (!literalSec) return null;
  if (!distanceM) return durations.find((seconds) => isInRange(seconds, TYPICAL_DURATION_SEC)) ?? literalSec;

  const splitRange = hasSplit ? RANGES.splitSec : CROSS_TRAINING_SPLIT_SEC;
  const isPlausible = (durationSec) => isInRange(computeSplitSec(durationSec, distanceM), splitRange);
  const agreesWithSplit = (durationSec) => !hasSplitMismatch({ durationSec, distanceM, splitSec });
  const confirmedSec =
    splitSec && [...durations, restoreHours(literalSec, { distanceM, splitSec })].find(agreesWithSplit);
  return confirmedSec || (durations.find(isPlausible) ?? literalSec);
}

// Excel saves 1:02:03.4 as 02:03.4. Distance and split show how many hours it dropped.
function restoreHours(durationSec, figures) {
  const hourCount = Math.round((completeWork(figures).durationSec - durationSec) / SECONDS_PER_HOUR);
  return durationSec + Math.max(hourCount, 0) * SECONDS_PER_HOUR;
}
