import { resizeImage } from '../picture/cropImage.js';
import { mean } from '../statistics.js';

// The detector halves its input five times.
const SIZE_MULTIPLE_PX = 32;
const MIN_TEXT_PROBABILITY = 0.3;
const MIN_AREA_PX = 8;
// A uniform bar of length L has the variance L² / 12.
const BAR_VARIANCE_DIVISOR = 12;

/** Flood-fills the component at `startIndex`, clears it in `probabilities` and returns its pixel indexes. */
function takeComponent(probabilities, width, startIndex) {
  const indexes = [];
  const visit = (index) => {
    if (!(probabilities[index] > MIN_TEXT_PROBABILITY)) return;
    probabilities[index] = 0;
    indexes.push(index);
  };
  visit(startIndex);
  for (const index of indexes) {
    if (index % width > 0) visit(index - 1);
    if (index % width < width - 1) visit(index + 1);
    visit(index - width);
    visit(index + width);
  }
  return indexes;
}

function describeStripe(points) {
  const x = mean(points.map((point) => point.x));
  const y = mean(points.map((point) => point.y));
  const varianceX = mean(points.map((point) => (point.x - x) ** 2));
  const varianceY = mean(points.map((point) => (point.y - y) ** 2));
  const covariance = mean(points.map((point) => (point.x - x) * (point.y - y)));
  const spread = Math.hypot(varianceX - varianceY, 2 * covariance);
  const measureBar = (variance) => Math.sqrt(BAR_VARIANCE_DIVISOR * variance + 1);
  return {
    x,
    y,
    angleRad: Math.atan2(2 * covariance, varianceX - varianceY) / 2,
    length: measureBar((varianceX + varianceY + spread) / 2),
    thickness: measureBar((varianceX + varianceY - spread) / 2),
    width: measureBar(varianceX),
    height: measureBar(varianceY),
  };
}

/**
 * Runs the detector on `image` at `scale`. It marks a stripe along the middle of each run of text,
 * about half as thick as the text is high. A stripe has its centre (`x`, `y`), its size on its own
 * axes (`angleRad`, `length`, `thickness`) and on the image's (`width`, `height`), in pixels of `image`.
 * `enhance` filters the scaled image.
 */
export async function detectStripes(models, image, scale, enhance = (scaled) => scaled) {
  const [width, height] = [image.width, image.height].map(
    (edge) => Math.max(1, Math.round((edge * scale) / SIZE_MULTIPLE_PX)) * SIZE_MULTIPLE_PX,
  );
  const { data: probabilities } = await models.runDetector([enhance(resizeImage(image, width, height))]);
  const locatePixel = (index) => ({
    x: (((index % width) + 0.5) * image.width) / width,
    y: ((Math.floor(index / width) + 0.5) * image.height) / height,
  });
  const stripes = [];
  for (let index = 0; index < probabilities.length; index += 1) {
    if (probabilities[index] <= MIN_TEXT_PROBABILITY) continue;
    const component = takeComponent(probabilities, width, index);
    if (component.length >= MIN_AREA_PX) stripes.push(describeStripe(component.map(locatePixel)));
  }
  return stripes;
}
