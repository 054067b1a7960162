// Imports files in turn into one empty in-memory log with the app's importer, and prints the result.
import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { computeBests, getResultField, STANDARD_PIECE_KEYS, toLocalDate } from '@bowball/domain';
import { filterSessions } from '../src/features/transfer/utils/describeRecords.js';
import { planImport } from '../src/features/transfer/utils/merge/planImport.js';
import { readImportFile } from '../src/features/transfer/utils/readImportFile.js';

// Each flag answers a question that the app asks on its Import screen.
const ANSWERS_BY_FLAG = {
  'day-first': { dateOrder: 'dayFirst' },
  'month-first': { dateOrder: 'monthFirst' },
  'year-first': { dateOrder: 'yearFirst' },
  'clock-times': { timeNotation: 'clock' },
  'decimal-times': { timeNotation: 'decimal' },
};
const FLAGS = Object.keys(ANSWERS_BY_FLAG);
const USAGE = `Usage: npm run -s logbook -- ${FLAGS.map((flag) => `[--${flag}]`).join(' ')} FILE...`;
// `startedAt` depends on the time zone, and the others are the same for every imported session.
const OMITTED_FIELDS = ['startedAt', 'recordType', 'updatedAt', 'deletedAt', 'scanId', 'plannedSessionId'];

async function readLogbookFile(path, answers) {
  const { size } = await stat(path);
  const source = { name: path, size, readText: () => readFile(path, 'utf8') };
  const file = await readImportFile(source, { today: toLocalDate(Date.now()), answers });
  if (file.error)
    throw new Error(`${path}: ${file.error}${file.question ? describeFlags(file.question) : ''}`);
  for (const { row, reason } of file.warnings) console.error(`${path}, row ${row}: ${reason}`);
  return file;
}

function describeFlags({ key, options }) {
  const flags = options.map(({ value }) => FLAGS.find((flag) => ANSWERS_BY_FLAG[flag][key] === value));
  return ` Pass ${flags.map((flag) => `--${flag}`).join(' or ')}.`;
}

function getBestValues(sessions) {
  const { bestByKey } = computeBests(sessions);
  const pieceKeys = STANDARD_PIECE_KEYS.filter((pieceKey) => bestByKey[pieceKey]);
  return Object.fromEntries(pieceKeys.map((key) => [key, bestByKey[key][getResultField(key)]]));
}

async function printLogbook() {
  const options = Object.fromEntries(FLAGS.map((flag) => [flag, { type: 'boolean' }]));
  const { values, positionals: paths } = parseArgs({ options, allowPositionals: true });
  if (paths.length === 0) throw new Error(USAGE);
  const answers = Object.assign({}, ...Object.keys(values).map((flag) => ANSWERS_BY_FLAG[flag]));

  const files = [];
  for (const path of paths) files.push(await readLogbookFile(path, answers));
  const { records, duplicateCount } = await planImport(files, []);
  const sessions = filterSessions(records);
  const skipped = files.flatMap((file) => file.skipped);
  const output = { sessions, skipped, duplicates: duplicateCount, bests: getBestValues(sessions) };
  console.log(JSON.stringify(output, (key, value) => (OMITTED_FIELDS.includes(key) ? undefined : value), 2));
}

try {
  await printLogbook();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
