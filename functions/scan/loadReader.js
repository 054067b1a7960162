let readerPromise = null;

/** Loads the reader once an instance. The dynamic import keeps its models out of every other function. */
export function loadReader() {
  readerPromise ??= import('./reader/index.js')
    .then(({ createReader }) => createReader())
    .catch((error) => {
      readerPromise = null;
      throw error;
    });
  return readerPromise;
}
