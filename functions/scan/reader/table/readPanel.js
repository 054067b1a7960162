import { dropPaleInk, flattenLighting } from '../picture/flattenLighting.js';
import { mean } from '../statistics.js';
import { decodeGreedy, joinText } from '../text/decodeGreedy.js';
import { detectStripes } from '../text/detectStripes.js';
import { recognizeRegions } from '../text/recognizeRegions.js';
import { findLines } from './findLines.js';
import { PITCH_PX } from './straightenBlock.js';

const DETECTION_PITCH_PX = 17;
// The recogniser needs context: it takes a lone "44" for a Chinese character.
const MIN_REGION_WIDTH_PX = 3.2 * PITCH_PX;
// From one digit to the next, seen from straight ahead. A side-on view narrows it.
const DIGIT_ADVANCE_PX = 0.48 * PITCH_PX;
const MAX_DIGIT_ADVANCE_PX = 1.5 * DIGIT_ADVANCE_PX;
// Beyond this the recogniser merges repeated digits.
const MAX_NARROWING = 1.25;

/** Ways to show text to the recogniser. They differ so that their mistakes differ. */
export const PASSES = {
  line: { getImage: ({ flattened }) => flattened, heightPitches: 1.05, stretch: 0.8 },
  cell: { getImage: ({ flattened }) => flattened, heightPitches: 1.15, stretch: 1.1 },
  original: { getImage: ({ original }) => original, heightPitches: 1, stretch: 0.9 },
  darkInk: { getImage: ({ flattened }) => dropPaleInk(flattened), heightPitches: 1.05, stretch: 1 },
};

function createRegion({ y, left, right }, { heightPitches, stretch }, narrowing) {
  const radius = (heightPitches * PITCH_PX) / 2;
  return {
    left: Math.min(left, right - MIN_REGION_WIDTH_PX / narrowing),
    top: y - radius,
    right,
    bottom: y + radius,
    stretch: stretch * narrowing,
  };
}

/** How many times narrower the digits are than seen from straight ahead. */
function measureNarrowing(lattices) {
  const advances = lattices.map(decodeGreedy).flatMap((characters) =>
    characters.slice(1).flatMap(({ text, x }, index) => {
      const previous = characters[index];
      return /\d\d/.test(previous.text + text) && x - previous.x < MAX_DIGIT_ADVANCE_PX
        ? [x - previous.x]
        : [];
    }),
  );
  return advances.length > 0 ? DIGIT_ADVANCE_PX / mean(advances) : 1;
}

/**
 * Reads a straightened block line by line. Returns its flattened `image`, its `lines`
 * (`{ y, left, right, text, characters, lattice }`) and `reread`, which adds a pass to cells.
 */
export async function readPanel(models, original) {
  const image = flattenLighting(original, PITCH_PX);
  function recognize(positions, pass, narrowing) {
    const regions = positions.map((position) => createRegion(position, pass, narrowing));
    return recognizeRegions(models, pass.getImage({ original, flattened: image }), regions);
  }

  const positions = findLines(await detectStripes(models, image, DETECTION_PITCH_PX / PITCH_PX));
  let lattices = await recognize(positions, PASSES.line, 1);
  const narrowing = measureNarrowing(lattices);
  if (narrowing > MAX_NARROWING) lattices = await recognize(positions, PASSES.line, narrowing);

  const lines = lattices.map((lattice, index) => {
    const characters = decodeGreedy(lattice);
    return { ...positions[index], lattice, characters, text: joinText(characters) };
  });
  async function reread(cells, pass) {
    const cellLattices = await recognize(
      cells.map(({ position }) => position),
      pass,
      narrowing,
    );
    cells.forEach((cell, index) => cell.addPass(cellLattices[index]));
  }
  return { image, lines: lines.filter(({ text }) => text !== ''), reread };
}
