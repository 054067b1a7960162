import { expect, test as baseTest } from '@playwright/test';

export { expect };

/** Playwright's `test`, where an uncaught exception in the app fails the test. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.message));
    // Against `npm run dev`, a file change would otherwise reload the page in mid-test.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await runTest(page);
    expect(uncaughtErrors).toEqual([]);
  },
});
