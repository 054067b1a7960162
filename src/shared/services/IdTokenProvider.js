/**
 * Obtains the OpenID Connect ID token that Firebase exchanges for a session.
 *
 * @typedef {object} IdTokenProvider
 * @property {IdentityProvider[]} providers Those available on this platform, in display order.
 * @property {(provider: IdentityProvider) => Promise<{ idToken: string, rawNonce?: string } | null>}
 *   requestIdToken Resolves to null when the user cancels, and rejects on any other failure.
 */

/**
 * @typedef {'apple' | 'google'} IdentityProvider
 */

export {};
