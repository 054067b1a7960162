import { addDays, addWeeks, getWeekStart, toLocalDate } from '@bowball/domain';
import { buildLogTonight, buildReminder } from '../support/records.js';
import { createRower, getButton, getField, getText, logSession, openApp, setClock } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const MONDAY = addWeeks(getWeekStart(toLocalDate(Date.now())), 2);
const TUESDAY = addDays(MONDAY, 1);

function callNotifier(page, methodName, argument) {
  return page.evaluate(([name, value]) => window.bowballDev.notifier[name](value), [methodName, argument]);
}

function expectPendingIds(page) {
  return expect.poll(() => callNotifier(page, 'listPendingIds'));
}

async function listDeliveries(page) {
  const notifications = await callNotifier(page, 'listDelivered');
  return notifications.map(({ title, body, deliveredAt }) => ({ title, body, date: new Date(deliveredAt) }));
}

function getToggle(page, name) {
  return page.getByRole('switch', { name, exact: true });
}

/** Opens Settings at noon on MONDAY. */
async function openSettings(page, { records = [], permission = 'undetermined' } = {}) {
  await openApp(page, await createRower({ tier: 'pro', records }));
  await setClock(page, `${MONDAY}T12:00Z`);
  await callNotifier(page, 'setPermission', permission);
  await getButton(page, 'Settings').click();
}

async function enableLogTonight(page) {
  await openSettings(page);
  await getToggle(page, 'Log tonight').click();
  await expectPendingIds(page).toContain(`log-tonight:${MONDAY}`);
  await getButton(page, 'Back').click();
}

test('acceptance 12: no "Log tonight" notification arrives on a day with a session', async ({ page }) => {
  await enableLogTonight(page);
  await logSession(page, { type: 'Gym', fields: { Time: '45:00' }, rpe: 5 });
  await setClock(page, `${MONDAY}T21:01Z`);
  expect(await listDeliveries(page)).toEqual([]);
});

test('acceptance 12: control, it arrives at 21:00 on a day with no session', async ({ page }) => {
  await enableLogTonight(page);
  await setClock(page, `${MONDAY}T21:01Z`);
  expect(await listDeliveries(page)).toMatchObject([
    { title: 'Log tonight', date: new Date(`${MONDAY}T21:00Z`) },
  ]);
});

test('a tap on "Log tonight" the next morning opens the form for that night', async ({ page }) => {
  await enableLogTonight(page);
  await setClock(page, `${TUESDAY}T07:00Z`);
  const [{ id }] = await callNotifier(page, 'listDelivered');
  await callNotifier(page, 'tapNotification', id);
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue(MONDAY);
});

test('midnight extends "Log tonight" by a day', async ({ page }) => {
  await enableLogTonight(page);
  await setClock(page, `${TUESDAY}T00:01Z`);
  await expectPendingIds(page).toContain(`log-tonight:${addDays(MONDAY, 28)}`);
});

test('saving a time for "Log tonight" switches it on at that time', async ({ page }) => {
  await openSettings(page);
  await getButton(page, /^Log tonight/).click();
  await page.getByLabel('Time', { exact: true }).fill('19:30');
  await getButton(page, 'Save').click();
  await expect(getToggle(page, 'Log tonight')).toBeChecked();
  await setClock(page, `${MONDAY}T22:00Z`);
  expect(await listDeliveries(page)).toMatchObject([{ date: new Date(`${MONDAY}T19:30Z`) }]);
});

test('a new reminder arrives on its day with its message', async ({ page }) => {
  await openSettings(page);
  await getButton(page, 'Add reminder').click();
  await getField(page, 'Message').fill('Pack kit');
  await page.getByLabel('Time', { exact: true }).fill('06:15');
  await page.getByRole('checkbox', { name: 'Tuesday' }).click();
  await getButton(page, 'Save').click();
  await expect(getText(page, '06:15 · Tue')).toBeVisible();
  await setClock(page, `${addDays(MONDAY, 6)}T12:00Z`);
  expect(await listDeliveries(page)).toMatchObject([
    { body: 'Pack kit', date: new Date(`${TUESDAY}T06:15Z`) },
  ]);
});

test('deleting a reminder cancels its notifications', async ({ page }) => {
  await openSettings(page, { records: [buildReminder({ message: 'Pack kit' })], permission: 'granted' });
  await expectPendingIds(page).toHaveLength(2);
  await getButton(page, /^Pack kit/).click();
  await getButton(page, 'Delete reminder').click();
  await getButton(page, 'Delete').click();
  await expect(getToggle(page, 'Log tonight')).toBeVisible();
  await expect(getToggle(page, 'Pack kit')).toHaveCount(0);
  await expectPendingIds(page).toEqual([]);
});

test('a reminder beyond the notification limit is refused', async ({ page }) => {
  const records = Array.from({ length: 8 }, () => buildReminder({ weekdays: [1, 2, 3, 4] }));
  await openSettings(page, { records, permission: 'granted' });
  await getButton(page, 'Add reminder').click();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText("Your phone can't schedule that many reminders");
});

test('refusing the prompt disables the toggles and links to settings', async ({ page }) => {
  await openSettings(page);
  await callNotifier(page, 'setPromptResponse', 'denied');
  await getToggle(page, 'Log tonight').click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await expect(getToggle(page, 'Log tonight')).toBeDisabled();
  await expect(getToggle(page, 'Log tonight')).not.toBeChecked();
});

test('reminders from another phone are scheduled once this phone allows them', async ({ page }) => {
  await openSettings(page, { records: [buildLogTonight()] });
  await getButton(page, 'Allow notifications').click();
  await expectPendingIds(page).toHaveLength(28);
});

test('signing out cancels every notification', async ({ page }) => {
  await openSettings(page, { records: [buildLogTonight(), buildReminder()], permission: 'granted' });
  await expectPendingIds(page).toHaveLength(30);
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expectPendingIds(page).toEqual([]);
});
