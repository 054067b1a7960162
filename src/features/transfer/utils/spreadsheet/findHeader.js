import Papa from 'papaparse';
import { ImportError } from '../ImportError.js';
import { matchColumns } from './headings.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_PREAMBLE_ROWS = 50;
const MAX_PREAMBLE_LENGTH = 32_768;
const WORK_FIELDS = ['time', 'distance', 'split'];

/**
 * Finds the header row and returns `{ delimiter, rowIndex, headings }`. Papa Parse's own delimiter
 * detection is misled by title rows and decimal commas, so the delimiter is the one that gives a header.
 */
export function findHeader(text) {
  let closestFields = [];
  for (const delimiter of DELIMITERS) {
    const config = { delimiter, newline: '\n', preview: MAX_PREAMBLE_ROWS };
    const { data } = Papa.parse(text.slice(0, MAX_PREAMBLE_LENGTH), config);
    for (const [rowIndex, headings] of data.entries()) {
      const columns = matchColumns(headings);
      const fields = ['date', ...WORK_FIELDS].filter((field) => columns[field]);
      if (columns.date && fields.length >= WORK_FIELDS.length) return { delimiter, rowIndex, headings };
      if (fields.length > closestFields.length) closestFields = fields;
    }
  }
  throw new ImportError(describeMissingHeader(closestFields));
}

function describeMissingHeader(foundFields) {
  const requirement = 'headings for a date and two of time, distance and split';
  return foundFields.length > 1
    ? `This file needs ${requirement}. It has only ${foundFields.join(' and ')}.`
    : `This isn't a training log. It needs ${requirement}, and must be saved as CSV (UTF-8).`;
}
