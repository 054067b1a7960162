import { AxeBuilder } from '@axe-core/playwright';
import { SMALL_VIEWPORT } from './support/browserOptions.js';
import { expect, test } from './support/fixtures.js';
import { waitForRender } from './support/app.js';
import { SCREEN_TOURS } from './support/screenTours.js';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

async function listSmallControls(page) {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.textContent,
        size: Math.min(element.offsetWidth, element.offsetHeight),
      })),
    );
  return controls.filter(({ size }) => size < MIN_TARGET_SIZE);
}

test.use({ viewport: SMALL_VIEWPORT });

for (const [tourName, runTour] of Object.entries(SCREEN_TOURS)) {
  test(`the screens of the ${tourName} tour are accessible`, async ({ page }) => {
    test.slow();
    async function inspect(screenName) {
      await waitForRender(page);
      expect.soft(await listSeriousViolations(page), `axe violations on ${screenName}`).toEqual([]);
      expect.soft(await listSmallControls(page), `small controls on ${screenName}`).toEqual([]);
    }
    await runTour({ page, inspect });
  });
}
