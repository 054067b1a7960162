import { buildPlannedSession, buildProfile, buildSession } from '../support/records.js';
import { createRower, getButton, getText, openApp, openTab } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { MONDAY, openLogOnMonday } from './support/pastWeek.js';

const BEST_2K = buildSession({ localDate: '2026-05-10', distanceM: 2000, durationSec: 440 });

test('acceptance 8: a 2k best at 1:50.0 gives a 6000 m target of 1:57.9', async ({ page }) => {
  await openLogOnMonday(page, { records: [BEST_2K] });

  await expect(page.getByTestId('target-dist:6000')).toHaveText('6000 m1:57.9');
  await expect(getText(page, 'From your 2000 m in 7:20.0 on 10 May 2026')).toBeVisible();
});

test('an easy planned erg session shows its training range and all-out target', async ({ page }) => {
  const plannedSession = buildPlannedSession({ date: MONDAY, intervalOutline: '6k', plannedRpe: 3 });
  await openLogOnMonday(page, { records: [BEST_2K, plannedSession] });
  await openTab(page, 'Plan');

  const day = page.getByTestId(`plan-day-${MONDAY}`);
  await expect(day).toContainText('Train at 2:07.0–2:14.3');
  await day.getByTestId('plan-item').click();
  await expect(page.getByTestId('target-card')).toContainText('All-out target for 6000 m1:57.9');
});

for (const [intervalOutline, expectedText] of [
  ['8x500m/3:30r', 'Your 2k pace 1:50.0'],
  ['500m', 'All-out 500 m pace 1:40.0'],
  ['2x6k', 'All-out 6000 m pace 1:57.9'],
]) {
  test(`a hard planned ${intervalOutline} shows "${expectedText}"`, async ({ page }) => {
    const plannedSession = buildPlannedSession({ date: MONDAY, intervalOutline, plannedRpe: 9 });
    await openLogOnMonday(page, { records: [BEST_2K, plannedSession] });

    await expect(page.getByTestId('plan-item')).toContainText(expectedText);
  });
}

test('without an erg result, targets come from the baseline 2k', async ({ page }) => {
  const profile = buildProfile({ baseline2kSec: 480 });
  await openApp(page, await createRower({ tier: 'trial', records: [profile] }));

  await expect(page.getByTestId('target-dist:500')).toContainText('1:50.0');
  await expect(getText(page, 'From your baseline 2k of 8:00.0')).toBeVisible();
});

test('without a result or a baseline, Home asks for an erg piece', async ({ page }) => {
  await openApp(page, await createRower({ tier: 'pro' }));

  await expect(getText(page, 'Log an erg piece to get targets.')).toBeVisible();
  await expect(getText(page, 'Only the last 180 days count.')).toBeVisible();
});

test('a free account gets a link to Pro instead of targets', async ({ page }) => {
  await openApp(page, await createRower({ tier: 'free', records: [BEST_2K] }));
  await page.getByTestId('session-card').click();

  await expect(getButton(page, /^Target splits/)).toBeVisible();
  await expect(page.getByTestId(/^target-/)).toHaveCount(0);
});
