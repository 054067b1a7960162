import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listReminders } from '../../../src/features/reminders/utils/reminders.js';
import { formatWeekdays } from '../../../src/features/reminders/utils/weekdays.js';
import { buildLogTonight, buildReminder } from '../../support/records.js';

test('"Log tonight" is listed as disabled before it is stored', () => {
  const [{ kind, time, enabled }] = listReminders([]);
  assert.deepEqual({ kind, time, enabled }, { kind: 'logTonight', time: '21:00', enabled: false });
});

test('custom reminders follow "Log tonight" in order of time', () => {
  const reminders = [
    buildReminder({ time: '18:00' }),
    buildLogTonight({ time: '22:00' }),
    buildReminder({ time: '06:00' }),
  ];
  assert.deepEqual(
    listReminders(reminders).map(({ time }) => time),
    ['22:00', '06:00', '18:00'],
  );
});

for (const [weekdays, expected] of [
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
  [[1, 2, 3, 4, 5], 'Weekdays'],
  [[7, 6], 'Weekends'],
  [[7, 1, 3], 'Mon, Wed, Sun'],
]) {
  test(`weekdays ${weekdays} are formatted as "${expected}"`, () => {
    assert.equal(formatWeekdays(weekdays), expected);
  });
}
