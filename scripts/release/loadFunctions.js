// Loads the copy of functions/ in the working directory, as a new Cloud Functions instance does.
import assert from 'node:assert/strict';
import { pathToFileURL } from 'node:url';

function isOcrRuntimeLoaded() {
  return process.report.getReport().sharedObjects.some((libraryPath) => libraryPath.includes('onnxruntime'));
}

const functions = await import(pathToFileURL('index.js'));
assert.ok(!isOcrRuntimeLoaded(), 'functions/index.js loads the OCR runtime, which slows every cold start.');

// The reader is imported lazily, so its dependencies need a check of their own.
const { loadReader } = await import(pathToFileURL('scan/loadReader.js'));
await loadReader();
assert.ok(isOcrRuntimeLoaded(), 'loadReader() did not load the OCR runtime.');

console.log(`functions: ${Object.keys(functions).join(', ')} load alone, without the OCR runtime`);
