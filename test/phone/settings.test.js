import { beforeEach, expect, test } from '@jest/globals';
import { readSettings } from '../../app/phone/settings.js';
import { applyExampleEnvironment } from './support/environment.js';

beforeEach(applyExampleEnvironment);

test('the variables in .env.example make up the settings', () => {
  expect(readSettings()).toEqual({
    firebase: {
      apiKey: 'test-EXPO_PUBLIC_FIREBASE_API_KEY',
      projectId: 'test-EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      appId: 'test-EXPO_PUBLIC_FIREBASE_APP_ID',
    },
    signIn: {
      relayUrl: 'test-EXPO_PUBLIC_SIGN_IN_RELAY_URL',
      clientIds: { google: 'test-EXPO_PUBLIC_GOOGLE_CLIENT_ID', apple: 'test-EXPO_PUBLIC_APPLE_SERVICES_ID' },
    },
  });
});

test('each missing or blank variable is named', () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID = '';
  expect(readSettings).toThrow('variables: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_GOOGLE_CLIENT_ID.');
});
