import { addMonths } from 'date-fns/addMonths';
import { createTestReceipt } from './testReceipts.js';

const LOCAL_BILLING_KEY = 'localBilling/entitlement';

const MONTHS_BY_PERIOD = { monthly: 1, yearly: 12 };
const OFFERS = [
  { period: 'monthly', price: 3.99, priceLabel: '£3.99' },
  { period: 'yearly', price: 29.99, priceLabel: '£29.99' },
];

/**
 * A store in which every purchase succeeds. It keeps its entitlement in `keyValueStore`.
 *
 * @returns {import('../../src/shared/services/Billing.js').Billing}
 */
export function createLocalBilling({ keyValueStore, clock, createId }) {
  async function getEntitlement() {
    return JSON.parse(await keyValueStore.getItem(LOCAL_BILLING_KEY));
  }

  async function purchase(period) {
    const expiresAt = addMonths(clock.now(), MONTHS_BY_PERIOD[period]).getTime();
    const receipt = createTestReceipt({ purchaseId: createId(), period, expiresAt });
    const entitlement = { period, expiresAt, receipt };
    await keyValueStore.setItem(LOCAL_BILLING_KEY, JSON.stringify(entitlement));
    return entitlement;
  }

  return { getOffers: async () => OFFERS, purchase, restore: getEntitlement, getEntitlement };
}
