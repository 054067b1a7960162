import { buildSession } from '../support/records.js';
import { createRower, fillFields, getButton, getText, logSession, openApp, signIn } from './support/app.js';
import { expect, test } from './support/fixtures.js';

/** Goes offline, logs a gym session, and opens Settings. */
async function logSessionOffline(page) {
  await page.context().setOffline(true);
  await logSession(page, { type: 'Gym', fields: { Time: '45:00' }, rpe: 6 });
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
}

/** Sets a main goal on a second device, and waits until it has synced. */
async function setMainGoalElsewhere(browser, login) {
  const page = await browser.newPage();
  await openApp(page, login);
  await getButton(page, 'Set a main goal').click();
  await fillFields(page, { 'Target time': '7.00' });
  await getButton(page, 'Save').click();
  await getButton(page, 'Settings').click();
  await getText(page, 'Up to date').waitFor();
  await page.close();
}

test('acceptance 10: a gym session logged offline appears on a second device after reconnecting', async ({
  page,
  browser,
}) => {
  const login = await createRower();
  const secondPage = await browser.newPage();
  await openApp(secondPage, login);
  await openApp(page, login);

  await logSessionOffline(page);
  await expect(getText(page, '1 change saved on this phone, waiting to sync')).toBeVisible();
  await page.context().setOffline(false);
  await expect(getText(page, 'Up to date')).toBeVisible();

  await secondPage.reload();
  await expect(secondPage.getByTestId('session-card')).toContainText('Gym');
  await secondPage.close();
});

test('signing out offline warns of the unsynced session, which returns with its account', async ({
  page,
}) => {
  const login = await createRower();
  await openApp(page, login);
  await logSessionOffline(page);

  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 change could not be synced');
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await getButton(page, 'Sign in with Google').waitFor();
  await page.context().setOffline(false);
  await signIn(page, login);

  await expect(page.getByTestId('session-card')).toContainText('Gym');
});

test('a damaged stored session is reported on Home and restored from the server', async ({ page }) => {
  await openApp(page, await createRower({ records: [buildSession({ id: 'damaged' }), buildSession()] }));
  await page.evaluate(() => {
    const damagedKey = Object.keys(localStorage).find((key) => key.endsWith(':record:damaged'));
    localStorage.setItem(damagedKey, '{"record":');
  });
  await page.reload();

  await expect(getText(page, '1 damaged entry set aside')).toBeVisible();
  await expect(page.getByTestId('session-card')).toHaveCount(2);
  await getButton(page, 'Dismiss').click();
  await expect(getText(page, '1 damaged entry set aside')).toHaveCount(0);
});

test("dismissing the trial notice keeps another device's change to the profile", async ({
  page,
  browser,
}) => {
  const login = await createRower({ tier: 'free' });
  await openApp(page, login);
  await setMainGoalElsewhere(browser, login);
  await getButton(page, 'Got it').click();

  await expect(getButton(page, /^2000 m in 7:00/)).toBeVisible();
});

test("opening Settings fetches another device's change to the profile", async ({ page, browser }) => {
  const login = await createRower();
  await openApp(page, login);
  await setMainGoalElsewhere(browser, login);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^2000 m in 7:00/)).toBeVisible();
});
