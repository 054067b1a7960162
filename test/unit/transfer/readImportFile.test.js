import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@bowball/domain';
import { readImportFile } from '../../../src/features/transfer/utils/readImportFile.js';
import { buildConcept2Csv, buildConcept2Rows, readFileText } from '../../support/transfer/index.js';

const HEADER = 'Date,Distance,Time,Notes\n';
const ROW = '2024-02-03,2000,7:20,\n';

for (const [name, text, expectedError] of [
  ['an empty file', ' \n', /empty/],
  ['another kind of table', 'Date,Payee,Amount\n2024-02-03,Club,40', /isn't a training log/],
  ['a workbook', 'PK\u0003\u0004\u0014\u0000[Content_Types].xml', /saved as CSV/],
  ['a log with only distances', 'Date,Distance\n2024-02-03,2000', /has only date and distance/],
  ['an unclosed quote mark', `${HEADER}2024-02-02,2000,7:30,"cold\n${ROW}${ROW}`, /Row 2 opens a quote/],
  ['too many rows', HEADER + ROW.repeat(LIMITS.importRows + 1), /limit of 50,000 rows/],
  ['other JSON', '{"sessions": []}', /isn't a Bowball backup/],
  ['a truncated backup', '{"format":"bowball-backup","version":1,"records":[{', /damaged/],
  ['a newer backup', '{"format":"bowball-backup","version":2}', /newer version/],
]) {
  test(`rejects ${name} and names the cause`, async () => {
    const { error, records } = await readFileText(text);
    assert.match(error, expectedError);
    assert.deepEqual(records, []);
  });
}

test('rejects a file past the size limit without reading it', async () => {
  const file = {
    name: 'big.csv',
    size: LIMITS.importFileBytes + 1,
    readText: () => assert.fail('The file was read'),
  };
  assert.match((await readImportFile(file, {})).error, /limit of 20 MB/);
});

test('multi-line comments survive the boundaries between chunks', async () => {
  const comments = `${'a "quoted" line,\n'.repeat(30)}end`;
  const rows = buildConcept2Rows(1000).map((row) => ({ ...row, comments }));
  const { records } = await readFileText(buildConcept2Csv(rows));
  assert.equal(records.filter(({ notes }) => notes === comments).length, rows.length);
});
