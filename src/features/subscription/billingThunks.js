import { getTier, RECEIPT_ERROR_REASONS } from '@bowball/domain';
import { callServer, selectAccount } from '#shared/state';

/** Resolves to "cancelled" or an outcome of `submitReceipt`. Rejects when the store fails. */
export function purchaseSubscription(period) {
  return async (dispatch, getState, { billing }) => {
    const storeEntitlement = await billing.purchase(period);
    return storeEntitlement ? dispatch(submitReceipt(storeEntitlement)) : 'cancelled';
  };
}

/** Resolves to an outcome of `submitReceipt`. Rejects when the store fails. */
export function restoreSubscription() {
  return async (dispatch, getState, { billing }) => {
    const storeEntitlement = await billing.restore();
    return storeEntitlement ? dispatch(submitReceipt(storeEntitlement)) : 'inactive';
  };
}

/** Reports a renewal, a refund or an unconfirmed purchase that the store has and the server lacks. */
export function refreshEntitlement() {
  return async (dispatch, getState, { billing }) => {
    // An unreachable store leaves the cached entitlement in force until the next refresh.
    const storeEntitlement = await billing.getEntitlement().catch(() => null);
    const knownExpiry = selectAccount(getState())?.entitlement?.expiresAt;
    if (storeEntitlement && storeEntitlement.expiresAt !== knownExpiry) {
      await dispatch(submitReceipt(storeEntitlement));
    }
  };
}

/** Resolves to "active", "inactive", one of RECEIPT_ERROR_REASONS, or "unconfirmed" if the call failed. */
function submitReceipt({ receipt }) {
  return async (dispatch) => {
    try {
      const { account, serverTime } = await dispatch(callServer('verifyReceipt', { receipt }));
      return getTier(account, serverTime) === 'pro' ? 'active' : 'inactive';
    } catch (error) {
      return RECEIPT_ERROR_REASONS[error.details?.reason] ?? 'unconfirmed';
    }
  };
}
