import { keepWithinBudget, mean } from '../statistics.js';
import { decodeGreedy, joinText } from './decodeGreedy.js';
import { detectStripes } from './detectStripes.js';
import { recognizeRegions } from './recognizeRegions.js';

// An area, not an edge, so that a tall screenshot keeps its small print.
const DETECTION_AREA_PX = 960 * 720;
const MAX_DETECTION_SCALE = 1.5;
// The detector was trained on boxes shrunk by a margin in proportion to area / perimeter.
const UNCLIP_RATIO = 1.6;
// Bounds the time spent on a page of prose. It is about 2,000 characters, more than any result screen has.
const MAX_TOTAL_WIDTH_HEIGHTS = 800;

function expandStripe(stripe) {
  const { x, y, width, height } = stripe;
  const margin = (UNCLIP_RATIO * width * height) / (2 * (width + height));
  return {
    stripe,
    left: x - width / 2 - margin,
    top: y - height / 2 - margin,
    right: x + width / 2 + margin,
    bottom: y + height / 2 + margin,
  };
}

const measureAspect = ({ left, top, right, bottom }) => (right - left) / (bottom - top);

/** Reads each rectangle into a text box: the rectangle with `text`, `confidence` and `characters`. */
export async function readRegions(models, image, regions) {
  const lattices = await recognizeRegions(models, image, regions);
  return lattices.map(decodeGreedy).map((characters, index) => ({
    ...regions[index],
    text: joinText(characters),
    confidence: characters.length > 0 ? mean(characters.map(({ confidence }) => confidence)) : 0,
    characters,
  }));
}

/** Finds and reads all the text of a levelled image, from top to bottom. */
export async function readTextBoxes(models, image) {
  const scale = Math.min(MAX_DETECTION_SCALE, Math.sqrt(DETECTION_AREA_PX / (image.width * image.height)));
  const stripes = await detectStripes(models, image, scale);
  // Figures and labels are short, so it is the longest regions that are left out.
  const regions = keepWithinBudget(stripes.map(expandStripe), measureAspect, MAX_TOTAL_WIDTH_HEIGHTS);
  const boxes = await readRegions(models, image, regions);
  return boxes.filter(({ text }) => text !== '').sort((a, b) => a.top - b.top);
}
