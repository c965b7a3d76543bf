import { expect, test } from '@playwright/test';
import { locateControl, openPreview, pressButton } from './preview';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

/** The locator is strict, so an assertion on it also fails when there are two buttons. */
function locateStart(page) {
  return page.getByRole('button', { name: 'Start', exact: true });
}

for (const viewport of VIEWPORTS) {
  for (const scenario of ['training-day', 'extreme-values']) {
    test(`Start is in view in ${scenario} at ${viewport.width} pt`, async ({ page }) => {
      await page.setViewportSize(viewport);

      await openPreview(page, { scenario });

      await expect(locateStart(page)).toBeInViewport({ ratio: 1 });
    });
  }
}

test('Start returns to its card when a dismissed suggestion makes room', async ({ page }) => {
  await openPreview(page, { scenario: 'layoff' });

  await pressButton(page, 'No thanks');

  const buttonBelowCard = locateControl(page, 'button', 'Log a tweak');
  await expect(buttonBelowCard).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Max Strength · −3 kg assisted')).toBeHidden();
  expect((await locateStart(page).boundingBox()).y).toBeLessThan(
    (await buttonBelowCard.boundingBox()).y,
  );
});

test('a pinned Start on a day off names the day of its session', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await openPreview(page, { scenario: 'day-off' });

  await expect(page.getByText('Next: Power Endurance tomorrow')).toBeInViewport();
});
