/**
 * The Billing of a build with no store connected. docs/subscription.md describes how to connect one.
 *
 * @returns {import('../../src/shared/services/Billing.js').Billing}
 */
export function createUnavailableBilling() {
  return {
    getOffers: async () => [],
    async purchase(period) {
      throw new Error(`No store is connected, so period "${period}" has no offer`);
    },
    restore: async () => null,
    getEntitlement: async () => null,
  };
}
