import { mapValues } from '../../../readings.js';
import { median } from '../../statistics.js';
import { splitWords } from '../../table/splitWords.js';
import { PITCH_PX } from '../../table/straightenBlock.js';
import { joinText } from '../../text/decodeGreedy.js';

// From the gap between two columns down to the gap between a rate and a heart rate seen side-on.
const WORD_GAPS_PX = [0.5, 0.4, 0.32, 0.25, 0.18].map((pitches) => pitches * PITCH_PX);
// Time, metres, split or power, and then rate and heart rate if they are shown.
const WORK_ROW_PATTERN =
  /^[\d:.,]*\d\d[.,:]?\d \d{1,6} (\d{1,2}[:.1]?\d\d[.,]?\d|\d{1,4})( \d{1,3}( \d{2,3}\w?)?)?$/;
const COLUMN_INDEXES = { time: 0, metres: 1, pace: 2, rate: 3, heartRate: 4 };
const CELL_MARGIN_PX = 0.18 * PITCH_PX;

// Widths on the screen, as shares of the span from the end of the time to the end of the split.
const TIME_WIDTH_SHARE = 0.6;
const RATE_WIDTH_SHARE = 0.25;
const HEART_RATE_WIDTH_SHARE = 0.27;

/** Drops what the frame and the scroll icons at both ends of a line were read as. */
function trimNoise(words) {
  const start = words.findIndex(({ text }) => text.length > 1);
  return words.slice(start, words.findLastIndex(({ text }) => /\d\d/.test(text)) + 1);
}

/** The cells of a line that reads as a work row, or undefined. */
function splitWorkRow(image, line) {
  const splits = WORD_GAPS_PX.map((minGapPx) => trimNoise(splitWords(image, line, minGapPx))).filter(
    (words) => WORK_ROW_PATTERN.test(joinText(words, ' ')),
  );
  // At a wide gap, 98 watts at rate 19 would pass for a row of 9819 watts.
  return splits.find((words) => words[COLUMN_INDEXES.rate]) ?? splits[0];
}

/**
 * Learns the columns from the rows that were read cleanly, so that the others can be cut in the same
 * places. Returns `{ left, right }` by column with the y of the first clean row, or null without one.
 */
export function findColumns({ image, lines }) {
  const cleanRows = lines
    .map((line) => ({ y: line.y, words: splitWorkRow(image, line) }))
    .filter(({ words }) => words);
  if (cleanRows.length === 0) return null;

  const ends = mapValues(COLUMN_INDEXES, (index) =>
    cleanRows.filter(({ words }) => words[index]).map(({ words }) => words[index].right + CELL_MARGIN_PX),
  );
  const [timeEnd, metresEnd, paceEnd] = [ends.time, ends.metres, ends.pace].map(median);
  const timeStarts = cleanRows.map(({ words }) => words[0].left - CELL_MARGIN_PX);
  const span = paceEnd - timeEnd;
  const rateEnd = ends.rate.length > 0 ? Math.max(...ends.rate) : paceEnd + RATE_WIDTH_SHARE * span;
  const heartRateEnd = median(ends.heartRate) ?? rateEnd + HEART_RATE_WIDTH_SHARE * span;
  return {
    firstCleanRowY: cleanRows[0].y,
    columns: {
      time: { left: Math.min(...timeStarts, timeEnd - TIME_WIDTH_SHARE * span), right: timeEnd },
      metres: { left: timeEnd, right: metresEnd },
      pace: { left: metresEnd, right: paceEnd },
      rate: { left: paceEnd, right: rateEnd },
      heartRate: { left: rateEnd, right: heartRateEnd },
    },
  };
}
