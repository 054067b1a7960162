import { maxBy } from '../../statistics.js';
import { joinText } from '../../text/decodeGreedy.js';
import { getHeight, getHorizontalGap, listFollowing } from '../figures/bounds.js';
import { isFigure } from '../figures/tokens.js';

// As a fraction of the tallest figure. Smaller digits belong to a label, as in "projected m 30:00".
const MIN_FIGURE_HEIGHT = 0.42;
// In figure heights.
const MAX_LABEL_GAP = 1.2;

// The first pattern that matches a figure's label gives its role. A figure with none is a total.
const ROLE_PATTERNS = {
  forecast: /proj|jected|finish/,
  lastSplit: /sp[l1i]{2}t/,
  average: /^av[eg](?!r)/,
  momentary: /500|1000|wat|cal|s\/?p?m|rpm/,
};

function readLabel(figure, figures, tokens) {
  const [nextFigure] = listFollowing(figure, figures);
  const labelTokens = listFollowing(figure, tokens).filter(
    (token) =>
      token.left < (nextFigure?.left ?? Infinity) &&
      getHorizontalGap(figure, token) < MAX_LABEL_GAP * getHeight(figure),
  );
  return joinText(labelTokens.sort((first, second) => first.top - second.top));
}

/** Lists the large figures from top to bottom, each with the `label` to its right and its `role`. */
export function listFields(tokens) {
  const tallest = maxBy(tokens.filter(isFigure), getHeight);
  const figures = tokens.filter(
    (token) => isFigure(token) && getHeight(token) >= MIN_FIGURE_HEIGHT * getHeight(tallest),
  );
  // The right-hand cell of a row holds the current rate or heart rate.
  const rightHandFigures = figures.flatMap((figure) => listFollowing(figure, figures));
  return figures
    .filter((figure) => !rightHandFigures.includes(figure))
    .map((figure) => {
      const label = readLabel(figure, figures, tokens);
      const role = Object.keys(ROLE_PATTERNS).find((name) => ROLE_PATTERNS[name].test(label));
      const isBigFigure = figure === tallest && !label.startsWith('m');
      return { ...figure, label, role: role ?? (isBigFigure ? 'momentary' : 'total') };
    });
}
