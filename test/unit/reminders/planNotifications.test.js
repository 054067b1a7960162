import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, toInstant, toLocalDate, toLocalTime } from '@bowball/domain';
import * as fc from 'fast-check';
import {
  exceedsNotificationLimit,
  getLogTonightDate,
  planNotifications,
} from '../../../src/features/reminders/utils/planNotifications.js';
import { buildLogTonight, buildReminder, buildSession } from '../../support/records.js';
import { runInTimeZone } from '../../support/timeZone.js';

const MONDAY = '2026-05-11';
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

function createPlan(reminders, { sessions = [], now = toInstant(MONDAY, '12:00') } = {}) {
  return planNotifications({ reminders, sessions, now });
}

function listDates(plan) {
  return plan.map(({ trigger }) => toLocalDate(trigger.instant));
}

function buildFourDayReminders(count) {
  return Array.from({ length: count }, () => buildReminder({ weekdays: [1, 2, 3, 4] }));
}

test('"Log tonight" is one notification for each of 28 days', () => {
  const expectedDates = Array.from({ length: 28 }, (_, dayIndex) => addDays(MONDAY, dayIndex));
  assert.deepEqual(listDates(createPlan([buildLogTonight()])), expectedDates);
});

test('"Log tonight" skips a day with a session of any type', () => {
  const sessions = [buildSession({ localDate: MONDAY, type: 'gym' })];
  assert.equal(listDates(createPlan([buildLogTonight()], { sessions }))[0], '2026-05-12');
});

test('a session logged for yesterday does not skip today', () => {
  const sessions = [buildSession({ localDate: '2026-05-10' })];
  assert.equal(listDates(createPlan([buildLogTonight()], { sessions }))[0], MONDAY);
});

test('"Log tonight" leaves out today once its time is reached', () => {
  const plan = createPlan([buildLogTonight({ time: '21:00' })], { now: toInstant(MONDAY, '21:00') });
  assert.equal(listDates(plan)[0], '2026-05-12');
});

test('"Log tonight" keeps to its weekdays', () => {
  const plan = createPlan([buildLogTonight({ weekdays: [7] })]);
  assert.deepEqual(listDates(plan), ['2026-05-17', '2026-05-24', '2026-05-31', '2026-06-07']);
});

test('"Log tonight" keeps its local time when daylight saving ends', () => {
  const times = runInTimeZone('Europe/London', () => {
    const plan = createPlan([buildLogTonight({ time: '21:00' })], { now: toInstant('2026-10-20', '12:00') });
    return plan.map(({ trigger }) => toLocalTime(trigger.instant));
  });
  assert.deepEqual(times, Array(28).fill('21:00'));
});

test('a custom reminder repeats weekly on each of its days', () => {
  const plan = createPlan([buildReminder({ time: '06:30', weekdays: [2, 7] })]);
  assert.deepEqual(
    plan.map(({ trigger }) => trigger),
    [2, 7].map((weekday) => ({ type: 'weekly', weekday, time: '06:30' })),
  );
});

test('a custom reminder for every day is one daily notification', () => {
  const plan = createPlan([buildReminder({ time: '06:30', weekdays: EVERY_DAY })]);
  assert.deepEqual(
    plan.map(({ trigger }) => trigger),
    [{ type: 'daily', time: '06:30' }],
  );
});

test('a custom reminder with no message has a default body', () => {
  assert.equal(createPlan([buildReminder({ message: '' })])[0].body, 'Time to train');
});

test('disabled reminders plan nothing', () => {
  assert.deepEqual(createPlan([buildLogTonight({ enabled: false }), buildReminder({ enabled: false })]), []);
});

test('a plan has at most 60 notifications, with unique ids', () => {
  const weekdays = fc.array(fc.constantFrom(...EVERY_DAY), { minLength: 1, maxLength: 7 });
  const property = fc.property(fc.array(weekdays, { maxLength: 30, size: 'max' }), (weekdayLists) => {
    const reminders = weekdayLists.map((days) => buildReminder({ weekdays: days }));
    const ids = createPlan([...reminders, buildLogTonight()]).map(({ id }) => id);
    return ids.length <= 60 && new Set(ids).size === ids.length;
  });
  fc.assert(property, { seed: 12 });
});

test('only a "Log tonight" notification id carries a date', () => {
  const plan = createPlan([buildLogTonight(), buildReminder()]);
  assert.deepEqual([plan[0].id, plan.at(-1).id].map(getLogTonightDate), [MONDAY, null]);
});

test('the 33rd custom notification exceeds the limit', () => {
  assert.equal(exceedsNotificationLimit(buildReminder({ weekdays: [1] }), buildFourDayReminders(8)), true);
});

test('a reminder can be edited while the limit is reached', () => {
  const reminders = buildFourDayReminders(8);
  assert.equal(exceedsNotificationLimit({ ...reminders[0], time: '07:00' }, reminders), false);
});

test('a reminder can be disabled while the limit is exceeded', () => {
  const reminders = buildFourDayReminders(12);
  assert.equal(exceedsNotificationLimit({ ...reminders[0], enabled: false }, reminders), false);
});
