/**
 * @typedef {object} Clock
 * @property {() => number} now Epoch milliseconds.
 * @property {(listener: () => void) => () => void} subscribe Calls `listener` at each new minute and on
 *   return to the foreground. Returns the function that unsubscribes.
 */

export {};
