import { expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { createNotifier } from '../../app/phone/notifier.js';

const GRANTED_RESPONSE = { status: 'granted', granted: true, canAskAgain: true };

function createTapResponse(identifier) {
  return { notification: { request: { identifier } } };
}

test.each([
  [
    { type: 'once', instant: 1_800_000_000_000 },
    { type: 'date', date: 1_800_000_000_000 },
  ],
  [
    { type: 'daily', time: '06:05' },
    { type: 'daily', hour: 6, minute: 5 },
  ],
  [
    { type: 'weekly', weekday: 1, time: '18:30' },
    { type: 'weekly', weekday: 2, hour: 18, minute: 30 },
  ],
  [
    { type: 'weekly', weekday: 7, time: '00:00' },
    { type: 'weekly', weekday: 1, hour: 0, minute: 0 },
  ],
])('schedules the trigger %j', async (trigger, expectedTrigger) => {
  await createNotifier().schedule({ id: 'reminder', title: 'Title', body: 'Body', trigger });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { ...expectedTrigger, channelId: 'reminders' },
  });
});

test('cancels by id', async () => {
  await createNotifier().cancel('reminder');
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder');
});

test('lists the pending ids', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([{ identifier: 'reminder' }]);
  await expect(createNotifier().listPendingIds()).resolves.toEqual(['reminder']);
});

test.each([
  ['after consent', GRANTED_RESPONSE, 'granted'],
  ['on iOS before the prompt', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  ['on Android before the prompt', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  ['after refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['when granted but disabled', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reads the permission %s', async (_description, response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);
  await expect(createNotifier().permission()).resolves.toBe(expected);
});

test('on Android only, a channel is created before the prompt', async () => {
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
    return GRANTED_RESPONSE;
  });
  await createNotifier().requestPermission();
  expect(channelIds).toEqual({ ios: [], android: ['reminders'] }[Platform.OS]);
});

test('permission listeners are called after a prompt', async () => {
  const notifier = createNotifier();
  const listener = jest.fn();
  notifier.subscribeToPermission(listener);
  Notifications.requestPermissionsAsync.mockResolvedValueOnce(GRANTED_RESPONSE);
  await notifier.requestPermission();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('permission listeners are called on return to the foreground', () => {
  const listener = jest.fn();
  createNotifier().subscribeToPermission(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitAppState('background');
  emitAppState('active');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a notification is shown while the app is open', async () => {
  createNotifier();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  await expect(handleNotification()).resolves.toMatchObject({ shouldShowBanner: true });
});

test('the tap that launched the app is reported, then cleared', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(createTapResponse('launch'));
  createNotifier().subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([['launch']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a later tap is reported', () => {
  const listener = jest.fn();
  createNotifier().subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(createTapResponse('later'));
  expect(listener.mock.calls).toEqual([['later']]);
});
