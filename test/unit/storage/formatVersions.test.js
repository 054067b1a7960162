import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { mock, test } from 'node:test';
import { parseRecord } from '@bowball/domain';
import { selectAppStatus, selectRecordsById, selectSessions, selectSyncStatus } from '#shared/state';
import { migrateStorage } from '#storage';
import { createMemoryKeyValueStore, createMemoryServer, createTestPhone } from '../../support/sync/index.js';

mock.timers.enable({ apis: ['setTimeout'] });

// Never edit this fixture: phones hold this format, and every later version must open it.
const VERSION_1_URL = new URL('../../fixtures/storage-v1.json', import.meta.url);

const MIGRATIONS = [
  { fromVersion: 1, convertValue: (name, text) => `${text}2` },
  { fromVersion: 2, convertValue: (name, text) => `${text}3` },
];

async function openVersion1Phone() {
  const phone = createTestPhone(createMemoryServer());
  const values = new Map(Object.entries(JSON.parse(readFileSync(VERSION_1_URL, 'utf8'))));
  Object.assign(phone, { values, user: { uid: 'rower' }, isOnline: false });
  await phone.restart();
  return phone;
}

test('format version 1 opens offline with its sessions', async () => {
  const phone = await openVersion1Phone();
  const results = phone
    .select(selectSessions)
    .map(({ durationSec, intervals }) => [durationSec, intervals.length]);
  assert.equal(phone.select(selectAppStatus), 'ready');
  assert.deepEqual(results, [
    [2700, 0],
    [419.4, 2],
  ]);
});

test('every record of format version 1 is still valid', async () => {
  const records = Object.values((await openVersion1Phone()).select(selectRecordsById));
  assert.deepEqual(
    records.map((record) => parseRecord(record).error),
    Array(8).fill(undefined),
  );
});

test('the unsynced session of format version 1 is still waiting', async () => {
  const phone = await openVersion1Phone();
  assert.equal(phone.select(selectSyncStatus).waitingCount, 1);
});

test('migrations apply in order and leave foreign keys alone', async () => {
  const values = new Map(Object.entries({ 'bowball:v1:a': '1', 'bowball:v2:b': '2', 'firebase:user': 'x' }));
  await migrateStorage(createMemoryKeyValueStore(values), MIGRATIONS);
  assert.deepEqual(Object.fromEntries(values), {
    'bowball:v3:a': '123',
    'bowball:v3:b': '23',
    'firebase:user': 'x',
  });
});

test('an interrupted migration converts each value once', async () => {
  const values = new Map(Object.entries({ 'bowball:v1:a': '1', 'bowball:v1:b': '1' }));
  const failingStore = createMemoryKeyValueStore(values, ({ operation, key }) => {
    if (operation === 'remove' && key === 'bowball:v1:b') throw new Error('Interrupted.');
  });
  await assert.rejects(migrateStorage(failingStore, MIGRATIONS));

  await migrateStorage(createMemoryKeyValueStore(values), MIGRATIONS);

  assert.deepEqual(Object.fromEntries(values), { 'bowball:v3:a': '123', 'bowball:v3:b': '123' });
});
