/**
 * Firebase Authentication and the callable Cloud Functions.
 *
 * @typedef {object} Backend
 * @property {(provider: 'apple' | 'google', token: { idToken: string, rawNonce?: string }) => Promise<void>} signIn
 * @property {() => Promise<void>} signOut
 * @property {(listener: (user: User | null) => void) => () => void} subscribeToUser Reports the
 *   restored user first, which can take a minute on a stalled network. Returns the unsubscribe function.
 * @property {(name: string, data: object, options?: { timeoutMs?: number }) => Promise<object>} callFunction
 *   Adds the user's ID token and the phone's `timeZone`. A timeout does not stop the function.
 */

/**
 * @typedef {{ uid: string, email: string | null, displayName: string | null }} User
 */

export {};
