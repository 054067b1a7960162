import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countCachedScansLeft, countScansLeft, getTier, MS_PER_DAY } from '@bowball/domain';

const NOW = Date.parse('2026-06-10T12:00Z');
const NEXT_MONDAY = Date.parse('2026-06-15T00:00Z');

function buildAccount(fields) {
  const scanQuota = { used: 0, resetsAt: NEXT_MONDAY };
  return { trialEndsAt: NOW - MS_PER_DAY, entitlement: null, scanQuota, checkedAt: NOW, ...fields };
}

function buildProAccount() {
  return buildAccount({ entitlement: { period: 'monthly', expiresAt: NOW + 20 * MS_PER_DAY } });
}

test('the trial ends exactly at trialEndsAt', () => {
  const account = buildAccount({ trialEndsAt: NOW });
  assert.deepEqual([getTier(account, NOW - 1), getTier(account, NOW)], ['trial', 'free']);
});

test('a purchase during the trial gives Pro', () => {
  assert.equal(getTier({ ...buildProAccount(), trialEndsAt: NOW + MS_PER_DAY }, NOW), 'pro');
});

test('an expired entitlement is free', () => {
  assert.equal(getTier(buildAccount({ entitlement: { period: 'yearly', expiresAt: NOW } }), NOW), 'free');
});

test('a free account has two scans less those used, and never fewer than none', () => {
  const counts = [0, 1, 2, 9].map((used) =>
    countScansLeft(buildAccount({ scanQuota: { used, resetsAt: NEXT_MONDAY } }), NOW),
  );
  assert.deepEqual(counts, [2, 1, 0, 0]);
});

test('the quota resets at resetsAt without a new server reply', () => {
  const account = buildAccount({ scanQuota: { used: 2, resetsAt: NEXT_MONDAY } });
  assert.equal(countCachedScansLeft(account, NEXT_MONDAY), 2);
});

test('a cached Pro account has unlimited scans for three days', () => {
  assert.equal(countCachedScansLeft(buildProAccount(), NOW + 3 * MS_PER_DAY), Infinity);
});

test('after three days a cached Pro account is free for scans only', () => {
  const later = NOW + 3 * MS_PER_DAY + 1;
  assert.equal(countCachedScansLeft(buildProAccount(), later), 2);
  assert.equal(getTier(buildProAccount(), later), 'pro');
});
