import { buildPlannedSession } from '../support/records.js';
import { createTestAccount } from '../support/server.js';
import { createRower, getButton, getField, getText, openApp } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { expectSampleReview, expectWorkingBlankForm, openScan, scanPhoto } from './support/scan.js';

const SERVICE_ERROR = { error: { status: 'UNAVAILABLE', details: { reason: 'serviceError' } } };

// With one scan left, any second charge would end in the paywall prompt.
async function openAppWithOneScanLeft(page) {
  await openApp(page, await createRower({ tier: 'free', scansUsed: 1 }));
}

/** Scans the sample photo, and resolves to the intercepted request's Playwright route. */
async function startInterceptedScan(page) {
  const route = new Promise((resolve) => page.route('**/scanImage', resolve, { times: 1 }));
  await scanPhoto(page);
  return route;
}

test('a file that is no image gets a message, uses no scan, and leads to manual entry', async ({ page }) => {
  await openAppWithOneScanLeft(page);
  await scanPhoto(page, { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('2000 m') });

  await expect(getText(page, "That file isn't a photo we can open")).toBeVisible();
  await expect(getText(page, '1 scan left')).toBeVisible();
  await getButton(page, 'Enter by hand').click();
  await expectWorkingBlankForm(page);
});

test("offline, manual entry keeps the planned session's draft", async ({ page, context }) => {
  const date = new Date().toISOString().slice(0, 10);
  await openApp(page, await createRower({ records: [buildPlannedSession({ date, plannedMin: 45 })] }));
  await context.setOffline(true);
  await getButton(page, /Steady state/).click();
  await getButton(page.getByRole('dialog'), 'Scan').click();

  await expect(getText(page, 'Scanning needs a connection')).toBeVisible();
  await getButton(page, 'Enter by hand').click();
  await expect(getField(page, 'Time')).toHaveValue('45:00.0');
});

test('the paywall prompt appears when another phone has used the last scan', async ({ page }) => {
  const { login, refs } = await createTestAccount({ tier: 'free', scansUsed: 1 });
  await openApp(page, login);
  const route = await startInterceptedScan(page);
  await refs.user.update({ 'scanQuota.used': 2 });
  await route.continue();

  await expect(getText(page, 'No scans left this week')).toBeVisible();
});

test('after a service error, the same photo can be sent again', async ({ page }) => {
  await openAppWithOneScanLeft(page);
  const route = await startInterceptedScan(page);
  await route.fulfill({ status: 503, json: SERVICE_ERROR });

  await expect(getText(page, "Scanning isn't working right now")).toBeVisible();
  await getButton(page, 'Try again').click();
  await expectSampleReview(page);
});

test.describe('after a reply is lost', () => {
  test.beforeEach(async ({ page }) => {
    await openAppWithOneScanLeft(page);
    const route = await startInterceptedScan(page);
    await route.fetch();
    await route.abort();
    await expect(getText(page, "The result didn't arrive")).toBeVisible();
  });

  test('it is fetched again at no cost', async ({ page }) => {
    await getButton(page, 'Try again').click();
    await expectSampleReview(page);
  });

  test('its result is still offered after a restart', async ({ page }) => {
    await page.reload();
    await openScan(page);
    await getButton(page, 'Review result').click();
    await expectSampleReview(page);
  });
});

test('Cancel during "Reading…" uses no scan', async ({ page }) => {
  await openAppWithOneScanLeft(page);
  const route = await startInterceptedScan(page);
  await expect(getText(page, 'Reading…')).toBeVisible();
  const cancelReply = page.waitForResponse('**/cancelScan');
  await getButton(page, 'Cancel').click();
  await cancelReply;

  const { result } = await (await route.fetch()).json();
  expect([result.status, result.account.scanQuota.used]).toEqual(['cancelled', 1]);
  await expect(getButton(page, 'Camera')).toBeVisible();
});

test('a cancel that comes too late says that the scan counts, and offers its result', async ({ page }) => {
  await openAppWithOneScanLeft(page);
  const route = await startInterceptedScan(page);
  await route.fetch();
  await getButton(page, 'Cancel').click();

  await expect(getText(page, 'It counts as a scan, and its result is ready.')).toBeVisible();
  await getButton(page, 'Review result').click();
  await expectSampleReview(page);
  await expect(getButton(page, 'Enlarge photo')).toBeVisible();
});

test('a result under review is offered again after a restart, without using another scan', async ({
  page,
}) => {
  await openAppWithOneScanLeft(page);
  await scanPhoto(page);
  await expectSampleReview(page);

  await page.reload();
  await openScan(page);
  await getButton(page, 'Review result').click();
  await expectSampleReview(page);
});
