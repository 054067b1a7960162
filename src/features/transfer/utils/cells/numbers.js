const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const DECIMAL_PATTERN = /^(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d{1,2})?$/;

/** Parses a number whose point or comma is a decimal separator. Any other text gives null. */
export function parseDecimal(text) {
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : null;
}

/** Like `parseDecimal`, for figures that never have three decimals: `1,234` and `1.234` are 1234. */
export function parseGroupedNumber(text) {
  const match = GROUPED_PATTERN.exec(text);
  if (!match) return parseDecimal(text);
  const [, integerPart, , fraction = '0'] = match;
  return Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
}
