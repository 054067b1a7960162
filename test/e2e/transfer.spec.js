import { readFile } from 'node:fs/promises';
import { buildGoal, buildPlannedSession, buildSession } from '../support/records.js';
import { chooseEffort, createRower, getButton, getText, openApp, openTab } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import {
  AMBIGUOUS_DATES_FILE,
  chooseImportFiles,
  openTransferScreen,
  SEASON_FILE,
} from './support/transfer.js';

async function openAsNewRower(page, screenName, seedOptions) {
  await openApp(page, await createRower({ tier: 'free', ...seedOptions }));
  await openTransferScreen(page, screenName);
}

async function importSeason(page) {
  await chooseImportFiles(page, SEASON_FILE);
  await getButton(page, 'Import 5 sessions').click();
  await expect(getText(page, 'Added to your log')).toBeVisible();
}

async function downloadExport(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, buttonName).click()]);
  return download.path();
}

test('the preview shows the date range, bests, duplicates and skipped rows', async ({ page }) => {
  const typedSession = buildSession({ localDate: '2024-03-27', durationSec: 1800, distanceM: 7410 });
  await openAsNewRower(page, 'Import', { records: [typedSession] });
  await chooseImportFiles(page, SEASON_FILE);

  await expect(getButton(page, 'Import 4 sessions')).toBeVisible();
  for (const text of ['8 Mar 2024 – 20 Apr 2024', '7:04.6', '1Duplicates', 'No time', 'Row 5']) {
    await expect(getText(page, text)).toBeVisible();
  }
});

test('a free rower imports offline from the empty Progress tab and sees the bests', async ({
  page,
  context,
}) => {
  await openApp(page, await createRower({ tier: 'free' }));
  await context.setOffline(true);
  await openTab(page, 'Progress');
  await getButton(page, /^Import/).click();
  await importSeason(page);
  await getButton(page, 'See your progress').click();
  await expect(page.getByTestId('best-dist:2000')).toContainText('7:04.6');
});

test('the same file again has nothing to import', async ({ page }) => {
  await openAsNewRower(page, 'Import');
  await importSeason(page);
  await page.reload();
  await openTransferScreen(page, 'Import');
  await chooseImportFiles(page, SEASON_FILE);
  await expect(getText(page, 'No new sessions')).toBeVisible();
});

test('an import can be undone after a restart, and then repeated', async ({ page }) => {
  await openAsNewRower(page, 'Import');
  await importSeason(page);
  await page.reload();
  await openTransferScreen(page, 'Import');
  await getButton(page, 'Undo import of 5 sessions').click();
  await getButton(page, 'Remove').click();
  await expect(getText(page, 'Earlier imports')).toBeHidden();
  await importSeason(page);
});

test('an estimated effort is marked until the rower changes it', async ({ page }) => {
  await openAsNewRower(page, 'Import');
  await importSeason(page);
  await page.reload();
  await getButton(page, /3:02\.5/).click();
  await expect(getText(page, 'Effort (estimated)')).toBeVisible();

  await getButton(page, /^Edit/).click();
  await chooseEffort(page, 10);
  await getButton(page, 'Save').click();
  await page.getByRole('heading', { name: 'Result' }).waitFor();
  await expect(getText(page, 'Effort')).toBeVisible();
});

test('of several files, the one with ambiguous dates gets a question', async ({ page }) => {
  await openAsNewRower(page, 'Import');
  await chooseImportFiles(page, [SEASON_FILE, AMBIGUOUS_DATES_FILE]);
  await getButton(page, '4 March 2024, Month first').click();
  await expect(getText(page, '4 Mar 2024 – 4 May 2024')).toBeVisible();
  await expect(getButton(page, 'Import 7 sessions')).toBeVisible();
});

test('a file that is no training log gets a message', async ({ page }) => {
  await openAsNewRower(page, 'Import');
  await chooseImportFiles(page, {
    name: 'bank.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Date,Payee\n'),
  });
  await expect(page.getByRole('alert')).toContainText("This isn't a training log");
});

test('the shared spreadsheet holds a formula-like note as text', async ({ page }) => {
  await openAsNewRower(page, 'Export', { records: [buildSession({ notes: '=1+1' })] });
  const text = await readFile(await downloadExport(page, 'Share spreadsheet'), 'utf8');
  expect(text).toMatch(/2026-05-10,07:00,Erg,7:20\.0,.*,'=1\+1,/);
});

test("a Pro rower's backup restores in a free account, which stays free", async ({ page, browser }) => {
  const proPage = await browser.newPage();
  const records = [buildSession(), buildPlannedSession(), buildGoal()];
  await openAsNewRower(proPage, 'Export', { tier: 'pro', displayName: 'Pro rower', records });
  const buffer = await readFile(await downloadExport(proPage, 'Share backup'));
  await proPage.close();

  await openAsNewRower(page, 'Import');
  await chooseImportFiles(page, { name: 'backup.json', mimeType: 'application/json', buffer });
  await getButton(page, 'Restore').click();
  await expect(getText(page, /1 session · 1 planned session · 1 goal/)).toBeVisible();
  await page.reload();
  await expect(getText(page, '2 scans left')).toBeVisible();
  await getButton(page, 'Settings').click();
  await expect(getText(page, 'Pro rower')).toBeVisible();
});
