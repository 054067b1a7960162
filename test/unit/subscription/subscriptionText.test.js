import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MS_PER_DAY, MS_PER_MINUTE } from '@bowball/domain';
import {
  describeSaving,
  describeSubscription,
} from '../../../src/features/subscription/utils/subscriptionText.js';

const NOW = Date.parse('2026-06-10T12:00Z');
const MONTHLY_OFFER = { period: 'monthly', price: 3.99 };

function describeTrial(remainingMs) {
  return describeSubscription({ trialEndsAt: NOW + remainingMs, entitlement: null }, NOW).message;
}

test('a new trial has 7 days left on a phone whose clock is a minute slow', () => {
  assert.match(describeTrial(7 * MS_PER_DAY + MS_PER_MINUTE), /^7 days left/);
});

test('the last minute of a trial counts as one day', () => {
  assert.match(describeTrial(MS_PER_MINUTE), /^1 day left/);
});

test('the yearly saving is rounded down', () => {
  assert.equal(describeSaving({ period: 'yearly', price: 24.99 }, [MONTHLY_OFFER]), 'Save 47%');
});

test('a yearly offer that is not cheaper claims no saving', () => {
  assert.equal(describeSaving({ period: 'yearly', price: 49.99 }, [MONTHLY_OFFER]), null);
});

test('an expired subscription states its end date', () => {
  const entitlement = { period: 'monthly', expiresAt: Date.parse('2026-06-01T12:00') };
  assert.match(
    describeSubscription({ trialEndsAt: 0, entitlement }, NOW).message,
    /^Pro ended on 1 Jun 2026/,
  );
});
