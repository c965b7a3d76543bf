import { expect, test } from '@playwright/test';
import { locateControl, openPreview } from './preview';

const LONG_PRICE = 'Rp 1.249.000,00';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ page }) => {
  await openPreview(page, { scenario: 'fresh-install' });
  await locateControl(page, 'radio', /^Yearly/).waitFor();
});

test('the smallest phone shows what the stores require without scrolling', async ({ page }) => {
  for (const text of ['$39.99', /renews automatically/, 'Restore', 'Terms', 'Privacy']) {
    await expect(page.getByText(text, { exact: true })).toBeInViewport({ ratio: 1 });
  }
});

test('a long localized price stays on one line inside its card', async ({ page }) => {
  const shortPrice = page.getByText('$39.99', { exact: true });
  const { height: lineHeight } = await shortPrice.boundingBox();

  await shortPrice.evaluate((element, price) => element.replaceChildren(price), LONG_PRICE);

  const priceBox = await page.getByText(LONG_PRICE).boundingBox();
  const cardBox = await locateControl(page, 'radio', /^Yearly/).boundingBox();
  expect(priceBox.height).toBe(lineHeight);
  expect(priceBox.x + priceBox.width).toBeLessThan(cardBox.x + cardBox.width);
});
