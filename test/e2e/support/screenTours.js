// Each tour walks through the screens of one kind of account, and calls `inspect(screenName)` on each.
import { toLocalDate } from '@bowball/domain';
import { buildSampleLog } from '../../../dev/sampleData/index.js';
import {
  createLogin,
  createRower,
  fillFields,
  getButton,
  openApp,
  openTab,
  signIn,
  waitForHome,
} from './app.js';
import { buildExtremeLog } from './extremeLog.js';
import { openScan, pickPhoto, scanPhoto } from './scan.js';

const IMPORT_FILE = {
  name: 'training.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from('Date,Time,Distance\n2024-03-02,7:31.2,2000\n2024-03-09,19:48.0,5000\n2024-03-16,,\n'),
};

/** Opens a screen by pressing `control`, inspects it, and returns with the button named `closeName`. */
async function visitScreen({ page, inspect }, screenName, control, closeName = 'Back') {
  await control.first().click();
  await inspect(screenName);
  await getButton(page, closeName).click();
}

async function visitTabs({ page, inspect }) {
  for (const tabName of ['Plan', 'Progress', 'Home']) {
    await openTab(page, tabName);
    await inspect(tabName.toLowerCase());
  }
}

async function visitSession(tour, workoutName) {
  const { page, inspect } = tour;
  await page.getByTestId('session-card').filter({ hasText: workoutName, visible: true }).first().click();
  await inspect('result');
  await visitScreen(tour, 'share-card', getButton(page, 'Share'));
  await visitScreen(tour, 'edit-session', getButton(page, 'Edit'));
  await getButton(page, 'Back').click();
}

async function runNewcomerTour(tour) {
  const { page, inspect } = tour;
  await page.goto('/');
  await getButton(page, 'Sign in with Google').waitFor();
  await inspect('sign-in');
  await signIn(page, createLogin());
  await fillFields(page, { 'Display name': 'Newcomer' });
  await inspect('onboarding');
  await getButton(page, 'Start training').click();
  await waitForHome(page);

  await visitTabs(tour);
  await visitScreen(tour, 'planned-session-edit', getButton(page, /^Rest day/));
  await visitScreen(tour, 'goal-edit', getButton(page, 'Set a main goal'));
  await getButton(page, 'Settings').click();
  await inspect('settings');
  await visitScreen(tour, 'export', getButton(page, /^Export/));
  await getButton(page, 'Back').click();

  await getButton(page, 'Log').click();
  await inspect('log-session');
  await fillFields(page, { Time: '7:75', 'Rate (spm)': '90' });
  await getButton(page, 'Add interval').click();
  await getButton(page, 'Save').click();
  await inspect('log-session-errors');
  await visitScreen(tour, 'discard-prompt', getButton(page, 'Back'), 'Discard');
}

async function runScanTour(tour) {
  const { page, inspect } = tour;
  await openApp(page, await createRower());
  await openScan(page);
  await inspect('start');
  await getButton(page, 'Camera').click();
  await getButton(page, 'Open settings').waitFor();
  await inspect('camera-denied');
  await page.context().grantPermissions(['camera']);
  await visitScreen(tour, 'camera', getButton(page, 'Camera'), 'Close camera');

  await page.route(/scanImage/, () => {}, { times: 1 });
  await Promise.all([page.waitForRequest(/scanImage/), pickPhoto(page)]);
  await inspect('reading');
  await getButton(page, 'Back').click();

  await scanPhoto(page);
  await getButton(page, 'Enlarge photo').waitFor();
  await inspect('review');
  await visitScreen(tour, 'photo', getButton(page, 'Enlarge photo'), 'Close photo');
}

async function runFreeTour(tour) {
  const { page, inspect } = tour;
  const records = buildSampleLog({
    today: toLocalDate(Date.now()),
    sessionCount: 1,
    displayName: 'Free rower',
  });
  await openApp(page, await createRower({ tier: 'free', scansUsed: 2, records }));
  await visitTabs(tour);
  await openScan(page);
  await inspect('scan-quota');
  await visitScreen(tour, 'paywall', getButton(page, 'Upgrade to Pro'));
  await getButton(page, 'Back').click();

  await getButton(page, 'Settings').click();
  await getButton(page, /^Import/).click();
  await inspect('import');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose files').click(),
  ]);
  await fileChooser.setFiles(IMPORT_FILE);
  await getButton(page, /^Import \d/).waitFor();
  await inspect('import-preview');
}

async function runProTour(tour) {
  const { page, inspect } = tour;
  const records = buildSampleLog({ today: toLocalDate(Date.now()) });
  await openApp(page, await createRower({ tier: 'pro', records }));
  await visitTabs(tour);

  await openTab(page, 'Progress');
  await visitScreen(tour, 'piece-history', page.getByTestId('best-dist:2000'));
  await openTab(page, 'Plan');
  await visitScreen(tour, 'copy-week', getButton(page, /^Copy/), 'Close');
  await page.getByTestId('plan-item').last().click();
  await visitScreen(tour, 'move-planned-session', getButton(page, 'Move'), 'Close');

  await openTab(page, 'Home');
  await getButton(page, 'Settings').click();
  await inspect('settings');
  await visitScreen(tour, 'profile-edit', getButton(page, 'Edit profile'));
  await visitScreen(tour, 'reminder-edit', getButton(page, 'Add reminder'));
  await visitScreen(tour, 'export', getButton(page, /^Export/));
  await getButton(page, 'Back').click();

  await getButton(page, 'History').click();
  await inspect('history');
  await page.getByLabel('Search').fill('2k hard');
  await visitSession(tour, /^2000 m.*PB/);
}

async function runExtremeTour(tour) {
  const { page } = tour;
  await openApp(page, await createRower({ records: buildExtremeLog() }));
  await visitTabs(tour);
  await visitScreen(tour, 'planned-session', page.getByTestId('plan-item'), 'Close');
  await visitScreen(tour, 'settings', getButton(page, 'Settings'));
  await visitSession(tour, '12 ×');
}

export const SCREEN_TOURS = {
  newcomer: runNewcomerTour,
  scan: runScanTour,
  free: runFreeTour,
  pro: runProTour,
  extreme: runExtremeTour,
};
