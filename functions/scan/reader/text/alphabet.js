// A symbol is the code of a printable ASCII character, or BLANK for "no new character here".
export const BLANK = 0;
export const SYMBOL_COUNT = 128;

const LOOKALIKES = { '×': 'x', '。': '.', '·': '.', '、': ',', '’': "'", '”': '"', '…': '.', '—': '-' };

/** Folds full-width forms and accented letters into ASCII. */
export const foldToAscii = (text) => LOOKALIKES[text] ?? text.normalize('NFKD').replace(/\p{Mark}/gu, '');

/** Pairs each of the recogniser's classes that has an ASCII form with its symbol. */
export function mapDictionary(dictionary) {
  // Class 0 is the blank, and the last class is a space that the dictionary file leaves out.
  return [...dictionary.trimEnd().split('\n'), ' ']
    .map((character, index) => ({ classIndex: index + 1, text: foldToAscii(character) }))
    .filter(({ text }) => /^[ -~]$/.test(text))
    .map(({ classIndex, text }) => ({ classIndex, symbol: text.charCodeAt(0) }));
}
