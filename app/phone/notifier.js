import { DAYS_PER_WEEK } from '@bowball/domain';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function toExpoTrigger(trigger) {
  const { DAILY, DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  if (trigger.type === 'once') return { type: DATE, date: trigger.instant };
  const [hour, minute] = trigger.time.split(':').map(Number);
  if (trigger.type === 'daily') return { type: DAILY, hour, minute };
  // Expo numbers weekdays from Sunday; `trigger.weekday` is numbered from Monday.
  return { type: WEEKLY, weekday: (trigger.weekday % DAYS_PER_WEEK) + 1, hour, minute };
}

function toPermission({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted';
  // Android 13 and later report the status "denied" before the first prompt too.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/** Android shows neither a permission prompt nor a notification until a channel exists. */
async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function subscribeToTaps(listener) {
  function reportResponse(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  }

  // The tap that launched the app precedes every listener.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
  return () => subscription.remove();
}

/** @returns {import('../../src/shared/services/Notifier.js').Notifier} */
export function createNotifier() {
  const permissionListeners = new Set();
  // Without a handler, a notification that arrives while the app is open is discarded.
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    async schedule({ id, title, body, trigger }) {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: { ...toExpoTrigger(trigger), channelId: CHANNEL_ID },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async listPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    permission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await ensureChannel();
      const options = { ios: { allowAlert: true, allowSound: true }, android: {} };
      const response = await Notifications.requestPermissionsAsync(options);
      permissionListeners.forEach((listener) => listener());
      return toPermission(response);
    },
    subscribeToPermission(listener) {
      permissionListeners.add(listener);
      // The user may be returning from the system settings.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => {
        permissionListeners.delete(listener);
        subscription.remove();
      };
    },
    subscribeToTaps,
  };
}
