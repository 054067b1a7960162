import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getTier, MS_PER_DAY } from '@bowball/domain';
import { createUnavailableReceiptVerifier, verifyReceipt } from '../../functions/billing/index.js';
import { defineCallable } from '../../functions/shared/index.js';
import { assertRejectsWithReason } from '../support/scanClient.js';
import { createTestAccount, emulatorAdmin } from '../support/server.js';
import { createTestReceipt } from '../support/testReceipts.js';

function buildReceipt({ purchaseId = randomUUID(), daysLeft = 30 } = {}) {
  return createTestReceipt({ purchaseId, period: 'monthly', expiresAt: Date.now() + daysLeft * MS_PER_DAY });
}

async function createFreeAccount() {
  const user = await createTestAccount({ tier: 'free' });
  return {
    ...user,
    sendReceipt: (receipt) => user.call('verifyReceipt', { receipt }),
    getStoredTier: async () => getTier((await user.refs.user.get()).data(), Date.now()),
  };
}

test('a confirmed receipt grants Pro', async () => {
  const { account, serverTime } = await (await createFreeAccount()).sendReceipt(buildReceipt());
  assert.equal(getTier(account, serverTime), 'pro');
});

test('a forged receipt grants nothing', async () => {
  const user = await createFreeAccount();
  const forgedReceipt = JSON.stringify({ tier: 'pro', period: 'yearly', expiresAt: Number.MAX_SAFE_INTEGER });
  await assertRejectsWithReason(user.sendReceipt(forgedReceipt), 'invalidReceipt');
  assert.equal(await user.getStoredTier(), 'free');
});

test('the release verifier refuses a test receipt', async () => {
  const { uid } = await createFreeAccount();
  const services = { ...emulatorAdmin, clock: Date, receiptVerifier: createUnavailableReceiptVerifier() };
  const request = { auth: { uid }, data: { uid, timeZone: 'UTC', receipt: buildReceipt() } };
  await assertRejectsWithReason(defineCallable(services, verifyReceipt).run(request), 'invalidReceipt');
});

test('one receipt serves one account', async () => {
  const [buyer, otherUser] = [await createFreeAccount(), await createFreeAccount()];
  const receipt = buildReceipt();
  await buyer.sendReceipt(receipt);
  await assertRejectsWithReason(otherUser.sendReceipt(receipt), 'receiptInUse');
  assert.equal(await otherUser.getStoredTier(), 'free');
});

test('deleting an account frees its receipt', async () => {
  const [deletedUser, newUser] = [await createFreeAccount(), await createFreeAccount()];
  const receipt = buildReceipt();
  await deletedUser.sendReceipt(receipt);
  await deletedUser.call('deleteAccount');
  await newUser.sendReceipt(receipt);
  assert.equal(await newUser.getStoredTier(), 'pro');
});

test('a renewal extends an expired purchase', async () => {
  const [user, purchaseId] = [await createFreeAccount(), randomUUID()];
  await user.sendReceipt(buildReceipt({ purchaseId, daysLeft: -1 }));
  await user.sendReceipt(buildReceipt({ purchaseId }));
  assert.equal(await user.getStoredTier(), 'pro');
});

test('a refund of the current purchase ends Pro', async () => {
  const [user, purchaseId] = [await createFreeAccount(), randomUUID()];
  await user.sendReceipt(buildReceipt({ purchaseId }));
  await user.sendReceipt(buildReceipt({ purchaseId, daysLeft: -1 }));
  assert.equal(await user.getStoredTier(), 'free');
});

test('the receipt of an older purchase does not end Pro', async () => {
  const user = await createFreeAccount();
  await user.sendReceipt(buildReceipt());
  await user.sendReceipt(buildReceipt({ daysLeft: -1 }));
  assert.equal(await user.getStoredTier(), 'pro');
});
