/**
 * @typedef {object} Connectivity
 * @property {() => Promise<boolean>} isOnline
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribe Reports each change
 *   between online and offline. Returns the unsubscribe function.
 */

export {};
