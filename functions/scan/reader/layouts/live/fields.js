import { maxBy, median } from '../../statistics.js';
import { joinText } from '../../text/decodeGreedy.js';
import { getHeight, getHorizontalGap, listFollowing } from '../figures/bounds.js';
import { isFigure } from '../figures/tokens.js';

// As a fraction of the tallest figure. Smaller digits belong to a label, as in "projected m 30:00".
const MIN_FIGURE_HEIGHT = 0.42;
// Relative to the median figure. The big figure is momentary even if its label was not read.
const MIN_BIG_FIGURE_SCALE = 1.3;
const MAX_FIELD_COUNT = 7;
// Distances from a figure to its label, in figure heights.
const MAX_LABEL_GAP = 1.2;
const LABEL_SPAN = { left: 0.1, right: 1.9 };
const LABEL_LINES = [
  { top: -0.02, bottom: 0.58 },
  { top: 0.48, bottom: 1.05 },
];

// The first pattern that matches a figure's label gives its role.
const ROLE_PATTERNS = {
  forecast: /proj|jected|finish/,
  lastSplit: /sp[l1i]{2}t/,
  average: /^av[eg](?!r)/,
  momentary: /500|1000|wat|cal|s\/?p?m|rpm/,
};

function findRole(label) {
  return Object.keys(ROLE_PATTERNS).find((role) => ROLE_PATTERNS[role].test(label));
}

function findLabel(figure, figures, tokens) {
  const [nextFigure] = listFollowing(figure, figures);
  const labelTokens = listFollowing(figure, tokens).filter(
    (token) =>
      token.left < (nextFigure?.left ?? Infinity) &&
      getHorizontalGap(figure, token) < MAX_LABEL_GAP * getHeight(figure),
  );
  return joinText(labelTokens.sort((first, second) => first.top - second.top));
}

/** The detector tends to join the two small lines of a label, which the recogniser then cannot read. */
async function rereadLabel(figure, scene) {
  const height = getHeight(figure);
  const regions = LABEL_LINES.map(({ top, bottom }) => ({
    left: figure.right + LABEL_SPAN.left * height,
    top: figure.top + top * height,
    right: figure.right + LABEL_SPAN.right * height,
    bottom: figure.top + bottom * height,
  }));
  return joinText(await scene.readRegions(regions)).toLowerCase();
}

/**
 * Lists the large figures from top to bottom, each with the `label` to its right and its `role`: a key
 * of ROLE_PATTERNS, or "total". Empty for a picture with more rows of figures than a live screen has.
 */
export async function readFields(tokens, scene) {
  const tallest = maxBy(tokens.filter(isFigure), getHeight);
  const figures = tokens.filter(
    (token) => isFigure(token) && getHeight(token) >= MIN_FIGURE_HEIGHT * getHeight(tallest),
  );
  // The right-hand cell of a row holds the current rate or heart rate.
  const rightHandFigures = figures.flatMap((figure) => listFollowing(figure, figures));
  const mainFigures = figures.filter((figure) => !rightHandFigures.includes(figure));
  if (mainFigures.length > MAX_FIELD_COUNT) return [];

  const readField = async (figure) => {
    const detectedLabel = findLabel(figure, figures, tokens);
    const label = findRole(detectedLabel) ? detectedLabel : await rereadLabel(figure, scene);
    const isBigFigure = getHeight(figure) >= MIN_BIG_FIGURE_SCALE * median(figures.map(getHeight));
    return { ...figure, label, role: findRole(label) ?? (isBigFigure ? 'momentary' : 'total') };
  };
  return Promise.all(mainFigures.map(readField));
}
