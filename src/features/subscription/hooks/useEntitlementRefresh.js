import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { useServices } from '#shared/services';
import { refreshEntitlement } from '../billingThunks.js';

/** Compares the store's entitlement with the server's at start, on foreground and on reconnect. */
export function useEntitlementRefresh() {
  const dispatch = useDispatch();
  const { connectivity } = useServices();

  useEffect(() => {
    const refresh = () => dispatch(refreshEntitlement());
    refresh();
    const unsubscribe = connectivity.subscribe((isOnline) => isOnline && refresh());
    const appStateSubscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refresh(),
    );
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [connectivity, dispatch]);
}
