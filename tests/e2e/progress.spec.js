import { expect, test } from '@playwright/test';
import { locateControl, openPreview, pressButton } from './preview';

test('a tap on the filled area of a chart selects the nearest session', async ({ page }) => {
  await openPreview(page, { scenario: 'plateau' });
  await pressButton(page, 'Progress');

  await locateControl(page, 'slider', 'Max Strength: Load').click({ position: { x: 125, y: 110 } });

  await expect(page.getByText('Mon 21 Dec 2026 · 67.0 kg')).toBeVisible();
});
