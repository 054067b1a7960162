import { buildPlannedSession, buildSession } from '../support/records.js';
import {
  chooseEffort,
  chooseOption,
  fillFields,
  getButton,
  getField,
  getText,
  openTab,
  setClock,
} from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { MONDAY, NEXT_MONDAY, openLogOnMonday } from './support/pastWeek.js';
import { pickPhoto } from './support/scan.js';

const LAST_SUNDAY = '2026-05-10';
const INTERVALS_PLAN = buildPlannedSession({
  date: MONDAY,
  title: 'Race pace',
  intervalOutline: '2x500m/3:30r',
  plannedMin: 4,
  plannedRpe: 9,
});

async function openPlan(page, records) {
  await openLogOnMonday(page, { records });
  await openTab(page, 'Plan');
}

function getDayItems(page, date = MONDAY) {
  return page.getByTestId(`plan-day-${date}`).getByTestId('plan-item');
}

function getWeekLoad(page, weekIndex = 0) {
  return page.getByTestId('week-load').nth(weekIndex);
}

async function planSession(page, { minutes, rpe }) {
  await getButton(page, 'Plan a session').click();
  await fillFields(page, { 'Planned minutes': minutes });
  await chooseEffort(page, rpe);
  await getButton(page, 'Save').click();
}

async function runItemAction(page, actionName) {
  await getDayItems(page).click();
  await getButton(page.getByRole('dialog'), actionName).click();
}

test('acceptance 11: 60 min at RPE 5 and 30 min at RPE 8 show a weekly load of 540', async ({ page }) => {
  await openPlan(page, []);
  await planSession(page, { minutes: '60', rpe: 5 });
  await planSession(page, { minutes: '30', rpe: 8 });

  await expect(getText(page.getByRole('img', { name: 'Load by week' }), '540')).toBeVisible();
  await expect(getWeekLoad(page)).toContainText('540 planned');
});

test('"Log this" fills the intervals, and saving marks the planned session done', async ({ page }) => {
  await openPlan(page, [INTERVALS_PLAN]);
  await runItemAction(page, 'Log this');
  await expect(getField(page, 'Interval 2 rest')).toHaveValue('3:30');
  await fillFields(page, { 'Interval 1 time': '1:40', 'Interval 2 time': '1:40' });
  await getButton(page, 'Save').click();
  await page.getByRole('heading', { name: 'Result' }).waitFor();
  await getButton(page, 'Back').click();

  await expect(getDayItems(page)).toContainText('Done · 1000 m in 3:20');
  await expect(getWeekLoad(page)).toContainText('30 done');
});

test('deleting the logged session returns the planned session to planned', async ({ page }) => {
  await openPlan(page, [
    INTERVALS_PLAN,
    buildSession({ localDate: MONDAY, plannedSessionId: INTERVALS_PLAN.id }),
  ]);
  await runItemAction(page, 'View result');
  await getButton(page, 'Delete session').click();
  await getButton(page, 'Delete').click();
  await getDayItems(page).click();

  await expect(getButton(page, 'Log this')).toBeVisible();
});

test('scanning from a planned erg session marks it done', async ({ page }) => {
  await openPlan(page, [buildPlannedSession({ date: MONDAY, title: '2k test' })]);
  await runItemAction(page, 'Scan');
  await pickPhoto(page);
  await page.getByLabel('Date', { exact: true }).fill(MONDAY);
  await getButton(page, 'Save').click();
  await page.getByRole('heading', { name: 'Result' }).waitFor();
  await getButton(page, 'Back').click();

  await expect(getDayItems(page)).toContainText('Done · 2000 m in 7:20');
});

test('a session logged without the plan can be linked afterwards', async ({ page }) => {
  await openPlan(page, [INTERVALS_PLAN, buildSession({ localDate: MONDAY })]);
  await runItemAction(page, /Link$/);

  await expect(getDayItems(page)).toContainText('Done · 2000 m in 7:20');
});

test('skipping a session removes its planned load', async ({ page }) => {
  await openPlan(page, [INTERVALS_PLAN]);
  await runItemAction(page, 'Skip');

  await expect(getDayItems(page)).toContainText('Skipped');
  await expect(getText(getWeekLoad(page), '0 planned')).toBeVisible();
});

test('a session moves to another day', async ({ page }) => {
  await openPlan(page, [INTERVALS_PLAN]);
  await runItemAction(page, 'Move');
  await chooseOption(page, 'Mon 18');

  await expect(getDayItems(page, NEXT_MONDAY)).toContainText('Race pace');
  await expect(getDayItems(page)).toHaveCount(0);
});

test('a week is copied into the next', async ({ page }) => {
  await openPlan(page, [INTERVALS_PLAN]);
  await getButton(page.getByTestId('plan-week').nth(1), 'Copy from…').click();
  await getButton(page, /^This week/).click();

  await expect(getDayItems(page, NEXT_MONDAY)).toContainText('Race pace');
  await expect(getDayItems(page)).toContainText('Race pace');
});

test('a timed outline fills the planned minutes', async ({ page }) => {
  await openPlan(page, [INTERVALS_PLAN]);
  await runItemAction(page, 'Edit');
  await fillFields(page, { 'Interval outline': "3 x 20' / 2'r" });
  await expect(getText(page, 'Read as 3 × 20 min · 2:00 rest')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(getDayItems(page)).toContainText('Erg · 60 min · Hard');
});

test('a planned session is deleted after confirmation', async ({ page }) => {
  await openPlan(page, [INTERVALS_PLAN]);
  await runItemAction(page, 'Edit');
  await getButton(page, 'Delete planned session').click();
  await getButton(page, 'Delete').click();

  await expect(getText(page.getByTestId(`plan-day-${MONDAY}`), 'Rest')).toBeVisible();
});

test("Home lists all of today's planned sessions until midnight", async ({ page }) => {
  const gymPlan = buildPlannedSession({ date: MONDAY, type: 'gym', title: 'Strength' });
  await openLogOnMonday(page, { records: [INTERVALS_PLAN, gymPlan] });
  await expect(page.getByTestId('plan-item')).toHaveCount(2);
  await setClock(page, '2026-05-12T00:00:01Z');

  await expect(getText(page, 'Rest day / nothing planned')).toBeVisible();
});

test('an open Plan advances when the week changes', async ({ page }) => {
  await openPlan(page, [INTERVALS_PLAN, buildPlannedSession({ date: NEXT_MONDAY })]);
  await expect(getWeekLoad(page)).toContainText('36 planned');
  await setClock(page, `${NEXT_MONDAY}T00:00:01Z`);

  await expect(getWeekLoad(page)).toContainText('300 planned');
});

test('a distance outline fills an estimate of the planned minutes', async ({ page }) => {
  await openPlan(page, []);
  await getButton(page, 'Plan a session').click();
  await fillFields(page, { 'Interval outline': '8x500m/3:30r' });

  await expect(getField(page, 'Planned minutes')).toHaveValue('16');
});

test('the form shows how a title is read when the outline is blank', async ({ page }) => {
  await openPlan(page, []);
  await getButton(page, 'Plan a session').click();
  await fillFields(page, { Title: '4x1k' });

  await expect(getText(page, 'Title read as 4 × 1000 m')).toBeVisible();
});

test("a day's planned sessions are in the order of their creation", async ({ page }) => {
  await openPlan(page, [
    buildPlannedSession({ id: 'z', date: MONDAY, title: 'Morning', createdAt: Date.parse('2026-05-01') }),
    buildPlannedSession({ id: 'y', date: MONDAY, title: 'Evening', createdAt: Date.parse('2026-05-02') }),
  ]);
  await planSession(page, { minutes: '60', rpe: 5 });

  await expect(getDayItems(page)).toContainText(['Morning', 'Evening', 'Erg session']);
});

test("Home links today's unplanned session of the same type with one tap", async ({ page }) => {
  await openLogOnMonday(page, { records: [INTERVALS_PLAN, buildSession({ localDate: MONDAY })] });
  await getButton(page, 'Mark done').click();

  await expect(page.getByTestId('plan-item')).toContainText('Done · 2000 m in 7:20');
});

test("last week's planned session without a result is shown as missed", async ({ page }) => {
  await openPlan(page, [buildPlannedSession({ date: LAST_SUNDAY })]);

  await expect(getButton(page, /^Steady state/)).toContainText('Missed');
});

test("last week's planned session can still be linked to its result", async ({ page }) => {
  await openPlan(page, [
    buildPlannedSession({ date: LAST_SUNDAY }),
    buildSession({ localDate: LAST_SUNDAY }),
  ]);
  await getButton(page, /^Steady state/).click();
  await getButton(page, /Link$/).click();

  await expect(page.getByTestId('plan-item')).toHaveCount(0);
});
