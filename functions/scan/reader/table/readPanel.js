import { flattenLighting } from '../picture/flattenLighting.js';
import { decodeGreedy, joinText } from '../text/decodeGreedy.js';
import { detectStripes } from '../text/detectStripes.js';
import { recognizeRegions } from '../text/recognizeRegions.js';
import { findLines } from './findLines.js';
import { PITCH_PX } from './straightenBlock.js';

const DETECTION_PITCH_PX = 17;

/** Ways to show text to the recogniser. They differ so that their mistakes differ. */
export const PASSES = {
  line: { isFlattened: true, heightPitches: 1.05, stretch: 0.8 },
  cell: { isFlattened: true, heightPitches: 1.15, stretch: 1.1 },
  original: { isFlattened: false, heightPitches: 1, stretch: 0.9 },
};

/**
 * Reads a straightened block line by line. Returns its flattened `image`, its `lines`
 * (`{ y, left, right, text, characters, lattice }`) and `reread`, which adds a pass to cells.
 */
export async function readPanel(models, original) {
  const image = flattenLighting(original, PITCH_PX);

  function recognize(positions, { isFlattened, heightPitches, stretch }) {
    const radius = (heightPitches * PITCH_PX) / 2;
    const regions = positions.map(({ y, left, right }) => ({
      left,
      right,
      top: y - radius,
      bottom: y + radius,
      stretch,
    }));
    return recognizeRegions(models, isFlattened ? image : original, regions);
  }

  async function reread(cells, pass) {
    const unread = cells.filter((cell) => !cell.hasPass(pass));
    const lattices = await recognize(
      unread.map(({ position }) => position),
      pass,
    );
    unread.forEach((cell, index) => cell.addPass(pass, lattices[index]));
  }

  const positions = findLines(await detectStripes(models, image, DETECTION_PITCH_PX / PITCH_PX));
  const lattices = await recognize(positions, PASSES.line);
  const lines = lattices.map((lattice, index) => {
    const characters = decodeGreedy(lattice);
    return { ...positions[index], lattice, characters, text: joinText(characters) };
  });
  return { image, lines: lines.filter(({ text }) => text !== ''), reread };
}
