import { useNavigation } from '@react-navigation/native';
import { reloadAppAsync } from 'expo';
import { useEffect } from 'react';
import { useServices } from '#shared/services';
import { getDeviceTimeZone } from '#shared/utils';

/**
 * Hermes caches the UTC offset, so `Date` follows a change of time zone only after a reload.
 * The reload waits until the calling screen is focused, so that no open form is lost.
 */
export function useTimeZoneReload() {
  const navigation = useNavigation();
  const { clock } = useServices();

  useEffect(() => {
    const initialTimeZone = getDeviceTimeZone();
    return clock.subscribe(() => {
      if (navigation.isFocused() && getDeviceTimeZone() !== initialTimeZone) reloadAppAsync();
    });
  }, [clock, navigation]);
}
