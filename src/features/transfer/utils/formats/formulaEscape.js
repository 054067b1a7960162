// A spreadsheet that splits on semicolons or tabs ignores this file's quoting, so a cell can also
// start after one of those or after a line break. Papa Parse's `escapeFormulae` covers only the start.
// Text that already begins with an apostrophe gains another, which makes the escape reversible.
const CELL_START = String.raw`(?<=^|[;\t\r\n])`;
const FORMULA_AHEAD = String.raw`(?=['" ]*[=+\-@\t\r＝＋－＠])`;
const UNESCAPED_PATTERN = new RegExp(`${CELL_START}${FORMULA_AHEAD}`, 'g');
const ESCAPED_PATTERN = new RegExp(`${CELL_START}'${FORMULA_AHEAD}`, 'g');

/** Inserts an apostrophe wherever a spreadsheet could start to evaluate `text`. */
export function escapeFormulas(text) {
  return text.replace(UNESCAPED_PATTERN, "'");
}

export function unescapeFormulas(text) {
  return text.replace(ESCAPED_PATTERN, '');
}
