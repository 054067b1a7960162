/**
 * Schedules local notifications.
 *
 * @typedef {object} Notifier
 * @property {(notification: PlannedNotification) => Promise<void>} schedule Replaces any pending
 *   notification that has the same id.
 * @property {(id: string) => Promise<void>} cancel
 * @property {() => Promise<string[]>} listPendingIds Includes those scheduled by earlier launches.
 * @property {() => Promise<NotificationPermission>} permission Never prompts the user.
 * @property {() => Promise<NotificationPermission>} requestPermission Prompts while undetermined.
 * @property {(listener: () => void) => () => void} subscribeToPermission Calls `listener` after a prompt
 *   and on every return to the foreground. Returns the unsubscribe function.
 * @property {(listener: (id: string) => void) => () => void} subscribeToTaps Reports the id of each
 *   tapped notification once, including the one that launched the app. Returns the unsubscribe function.
 */

/**
 * @typedef {'granted' | 'denied' | 'undetermined'} NotificationPermission
 */

/**
 * @typedef {object} PlannedNotification
 * @property {string} id
 * @property {string} title
 * @property {string} body
 * @property {NotificationTrigger} trigger
 */

/**
 * `instant` is in epoch milliseconds, `time` is a local "HH:mm", and `weekday` is 1 (Monday) to 7.
 *
 * @typedef {{ type: 'once', instant: number }
 *   | { type: 'daily', time: string }
 *   | { type: 'weekly', weekday: number, time: string }} NotificationTrigger
 */

export {};
