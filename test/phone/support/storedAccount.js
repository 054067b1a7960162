import { MS_PER_DAY, toLocalDate } from '@bowball/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp } from 'firebase/app';
import { openAccountStorage, writeCurrentUser } from '#storage';
import { createBackend } from '../../../app/backend.js';
import { initializeFirebase } from '../../../app/phone/firebase.js';
import { buildSampleLog } from '../../../dev/sampleData/index.js';

export const UID = 'rower';

const services = { keyValueStore: AsyncStorage };

function mockJsonResponse(body) {
  fetch.mockResolvedValueOnce({ ok: true, json: async () => body });
}

/** Signs in through the Firebase SDK, then shuts it down, as an earlier launch would have. */
export async function storeFirebaseUser(firebaseOptions) {
  const firebase = initializeFirebase(firebaseOptions);
  mockJsonResponse({ localId: UID, idToken: 'id-token', refreshToken: 'refresh-token', expiresIn: '3600' });
  mockJsonResponse({ users: [{ localId: UID }] });
  await createBackend(firebase).signIn('google', { idToken: 'google-token' });
  await deleteApp(firebase.auth.app);
}

/** Stores the synced log of a rower on trial, whose last session was yesterday. */
export async function storeSampleLog() {
  const now = Date.now();
  const records = buildSampleLog({ today: toLocalDate(now), sessionCount: 30 });
  const scanQuota = { used: 0, resetsAt: 0 };
  const account = {
    createdAt: now,
    trialEndsAt: now + MS_PER_DAY,
    entitlement: null,
    scanQuota,
    checkedAt: now,
  };

  const { storage } = await openAccountStorage(services, UID);
  await storage.writeEntries(records.map((record) => ({ record, isSynced: true })));
  await storage.writeSyncState({ cursor: records.length, lastSyncedAt: now });
  await storage.writeServerState({ account, serverOffsetMs: 0 });
  await writeCurrentUser(AsyncStorage, { uid: UID });
  return records;
}
