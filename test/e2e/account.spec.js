import { buildSession } from '../support/records.js';
import {
  createLogin,
  createRower,
  fillFields,
  getButton,
  getField,
  getText,
  openApp,
  signIn,
  waitForHome,
} from './support/app.js';
import { expect, test } from './support/fixtures.js';

async function openOnboarding(page) {
  await page.goto('/');
  await signIn(page, createLogin());
  await getText(page, 'Welcome').waitFor();
}

function listStorageKeys(page) {
  return page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('bowball:')));
}

test('a failed sign-in says so and stays on the screen', async ({ page }) => {
  await page.route(/accounts:signInWithIdp/, (route) => route.abort());
  await page.goto('/');
  await signIn(page, createLogin());

  await expect(getText(page, 'Sign-in failed, try again')).toBeVisible();
  await expect(getButton(page, 'Sign in with Apple')).toBeVisible();
});

test('onboarding starts the trial with the main goal and targets from the baseline', async ({ page }) => {
  await openOnboarding(page);
  await fillFields(page, {
    'Display name': 'New rower',
    'Baseline 2k (optional)': '7.20',
    'Target time': '6.59',
    'Goal title': 'Break seven',
  });
  await getButton(page, 'Start training').click();

  await expect(getButton(page, 'Scan, Unlimited')).toBeVisible();
  await expect(getText(page, 'Break seven')).toBeVisible();
  await expect(page.getByText('1:57.9')).toBeVisible();
});

test('onboarding without a connection keeps what was typed', async ({ page, context }) => {
  await openOnboarding(page);
  await fillFields(page, { 'Display name': 'New rower' });
  await context.setOffline(true);
  await getButton(page, 'Start training').click();

  await expect(page.getByText("Couldn't create your account")).toBeVisible();
  await expect(getField(page, 'Display name')).toHaveValue('New rower');
});

test('a returning rower waits for a failing first sync, then goes to Home', async ({ page }) => {
  await page.route(/syncRecords/, (route) => route.abort());
  await page.goto('/');
  await signIn(page, await createRower({ records: [buildSession()] }));
  await getButton(page, 'Try again').click();
  await expect(getText(page, "Couldn't load your log")).toBeVisible();

  await page.unroute(/syncRecords/);

  await expect(page.getByTestId('session-card')).toHaveCount(1);
});

test('an edited profile survives a restart', async ({ page }) => {
  await openApp(page, await createRower());
  await getButton(page, 'Settings').click();
  await getButton(page, 'Edit profile').click();
  await fillFields(page, { 'Display name': 'Stroke seat', 'Baseline 2k (optional)': '6:59.4' });
  await getButton(page, 'Save').click();
  await getText(page, 'Stroke seat').waitFor();

  await page.reload();
  await waitForHome(page);
  await getButton(page, 'Settings').click();

  await expect(getText(page, '6:59.4')).toBeVisible();
});

test('signing out removes the synced log from the phone', async ({ page }) => {
  await openApp(page, await createRower({ records: [buildSession()] }));
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await expect(getButton(page, 'Sign in with Google')).toBeVisible();
  await expect.poll(() => listStorageKeys(page)).toEqual([]);
});

test('deleting the account empties the phone, and the same login starts as a newcomer', async ({ page }) => {
  const login = await createRower({ records: [buildSession()] });
  await openApp(page, login);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete everything').click();

  await expect(getText(page, 'Your account has been deleted.')).toBeVisible();
  await expect.poll(() => listStorageKeys(page)).toEqual([]);
  await signIn(page, login);
  await expect(getText(page, 'Welcome')).toBeVisible();
});
