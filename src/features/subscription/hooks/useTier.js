import { getTier } from '@bowball/domain';
import { useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '#shared/services';
import { selectAccount } from '#shared/state';

/** "free", "trial" or "pro". A clock tick renders the component again only if it changes the tier. */
export function useTier() {
  const { clock } = useServices();
  const account = useSelector(selectAccount);
  return useSyncExternalStore(clock.subscribe, () => getTier(account, clock.now()));
}
