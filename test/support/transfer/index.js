export { buildConcept2Csv, buildConcept2Rows } from './concept2Csv.js';
export { importSession, importTexts, listFields, previewText, readFileText } from './importTexts.js';
