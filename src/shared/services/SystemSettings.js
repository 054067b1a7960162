/**
 * @typedef {object} SystemSettings
 * @property {() => Promise<void>} open Opens the app's page in the system settings, where the user can
 *   grant a permission that was denied.
 */

export {};
