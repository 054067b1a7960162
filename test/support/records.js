import { LOG_TONIGHT_ID, parseRecord, PROFILE_ID } from '@bowball/domain';

let nextRecordNumber = 1;

/** Builds a valid record with schema defaults, and throws if `fields` are invalid. */
export function buildRecord(recordType, fields) {
  const id = `${recordType}-${nextRecordNumber++}`;
  const { record, error, path } = parseRecord({ id, recordType, updatedAt: 1000, ...fields });
  if (error) throw new Error(`Invalid ${recordType} fixture at "${path}": ${error}`);
  return record;
}

export function buildProfile(fields) {
  return buildRecord('profile', { id: PROFILE_ID, displayName: 'Test rower', ...fields });
}

export function buildSession({ localDate = '2026-05-10', ...fields } = {}) {
  return buildRecord('session', {
    type: 'erg',
    localDate,
    localTime: '07:00',
    startedAt: Date.parse(`${localDate}T07:00:00Z`),
    durationSec: 440,
    distanceM: 2000,
    rpe: 9,
    ...fields,
  });
}

export function buildPlannedSession(fields) {
  const defaults = { date: '2026-05-11', type: 'erg', title: 'Steady state', plannedMin: 60, plannedRpe: 5 };
  return buildRecord('plannedSession', { ...defaults, ...fields });
}

export function buildGoal(fields) {
  const defaults = { title: 'Sub-7 2k', kind: 'distancePb', pieceKey: 'dist:2000', targetValue: 420 };
  return buildRecord('goal', { ...defaults, createdOn: '2026-05-01', ...fields });
}

export function buildReminder(fields) {
  const defaults = { kind: 'custom', time: '06:30', weekdays: [1, 3], message: 'Erg', enabled: true };
  return buildRecord('reminder', { ...defaults, ...fields });
}

export function buildLogTonight(fields) {
  const defaults = { time: '21:00', weekdays: [1, 2, 3, 4, 5, 6, 7], message: '' };
  return buildReminder({ id: LOG_TONIGHT_ID, kind: 'logTonight', ...defaults, ...fields });
}

export function repeatInterval(count, interval) {
  return Array.from({ length: count }, () => ({ ...interval }));
}
