import { expect, test } from '@playwright/test';
import { locateControl, openPreview, pressButton } from './preview';

const LONG_PRICE = 'Rp 1.249.000,00';

test.use({ viewport: { width: 320, height: 568 } });

async function expectRequiredTextInViewport(page) {
  for (const text of ['$39.99', /renews automatically/, 'Restore', 'Terms', 'Privacy']) {
    await expect(page.getByText(text, { exact: true })).toBeInViewport({ ratio: 1 });
  }
}

test('the smallest phone shows what the stores require without scrolling', async ({ page }) => {
  await openPreview(page, { scenario: 'fresh-install' });
  await locateControl(page, 'radio', /^Yearly/).waitFor();

  await expectRequiredTextInViewport(page);
});

test('the longest purchase notice leaves what the stores require in view', async ({ page }) => {
  await openPreview(page, { scenario: 'fresh-install', storeRejection: 'unreachable' });

  await pressButton(page, 'Start 3-day free trial');
  await page.getByText('If you already paid').waitFor();

  await expectRequiredTextInViewport(page);
});

test('an expired customer sees Delete all data without scrolling', async ({ page }) => {
  await openPreview(page, { scenario: 'training-day', entitlement: 'expired' });
  await locateControl(page, 'radio', /^Yearly/).waitFor();

  await expect(page.getByText('Delete all data')).toBeInViewport({ ratio: 1 });
});

test('a long localized price stays on one line inside its card', async ({ page }) => {
  await openPreview(page, { scenario: 'fresh-install' });
  const shortPrice = page.getByText('$39.99', { exact: true });
  const { height: lineHeight } = await shortPrice.boundingBox();

  await shortPrice.evaluate((element, price) => element.replaceChildren(price), LONG_PRICE);

  const priceBox = await page.getByText(LONG_PRICE).boundingBox();
  const cardBox = await locateControl(page, 'radio', /^Yearly/).boundingBox();
  expect(priceBox.height).toBe(lineHeight);
  expect(priceBox.x + priceBox.width).toBeLessThan(cardBox.x + cardBox.width);
});
