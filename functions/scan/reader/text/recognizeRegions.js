import { cropImage } from '../picture/cropImage.js';
import { clamp } from '../statistics.js';
import { BLANK, SYMBOL_COUNT } from './alphabet.js';

const INPUT_HEIGHT_PX = 48;
const STEP_WIDTH_PX = 8;
const MIN_STEP_COUNT = 4;
const MAX_STEP_COUNT = 160;
// Regions of a batch are stretched to one width. The recogniser does not notice this much.
const MAX_BATCH_STRETCH = 1.15;
// Bounds the memory of one run.
const MAX_BATCH_WIDTH_PX = 4096;
// A Chinese character is how the recogniser reads an icon, and at times a pair of digits. This share
// of its probability counts as blank, and the rest is dropped.
const ICON_SHARE = 0.2;

function measureInputWidth({ left, top, right, bottom, stretch = 1 }) {
  const width = (stretch * INPUT_HEIGHT_PX * (right - left)) / (bottom - top);
  return STEP_WIDTH_PX * clamp(Math.round(width / STEP_WIDTH_PX), MIN_STEP_COUNT, MAX_STEP_COUNT);
}

function groupIntoBatches(regions) {
  const batches = [];
  for (const region of regions.toSorted((a, b) => measureInputWidth(b) - measureInputWidth(a))) {
    const width = measureInputWidth(region);
    const batch = batches.at(-1);
    const hasRoom = batch && batch.width * (batch.regions.length + 1) <= MAX_BATCH_WIDTH_PX;
    if (hasRoom && batch.width <= width * MAX_BATCH_STRETCH) batch.regions.push(region);
    else batches.push({ width, regions: [region] });
  }
  return batches;
}

/** Turns the probabilities of the recogniser's classes into those of our symbols. */
function foldClasses(classProbabilities, classSymbols) {
  const probabilities = new Float32Array(SYMBOL_COUNT);
  probabilities[BLANK] = classProbabilities[BLANK];
  let foreignProbability = 1 - classProbabilities[BLANK];
  for (const { classIndex, symbol } of classSymbols) {
    probabilities[symbol] += classProbabilities[classIndex];
    foreignProbability -= classProbabilities[classIndex];
  }
  probabilities[BLANK] += ICON_SHARE * Math.max(0, foreignProbability);
  const total = 1 - (1 - ICON_SHARE) * foreignProbability;
  return probabilities.map((probability) => probability / total);
}

function extractLattice({ data, dims: [, stepCount, classCount] }, batchIndex, region, classSymbols) {
  return Array.from({ length: stepCount }, (_, stepIndex) => {
    const start = (batchIndex * stepCount + stepIndex) * classCount;
    const probabilities = foldClasses(data.subarray(start, start + classCount), classSymbols);
    return { x: region.left + ((stepIndex + 0.5) * (region.right - region.left)) / stepCount, probabilities };
  });
}

/**
 * Runs the recogniser on rectangles of `image`, each optionally widened by the factor `stretch`.
 * Returns a lattice a region: steps from left to right, each `{ x, probabilities }` by symbol.
 */
export async function recognizeRegions(models, image, regions) {
  const lattices = new Map();
  for (const batch of groupIntoBatches(regions)) {
    const crops = batch.regions.map((region) => cropImage(image, region, batch.width, INPUT_HEIGHT_PX));
    const output = await models.runRecognizer(crops);
    batch.regions.forEach((region, index) => {
      lattices.set(region, extractLattice(output, index, region, models.classSymbols));
    });
  }
  return regions.map((region) => lattices.get(region));
}
