import Papa from 'papaparse';
import { addDays, computeSplitSec, formatDuration, roundToTenth } from '@bowball/domain';

const SESSIONS_PER_DAY = 4;
const DISTANCES_M = [2000, 5000, 10_000, 4000];

/** A season file in the 2023 header. Each row overrides the figures of a 2k in 7:20.4. */
export function buildConcept2Csv(rows, unparseConfig) {
  return Papa.unparse(rows.map(buildCells), { newline: '\n', ...unparseConfig });
}

function buildCells({ seconds = 440.4, metres = 2000, restSec, ...row }, index) {
  return {
    'Log ID': row.id ?? 70_001 + index,
    Date: row.date ?? '2023-04-30 13:07:00',
    Description: row.description ?? `${metres}m row`,
    'Work Time (Formatted)': formatDuration(seconds),
    'Work Time (Seconds)': seconds,
    'Rest Time (Formatted)': restSec && formatDuration(restSec),
    'Rest Time (Seconds)': restSec,
    'Work Distance': metres,
    'Rest Distance': row.restM,
    'Stroke Rate/Cadence': row.rate ?? 28,
    Pace: metres ? formatDuration(computeSplitSec(seconds, metres)) : '',
    'Avg Heart Rate': row.heartRate ?? 0,
    'Drag Factor': 125,
    Age: 30,
    Weight: 'Hwt',
    Type: row.type ?? 'RowErg',
    Ranked: 'No',
    Comments: row.comments,
    'Date Entered': '2023-05-01 03:07:43',
  };
}

/** `rowCount` distinct rows for `buildConcept2Csv`, newest first. Every fourth is an interval workout. */
export function buildConcept2Rows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => {
    const indexInDay = index % SESSIONS_PER_DAY;
    const metres = DISTANCES_M[indexInDay];
    const splitSec = 105 + (index % 2999) / 100;
    return {
      date: `${addDays('2023-04-30', -Math.floor(index / SESSIONS_PER_DAY))} ${19 - 2 * indexInDay}:30:00`,
      metres,
      seconds: roundToTenth((metres / 500) * splitSec),
      ...(metres === 4000 && {
        description: '8x500m/1:00r row',
        restSec: 480,
        restM: 320,
        comments: 'Hard, even',
      }),
    };
  });
}
