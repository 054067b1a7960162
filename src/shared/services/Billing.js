/**
 * The app store's subscriptions. Nothing here grants Pro: the app sends the receipt to the server.
 *
 * @typedef {object} Billing
 * @property {() => Promise<Offer[]>} getOffers Empty when purchases are not available.
 * @property {(period: Period) => Promise<StoreEntitlement | null>} purchase Resolves to null when the
 *   user cancels, and rejects on any other failure.
 * @property {() => Promise<StoreEntitlement | null>} restore May prompt for the store account.
 * @property {() => Promise<StoreEntitlement | null>} getEntitlement The latest subscription, also when it
 *   has expired or was refunded. Never prompts the user.
 */

/**
 * @typedef {'monthly' | 'yearly'} Period
 */

/**
 * @typedef {object} Offer
 * @property {Period} period
 * @property {number} price In major units of the store's currency.
 * @property {string} priceLabel The price as the store formats it.
 */

/**
 * @typedef {object} StoreEntitlement
 * @property {Period} period
 * @property {number} expiresAt Epoch milliseconds.
 * @property {string} receipt Opaque proof of purchase for the server's receipt verifier.
 */

export {};
