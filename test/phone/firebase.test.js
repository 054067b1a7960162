import { expect, jest, test } from '@jest/globals';
import { initializeFirebase } from '../../app/phone/firebase.js';
import { storeFirebaseUser, UID } from './support/storedAccount.js';

const OPTIONS = { apiKey: 'test-key', projectId: 'demo-bowball' };

// The SDK leaves a timeout pending after a failed request.
jest.useFakeTimers();

test('the sign-in survives a restart with no connection', async () => {
  await storeFirebaseUser(OPTIONS);
  const { auth } = initializeFirebase(OPTIONS);
  await auth.authStateReady();
  expect(auth.currentUser.uid).toBe(UID);
});
