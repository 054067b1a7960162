function toTextBox({ text, left, top, width, height }) {
  const characters = [...text].map((character, index) => ({
    text: character,
    x: left + ((index + 0.5) * width) / text.length,
    confidence: 1,
  }));
  return { text, confidence: 1, left, top, right: left + width, bottom: top + height, characters };
}

function isInRegion(box, { left, top, right, bottom }) {
  const centerY = (box.top + box.bottom) / 2;
  return box.left < right && box.right > left && centerY > top && centerY < bottom;
}

/** Stands in for the reader's scene with the exact text of a drawn one, so that a test needs no OCR. */
export function createTextScene({ elements }) {
  const boxes = elements.flatMap(({ textBox }) => (textBox ? toTextBox(textBox) : []));
  return {
    rawText: boxes.map(({ text }) => text).join('\n'),
    readTextBoxes: async () => boxes.toSorted((first, second) => first.top - second.top),
    readRegions: async (regions) =>
      regions.map((region) => boxes.find((box) => isInRegion(box, region)) ?? { text: '' }),
  };
}
