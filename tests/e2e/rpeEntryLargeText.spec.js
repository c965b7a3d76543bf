import { expect, test } from '@playwright/test';
import { enlargePageText } from './largeText';
import { locateControl, openPreview, pressButton } from './preview';

test.use({ viewport: { width: 320, height: 568 } });

/** Runs in the page. Returns the texts that extend past either side of `control`. */
function listOverflowingTexts(control) {
  const bounds = control.getBoundingClientRect();
  return [...control.querySelectorAll('[dir]')]
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      return left < bounds.left || right > bounds.right;
    })
    .map((text) => text.textContent);
}

test('all eleven RPE buttons and Save are whole at 320 pt and font scale 2', async ({ page }) => {
  await openPreview(page, { scenario: 'rpe-pending' });
  await pressButton(page, 'Rate session');
  const radios = page.getByRole('radio');
  await expect(radios).toHaveCount(11);

  await enlargePageText(page);

  for (const control of [...(await radios.all()), locateControl(page, 'button', 'Save session')]) {
    await control.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await expect(control).toBeInViewport({ ratio: 1 });
    expect(await control.evaluate(listOverflowingTexts)).toEqual([]);
  }
});
