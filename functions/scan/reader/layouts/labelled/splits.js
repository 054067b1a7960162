import { isInRange, RANGES, roundToTenth } from '@bowball/domain';
import { CONFIDENCE, matchesTotals } from '../../../readings.js';
import { maxBy, sum } from '../../statistics.js';
import {
  completeReadings,
  isConsistent,
  isSameValue,
  setConfidence,
  toSummaryRecord,
} from '../figures/agreement.js';

const LENGTH_QUANTITIES = ['time', 'distance'];
const CUMULATIVE_COLUMN_CHOICES = [[], ['distance'], ['time'], LENGTH_QUANTITIES];

export function toRowRecord({ time, distance, pace }) {
  return { workSec: time, workM: distance, splitSec: pace };
}

function subtractPreviousRow(rows, quantity) {
  return rows.map((row, index) => {
    if (index === 0) return row;
    const [previous, current] = [rows[index - 1][quantity], row[quantity]];
    const length = previous && current && { ...current, value: roundToTenth(current.value - previous.value) };
    return { ...row, [quantity]: length };
  });
}

/** Lists `rows` with their own lengths, for every choice of columns that can be cumulative. */
function listInterpretations(rows) {
  const hasLength = (row) => LENGTH_QUANTITIES.every((quantity) => !row[quantity] || row[quantity].value > 0);
  return CUMULATIVE_COLUMN_CHOICES.map((quantities) => quantities.reduce(subtractPreviousRow, rows)).filter(
    (ownRows) => ownRows.every(hasLength),
  );
}

function hasPossibleSpeed(row, machine) {
  const { time, distance } = completeReadings(row, machine);
  const { pace } = completeReadings({ time, distance }, machine);
  return isInRange(pace.value, RANGES.splitSec);
}

function isSumOf(total, rows, machine) {
  const records = rows.map((row) => toRowRecord(completeReadings(row, machine)));
  return matchesTotals(records, toSummaryRecord(total));
}

/**
 * Finds the cells of the row that sums the table up: it is named so, repeats the `labelled` time and
 * distance in first position, or is the sum of the other rows.
 */
export function findTotalRow(tableRows, labelled, machine) {
  const rows = tableRows.map(({ cells }) => cells);
  const isSumOfOthers = (total) => {
    const others = rows.filter((row) => row !== total);
    const isMatch = (own) =>
      own.every((row) => hasPossibleSpeed(row, machine)) && isSumOf(total, own, machine);
    return others.length > 1 && listInterpretations(others).some(isMatch);
  };
  const namedTotal = tableRows.find(({ kind }) => kind === 'total');
  if (namedTotal) return namedTotal.cells;
  const printedQuantities = LENGTH_QUANTITIES.filter((quantity) => rows[0][quantity]);
  if (printedQuantities.every((quantity) => isSameValue(rows[0][quantity], labelled[quantity])))
    return rows[0];
  return [rows[0], rows.at(-1)].find(isSumOfOthers);
}

/** True when all rows but the last, which can be cut short, have one time or one distance. */
function hasEqualLengths(rows) {
  const fullRows = rows.length > 2 ? rows.slice(0, -1) : rows;
  return LENGTH_QUANTITIES.some((quantity) =>
    fullRows.every((row) => isSameValue(row[quantity], rows[0][quantity])),
  );
}

function verifyRow(row, machine, isComplete) {
  const { time, distance, pace } = row;
  const isVerified = time && distance && pace ? isConsistent(row, machine) : isComplete;
  const confidence = isVerified ? CONFIDENCE.verified : CONFIDENCE.doubtful;
  // A length computed from a rounded pace is only an estimate.
  const computedConfidence = time && distance ? confidence : CONFIDENCE.doubtful;
  const printed = setConfidence({ time, distance, pace }, confidence);
  return { ...row, ...completeReadings(printed, machine, computedConfidence) };
}

function scoreInterpretation(rows, total, machine) {
  const countRows = (predicate) => rows.filter((row) => predicate(row, machine)).length;
  const totalsScore = isSumOf(total, rows, machine) ? rows.length : 0;
  return countRows(isConsistent) + countRows(hasPossibleSpeed) + Number(hasEqualLengths(rows)) + totalsScore;
}

/** Returns the `rows` with their own lengths and confidences, and whether they add up to `total`. */
export function resolveSplits(printedRows, total, machine) {
  const rows = maxBy(listInterpretations(printedRows), (own) => scoreInterpretation(own, total, machine));
  const isComplete = isSumOf(total, rows, machine);
  return { rows: rows.map((row) => verifyRow(row, machine, isComplete)), isComplete };
}

function sumRows(rows, machine, confidence) {
  const [time, distance] = LENGTH_QUANTITIES.map((quantity) => ({
    value: roundToTenth(sum(rows.map((row) => completeReadings(row, machine)[quantity].value))),
  }));
  return setConfidence(completeReadings({ time, distance }, machine), confidence);
}

/** Sums a table that shows no total into highlighted readings. Null unless its rows look like splits. */
export function estimateWork(printedRows, machine) {
  const { rows } = resolveSplits(printedRows, {}, machine);
  return rows.length > 1 && hasEqualLengths(rows) ? sumRows(rows, machine, CONFIDENCE.doubtful) : null;
}

/** A watch counts the rests in its `total`. Returns the work alone, as a monitor reports it. */
export function excludeRest(total, rows, machine) {
  const rests = rows
    .filter(({ restTime }) => restTime)
    .map(({ restTime, restDistance }) => ({ time: restTime, distance: restDistance ?? { value: 0 } }));
  const includesRest = rests.length > 0 && isSumOf(total, [...rows, ...rests], machine);
  return includesRest ? sumRows(rows, machine, CONFIDENCE.verified) : total;
}
