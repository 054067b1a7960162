import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteRecord, importRecords, saveRecord, selectRecordById, selectSessions } from '#shared/state';
import { buildGoal, buildSession } from '../../support/records.js';
import {
  createPhonePair,
  createSignedInPhone,
  listSessionNotes,
  saveSession,
  syncPhones,
} from '../../support/sync/index.js';

function buildSessions(count) {
  return Array.from({ length: count }, () => buildSession());
}

test('a record without an id gets one', async () => {
  const phone = await createSignedInPhone();
  const session = await phone.dispatch(saveRecord({ ...buildSession(), id: undefined }));
  assert.equal(phone.select(selectRecordById, session.id), session);
});

test('an invalid record is rejected with its field', async () => {
  const phone = await createSignedInPhone();
  await assert.rejects(phone.dispatch(saveRecord({ ...buildSession(), rpe: 11 })), /at "rpe"/);
});

test('a deleted record is not found by id', async () => {
  const phone = await createSignedInPhone();
  const { id } = await saveSession(phone);
  await phone.dispatch(deleteRecord(id));
  assert.equal(phone.select(selectRecordById, id), undefined);
});

test('sessions are listed newest first', async () => {
  const phone = await createSignedInPhone();
  for (const localDate of ['2026-05-02', '2026-05-03', '2026-05-01']) await saveSession(phone, { localDate });
  const dates = phone.select(selectSessions).map(({ localDate }) => localDate);
  assert.deepEqual(dates, ['2026-05-03', '2026-05-02', '2026-05-01']);
});

test('the session list keeps its reference when a goal is saved and synced', async () => {
  const phone = await createSignedInPhone();
  await phone.dispatch(saveRecord(buildSession()));
  const sessions = phone.select(selectSessions);

  await phone.dispatch(saveRecord(buildGoal()));
  await syncPhones(phone);

  assert.equal(phone.select(selectSessions), sessions);
});

test('an import adds only the records that do not exist yet', async () => {
  const phone = await createSignedInPhone();
  const existing = await saveSession(phone, { notes: 'typed' });
  const added = buildSession({ notes: 'imported' });

  const addedIds = await phone.dispatch(importRecords([{ ...existing, notes: 'duplicate' }, added, added]));

  assert.deepEqual(addedIds, [added.id]);
  assert.deepEqual(listSessionNotes(phone), ['imported', 'typed']);
});

test('a long import reports its progress', async () => {
  const phone = await createSignedInPhone();
  const fractions = [];
  await phone.dispatch(
    importRecords(buildSessions(500), { onProgress: (fraction) => fractions.push(fraction) }),
  );
  assert.deepEqual(fractions, [0.4, 0.8, 1]);
});

test('an import larger than one push reaches the other phone whole', async () => {
  const [first, second] = await createPhonePair();
  await first.dispatch(importRecords(buildSessions(1100)));
  await syncPhones(first, second);
  assert.equal(second.select(selectSessions).length, 1100);
});

test('a save and its sync write under 10 KB to a log of 3,000 sessions', async () => {
  const phone = await createSignedInPhone();
  await phone.dispatch(importRecords(buildSessions(3000)));
  await syncPhones(phone);
  let writtenBytes = 0;
  phone.beforeStorageAccess = ({ operation, key, text }) => {
    if (operation === 'set') writtenBytes += Buffer.byteLength(key + text);
  };

  await saveSession(phone);

  assert.ok(writtenBytes > 0 && writtenBytes < 10_000, `writtenBytes is ${writtenBytes}`);
});
