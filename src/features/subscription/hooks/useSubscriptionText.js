import { useSelector } from 'react-redux';
import { useNow } from '#shared/hooks';
import { selectAccount } from '#shared/state';
import { describeSubscription } from '../utils/subscriptionText.js';

export function useSubscriptionText() {
  return describeSubscription(useSelector(selectAccount), useNow());
}
