import sharp from 'sharp';
import { buildSession } from '../support/records.js';
import { chooseOption, createRower, getButton, getField, getText, openApp, openTab } from './support/app.js';
import { expect, test } from './support/fixtures.js';

function getSessionCard(page, text) {
  return page.getByTestId('session-card').filter({ hasText: text, visible: true });
}

test.beforeEach(async ({ page }) => {
  const records = [
    buildSession({ localDate: '2025-05-01', durationSec: 440 }),
    buildSession({ localDate: '2025-05-10', durationSec: 450, notes: 'Headwind from the fan' }),
  ];
  await openApp(page, await createRower({ records }));
});

test('acceptance 9: deleting the 7:20 piece makes 7:30 the 2k PB', async ({ page }) => {
  await expect(getSessionCard(page, '7:30.0')).not.toContainText('PB');
  await getSessionCard(page, '7:20.0').click();
  await getButton(page, 'Delete session').click();
  await getButton(page, 'Delete').click();

  await expect(getSessionCard(page, '7:30.0')).toContainText('PB');
  await openTab(page, 'Progress');
  await expect(getButton(page, /^2000 m/)).toContainText('7:30.0');
});

test('editing the time updates the split and the PB', async ({ page }) => {
  await getSessionCard(page, '7:30.0').click();
  await getButton(page, 'Edit').click();
  await getField(page, 'Time').fill('7:10');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'PB · 2000 m')).toBeVisible();
  await expect(getText(page, 'Split').locator('..')).toContainText('1:47.5');
});

test('a result is compared with the last attempt at the same workout', async ({ page }) => {
  await getSessionCard(page, '7:30.0').click();
  await expect(getText(page, '10.0 s slower')).toBeVisible();
});

test('Repeat starts a new session with the same distance and no time', async ({ page }) => {
  await getSessionCard(page, '7:30.0').click();
  await getButton(page, 'Repeat').click();
  await expect(getField(page, 'Distance (m)')).toHaveValue('2000');
  await expect(getField(page, 'Time')).toHaveValue('');
});

test('the shared image is 1080 pixels square', async ({ page }) => {
  await getSessionCard(page, '7:20.0').click();
  await getButton(page, 'Share').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share image').click(),
  ]);
  expect(await sharp(await download.path()).metadata()).toMatchObject({ width: 1080, height: 1080 });
});

test('History finds a session by its notes', async ({ page }) => {
  await getButton(page, 'History').click();
  await page.getByLabel('Search').fill('headwind');
  await expect(getSessionCard(page, '2000 m')).toHaveText([/7:30\.0/]);
});

test('the kilometre setting changes how distances are shown', async ({ page }) => {
  await getButton(page, 'Settings').click();
  await chooseOption(page, 'Kilometres');
  await getButton(page, 'Back').click();
  await expect(getSessionCard(page, '7:20.0')).toContainText('2 km');
});

test('correcting only the split offers the time that matches it', async ({ page }) => {
  await getSessionCard(page, '7:20.0').click();
  await getButton(page, 'Edit').click();
  await getField(page, 'Split /500 m').fill('1.49.5');
  await getButton(page, 'Change time to 7:18.0').click();
  await expect(getField(page, 'Time')).toHaveValue('7:18.0');
});
