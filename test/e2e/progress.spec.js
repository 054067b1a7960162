import { buildGoal, buildProfile, buildSession } from '../support/records.js';
import {
  chooseOption,
  createRower,
  fillFields,
  getButton,
  getText,
  openApp,
  openTab,
  setClock,
} from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { MONDAY, NEXT_MONDAY, openLogOnMonday } from './support/pastWeek.js';

const SESSIONS = [
  buildSession({ localDate: '2026-05-04', durationSec: 450 }),
  buildSession({ localDate: MONDAY, durationSec: 435 }),
  buildSession({ localDate: MONDAY, type: 'water', distanceM: 10_000, durationSec: 3000 }),
];
const GOAL_2K = buildGoal({ title: 'Sub-7 2k' });
const MAIN_GOAL_RECORDS = [GOAL_2K, buildProfile({ mainGoalId: GOAL_2K.id })];
const WEEKLY_GOAL = buildGoal({
  title: 'Base mileage',
  kind: 'weeklyVolume',
  pieceKey: null,
  volumeUnit: 'metres',
  targetValue: 10_000,
});

async function openProgress(page, records) {
  await openLogOnMonday(page, { records });
  await openTab(page, 'Progress');
}

test('the empty state links to Import', async ({ page }) => {
  await openProgress(page, []);
  await getButton(page, 'Import a logbook').click();

  await expect(page.getByRole('heading', { name: /^Import/ }).first()).toBeVisible();
});

test('the first goal becomes the main goal on Home', async ({ page }) => {
  await openApp(page, await createRower({ records: SESSIONS }));
  await getButton(page, 'Set a main goal').click();
  await fillFields(page, { 'Target time': '7.00' });
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^2000 m in 7:00/)).toContainText('15.0 s to go');
});

test('the bar on Home runs from the starting result to the target', async ({ page }) => {
  await openApp(page, await createRower({ records: [...MAIN_GOAL_RECORDS, ...SESSIONS] }));

  await expect(page.getByLabel('Goal progress')).toHaveAttribute('aria-valuenow', '50');
});

test('marking a goal as main replaces the one on Home', async ({ page }) => {
  await openApp(page, await createRower({ records: [...MAIN_GOAL_RECORDS, WEEKLY_GOAL] }));
  await openTab(page, 'Progress');
  await getButton(page, /^Base mileage/).click();
  await page.getByRole('switch', { name: 'Main goal' }).click();
  await getButton(page, 'Save').click();
  await openTab(page, 'Home');

  await expect(getButton(page, /^Sub-7 2k/)).toHaveCount(0);
  await expect(getButton(page, /^Base mileage/)).toBeVisible();
});

test('after the main goal is deleted, Home offers to set one', async ({ page }) => {
  await openApp(page, await createRower({ records: MAIN_GOAL_RECORDS }));
  await getButton(page, /^Sub-7 2k/).click();
  await getButton(page, 'Delete goal').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, 'Set a main goal')).toBeVisible();
});

test('a weekly goal starts again when the week changes', async ({ page }) => {
  await openProgress(page, [...SESSIONS, WEEKLY_GOAL]);
  await expect(getText(page, 'Achieved this week')).toBeVisible();
  await setClock(page, `${NEXT_MONDAY}T00:00:01Z`);

  await expect(getText(page, '10,000 m to go this week')).toBeVisible();
});

test('the type toggle filters metres and minutes', async ({ page }) => {
  await openProgress(page, SESSIONS);
  await expect(getText(page, '12,000 m this week · average 2000 m')).toBeVisible();
  await chooseOption(page, 'Water');

  await expect(getText(page, '10,000 m this week')).toBeVisible();
  await expect(getText(page, '50 min this week')).toBeVisible();
});

test('goals, volume and bests follow the distance unit', async ({ page }) => {
  await openProgress(page, [buildProfile({ distanceUnit: 'km' }), ...SESSIONS, WEEKLY_GOAL]);

  await expect(getText(page, '10 km a week')).toBeVisible();
  await expect(getText(page, /^12 km this week/)).toBeVisible();
  await expect(page.getByTestId('best-dist:2000')).toContainText('2 km');
});

test('a personal best opens every attempt at its piece', async ({ page }) => {
  await openProgress(page, SESSIONS);
  await page.getByTestId('best-dist:2000').click();

  await expect(page.getByRole('img', { name: 'First 7:30.0 on 4 May 2026. Best 7:15.0' })).toBeVisible();
  await expect(page.getByTestId('attempt-row')).toContainText(['7:15.0', '7:30.0']);
});

test('the goal form says when the best already meets the target', async ({ page }) => {
  await openApp(page, await createRower({ records: SESSIONS }));
  await getButton(page, 'Set a main goal').click();
  await fillFields(page, { 'Target time': '7.30' });

  await expect(page.getByText('Your best is 7:15.0, which already meets it.')).toBeVisible();
});

test('a message replaces the volume charts when no session is recent', async ({ page }) => {
  await openProgress(page, [buildSession({ localDate: '2025-01-06' })]);

  await expect(getText(page, 'Nothing logged in the last 12 weeks.')).toBeVisible();
  await expect(getText(page, 'Distance per week')).toHaveCount(0);
});
