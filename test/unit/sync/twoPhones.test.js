import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { MS_PER_DAY, MS_PER_MINUTE } from '@bowball/domain';
import { deleteRecord, importRecords, selectBests, selectSyncStatus } from '#shared/state';
import { buildSession } from '../../support/records.js';
import {
  createPhonePair,
  delayNextReply,
  listSessionNotes,
  loseNextReply,
  saveSession,
  syncPhones,
} from '../../support/sync/index.js';

mock.timers.enable({ apis: ['setTimeout'] });

test('a session logged offline on Monday and uploaded on Friday reaches a phone that synced on Wednesday', async () => {
  const [first, second] = await createPhonePair();
  await first.setOnline(false);
  await saveSession(first, { notes: 'Monday' });
  first.server.time += 2 * MS_PER_DAY;
  await saveSession(second, { notes: 'Wednesday' });
  first.server.time += 2 * MS_PER_DAY;

  await first.setOnline(true);
  await syncPhones(second);

  assert.deepEqual(listSessionNotes(second), ['Monday', 'Wednesday']);
});

test('a 7:20 and a later 7:30 logged offline on two phones give a PB of 7:20 on both', async () => {
  const phones = await createPhonePair();
  for (const phone of phones) await phone.setOnline(false);
  const fastest = await saveSession(phones[0], { localDate: '2026-05-01', durationSec: 440 });
  await saveSession(phones[1], { localDate: '2026-05-02', durationSec: 450 });

  for (const phone of phones) await phone.setOnline(true);
  await syncPhones(...phones);

  for (const phone of phones) {
    assert.deepEqual(phone.select(selectBests).pbKeysBySessionId, { [fastest.id]: ['dist:2000'] });
  }
});

test('the later edit wins even if the earlier one is uploaded last', async () => {
  const [first, second] = await createPhonePair();
  await first.setOnline(false);
  await saveSession(first, { id: 'shared', notes: 'earlier' });
  first.server.time += MS_PER_MINUTE;
  await saveSession(second, { id: 'shared', notes: 'later' });

  await first.setOnline(true);

  assert.deepEqual(listSessionNotes(first), ['later']);
});

test('the later edit wins from a phone whose clock is a day behind', async () => {
  const [first, second] = await createPhonePair();
  second.clockSkewMs = -MS_PER_DAY;
  await syncPhones(second);
  await saveSession(first, { id: 'shared', notes: 'earlier' });
  first.server.time += MS_PER_MINUTE;

  await saveSession(second, { id: 'shared', notes: 'later' });
  await syncPhones(first);

  assert.deepEqual(listSessionNotes(first), ['later']);
});

test('an edit from a clock that jumped a year ahead does not beat a later edit', async () => {
  const [first, second] = await createPhonePair();
  first.clockSkewMs = 365 * MS_PER_DAY;
  await saveSession(first, { id: 'shared', notes: 'earlier' });
  first.server.time += MS_PER_MINUTE;

  await saveSession(second, { id: 'shared', notes: 'later' });
  await syncPhones(first);

  assert.deepEqual(listSessionNotes(first), ['later']);
});

test('a deletion reaches the other phone', async () => {
  const [first, second] = await createPhonePair();
  const { id } = await saveSession(first);
  await syncPhones(second);

  await first.dispatch(deleteRecord(id));
  await syncPhones(first, second);

  assert.deepEqual(listSessionNotes(second), []);
});

test('an edit made during a push is uploaded too', async () => {
  const [first, second] = await createPhonePair();
  const releaseReply = delayNextReply(first);
  await saveSession(first, { id: 'shared', notes: 'pushed' });
  await saveSession(first, { id: 'shared', notes: 'edited' });

  await releaseReply();
  await syncPhones(second);

  assert.deepEqual(listSessionNotes(second), ['edited']);
});

test('a push whose reply was lost is settled by the retry', async () => {
  const [phone] = await createPhonePair();
  loseNextReply(phone);
  await saveSession(phone);
  assert.equal(phone.select(selectSyncStatus).waitingCount, 1);

  await syncPhones(phone);

  assert.equal(phone.select(selectSyncStatus).waitingCount, 0);
});

test('the same import on a second phone does not overwrite an edit', async () => {
  const [first, second] = await createPhonePair();
  const row = buildSession({ notes: 'imported' });
  await first.dispatch(importRecords([row]));
  await saveSession(first, { id: row.id, notes: 'edited' });

  await second.dispatch(importRecords([row]));
  await syncPhones(second);

  assert.deepEqual(listSessionNotes(second), ['edited']);
});

test('an import over a known tombstone restores the session on both phones', async () => {
  const [first, second] = await createPhonePair();
  const session = await saveSession(first, { notes: 'restored' });
  await first.dispatch(deleteRecord(session.id));
  await syncPhones(first, second);

  await first.dispatch(importRecords([session]));
  await syncPhones(first, second);

  assert.deepEqual(listSessionNotes(second), ['restored']);
});
