import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '#shared/services';
import { selectSessions } from '#shared/state';
import { getLogTonightDate } from '../utils/planNotifications.js';

/**
 * Opens Log Session for the day of a tapped "Log tonight" notification, unless that day has been
 * logged since. Mount it once, inside the signed-in stack.
 */
export function useLogTonightTap() {
  const { notifier } = useServices();
  const navigation = useNavigation();
  const store = useStore();

  useEffect(() => {
    return notifier.subscribeToTaps((notificationId) => {
      const localDate = getLogTonightDate(notificationId);
      const isLogged = selectSessions(store.getState()).some((session) => session.localDate === localDate);
      if (localDate === null || isLogged) return;
      // navigate() would replace the parameters of a form that is already open.
      navigation.dispatch(StackActions.push('LogSession', { draft: { localDate } }));
    });
  }, [notifier, navigation, store]);
}
