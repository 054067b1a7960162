import sharp from 'sharp';
import { drawMemoryScreen, listPageStarts } from '../support/drawing/index.js';
import { buildScanResult, TWO_PAGE_WORKOUT } from '../support/scanResults.js';
import { createRower, getButton, getField, getText, openApp, setClock } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import {
  expectWorkingBlankForm,
  openScan,
  pickPhoto,
  SAMPLE_PHOTO_PATH,
  saveSession,
  scanPhoto,
  toJpegFile,
} from './support/scan.js';

const SAMPLE_PHOTO_EVENING = '2027-01-05T18:00Z';

function getRowFields(page, labelPattern) {
  return page.getByRole('textbox', { name: labelPattern });
}

function drawWorkoutPages() {
  return Promise.all(
    listPageStarts(TWO_PAGE_WORKOUT).map((firstRowIndex) =>
      drawMemoryScreen(TWO_PAGE_WORKOUT, { firstRowIndex }),
    ),
  );
}

test.beforeEach(async ({ page }) => {
  await openApp(page, await createRower({ tier: 'trial' }));
});

test('acceptance 6: a scan pre-fills the form, and nothing is saved before Save', async ({ page }) => {
  await setClock(page, SAMPLE_PHOTO_EVENING);
  await scanPhoto(page);

  await expect(getField(page, 'Time')).toHaveValue('7:20.0');
  await expect(getField(page, 'Distance (m)')).toHaveValue('2000');
  await expect(getField(page, 'Split /500 m')).toHaveValue('1:50.0');
  await expect(getField(page, 'Rate (spm)')).toHaveValue('30');
  const splitTimes = await getRowFields(page, /^Split \d+ time$/).evaluateAll((inputs) =>
    inputs.map(({ value }) => value),
  );
  expect(splitTimes).toEqual(['1:48.2', '1:50.6', '1:51.4', '1:49.8']);

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(getText(page, 'Log your first session')).toBeVisible();

  await scanPhoto(page);
  await saveSession(page);
  await page.reload();
  await expect(getButton(page, /7:20\.0/)).toHaveCount(1);
});

test('a low-confidence field is highlighted beside an enlargeable photo', async ({ page }) => {
  await setClock(page, SAMPLE_PHOTO_EVENING);
  await page.route('**/scanImage', async (route) => {
    const response = await route.fetch();
    const { result } = await response.json();
    await route.fulfill({
      response,
      json: { result: { ...result, ...buildScanResult({}, { avgRateSpm: 0.5 }) } },
    });
  });
  await scanPhoto(page);

  await expect(getText(page, 'Check this')).toHaveCount(1);
  await getButton(page, 'Enlarge photo').click();
  await expect(page.getByRole('dialog', { name: 'Photo' })).toBeVisible();
  await getButton(page, 'Close photo').click();
  await getField(page, 'Rate (spm)').fill('31');
  await expect(getText(page, 'Check this')).toHaveCount(0);
});

test('the upload is a small upright JPEG with no metadata', async ({ page }) => {
  const sidewaysPhoto = await sharp(
    await sharp(SAMPLE_PHOTO_PATH).resize(1800, 2400, { fit: 'contain' }).toBuffer(),
  )
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const upload = page.waitForRequest('**/scanImage');
  await scanPhoto(page, toJpegFile(sidewaysPhoto));

  const { imageBase64 } = (await upload).postDataJSON().data;
  const { format, width, height, exif } = await sharp(Buffer.from(imageBase64, 'base64')).metadata();
  expect({ format, width, height, exif }).toEqual({
    format: 'jpeg',
    width: 1200,
    height: 1600,
    exif: undefined,
  });
});

test('another page completes a long workout, and an edit stays on its interval', async ({ page }) => {
  const [firstPage, lastPage] = await drawWorkoutPages();
  await scanPhoto(page, toJpegFile(lastPage));
  await expect(getText(page, '7 of 15 intervals')).toBeVisible();
  await getField(page, 'Interval 7 rate').fill('33');
  await getField(page, 'Notes').fill('Strong finish');

  await getButton(page, 'Add next page').click();
  await pickPhoto(page, SAMPLE_PHOTO_PATH);
  await expect(getText(page, 'That page is from a different workout')).toBeVisible();
  await pickPhoto(page, toJpegFile(firstPage));

  await expect(getRowFields(page, /^Interval \d+ time$/)).toHaveCount(15);
  await expect(getField(page, 'Interval 7 rate')).toHaveValue('28');
  await expect(getField(page, 'Interval 15 rate')).toHaveValue('33');
  await expect(getField(page, 'Notes')).toHaveValue('Strong finish');
  await expect(getButton(page, 'Add next page')).toBeHidden();
});

test('a page that adds no rows says so', async ({ page }) => {
  const [firstPage] = await drawWorkoutPages();
  await scanPhoto(page, toJpegFile(firstPage));
  await getButton(page, 'Add next page').click();
  await pickPhoto(page, toJpegFile(firstPage));

  await expect(page.getByText('That photo added no new rows.')).toBeVisible();
});

test('after a restart, Home leads back to every page of an unsaved scan', async ({ page }) => {
  const [firstPage, lastPage] = await drawWorkoutPages();
  await scanPhoto(page, toJpegFile(firstPage));
  await getButton(page, 'Add next page').click();
  await pickPhoto(page, toJpegFile(lastPage));
  await getField(page, 'Interval 15 time').waitFor();
  await page.reload();
  await getButton(page, 'Check scan').click();
  await getButton(page, 'Review result').click();

  await expect(getRowFields(page, /^Interval \d+ time$/)).toHaveCount(15);
});

test('a second scan of a saved result warns of the duplicate', async ({ page }) => {
  await setClock(page, SAMPLE_PHOTO_EVENING);
  await scanPhoto(page);
  await saveSession(page);
  await getButton(page, 'Back').click();
  await scanPhoto(page);

  await expect(getText(page, 'Already in your log')).toBeVisible();
});

test('a camera photo of something else gives "Couldn\'t read the screen" and a blank form', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['camera']);
  await openScan(page);
  await getButton(page, 'Camera').click();
  await expect(getText(page, 'Fit the whole screen in the frame')).toBeVisible();
  // A browser reports the camera as ready before its first frame.
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await getButton(page, 'Take photo').click();

  await expect(getText(page, "Couldn't read the screen")).toBeVisible();
  await expectWorkingBlankForm(page);
});

test('acceptance 7: a denied camera is explained, with a settings link and manual entry', async ({
  page,
}) => {
  await openScan(page);
  await getButton(page, 'Camera').click();

  await expect(page.getByText('Bowball needs the camera to photograph your monitor.')).toBeVisible();
  const settingsDialog = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await getButton(page, 'Open settings').click();
  await settingsDialog;

  await getButton(page, 'Enter by hand').click();
  await expectWorkingBlankForm(page);
});
