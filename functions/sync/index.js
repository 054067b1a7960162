export { writeRecords } from './pushRecords.js';
export { syncRecords } from './syncRecords.js';
