// Usage: npm run screenshots -- [TOUR...]
// Draws every screen into screenshots/ at two phone sizes, and redraws the README's picture.
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { serveWebBuild } from '../dev/webBuild.js';
import { waitForRender } from '../test/e2e/support/app.js';
import { LAUNCH_OPTIONS, PHONE_OPTIONS, SMALL_VIEWPORT } from '../test/e2e/support/browserOptions.js';
import { SCREEN_TOURS } from '../test/e2e/support/screenTours.js';

const README_IMAGE_PATH = 'docs/screens.png';
const README_SCREENS = ['pro-home', 'scan-review', 'pro-result', 'pro-plan', 'pro-progress'];
const README_GAP_PX = 16;

function getScreenshotPath({ width, height }, name) {
  return `screenshots/${width}x${height}/${name}.png`;
}

async function captureViewport(page, viewport, path) {
  await page.setViewportSize(viewport);
  await waitForRender(page);
  await page.screenshot({ path });
}

function measureScrollOverflow(page) {
  return page.evaluate(() => {
    const centerElements = document.elementsFromPoint(innerWidth / 2, innerHeight / 2);
    const scrollView = centerElements.find((element) => getComputedStyle(element).overflowY === 'auto');
    return scrollView ? scrollView.scrollHeight - scrollView.clientHeight : 0;
  });
}

/** A screen that scrolls gets a second, "-full" picture that is tall enough for all of its content. */
async function captureScreen(page, name) {
  for (const viewport of [SMALL_VIEWPORT, PHONE_OPTIONS.viewport]) {
    await captureViewport(page, viewport, getScreenshotPath(viewport, name));
    const overflow = await measureScrollOverflow(page);
    if (overflow === 0) continue;
    const fullViewport = { ...viewport, height: viewport.height + overflow };
    await captureViewport(page, fullViewport, getScreenshotPath(viewport, `${name}-full`));
  }
  await page.setViewportSize(PHONE_OPTIONS.viewport);
}

function drawReadmeImage() {
  const paths = README_SCREENS.map((name) => getScreenshotPath(PHONE_OPTIONS.viewport, name));
  const join = { across: paths.length, shim: README_GAP_PX, background: 'dimgray' };
  return sharp(paths, { join }).png({ palette: true }).toFile(README_IMAGE_PATH);
}

const requestedTours = process.argv.slice(2);
const webServer = await serveWebBuild();
const browser = await chromium.launch(LAUNCH_OPTIONS);
try {
  for (const tourName of requestedTours.length > 0 ? requestedTours : Object.keys(SCREEN_TOURS)) {
    console.log(`Drawing the ${tourName} tour…`);
    const page = await browser.newPage({ ...PHONE_OPTIONS, baseURL: webServer.url });
    await SCREEN_TOURS[tourName]({
      page,
      inspect: (screenName) => captureScreen(page, `${tourName}-${screenName}`),
    });
    await page.close();
  }
  if (requestedTours.length === 0) await drawReadmeImage();
} finally {
  await browser.close();
  webServer.close();
}
