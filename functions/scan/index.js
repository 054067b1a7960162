export { cancelScan } from './cancelScan.js';
export { loadReader } from './loadReader.js';
export { scanImage } from './scanImage.js';
