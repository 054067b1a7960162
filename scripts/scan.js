// Reads photos with the server's reader and prints one JSON line for each.
import { readFile } from 'node:fs/promises';
import { createReader } from '../functions/scan/reader/index.js';
import { createFailedResult } from '../functions/scan/reader/result.js';

async function scanFile(reader, file) {
  let startMs = performance.now();
  const describe = (result) => ({ file, ms: Math.round(performance.now() - startMs), ...result });
  try {
    const bytes = await readFile(file);
    startMs = performance.now();
    return describe(await reader.readImage(bytes));
  } catch (error) {
    process.exitCode = 1;
    return describe({ ...createFailedResult(''), error: error.message });
  }
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s scan -- PHOTO...');
  process.exit(2);
}

const reader = await createReader();
for (const file of files) console.log(JSON.stringify(await scanFile(reader, file)));
