import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { selectAppStatus, selectSyncStatus, signOut } from '#shared/state';
import { getAccountKeys } from '#storage';
import {
  createPhonePair,
  createSignedInPhone,
  listSessionNotes,
  saveSession,
  simulateFullDisk,
  syncPhones,
} from '../../support/sync/index.js';

mock.timers.enable({ apis: ['setTimeout'] });

const KEYS = getAccountKeys('rower');
const FIRST_SESSION_KEY = `${KEYS.recordPrefix}first`;
const TRUNCATED_TEXT = '{"record":{"id":"fir';

/** An offline phone with the synced sessions "first" and "second". */
async function createPhoneWithSessions() {
  const phone = await createSignedInPhone();
  for (const id of ['first', 'second']) await saveSession(phone, { id, notes: id });
  await phone.setOnline(false);
  return phone;
}

async function createDamagedPhone(key = FIRST_SESSION_KEY, text = TRUNCATED_TEXT) {
  const phone = await createPhoneWithSessions();
  phone.values.set(key, text);
  await phone.restart();
  return phone;
}

function listQuarantinedValues(phone) {
  const pairs = [...phone.values].filter(([key]) => key.startsWith(KEYS.quarantinePrefix));
  return pairs.map(([, text]) => JSON.parse(text));
}

test('a save on a full disk is rejected and changes no record', async () => {
  const phone = await createPhoneWithSessions();
  simulateFullDisk(phone);
  await assert.rejects(saveSession(phone, { id: 'first', notes: 'edited' }), /disk is full/);
  assert.deepEqual(listSessionNotes(phone), ['first', 'second']);
});

test('the log opens on a full disk', async () => {
  const phone = await createPhoneWithSessions();
  simulateFullDisk(phone);
  await phone.restart();
  assert.deepEqual(listSessionNotes(phone), ['first', 'second']);
});

test('a pull on a full disk is reported, and repeated once there is space', async () => {
  const [first, second] = await createPhonePair();
  await saveSession(first, { notes: 'pulled' });
  simulateFullDisk(second);
  await syncPhones(second);
  assert.equal(second.select(selectSyncStatus).hasStorageFailure, true);

  second.beforeStorageAccess = null;
  await syncPhones(second);

  assert.deepEqual(listSessionNotes(second), ['pulled']);
  assert.equal(second.select(selectSyncStatus).hasStorageFailure, false);
});

const DAMAGED_TEXTS = {
  truncated: TRUNCATED_TEXT,
  empty: '',
  null: 'null',
  incomplete: '{"record":{"id":"first","recordType":"session","updatedAt":5},"isSynced":true}',
};

for (const [description, text] of Object.entries(DAMAGED_TEXTS)) {
  test(`a stored value that is ${description} is reported and costs no other record`, async () => {
    const phone = await createDamagedPhone(FIRST_SESSION_KEY, text);
    assert.equal(phone.select(selectSyncStatus).damagedCount, 1);
    assert.deepEqual(listSessionNotes(phone), ['second']);
  });
}

for (const key of [
  KEYS.syncState,
  KEYS.serverState,
  `${KEYS.recordPrefix}profile`,
  'bowball:v1:currentUser',
]) {
  test(`the log opens offline when ${key} is damaged`, async () => {
    const phone = await createDamagedPhone(key);
    assert.equal(phone.select(selectAppStatus), 'ready');
    assert.deepEqual(listSessionNotes(phone), ['first', 'second']);
  });
}

test('a damaged record is restored from the server, also after another restart', async () => {
  const phone = await createDamagedPhone();
  await phone.restart();
  await phone.setOnline(true);
  assert.deepEqual(listSessionNotes(phone), ['first', 'second']);
});

test('a damaged value is kept through a sync and a sign-out', async () => {
  const phone = await createDamagedPhone();
  await phone.setOnline(true);
  await phone.dispatch(signOut());
  assert.deepEqual(listQuarantinedValues(phone), [{ key: FIRST_SESSION_KEY, text: TRUNCATED_TEXT }]);
});

test('a damaged value found on a full disk is copied before it is overwritten', async () => {
  const phone = await createPhoneWithSessions();
  phone.values.set(FIRST_SESSION_KEY, TRUNCATED_TEXT);
  simulateFullDisk(phone);
  await phone.restart();

  phone.beforeStorageAccess = null;
  await phone.setOnline(true);

  assert.deepEqual(listQuarantinedValues(phone), [{ key: FIRST_SESSION_KEY, text: TRUNCATED_TEXT }]);
});

test('a value whose read fails costs no other record', async () => {
  const phone = await createPhoneWithSessions();
  phone.beforeStorageAccess = ({ operation, key }) => {
    if (operation === 'get' && key === FIRST_SESSION_KEY) throw new Error('The file is corrupt.');
  };
  await phone.restart();
  assert.deepEqual(listSessionNotes(phone), ['second']);
});

test('storage that cannot be read at all is reported, and opens intact on retry', async () => {
  const phone = await createPhoneWithSessions();
  phone.beforeStorageAccess = ({ operation }) => {
    if (operation === 'get') throw new Error('The database is locked.');
  };
  await phone.restart();
  assert.equal(phone.select(selectSyncStatus).hasStorageFailure, true);

  phone.beforeStorageAccess = null;
  await syncPhones(phone);

  assert.deepEqual(listSessionNotes(phone), ['first', 'second']);
});
