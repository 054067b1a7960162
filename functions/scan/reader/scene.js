import { rotateImage } from './picture/warpImage.js';
import { maxBy, mean } from './statistics.js';
import { findTextBlocks } from './table/findTextBlocks.js';
import { readPanel } from './table/readPanel.js';
import { straightenBlock } from './table/straightenBlock.js';
import { joinText } from './text/decodeGreedy.js';
import { locateText } from './text/locateText.js';
import { readRegions, readTextBoxes } from './text/textBoxes.js';

// Descenders tilt the measured angle of a level screenshot by up to this.
const MAX_LEVEL_ANGLE_RAD = 0.035;
// Upright text averages about 0.95, and text that is upside down about 0.65.
const MIN_UPRIGHT_CONFIDENCE = 0.8;
const MONITOR_TIME_PATTERN = /\d\d\.\d/;

const isTilted = ({ angleRad }) => Math.abs(angleRad) > MAX_LEVEL_ANGLE_RAD;

/** A picture as layouts see it: turned so that its text is level. Text is read on demand, and once. */
class Scene {
  #models;
  #location;
  #turnRad;
  #levelledImage;
  #textBoxes;
  #firstPanel;

  constructor(models, location, turnRad) {
    this.#models = models;
    this.#location = location;
    this.#turnRad = turnRad;
  }

  get #image() {
    const { image, angleRad } = this.#location;
    const tiltRad = isTilted(this.#location) ? angleRad : 0;
    this.#levelledImage ??= rotateImage(image, tiltRad + this.#turnRad);
    return this.#levelledImage;
  }

  /** The text that layouts have asked for so far. */
  get rawText() {
    return joinText(this.#textBoxes ?? this.#firstPanel?.lines ?? [], '\n');
  }

  /** Every text box of the picture: `{ text, confidence, left, top, right, bottom, characters }`. */
  async readTextBoxes() {
    this.#textBoxes ??= await readTextBoxes(this.#models, this.#image);
    return this.#textBoxes;
  }

  /** A text box for each rectangle `{ left, top, right, bottom }`. */
  readRegions(regions) {
    return readRegions(this.#models, this.#image, regions);
  }

  async #readFirstPanel() {
    const { image, stripes } = this.#location;
    const angleRad = this.#location.angleRad + this.#turnRad;
    const [block] = findTextBlocks(stripes, angleRad);
    this.#firstPanel ??= block && (await readPanel(this.#models, straightenBlock(image, block, angleRad)));
    return this.#firstPanel;
  }

  /**
   * Yields blocks of closely set dark text, straightened and read: first the largest, and then, at the
   * cost of reading the whole picture, the one that holds the most times.
   */
  async *readPanels() {
    const firstPanel = await this.#readFirstPanel();
    if (firstPanel) yield firstPanel;

    const stripes = (await this.readTextBoxes()).map(({ stripe, text }) => ({ ...stripe, text }));
    const countTimes = (block) => block.stripes.filter(({ text }) => MONITOR_TIME_PATTERN.test(text)).length;
    const block = maxBy(findTextBlocks(stripes, 0).filter(countTimes), countTimes);
    if (block) yield readPanel(this.#models, straightenBlock(this.#image, block, 0));
  }

  /** False if the largest block of text reads as badly as text that is upside down. */
  async isLikelyUpright() {
    const characters = (await this.#readFirstPanel())?.lines.flatMap((line) => line.characters) ?? [];
    return (
      characters.length === 0 ||
      mean(characters.map(({ confidence }) => confidence)) >= MIN_UPRIGHT_CONFIDENCE
    );
  }
}

/** A scene for each way up that the picture may be, the likeliest first. */
export async function listScenes(models, image) {
  const location = await locateText(models, image);
  const scenes = [new Scene(models, location, 0), new Scene(models, location, Math.PI)];
  if (!(await scenes[0].isLikelyUpright())) scenes.reverse();

  // Small print, as on a wide screenshot, can mislead the first detection about the direction.
  const isTurned = location.image !== image || isTilted(location);
  return isTurned ? [...scenes, new Scene(models, { image, stripes: [], angleRad: 0 }, 0)] : scenes;
}
