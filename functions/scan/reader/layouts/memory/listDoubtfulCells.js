import { DATE_FORMAT } from './dateFormat.js';
import {
  HEART_RATE_FORMAT,
  NUMBER_FORMAT,
  RATE_FORMAT,
  REST_METRES_FORMAT,
  REST_TIME_FORMAT,
} from './formats.js';
import { TITLE_FORMAT } from './titleFormat.js';
import { mapCells } from './verifyReading.js';

// A value that the arithmetic confirms needs far less from the recogniser than one that stands alone.
const MIN_CHECKED_AGREEMENT = 0.2;
const MIN_UNCHECKED_AGREEMENT = 0.97;

function listDoubtfulWorkCells(reading, display) {
  const cellsByField = mapCells(reading, display, (cell, format, value) =>
    cell.measureAgreement(format, value) < MIN_CHECKED_AGREEMENT ? [cell] : [],
  );
  return Object.values(cellsByField).flat();
}

function isDoubtful(cell, format, minAgreement = MIN_UNCHECKED_AGREEMENT) {
  const [best] = cell.listCandidates(format);
  return !best || cell.measureAgreement(format, best.value) < minAgreement;
}

function listDoubtfulUncheckedCells({ summary, rows, date, title, restTotal }) {
  const workRows = [summary, ...rows];
  const restRows = rows.map(({ rest }) => rest).filter(Boolean);
  const hasHeartRate = workRows.some(({ heartRate }) => heartRate.readValue(HEART_RATE_FORMAT));
  return [
    [date, DATE_FORMAT],
    [title, TITLE_FORMAT, MIN_CHECKED_AGREEMENT],
    ...(restTotal ? [[restTotal, REST_METRES_FORMAT]] : []),
    ...workRows.map(({ rate }) => [rate, RATE_FORMAT]),
    ...(hasHeartRate ? workRows.map(({ heartRate }) => [heartRate, HEART_RATE_FORMAT]) : []),
    ...restRows.map(({ time }) => [time, REST_TIME_FORMAT]),
    ...restRows.map(({ metres }) => [metres, NUMBER_FORMAT]),
  ]
    .filter((check) => isDoubtful(...check))
    .map(([cell]) => cell);
}

/** The cells worth another pass: those that do not bear out `hypothesis`, or are unsure in themselves. */
export function listDoubtfulCells(table, hypothesis) {
  const readings = hypothesis ? [hypothesis.summary, ...hypothesis.readings] : [];
  const workCells = [table.summary, ...table.rows].flatMap((row) => {
    const reading = readings.find((candidate) => candidate.row === row);
    return reading ? listDoubtfulWorkCells(reading, hypothesis.display) : [row.time, row.metres, row.pace];
  });
  return [...workCells, ...listDoubtfulUncheckedCells(table)];
}
