// Bilinear sampling starts to skip thin strokes beyond this many source pixels an output pixel.
const MAX_SAMPLE_STEP_PX = 2;

const halvedImages = new WeakMap();

function halveImage({ pixels, width: sourceWidth, height: sourceHeight }) {
  const width = Math.floor(sourceWidth / 2);
  const height = Math.floor(sourceHeight / 2);
  const halved = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const upper = 2 * (y * sourceWidth + x);
      const lower = upper + sourceWidth;
      halved[y * width + x] = (pixels[upper] + pixels[upper + 1] + pixels[lower] + pixels[lower + 1]) / 4;
    }
  }
  return { pixels: halved, width, height };
}

/** The next mipmap level of `image`, computed once. */
export function getHalvedImage(image) {
  if (!halvedImages.has(image)) halvedImages.set(image, halveImage(image));
  return halvedImages.get(image);
}

/** Whether samples that lie `stepPx` apart should come from the next mipmap level. */
export const needsHalving = ({ width, height }, stepPx) =>
  stepPx > MAX_SAMPLE_STEP_PX && Math.min(width, height) > 1;
