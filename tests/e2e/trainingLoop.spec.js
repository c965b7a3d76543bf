import { expect, test } from '@playwright/test';
import { completeOnboarding } from './baselineSteps';
import { openPreview, pressButton, pressControl } from './preview';
import { runTimerToEnd } from './timerSteps';

test('a fresh install reaches a saved session whose new load survives a reload', async ({
  page,
}) => {
  await openPreview(page, {});
  await pressButton(page, 'Start 3-day free trial');
  await completeOnboarding(page);
  await pressButton(page, 'Start');
  await pressButton(page, 'Start anyway');
  await runTimerToEnd(page);
  await pressControl(page, 'radio', /^RPE 5,/);
  await pressButton(page, 'Save session');
  await page.getByRole('heading', { name: 'Load goes up' }).waitFor();

  await page.reload();
  await pressButton(page, 'Protocols');

  await expect(page.getByText('52.5 kg total (−17.5 kg assisted)')).toBeVisible();
});
