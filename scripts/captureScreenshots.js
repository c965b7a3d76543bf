import { test } from '@playwright/test';
import { enlargePageText } from '../tests/e2e/largeText';
import { openState } from '../tests/e2e/preview';
import { SCREEN_STATES } from '../tests/e2e/states';

const OUTPUT_DIRECTORY = 'screenshots';
const MAX_EXTRA_HEIGHT = 2400;
const LAYOUT_DELAY_MS = 350;

const STANDARD_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 44, bottom: 24 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const VARIANTS = [
  { name: 'light', colorScheme: 'light', ...STANDARD_PHONE },
  { name: 'dark', colorScheme: 'dark', ...STANDARD_PHONE },
  { name: 'small', colorScheme: 'light', ...SMALL_PHONE },
  { name: 'large-text', colorScheme: 'light', ...SMALL_PHONE, hasLargeText: true },
];

/** Runs in the page. Returns the height of the content that is scrolled out of view. */
function measureOverflowHeight() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
}

async function saveScreenshot(page, relativePath) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${relativePath}` });
}

for (const { name, colorScheme, viewport, insets, hasLargeText } of VARIANTS) {
  test.describe(name, () => {
    test.use({ colorScheme, viewport });

    for (const state of SCREEN_STATES) {
      test(state.name, async ({ page }) => {
        const devTools = await page.context().newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await openState(page, state);
        if (hasLargeText) await enlargePageText(page);
        await saveScreenshot(page, `${name}/${state.name}.png`);

        const overflowHeight = await page.evaluate(measureOverflowHeight);
        if (overflowHeight === 0) return;
        const height = viewport.height + Math.min(overflowHeight, MAX_EXTRA_HEIGHT);
        await page.setViewportSize({ ...viewport, height });
        await saveScreenshot(page, `${name}/${state.name}.full.png`);
      });
    }
  });
}
