import { maxBy } from '../statistics.js';
import { WHITE } from './flattenLighting.js';
import { composeTransforms, createTranslation } from './transforms.js';

const MIN_INK_LEVEL = 110;
// The detector has already levelled the rows, but a side-on view can slant the columns much further.
const MAX_ROW_SLOPE = 0.16;
const MAX_COLUMN_SLOPE = 0.32;
const MAX_FAN = 0.24;
const COARSE_STEP = 0.04;
const REFINEMENT_COUNT = 3;
// More ink than this adds time but no accuracy.
const POINTS_PER_BIN = 8;

/** Ink pixels, relative to the centre of the image. */
function collectInk({ pixels, width, height }) {
  const indexes = [];
  for (let index = 0; index < pixels.length; index += 1) {
    if (WHITE - pixels[index] >= MIN_INK_LEVEL) indexes.push(index);
  }
  const inkIndexes = Float64Array.from(indexes);
  return {
    xs: inkIndexes.map((index) => (index % width) - width / 2),
    ys: inkIndexes.map((index) => Math.floor(index / width) - height / 2),
    weights: inkIndexes.map((index) => WHITE - pixels[index]),
  };
}

/** How sharply the ink falls into lines whose slope is `slope` at the centre and `slope + fan` at `radius`. */
function measureSharpness({ along, across, weights, radius }, { slope, fan }, binPx) {
  const profile = new Float32Array(Math.ceil((4 * radius) / binPx));
  const convergence = fan / radius;
  const stride = Math.ceil(weights.length / (POINTS_PER_BIN * profile.length));
  for (let index = 0; index < weights.length; index += stride) {
    const intercept = (across[index] - slope * along[index]) / (1 + convergence * along[index]);
    const position = (intercept + 2 * radius) / binPx;
    const bin = Math.floor(position);
    profile[bin] += weights[index] * (1 - position + bin);
    profile[bin + 1] += weights[index] * (position - bin);
  }
  let sharpness = 0;
  // Bins are compared in pairs: single bins would favour slope 0, where no pixel is shared between two bins.
  for (let bin = 3; bin < profile.length; bin += 1) {
    // Not squared: one heavy line, such as the screen's edge, would outweigh all the text.
    sharpness += Math.abs(profile[bin] + profile[bin - 1] - profile[bin - 2] - profile[bin - 3]);
  }
  return sharpness;
}

function listOffsets(limit, step) {
  const stepCount = Math.round(limit / step);
  return Array.from({ length: 2 * stepCount + 1 }, (_, index) => (index - stepCount) * step);
}

function searchGrid(projection, centre, slopeLimit, fanLimit, step) {
  const candidates = listOffsets(slopeLimit, step).flatMap((slope) =>
    listOffsets(fanLimit, step).map((fan) => ({ slope: centre.slope + slope, fan: centre.fan + fan })),
  );
  // A coarse grid needs wide bins, or it steps over the narrow peak of a long line.
  const binPx = Math.max(1, (step * projection.radius) / 2);
  return maxBy(candidates, (candidate) => measureSharpness(projection, candidate, binPx));
}

function fitLines(projection, maxSlope) {
  let best = searchGrid(projection, { slope: 0, fan: 0 }, maxSlope, MAX_FAN, COARSE_STEP);
  for (let level = 1; level <= REFINEMENT_COUNT; level += 1) {
    const step = COARSE_STEP / 2 ** level;
    best = searchGrid(projection, best, 2 * step, 2 * step, step);
  }
  return best;
}

/**
 * Finds the vanishing points of the rows and the columns in a flattened image, and returns the
 * transform under which rows are level and columns upright.
 */
export function findPerspective(image) {
  const { xs, ys, weights } = collectInk(image);
  const radius = Math.ceil(Math.max(image.width, image.height) / 2);
  const rows = fitLines({ along: xs, across: ys, weights, radius }, MAX_ROW_SLOPE);
  const columns = fitLines({ along: ys, across: xs, weights, radius }, MAX_COLUMN_SLOPE);
  return composeTransforms(
    createTranslation(image.width / 2, image.height / 2),
    [1, columns.slope, 0, rows.slope, 1, 0, -rows.fan / radius, -columns.fan / radius, 1],
    createTranslation(-image.width / 2, -image.height / 2),
  );
}
