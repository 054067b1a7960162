import Papa from 'papaparse';
import { compareSessions, formatDuration } from '@bowball/domain';
import { MACHINE_LABELS, SESSION_TYPE_LABELS } from '#shared/copy';
import { mapInChunks } from '../mapInChunks.js';
import { escapeFormulas } from './formulaEscape.js';
import { formatIntervalList } from './intervalList.js';

// Without it, Excel does not decode the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';

const CELL_GETTERS_BY_HEADING = {
  Date: (session) => session.localDate,
  'Start Time': (session) => session.localTime,
  Type: (session) => MACHINE_LABELS[session.machine] ?? SESSION_TYPE_LABELS[session.type],
  Time: (session) => formatDuration(session.durationSec),
  'Time (Seconds)': (session) => session.durationSec,
  'Distance (m)': (session) => session.distanceM,
  'Split (/500 m)': (session) => session.avgSplitSec && formatDuration(session.avgSplitSec),
  'Stroke Rate': (session) => session.avgRateSpm,
  'Effort (RPE)': (session) => session.rpe,
  'Effort Estimated': (session) => (session.isRpeEstimated ? 'Yes' : 'No'),
  'Heart Rate': (session) => session.heartRateBpm,
  'Drag Factor': (session) => session.dragFactor,
  'Rest Time (Seconds)': (session) => session.restSec,
  'Rest Distance (m)': (session) => session.restM,
  Notes: (session) => escapeFormulas(session.notes),
  Structure: (session) => session.structure,
  Intervals: (session) => formatIntervalList(session.intervals),
  'Bowball ID': (session) => session.id,
};

/** The text of a CSV file with one row for each session, oldest first. */
export async function formatSessionsCsv(sessions) {
  const cellGetters = Object.values(CELL_GETTERS_BY_HEADING);
  const lines = await mapInChunks([...sessions].sort(compareSessions), (session) =>
    formatLine(cellGetters.map((getCell) => getCell(session))),
  );
  return BYTE_ORDER_MARK + formatLine(Object.keys(CELL_GETTERS_BY_HEADING)) + lines.join('');
}

function formatLine(cells) {
  return `${Papa.unparse([cells])}\r\n`;
}
