import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toInstant, toLocalDate } from '@bowball/domain';
import { createNotificationScheduler } from '../../../src/features/reminders/utils/notificationScheduler.js';
import { createMemoryNotifier } from '../../support/memoryNotifier.js';
import { buildLogTonight, buildReminder, buildSession } from '../../support/records.js';

const MONDAY = '2026-05-11';

function createFixture() {
  let now = toInstant(MONDAY, '12:00');
  const clock = { now: () => now };
  const notifier = createMemoryNotifier({ clock });
  notifier.setPermission('granted');
  let scheduler = createNotificationScheduler({ notifier, clock });
  return {
    notifier,
    updateSchedule: (reminders, sessions = []) => scheduler.updateSchedule({ reminders, sessions }),
    restartApp() {
      scheduler = createNotificationScheduler({ notifier, clock });
    },
    listDeliveryDatesUntil(date) {
      now = toInstant(date, '23:59');
      return notifier.listDelivered().map(({ deliveredAt }) => toLocalDate(deliveredAt));
    },
  };
}

test('logging a session cancels that night only', async () => {
  const { updateSchedule, listDeliveryDatesUntil } = createFixture();
  await updateSchedule([buildLogTonight()]);
  await updateSchedule([buildLogTonight()], [buildSession({ localDate: MONDAY })]);
  assert.deepEqual(listDeliveryDatesUntil('2026-05-12'), ['2026-05-12']);
});

test("deleting the day's session restores that night", async () => {
  const { updateSchedule, listDeliveryDatesUntil } = createFixture();
  await updateSchedule([buildLogTonight()]);
  await updateSchedule([buildLogTonight()], [buildSession({ localDate: MONDAY })]);
  await updateSchedule([buildLogTonight()]);
  assert.deepEqual(listDeliveryDatesUntil(MONDAY), [MONDAY]);
});

test('a custom reminder repeats without another update', async () => {
  const { updateSchedule, listDeliveryDatesUntil } = createFixture();
  await updateSchedule([buildReminder({ weekdays: [3] })]);
  assert.deepEqual(listDeliveryDatesUntil('2026-05-24'), ['2026-05-13', '2026-05-20']);
});

test('an edit replaces the pending notification', async () => {
  const { notifier, updateSchedule } = createFixture();
  const reminder = buildReminder({ weekdays: [3], message: 'Erg' });
  await updateSchedule([reminder]);
  await updateSchedule([{ ...reminder, message: 'Weights' }]);
  assert.deepEqual(
    notifier.listPending().map(({ body }) => body),
    ['Weights'],
  );
});

test('an unchanged plan schedules nothing', async (context) => {
  const { notifier, updateSchedule } = createFixture();
  await updateSchedule([buildLogTonight()]);
  const schedule = context.mock.method(notifier, 'schedule');
  await updateSchedule([buildLogTonight()]);
  assert.equal(schedule.mock.callCount(), 0);
});

test('a new launch schedules every notification again', async (context) => {
  const { notifier, updateSchedule, restartApp } = createFixture();
  await updateSchedule([buildLogTonight()]);
  restartApp();
  const schedule = context.mock.method(notifier, 'schedule');
  await updateSchedule([buildLogTonight()]);
  assert.equal(schedule.mock.callCount(), 28);
});

test('an empty plan cancels the notifications of an earlier launch', async () => {
  const { notifier, updateSchedule, restartApp } = createFixture();
  await updateSchedule([buildLogTonight(), buildReminder()]);
  restartApp();
  await updateSchedule([]);
  assert.deepEqual(notifier.listPending(), []);
});

test('the last of two concurrent updates wins', async () => {
  const { notifier, updateSchedule } = createFixture();
  await Promise.all([updateSchedule([buildLogTonight()]), updateSchedule([])]);
  assert.deepEqual(notifier.listPending(), []);
});

test('nothing is scheduled without permission', async () => {
  const { notifier, updateSchedule } = createFixture();
  notifier.setPermission('undetermined');
  await updateSchedule([buildLogTonight()]);
  assert.deepEqual(notifier.listPending(), []);
});

test('the next update repairs a failed one', async (context) => {
  const { notifier, updateSchedule } = createFixture();
  context.mock.method(notifier, 'schedule', () => Promise.reject(new Error('Unavailable')), { times: 1 });
  await assert.rejects(updateSchedule([buildLogTonight()]), /Unavailable/);
  await updateSchedule([buildLogTonight()]);
  assert.equal(notifier.listPending().length, 28);
});
