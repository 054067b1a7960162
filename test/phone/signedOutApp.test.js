import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { cancelScheduledNotificationAsync, getAllScheduledNotificationsAsync } from 'expo-notifications';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { launchApp, pressControl } from './support/releaseApp.jsx';

jest.mock('expo-web-browser');

test("Sign-in offers the platform's providers", async () => {
  await launchApp();
  const labels = screen.getAllByText(/^Sign in with/).map((text) => text.props.children);
  const expected = { ios: ['Sign in with Apple', 'Sign in with Google'], android: ['Sign in with Google'] };
  expect(labels).toEqual(expected[Platform.OS]);
});

test('a failed sign-in is reported', async () => {
  openAuthSessionAsync.mockResolvedValueOnce({
    type: 'success',
    url: 'bowball://sign-in?state=other&code=c',
  });
  await launchApp();
  await pressControl('Sign in with Google');
  expect(screen.getByText('Sign-in failed, try again')).toBeOnTheScreen();
});

test('notifications left by an earlier account are cancelled', async () => {
  getAllScheduledNotificationsAsync.mockResolvedValueOnce([{ identifier: 'stale' }]);
  await launchApp();
  expect(cancelScheduledNotificationAsync).toHaveBeenCalledWith('stale');
});
