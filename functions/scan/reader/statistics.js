export const sum = (values) => values.reduce((total, value) => total + value, 0);

export const mean = (values) => sum(values) / values.length;

/** The upper median, so that the result is always one of `values`. Undefined for an empty array. */
export const median = (values) => Float64Array.from(values).sort()[Math.floor(values.length / 2)];

export const clamp = (value, minimum, maximum) => Math.min(maximum, Math.max(minimum, value));

/** The first item with the highest score. Undefined for an empty array. */
export function maxBy(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** The `count` items with the highest `score` property, best first. */
export const keepBest = (items, count) => items.toSorted((a, b) => b.score - a.score).slice(0, count);

/** The probability that `isMatch` holds, among hypotheses whose `score` is a log likelihood. */
export function computePosterior(hypotheses, isMatch) {
  const bestScore = Math.max(...hypotheses.map(({ score }) => score));
  const sumWeights = (items) => sum(items.map(({ score }) => Math.exp(score - bestScore)));
  return sumWeights(hypotheses.filter(isMatch)) / sumWeights(hypotheses);
}

/** The cheapest items whose costs add up to at most `budget`, in their original order. */
export function keepWithinBudget(items, getCost, budget) {
  const kept = new Set();
  let totalCost = 0;
  for (const item of items.toSorted((a, b) => getCost(a) - getCost(b))) {
    totalCost += getCost(item);
    if (totalCost <= budget) kept.add(item);
  }
  return items.filter((item) => kept.has(item));
}
