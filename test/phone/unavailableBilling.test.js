import { expect, test } from '@jest/globals';
import { createUnavailableBilling } from '../../app/phone/unavailableBilling.js';

const billing = createUnavailableBilling();

test('has no offers', async () => {
  await expect(billing.getOffers()).resolves.toEqual([]);
});

test('rejects a purchase', async () => {
  await expect(billing.purchase('monthly')).rejects.toThrow('No store is connected');
});

test.each(['restore', 'getEntitlement'])('%s finds no purchase', async (methodName) => {
  await expect(billing[methodName]()).resolves.toBeNull();
});
