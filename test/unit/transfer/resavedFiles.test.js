import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { buildConcept2Csv, importTexts } from '../../support/transfer/index.js';

const CLEAN_FILES = {
  'a Concept2 file': buildConcept2Csv([
    { date: '2023-01-31 18:05:00', seconds: 1231.5, metres: 5000, comments: 'Steady; cold, wet' },
    { date: '2023-02-03 06:40:00', description: '4x500m/1:00r row', restSec: 240, restM: 1100 },
  ]),
  "a rower's own file":
    'Date,Distance,Time,Notes\n2023-01-31 18:05:00,5000,20:31.5,"Steady; cold, wet"\n2023-02-03,2000,7:20.4,',
};
const ISO_DATE_PATTERN = /^(\d{4})-0?(\d+)-0?(\d+)/;

function rewriteCells(text, rewriteCell, unparseConfig) {
  return Papa.unparse(
    Papa.parse(text).data.map((cells) => cells.map(rewriteCell)),
    unparseConfig,
  );
}

function formatGermanNumber(cell) {
  if (/^[\d.]+$/.test(cell)) return Number(cell).toLocaleString('de-DE');
  return cell.replace(/^([\d:]+)\.(\d)$/, '$1,$2');
}

const REWRITES = {
  'semicolons and decimal commas': (text) => rewriteCells(text, formatGermanNumber, { delimiter: ';' }),
  tabs: (text) => rewriteCells(text, String, { delimiter: '\t' }),
  'a space after each comma': (text) => rewriteCells(text, String, { delimiter: ', ', quotes: true }),
  'a byte-order mark': (text) => `\uFEFF${rewriteCells(text, String, { quotes: true })}`,
  'upper-case headings': (text) => text.replace(/.*/, (header) => header.toUpperCase()),
  'a title above the header': (text) => `sep=,\nMy log; 2023\n\n${text}`,
  'empty rows': (text) => `${text.replace('\n', '\n\n , ,\n')}\n,,,\n\n`,
  'mixed line endings': (text) => text.replace('\n', '\r\n').replace(/([^\r])\n/, '$1\r'),
  'reversed columns': (text) => Papa.unparse(Papa.parse(text).data.map((cells) => cells.reverse())),
  'day-first dates': (text) => rewriteCells(text, (cell) => cell.replace(ISO_DATE_PATTERN, '$3.$2.$1')),
  'month-first dates with a 12-hour clock': (text) =>
    rewriteCells(text, (cell) => cell.replace(ISO_DATE_PATTERN, '$2/$3/23').replace('18:05:00', '6:05 PM')),
};

for (const [fileName, cleanText] of Object.entries(CLEAN_FILES)) {
  for (const [rewriteName, rewrite] of Object.entries(REWRITES)) {
    test(`${fileName} with ${rewriteName} gives the same records and ids`, async () => {
      const expected = await importTexts([cleanText]);
      assert.equal(expected.records.length, 2);
      assert.deepEqual(await importTexts([rewrite(cleanText)]), expected);
    });
  }
}
