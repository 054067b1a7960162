import { RECEIPT_ERROR_REASONS } from '@bowball/domain';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { playHaptic } from '#shared/haptics';
import { useAsyncAction } from '#shared/hooks';
import { purchaseSubscription, restoreSubscription } from '../billingThunks.js';

const NOTICES_BY_OUTCOME = {
  active: { tone: 'info', message: 'Your Pro subscription is active.' },
  inactive: { tone: 'info', message: 'Your store account has no active subscription to restore.' },
  storeFailed: {
    tone: 'error',
    message: "The store couldn't finish that. Check your connection and try again.",
  },
  unconfirmed: {
    tone: 'warning',
    message: "We couldn't confirm your purchase yet. Check your connection, then tap Restore purchases.",
  },
  [RECEIPT_ERROR_REASONS.invalidReceipt]: {
    tone: 'error',
    message: "The store didn't recognise this purchase.",
  },
  [RECEIPT_ERROR_REASONS.receiptInUse]: {
    tone: 'error',
    message: 'This subscription belongs to another Bowball account. Sign in to that account to use it.',
  },
};

/** The `purchase` and `restore` actions, and the Banner props (`notice`) for the last one's outcome. */
export function usePurchase() {
  const dispatch = useDispatch();
  const [outcome, setOutcome] = useState(null);

  async function runStoreRequest(thunk) {
    setOutcome(null);
    const nextOutcome = await dispatch(thunk).catch(() => 'storeFailed');
    if (nextOutcome === 'active') playHaptic('success');
    setOutcome(nextOutcome);
  }

  const purchase = useAsyncAction((period) => runStoreRequest(purchaseSubscription(period)));
  const restore = useAsyncAction(() => runStoreRequest(restoreSubscription()));
  return { purchase, restore, notice: NOTICES_BY_OUTCOME[outcome] };
}
