import Papa from 'papaparse';
import { ImportError } from '../ImportError.js';
import { assertRowCount } from '../importLimits.js';
import { findHeader } from './findHeader.js';
import { isUnitLabel } from './headings.js';

const CHUNK_LENGTH = 131_072;

/**
 * Splits CSV text into `{ delimiter, headings, rows }`. Each row is `{ rowNumber, cells }`, numbered as a
 * spreadsheet shows it. Blank rows and rows above the header are dropped.
 */
export async function readTable(fileText) {
  if (fileText.trim() === '') throw new ImportError('This file is empty.');
  // Papa Parse accepts one kind of line ending per file.
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  const isPadded = header.headings[1].startsWith(' ');
  const rows = await parseRows(isPadded ? removeQuotePadding(text) : text, header);

  const unitLabels = rows[0]?.cells.every(isUnitLabel) ? rows.shift().cells : [];
  const headings = header.headings.map((heading, index) => `${heading} ${unitLabels[index] ?? ''}`);
  return { delimiter: header.delimiter, headings, rows };
}

// Papa Parse recognizes a quoted cell only when the quote mark directly follows the delimiter.
function removeQuotePadding(text) {
  return text.replace(/("[^"]*")|([,;]) +(?=")/g, '$1$2');
}

function parseRows(text, { delimiter, rowIndex: headerIndex }) {
  const rows = [];
  let parsedRowCount = 0;

  function collectRows({ data, errors }) {
    assertClosedQuotes(data, errors, parsedRowCount);
    for (const cells of data) {
      const isBelowHeader = parsedRowCount++ > headerIndex;
      if (isBelowHeader && cells.some((cell) => cell.trim())) rows.push({ rowNumber: parsedRowCount, cells });
    }
    assertRowCount(rows.length);
  }

  return new Promise((resolve, reject) => {
    function handleChunk(results, parser) {
      parser.pause();
      try {
        collectRows(results);
        setTimeout(parser.resume, 0);
      } catch (error) {
        reject(error);
      }
    }
    const complete = () => resolve(rows);
    Papa.parse(text, { delimiter, newline: '\n', chunkSize: CHUNK_LENGTH, chunk: handleChunk, complete });
  });
}

// An unclosed quote mark merges the following rows into one cell, which would drop their sessions.
function assertClosedQuotes(data, errors, firstRowIndex) {
  const error = errors.find(({ row }) => data[row]?.some((cell) => cell.trim().includes('\n')));
  if (!error) return;
  const rowNumber = firstRowIndex + error.row + 1;
  throw new ImportError(`Row ${rowNumber} opens a quote mark (") and doesn't close it. Fix that row first.`);
}
