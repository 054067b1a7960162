import { addWeeks, getWeekStart, MS_PER_DAY } from '@bowball/domain';
import { createRower, getButton, getText, openApp, setClock, waitForHome } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import {
  expectSampleReview,
  expectWorkingBlankForm,
  openScan,
  pickPhoto,
  scanPhoto,
} from './support/scan.js';

// The browser's time zone is UTC.
const NEXT_MONDAY = Date.parse(addWeeks(getWeekStart(new Date().toISOString().slice(0, 10)), 1));

async function openPaywall(page) {
  await openScan(page);
  await getButton(page, 'Upgrade to Pro').click();
}

test.describe('a free rower who has used 2 scans', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, await createRower({ tier: 'free', scansUsed: 2, quotaResetsAt: NEXT_MONDAY }));
  });

  test('acceptance 4: Scan shows the paywall prompt and manual entry, and no camera', async ({ page }) => {
    await openScan(page);

    await expect(getText(page, 'No scans left this week')).toBeVisible();
    await expect(getButton(page, 'Upgrade to Pro')).toBeVisible();
    await expect(getButton(page, 'Camera')).toHaveCount(0);
    await expect(page.locator('video')).toHaveCount(0);
    await getButton(page, 'Enter by hand').click();
    await expectWorkingBlankForm(page);
  });

  test('acceptance 5: on Monday, Home shows "2 scans left"', async ({ page }) => {
    await expect(getText(page, '0 scans left')).toBeVisible();
    await setClock(page, NEXT_MONDAY);
    await expect(getText(page, '2 scans left')).toBeVisible();

    await scanPhoto(page);
    await expectSampleReview(page);
  });

  test('can scan again after buying Pro', async ({ page }) => {
    await openPaywall(page);
    await page.getByRole('radio', { name: 'Monthly' }).click();
    await getButton(page, 'Subscribe, £3.99 a month').click();
    await expect(page.getByText('Monthly plan, paid until')).toBeVisible();

    await getButton(page, 'Done').click();
    await pickPhoto(page);
    await expectSampleReview(page);
  });

  test('gets Pro from Restore purchases only if the store has a purchase', async ({ page }) => {
    await openPaywall(page);
    await getButton(page, 'Restore purchases').click();
    await expect(page.getByText('no active subscription to restore')).toBeVisible();

    await page.evaluate(() => window.bowballDev.billing.purchase('yearly'));
    await getButton(page, 'Restore purchases').click();
    await expect(getText(page, 'You have Pro')).toBeVisible();
  });

  test('gets Pro at the next start if the receipt did not reach the server', async ({ page }) => {
    await page.route('**/verifyReceipt', (route) => route.abort(), { times: 1 });
    await openPaywall(page);
    await getButton(page, /^Subscribe/).click();
    await expect(page.getByText("We couldn't confirm your purchase yet.")).toBeVisible();

    await page.reload();
    await expect(getText(page, 'Unlimited')).toBeVisible();
  });

  test('is told that purchases are not available when the store has no offers', async ({ page }) => {
    await page.evaluate(() => Object.assign(window.bowballDev.billing, { getOffers: async () => [] }));
    await openPaywall(page);

    await expect(getText(page, 'Purchases are not available')).toBeVisible();
    await expect(getButton(page, /^Subscribe/)).toHaveCount(0);
  });
});

test('the end of the trial shows a single notice', async ({ page }) => {
  const notice = getText(page, 'Your Pro trial has ended');
  await openApp(page, await createRower({ tier: 'trial' }));
  await expect(getText(page, 'Unlimited')).toBeVisible();
  await expect(notice).toBeHidden();

  await setClock(page, Date.now() + 7 * MS_PER_DAY);
  await expect(notice).toBeVisible();
  await getButton(page, 'Got it').click();
  await expect(notice).toBeHidden();

  await page.reload();
  await waitForHome(page);
  await expect(getText(page, '2 scans left')).toBeVisible();
  await expect(notice).toBeHidden();
});

test('after 3 days with no server reply, Pro counts as free for scans only', async ({ page }) => {
  await openApp(page, await createRower({ tier: 'pro' }));
  await page.route('**/syncRecords', (route) => route.abort());
  await setClock(page, Date.now() + 4 * MS_PER_DAY);

  await expect(getText(page, '2 scans left')).toBeVisible();
  await getButton(page, 'Settings').click();
  await expect(page.getByText('Yearly plan, paid until')).toBeVisible();
});
