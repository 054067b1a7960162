import {
  chooseEffort,
  createRower,
  fillFields,
  getButton,
  getField,
  getText,
  logSession,
  openApp,
  openTab,
  waitForHome,
} from './support/app.js';
import { expect, test } from './support/fixtures.js';

const TWO_K_FIELDS = { Time: '7:20.0', 'Distance (m)': '2000' };
const HARD_RED = 'rgb(255, 90, 80)';

test.beforeEach(async ({ page }) => {
  await openApp(page, await createRower());
});

test('acceptance 1: a new account starts with empty states and both log buttons', async ({ page }) => {
  await expect(getText(page, 'Log your first session')).toBeVisible();
  await expect(getButton(page, 'Log')).toBeVisible();
  await expect(getButton(page, 'Scan, Unlimited')).toBeVisible();
  await expect(page.getByTestId('session-card')).toHaveCount(0);

  await openTab(page, 'Progress');
  await expect(getText(page, 'Log sessions to see progress.')).toBeVisible();
});

test('acceptance 2: 2000 m in 7:20.0 at RPE 9 is a red PB with split 1:50.0 and load 66.0', async ({
  page,
}) => {
  await logSession(page, { fields: TWO_K_FIELDS, rpe: 9 });

  await expect(getText(page, 'Split').locator('..')).toContainText('1:50.0');
  await expect(getText(page, 'Load').locator('..')).toContainText('66.0');
  await expect(page.getByRole('heading', { name: '2000 m' })).toHaveCSS('color', HARD_RED);
  await expect(getText(page, 'PB · 2000 m')).toBeVisible();

  await getButton(page, 'Share').click();
  await expect(getText(page.getByTestId('share-card'), 'PB')).toBeVisible();
});

test('acceptance 3: a split that disagrees with time and distance warns before saving', async ({ page }) => {
  await getButton(page, 'Log').click();
  await fillFields(page, { 'Distance (m)': '2000', Time: '8:00', 'Split /500 m': '1:50' });
  await expect(getText(page, "Time, distance and split don't agree")).toBeVisible();

  await chooseEffort(page, 6);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('2000 m in 8:00.0 is a 2:00.0 split, not 1:50.0.');
});

test('a saved session is on Home after a reload', async ({ page }) => {
  await logSession(page, { type: 'Water', fields: { Time: '62.30', 'Distance (m)': '12k' }, rpe: 4 });
  await page.reload();
  await expect(page.getByTestId('session-card')).toContainText(/12,000 m.*Water.*1:02:30\.0/);
});

test('distance and a split typed without a colon fill in the time', async ({ page }) => {
  await getButton(page, 'Log').click();
  await fillFields(page, { 'Distance (m)': '5000', 'Split /500 m': '1.59.9' });
  await expect(getField(page, 'Time')).toHaveValue('19:59.0');
});

test('typed intervals give the totals and a best for the interval distance', async ({ page }) => {
  await getButton(page, 'Log').click();
  await getButton(page, 'Add interval').click();
  await fillFields(page, {
    'Interval 1 metres': '500',
    'Interval 1 time': '1.40',
    'Interval 1 rest': '2.00',
  });
  for (const number of [2, 3, 4]) {
    await getButton(page, 'Add interval').click();
    await getField(page, `Interval ${number} time`).fill('1:41.0');
  }
  await chooseEffort(page, 9);
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: '4 × 500 m' })).toBeVisible();
  await expect(getText(page, '6:43.0')).toBeVisible();
  await expect(getText(page, /^PB · /)).toHaveText(['PB · 500 m']);
});

test('an invalid time is explained beside its field', async ({ page }) => {
  await getButton(page, 'Log').click();
  await fillFields(page, { Time: '7:75', 'Distance (m)': '2000' });
  await expect(getField(page, 'Time').locator('..')).toContainText('Seconds must be under 60');
});

test('leaving a changed form asks first', async ({ page }) => {
  await getButton(page, 'Log').click();
  await getField(page, 'Notes').fill('Felt strong');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Notes')).toHaveValue('Felt strong');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(getText(page, 'Log your first session')).toBeVisible();
});

test('a double tap on Save saves once', async ({ page }) => {
  await getButton(page, 'Log').click();
  await fillFields(page, TWO_K_FIELDS);
  await chooseEffort(page, 9);
  await getButton(page, 'Save').evaluate((button) => {
    button.click();
    button.click();
  });
  await page.getByRole('heading', { name: 'Result' }).waitFor();
  await page.reload();
  await waitForHome(page);
  await expect(page.getByTestId('session-card')).toHaveCount(1);
});

test('a failed write is shown and the form keeps its content', async ({ page }) => {
  await getButton(page, 'Log').click();
  await fillFields(page, TWO_K_FIELDS);
  await chooseEffort(page, 9);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText("Couldn't save on this phone");
  await expect(getField(page, 'Time')).toHaveValue('7:20.0');
});

test('an interval added and removed again leaves a continuous piece', async ({ page }) => {
  await getButton(page, 'Log').click();
  await fillFields(page, TWO_K_FIELDS);
  await chooseEffort(page, 9);
  await getButton(page, 'Add interval').click();
  await getButton(page, 'Remove interval 1').click();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'PB · 2000 m')).toBeVisible();
});

test('an error clears when a change to another field resolves it', async ({ page }) => {
  await getButton(page, 'Log').click();
  await getButton(page, 'Add interval').click();
  await getField(page, 'Interval 1 metres').fill('500');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Enter the total time')).toBeVisible();

  await getField(page, 'Interval 1 time').fill('1.40');
  await expect(getText(page, 'Enter the total time')).toHaveCount(0);
});
