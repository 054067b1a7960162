import { median } from '../../statistics.js';
import { splitWords } from '../../table/splitWords.js';
import { PITCH_PX } from '../../table/straightenBlock.js';
import { joinText } from '../../text/decodeGreedy.js';

// From the gap between two columns down to the gap between a rate and a heart rate seen side-on.
const WORD_GAPS_PX = [0.5, 0.4, 0.32, 0.25, 0.18].map((pitches) => pitches * PITCH_PX);
// Time, metres, split or power, and then rate and heart rate if they are shown.
const WORK_ROW_PATTERN = /^[\d:.,]*\d\d[.,:]?\d \d{1,6} (\d{1,2}[:.1]?\d\d[.,]?\d|\d{1,4})( \d{1,3}){0,2}$/;
const CELL_MARGIN_PX = 0.18 * PITCH_PX;

// Widths on the screen, as shares of the span from the end of the time to the end of the split.
const TIME_WIDTH_SHARE = 0.6;
const RATE_WIDTH_SHARE = 0.25;
const HEART_RATE_WIDTH_SHARE = 0.27;

function splitWorkRow(image, line) {
  for (const minGapPx of WORD_GAPS_PX) {
    const words = splitWords(image, line, minGapPx);
    if (WORK_ROW_PATTERN.test(joinText(words, ' '))) return words;
  }
  return null;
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

  const listEnds = (index) =>
    cleanRows.filter(({ words }) => words[index]).map(({ words }) => words[index].right + CELL_MARGIN_PX);
  const [timeEnd, metresEnd, paceEnd] = [0, 1, 2].map((index) => median(listEnds(index)));
  const timeStarts = cleanRows.map(({ words }) => words[0].left - CELL_MARGIN_PX);
  const span = paceEnd - timeEnd;
  const rateEnd = listEnds(3).length > 0 ? Math.max(...listEnds(3)) : paceEnd + RATE_WIDTH_SHARE * span;
  const heartRateEnd = median(listEnds(4)) ?? rateEnd + HEART_RATE_WIDTH_SHARE * span;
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
