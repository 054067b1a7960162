import {
  composeTransforms,
  createRotation,
  createTranslation,
  findBounds,
  transformPoint,
} from './picture/transforms.js';
import { warpImage } from './picture/warpImage.js';
import { findTextBlocks } from './table/findTextBlocks.js';
import { readPanel } from './table/readPanel.js';
import { straightenBlock } from './table/straightenBlock.js';
import { joinText } from './text/decodeGreedy.js';
import { detectStripes } from './text/detectStripes.js';
import { findTextAngle } from './text/findTextAngle.js';
import { readRegions, readTextBoxes } from './text/textBoxes.js';

// Enough to locate the lines of a screen that fills a quarter of the photo's width.
const COARSE_DETECTION_AREA_PX = 512 * 384;

function levelImage(image, angleRad) {
  const corners = [0, image.width].flatMap((x) => [0, image.height].map((y) => ({ x, y })));
  const { left, top, right, bottom } = findBounds(
    corners.map((corner) => transformPoint(createRotation(-angleRad), corner)),
  );
  const transform = composeTransforms(createRotation(angleRad), createTranslation(left, top));
  return warpImage(image, transform, Math.round(right - left), Math.round(bottom - top));
}

/** A picture as layouts see it: turned so that its text is level. Text is read on demand, and once. */
class Scene {
  #source;
  #angleRad;
  #levelledImage;
  #textBoxes;
  #panel;

  constructor(source, angleRad) {
    this.#source = source;
    this.#angleRad = angleRad;
  }

  get #image() {
    this.#levelledImage ??= levelImage(this.#source.image, this.#angleRad);
    return this.#levelledImage;
  }

  get width() {
    return this.#image.width;
  }

  get height() {
    return this.#image.height;
  }

  /** The text that layouts have asked for so far. */
  get rawText() {
    return joinText(this.#textBoxes ?? this.#panel?.lines ?? [], '\n');
  }

  /** Every text box of the picture: `{ text, confidence, left, top, right, bottom, characters }`. */
  async readTextBoxes() {
    this.#textBoxes ??= await readTextBoxes(this.#source.models, this.#image);
    return this.#textBoxes;
  }

  /** A text box for each rectangle `{ left, top, right, bottom }`. */
  readRegions(regions) {
    return readRegions(this.#source.models, this.#image, regions);
  }

  /** The largest block of closely set dark text, straightened and read. Null if there is none. */
  async readPanel() {
    const { models, image, stripes } = this.#source;
    const [block] = findTextBlocks(stripes, this.#angleRad);
    if (!block) return null;
    this.#panel ??= await readPanel(models, straightenBlock(image, block, this.#angleRad));
    return this.#panel;
  }

  turnUpsideDown() {
    return new Scene(this.#source, this.#angleRad + Math.PI);
  }
}

export async function createScene(models, image) {
  const scale = Math.sqrt(COARSE_DETECTION_AREA_PX / (image.width * image.height));
  const stripes = await detectStripes(models, image, Math.min(1, scale));
  return new Scene({ models, image, stripes }, findTextAngle(stripes));
}
