import { expect, test } from '@playwright/test';
import { enlargePageText } from './largeText';
import { locateControl, openPreview } from './preview';
import {
  holdTimer,
  longPressTimer,
  runTimerFor,
  startTimerOnStoppedClock,
  swipeTimerLeft,
  tapTimer,
} from './timerSteps';

async function openTimer(page, { scenario = 'training-day', buttonName = 'Start', elapsedSec }) {
  await openPreview(page, { scenario });
  await startTimerOnStoppedClock(page, buttonName);
  await runTimerFor(page, elapsedSec);
}

/** Runs in the page. Returns the visible texts that leave the viewport or overlap another. */
function listClippedTexts() {
  const texts = [...document.querySelectorAll('#root [dir]')]
    .filter((element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
    )
    .map((element) => ({ element, box: element.getBoundingClientRect() }));
  const isOverlapping = (first, second) =>
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > 1 &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > 1;
  const isOffscreen = (box) =>
    box.left < 0 || box.top < 0 || box.right > window.innerWidth || box.bottom > window.innerHeight;
  return texts
    .filter(
      ({ element, box }) =>
        isOffscreen(box) ||
        element.scrollWidth > element.clientWidth + 1 ||
        texts.some((other) => other.element !== element && isOverlapping(box, other.box)),
    )
    .map(({ element }) => element.textContent);
}

test.describe('timer gestures', () => {
  test.beforeEach(({ page }) => openTimer(page, { elapsedSec: 30 }));

  test('a tap pauses', async ({ page }) => {
    await tapTimer(page);

    await expect(page.getByRole('heading', { name: 'Paused' })).toBeVisible();
  });

  test('a press of 1.1 s pauses and does not end the session', async ({ page }) => {
    await holdTimer(page, 1100);

    await page.mouse.up();
    await page.clock.runFor(500);

    await expect(page.getByRole('heading', { name: 'Paused' })).toBeVisible();
  });

  test('a long-press ends the session', async ({ page }) => {
    await longPressTimer(page);

    await expect(page.getByRole('button', { name: 'Back to Today' })).toBeVisible();
  });

  test('a swipe left skips a rest without pausing', async ({ page }) => {
    await swipeTimerLeft(page);
    await runTimerFor(page, 1);

    await expect(page.getByRole('timer')).toHaveText('9');
  });
});

test('a double tap on Start leaves the timer running', async ({ page }) => {
  await openPreview(page, { scenario: 'training-day' });
  await startTimerOnStoppedClock(page, 'Start');

  await tapTimer(page);
  await runTimerFor(page, 12);

  await expect(locateControl(page, 'heading', 'Hang')).toBeVisible();
});

test.describe('320 pt wide at font scale 2', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const { name, ...options } of [
    { name: 'Prepare', scenario: 'power-day', elapsedSec: 0 },
    { name: 'Rest', elapsedSec: 30 },
    { name: 'the warm-up', buttonName: 'Warm up', elapsedSec: 215 },
  ]) {
    test(`nothing is clipped in ${name}`, async ({ page }) => {
      await openTimer(page, options);

      await enlargePageText(page);

      // The dial resizes in `onLayout`, which needs the clock to advance.
      await expect(async () => {
        await page.clock.runFor(20);
        expect(await page.evaluate(listClippedTexts)).toEqual([]);
      }).toPass({ timeout: 10_000 });
    });
  }
});
