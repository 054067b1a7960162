import path from 'node:path';
import { getButton } from './app.js';

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, '../../fixtures/logbooks');

export const SEASON_FILE = path.join(FIXTURE_DIRECTORY, 'season.csv');
export const AMBIGUOUS_DATES_FILE = path.join(FIXTURE_DIRECTORY, 'ambiguous-dates.csv');

/** Opens the "Import" or "Export" screen from Home. */
export async function openTransferScreen(page, name) {
  await getButton(page, 'Settings').click();
  await getButton(page, new RegExp(`^${name}`)).click();
}

/** `files` are paths or Playwright file payloads. */
export async function chooseImportFiles(page, files) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, /^Choose (other )?files/).click(),
  ]);
  await fileChooser.setFiles(files);
}
