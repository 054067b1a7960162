import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  deleteRecord,
  saveRecord,
  selectProfile,
  selectRecordById,
  selectRecordsById,
  selectSessions,
  syncNow,
} from '#shared/state';
import { applyImport, selectPastImports, undoImport } from '../../../src/features/transfer/importState.js';
import { formatBackup } from '../../../src/features/transfer/utils/formats/backup.js';
import { buildGoal, buildSession } from '../../support/records.js';
import { createSignedInPhone } from '../../support/sync/index.js';
import {
  buildConcept2Csv,
  buildConcept2Rows,
  listFields,
  previewText,
} from '../../support/transfer/index.js';

const SEASON = buildSeason(3);

function buildSeason(rowCount) {
  return buildConcept2Csv(buildConcept2Rows(rowCount));
}

async function importText(phone, text, options) {
  phone.server.time += 1000;
  return phone.dispatch(applyImport(await previewText(phone, text), options));
}

function countSessions(phone) {
  return phone.select(selectSessions).length;
}

async function createBackupWithSettings() {
  const phone = await createSignedInPhone({ uid: 'old' });
  const goal = await phone.dispatch(saveRecord(buildGoal({ title: 'Sub-7 2k' })));
  await phone.dispatch(
    saveRecord({ ...phone.select(selectProfile), mainGoalId: goal.id, distanceUnit: 'km' }),
  );
  return formatBackup(Object.values(phone.select(selectRecordsById)), { exportedOn: '2026-06-01' });
}

test('the same file on an offline second phone overwrites no edit and restores no deletion', async () => {
  const phone = await createSignedInPhone();
  const secondPhone = await createSignedInPhone({ server: phone.server });
  await secondPhone.setOnline(false);
  await importText(phone, SEASON);
  const [edited, deleted] = phone.select(selectSessions);
  await phone.dispatch(saveRecord({ ...edited, notes: 'Edited' }));
  await phone.dispatch(deleteRecord(deleted.id));
  await phone.dispatch(syncNow());

  await importText(secondPhone, SEASON);
  await secondPhone.setOnline(true);
  await secondPhone.dispatch(syncNow());
  assert.deepEqual(listFields(secondPhone.select(selectSessions), 'notes'), ['Edited', '']);
});

test('a session whose figures were edited is still a duplicate of its row', async () => {
  const phone = await createSignedInPhone();
  const text = 'Date,Distance,Time\n2024-02-03,2000,7:20';
  await importText(phone, text);
  await phone.dispatch(saveRecord({ ...phone.select(selectSessions)[0], durationSec: 450 }));
  assert.deepEqual((await previewText(phone, text)).records, []);
});

test('a deleted session is offered separately and is not added again', async () => {
  const phone = await createSignedInPhone();
  await importText(phone, SEASON);
  const [{ id }] = phone.select(selectSessions);
  await phone.dispatch(deleteRecord(id));
  const { records, deletedSessions } = await previewText(phone, SEASON);
  assert.deepEqual([records, listFields(deletedSessions, 'id')], [[], [id]]);
});

test('an interrupted import that is run again ends with each session once', async () => {
  const phone = await createSignedInPhone();
  await phone.setOnline(false);
  const text = buildSeason(450);
  const failLaterWrites = () => (phone.beforeStorageAccess = () => assert.fail('The disk is full'));
  await assert.rejects(importText(phone, text, { onProgress: failLaterWrites }));
  phone.beforeStorageAccess = null;
  await phone.restart();
  await phone.setOnline(true);
  assert.ok(countSessions(phone) > 0 && countSessions(phone) < 450);

  await importText(phone, text);
  assert.equal(countSessions(phone), 450);
});

test('an undo after a restart removes only the records of that import', async () => {
  const phone = await createSignedInPhone();
  await phone.dispatch(saveRecord(buildSession()));
  await importText(phone, SEASON);
  const expected = phone.select(selectSessions);
  await importText(phone, buildSeason(5));
  await phone.restart();

  await phone.dispatch(undoImport(phone.select(selectPastImports)[0]));
  assert.deepEqual(phone.select(selectSessions), expected);
});

test('an undone import can be repeated, even when its file overlaps an earlier import', async () => {
  const phone = await createSignedInPhone();
  await importText(phone, SEASON);
  await phone.dispatch(undoImport(await importText(phone, buildSeason(5))));
  await importText(phone, buildSeason(5));
  assert.equal(countSessions(phone), 5);
});

test('an import undone on one phone can be repeated on another, and syncs back', async () => {
  const phone = await createSignedInPhone();
  await phone.dispatch(undoImport(await importText(phone, SEASON)));
  await phone.dispatch(syncNow());

  const secondPhone = await createSignedInPhone({ server: phone.server });
  await importText(secondPhone, SEASON);
  await secondPhone.dispatch(syncNow());
  await phone.dispatch(syncNow());
  assert.equal(countSessions(phone), 3);
});

test('a backup restores the settings and the main goal in a new account', async () => {
  const phone = await createSignedInPhone({ uid: 'new' });
  await importText(phone, await createBackupWithSettings());
  const { distanceUnit, mainGoalId } = phone.select(selectProfile);
  assert.deepEqual([distanceUnit, phone.select(selectRecordById, mainGoalId).title], ['km', 'Sub-7 2k']);
});

test('undoing a restore puts the previous settings back', async () => {
  const phone = await createSignedInPhone({ uid: 'new' });
  await phone.dispatch(undoImport(await importText(phone, await createBackupWithSettings())));
  const { displayName, distanceUnit, mainGoalId } = phone.select(selectProfile);
  assert.deepEqual([displayName, distanceUnit, mainGoalId], ['new', 'm', null]);
});
