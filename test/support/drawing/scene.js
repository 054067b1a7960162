// A scene is { width, height, elements }. An element is { svg }, and a text element also has its textBox.
import { createRequire } from 'node:module';
import { openSync } from 'fontkit';
import sharp from 'sharp';

const require = createRequire(import.meta.url);
const openFont = (style) => openSync(require.resolve(`@expo-google-fonts/arimo/${style}/Arimo_${style}.ttf`));

const FONTS = {
  regular: openFont('400Regular'),
  bold: openFont('700Bold'),
  italic: openFont('500Medium_Italic'),
};
const ALIGNMENT_OFFSETS = { left: 0, center: 0.5, right: 1 };
const ASCENT_EM = 0.85;

export function createShape(tag, attributes, children = []) {
  const attributeText = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
  return { svg: `<${tag} ${attributeText.join(' ')}>${children.map(({ svg }) => svg).join('')}</${tag}>` };
}

/** Draws `text` on the baseline `y` as glyph outlines, so that no installed font is involved. */
export function createText(text, { x, y, size, color, font = 'regular', align = 'left' }) {
  const { glyphs } = FONTS[font].layout(text);
  const scale = size / FONTS[font].unitsPerEm;
  let advance = 0;
  const outlines = glyphs.map((glyph) => {
    const outline = glyph.path.translate(advance, 0).toSVG();
    advance += glyph.advanceWidth;
    return outline;
  });
  const width = advance * scale;
  const left = x - width * ALIGNMENT_OFFSETS[align];
  const transform = `translate(${left} ${y}) scale(${scale} ${-scale})`;
  return {
    ...createShape('path', { d: outlines.join(''), fill: color, transform }),
    textBox: { text, left, top: y - size * ASCENT_EM, width, height: size },
  };
}

/** Returns a sharp pipeline of the scene's pixels. */
export function renderScene({ width, height, elements }) {
  const { svg } = createShape('svg', { xmlns: 'http://www.w3.org/2000/svg', width, height }, elements);
  return sharp(Buffer.from(svg));
}
