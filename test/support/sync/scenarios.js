import { saveRecord, selectSessions, syncNow } from '#shared/state';
import { buildSession } from '../records.js';
import { createSignedInPhone, waitUntilIdle } from './testPhone.js';

/** Two phones that are signed in to one account. */
export async function createPhonePair() {
  const first = await createSignedInPhone();
  return [first, await createSignedInPhone({ server: first.server })];
}

/** An offline phone with the sessions "synced" and "unsynced". */
export async function createPhoneWithUnsyncedSession() {
  const phone = await createSignedInPhone();
  await saveSession(phone, { id: 'synced', notes: 'synced' });
  await phone.setOnline(false);
  await saveSession(phone, { id: 'unsynced', notes: 'unsynced' });
  return phone;
}

/** Saves a session and lets the sync that follows finish. */
export async function saveSession(phone, fields) {
  const session = await phone.dispatch(saveRecord(buildSession(fields)));
  await waitUntilIdle();
  return session;
}

export async function syncPhones(...phones) {
  for (const phone of phones) await phone.dispatch(syncNow());
}

export function listSessionNotes(phone) {
  return phone
    .select(selectSessions)
    .map(({ notes }) => notes)
    .sort();
}

export function simulateFullDisk(phone) {
  phone.beforeStorageAccess = ({ operation }) => {
    if (operation === 'set') throw new Error('The disk is full.');
  };
}

/** Delays the reply to the next call of `phone` until the returned function is called. */
export function delayNextReply(phone) {
  let releaseReply;
  const released = new Promise((resolve) => (releaseReply = resolve));
  phone.interceptCall = (sendRequest) => {
    phone.interceptCall = null;
    return sendRequest().finally(() => released);
  };
  return () => {
    releaseReply();
    return waitUntilIdle();
  };
}

export function loseNextReply(phone) {
  phone.interceptCall = async (sendRequest) => {
    phone.interceptCall = null;
    await sendRequest();
    throw new Error('The reply was lost.');
  };
}
