import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { compareSessions, LOG_TONIGHT_ID, PROFILE_ID, TRIAL_NOTICE_ID } from '@bowball/domain';
import { formatBackup } from '../../../src/features/transfer/utils/formats/backup.js';
import { formatSessionsCsv } from '../../../src/features/transfer/utils/formats/sessionsCsv.js';
import {
  buildGoal,
  buildPlannedSession,
  buildRecord,
  buildReminder,
  buildSession,
} from '../../support/records.js';
import { importSession, importTexts, listFields } from '../../support/transfer/index.js';
import { sessionArbitrary } from '../../support/transfer/sessionArbitrary.js';

const PROPERTY_OPTIONS = { seed: 2000, numRuns: 150 };
const sessionsArbitrary = fc.uniqueArray(sessionArbitrary, { selector: ({ id }) => id, maxLength: 6 });
const OTHER_RECORDS = [
  buildRecord('profile', { id: PROFILE_ID, displayName: 'Rower', mainGoalId: 'goal', baseline2kSec: 429.4 }),
  buildGoal({ id: 'goal', deadline: '2026-09-01' }),
  buildPlannedSession({ intervalOutline: '8x500m/3:30r', status: 'skipped' }),
  buildReminder({ enabled: false }),
  buildReminder({ id: LOG_TONIGHT_ID, kind: 'logTonight' }),
];

function omitFields(records, fields) {
  return records.map((record) =>
    Object.fromEntries(Object.entries(record).filter(([key]) => !fields.includes(key))),
  );
}

test('a backup imported into an empty log gives the same records', async () => {
  const property = fc.asyncProperty(
    sessionsArbitrary,
    fc.subarray(OTHER_RECORDS),
    async (sessions, otherRecords) => {
      const log = [...sessions, ...otherRecords];
      const { records } = await importTexts([await formatBackup(log, { exportedOn: '2026-06-01' })]);
      assert.deepEqual(omitFields(records, ['updatedAt']), omitFields(log, ['updatedAt']));
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('a CSV export imported into an empty log gives the same sessions', async () => {
  const unexportedFields = ['updatedAt', 'source', 'plannedSessionId'];
  const property = fc.asyncProperty(sessionsArbitrary, async (sessions) => {
    const { records, warnings } = await importTexts([await formatSessionsCsv(sessions)]);
    const expected = omitFields(sessions.toSorted(compareSessions), unexportedFields);
    assert.deepEqual([omitFields(records, unexportedFields), warnings], [expected, []]);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('no cell of a CSV export starts a formula, whichever delimiter a spreadsheet assumes', async () => {
  const property = fc.asyncProperty(
    sessionsArbitrary,
    fc.constantFrom(',', ';', '\t'),
    async (sessions, delimiter) => {
      const cells = Papa.parse(await formatSessionsCsv(sessions), { delimiter, newline: '\n' }).data.flat();
      assert.deepEqual(
        cells.filter((cell) => /^\s*[=+\-@]/.test(cell)),
        [],
      );
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('the note =1+1 is text in the export, and the same note after import', async () => {
  const text = await formatSessionsCsv([buildSession({ notes: '=1+1' })]);
  assert.equal(Papa.parse(text, { header: true }).data[0].Notes, "'=1+1");
  assert.equal((await importSession(text)).notes, '=1+1');
});

test('a tier added to a backup is not restored, and blocks no other record', async () => {
  const session = buildSession();
  const tierRecords = [
    { id: 'entitlement', recordType: 'entitlement', tier: 'pro' },
    { id: PROFILE_ID, recordType: 'profile', displayName: 'Rower', tier: 'pro' },
  ];
  const backup = { format: 'bowball-backup', version: 1, tier: 'pro', records: [...tierRecords, session] };
  const { records, skipped } = await importTexts([JSON.stringify(backup)]);
  assert.deepEqual([listFields(records, 'id'), listFields(skipped, 'row')], [[session.id], [1, 2]]);
});

test('a backup omits a dismissed notice', async () => {
  const dismissal = buildRecord('dismissedNotice', { id: TRIAL_NOTICE_ID });
  const text = await formatBackup([dismissal], { exportedOn: '2026-06-01' });
  assert.deepEqual(JSON.parse(text).records, []);
});
