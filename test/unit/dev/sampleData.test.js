import assert from 'node:assert/strict';
import { test } from 'node:test';
import { linkPlannedSessions, listWeekDates, SESSION_TYPES } from '@bowball/domain';
import { buildSampleLog } from '../../../dev/sampleData/index.js';

const TODAY = '2026-05-15';

function buildRecordsOfType(recordType, options) {
  return buildSampleLog({ today: TODAY, ...options }).filter((record) => record.recordType === recordType);
}

test('the sample log is deterministic', () => {
  assert.deepEqual(buildSampleLog({ today: TODAY }), buildSampleLog({ today: TODAY }));
});

test('the sample log has sessions of every type', () => {
  const types = new Set(buildRecordsOfType('session').map((session) => session.type));
  assert.deepEqual(types, new Set(SESSION_TYPES));
});

for (const sessionCount of [0, 1, 1000]) {
  test(`the sample log has ${sessionCount} sessions with distinct ids on request`, () => {
    const ids = new Set(buildRecordsOfType('session', { sessionCount }).map((session) => session.id));
    assert.equal(ids.size, sessionCount);
  });
}

for (const today of listWeekDates('2026-05-11')) {
  test(`on ${today}, exactly the planned sessions before today are done or skipped`, () => {
    const plannedSessions = buildRecordsOfType('plannedSession', { today });
    for (const item of linkPlannedSessions(plannedSessions, buildRecordsOfType('session', { today }))) {
      assert.equal(item.status !== 'planned', item.plannedSession.date < today);
    }
  });
}
