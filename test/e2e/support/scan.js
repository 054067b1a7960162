import { fileURLToPath } from 'node:url';
import { expect } from '@playwright/test';
import { chooseEffort, fillFields, getButton, getField } from './app.js';

export const SAMPLE_PHOTO_PATH = fileURLToPath(new URL('../../fixtures/sample-monitor.jpg', import.meta.url));

export function toJpegFile(buffer) {
  return { name: 'monitor.jpg', mimeType: 'image/jpeg', buffer };
}

/** On Scan, picks `file` (a path or a Playwright file payload) from the photo library. */
export async function pickPhoto(page, file = SAMPLE_PHOTO_PATH) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Photo library').click();
  await (await fileChooser).setFiles(file);
}

export function openScan(page) {
  return getButton(page, /^Scan,/).click();
}

/** From Home, opens Scan and picks `file`. It does not wait for the result. */
export async function scanPhoto(page, file) {
  await openScan(page);
  await pickPhoto(page, file);
}

export async function expectSampleReview(page) {
  await expect(getField(page, 'Time')).toHaveValue('7:20.0');
}

/** Saves the open session form with an effort of 5 and waits for Result. */
export async function saveSession(page) {
  await chooseEffort(page, 5);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Result' })).toBeVisible();
}

/** Checks that the open session form is blank and can save a typed result. */
export async function expectWorkingBlankForm(page) {
  await expect(getField(page, 'Time')).toHaveValue('');
  await fillFields(page, { Time: '20:00', 'Distance (m)': '5000' });
  await saveSession(page);
}
