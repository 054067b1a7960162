/** Caches `compute(key)` for the lifetime of the returned function. */
export function memoize(compute) {
  const resultByKey = new Map();
  return (key) => {
    if (!resultByKey.has(key)) resultByKey.set(key, compute(key));
    return resultByKey.get(key);
  };
}
