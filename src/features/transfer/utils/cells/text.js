const MAX_QUOTED_LENGTH = 30;
// Most cells match this, and testing it is much faster than normalizing.
const CANONICAL_FIGURE_PATTERN = /^(?:\d(?:[\d.: /-]*\d)?)?$/;
const PLACEHOLDER_PATTERN = /^(?:[-–—?]+|n\/?a|none|null)$/;

/**
 * Canonical text of a cell that holds a figure or a keyword; a placeholder such as "n/a" is blank.
 * Concept2 files from 2019 wrap times in literal quote marks, and a leading apostrophe marks text.
 */
export function normalizeCell(cell) {
  if (CANONICAL_FIGURE_PATTERN.test(cell)) return cell;
  const text = cell
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/^(?:=?"(.*)"|'(.*))$/, '$1$2');
  return PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

/** Quotes a cell in a message for the user. */
export function quoteCell(text) {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}
