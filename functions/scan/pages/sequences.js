import { overlayRows } from './overlap.js';

// Bounds the search when rows match at every offset. Monitor pages of eight rows stay below it.
const MAX_PARTIAL_SEQUENCES = 100;

const EMPTY_SEQUENCE = { rows: [], evidence: 0, pageOffset: 0, endIndexes: [] };

function listPermutations(items) {
  if (items.length <= 1) return [items];
  return items.flatMap((item, index) =>
    listPermutations(items.toSpliced(index, 1)).map((others) => [item, ...others]),
  );
}

/** Lists every way in which `page` can start at or after the start of the previous page of `sequence`. */
function listExtensions(sequence, page) {
  const extensions = [];
  for (let pageOffset = sequence.pageOffset; pageOffset <= sequence.rows.length; pageOffset += 1) {
    const overlay = overlayRows(sequence.rows, page.rows, pageOffset);
    if (!overlay) continue;
    extensions.push({
      rows: overlay.rows,
      evidence: sequence.evidence + overlay.evidence,
      pageOffset,
      endIndexes: sequence.endIndexes.concat(page.isLast ? pageOffset + page.rows.length : []),
    });
  }
  return extensions;
}

function extendSequences(sequences, page) {
  return sequences
    .toSorted((first, second) => second.evidence - first.evidence)
    .slice(0, MAX_PARTIAL_SEQUENCES)
    .flatMap((sequence) => listExtensions(sequence, page));
}

/**
 * Lists the row sequences, each `{ rows, evidence }`, that `pages` can form in any order and with any
 * overlap, starting with the given order. No row follows those of a page that `isLast`.
 */
export function listSequences(pages) {
  return listPermutations(pages)
    .flatMap((orderedPages) => orderedPages.reduce(extendSequences, [EMPTY_SEQUENCE]))
    .filter(({ rows, endIndexes }) => endIndexes.every((endIndex) => endIndex === rows.length));
}
