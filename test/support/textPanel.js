// Stands in for the picture and text steps of the reader: turns monospaced text into what they would see.
import { PITCH_PX } from '../../functions/scan/reader/table/straightenBlock.js';
import { BLANK, SYMBOL_COUNT } from '../../functions/scan/reader/text/alphabet.js';
import { decodeGreedy, joinText } from '../../functions/scan/reader/text/decodeGreedy.js';

const ADVANCE_PX = PITCH_PX / 2;
const WIDTH_PX = 60 * ADVANCE_PX;
const WHITE = 255;
const AMBIGUOUS_PROBABILITIES = [0.7, 0.3];

/** One string a glyph. `{83}` is a single glyph that looks more like an 8 than a 3. */
const listGlyphs = (text) => [...text.matchAll(/\{(..)\}|./g)].map(([glyph, options]) => options ?? glyph);

function createStep(x, glyph) {
  const probabilities = new Float32Array(SYMBOL_COUNT);
  if (glyph === undefined) probabilities[BLANK] = 1;
  [...(glyph ?? '')].forEach((option, index) => {
    probabilities[option.charCodeAt(0)] = glyph.length === 1 ? 1 : AMBIGUOUS_PROBABILITIES[index];
  });
  return { x, probabilities };
}

export const createLattice = (text) =>
  listGlyphs(text).flatMap((glyph, index) => [
    createStep((index + 0.25) * ADVANCE_PX, glyph),
    createStep((index + 0.75) * ADVANCE_PX),
  ]);

function drawInk(texts) {
  const pixels = new Uint8ClampedArray(WIDTH_PX * PITCH_PX * texts.length).fill(WHITE);
  texts.map(listGlyphs).forEach((glyphs, lineIndex) => {
    const row = glyphs
      .flatMap((glyph) => Array(ADVANCE_PX).fill(glyph === ' ' ? WHITE : 0))
      .slice(0, WIDTH_PX);
    for (let y = 0; y < PITCH_PX; y += 1) pixels.set(row, (lineIndex * PITCH_PX + y) * WIDTH_PX);
  });
  return { pixels, width: WIDTH_PX, height: PITCH_PX * texts.length };
}

function createLine(text, index) {
  const lattice = createLattice(text);
  const characters = decodeGreedy(lattice);
  return {
    y: (index + 0.5) * PITCH_PX,
    left: 0,
    right: WIDTH_PX,
    lattice,
    characters,
    text: joinText(characters),
  };
}

/** A scene whose only panel shows `texts`, one a line. Reading a cell again adds nothing. */
export function createTextScene(texts) {
  const lines = texts.map(createLine).filter(({ text }) => text !== '');
  return { readPanels: () => [{ image: drawInk(texts), lines, reread: async () => {} }] };
}
