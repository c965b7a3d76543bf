// These steps need the fake clock of `openPreview`.

import { locateControl, pressButton } from './preview';

const LONG_PRESS_MS = 1300;
const SWIPE_DISTANCE = 120;

async function pressTimerCenter(page) {
  await page.getByRole('timer').waitFor();
  const { width, height } = page.viewportSize();
  const center = { x: width / 2, y: height / 2 };
  await page.mouse.move(center.x, center.y);
  await page.mouse.down();
  return center;
}

export async function tapTimer(page) {
  await pressTimerCenter(page);
  await page.mouse.up();
}

/** Presses for `durationMs` and does not release. */
export async function holdTimer(page, durationMs) {
  await pressTimerCenter(page);
  await page.clock.runFor(durationMs);
}

export async function longPressTimer(page) {
  await holdTimer(page, LONG_PRESS_MS);
  await page.mouse.up();
}

export async function swipeTimerLeft(page) {
  const center = await pressTimerCenter(page);
  await page.mouse.move(center.x - SWIPE_DISTANCE, center.y, { steps: 6 });
  await page.mouse.up();
}

/** Jumps ahead in one step, so the cues in between do not play. */
export async function runTimerFor(page, durationSec) {
  await page.getByRole('timer').waitFor();
  // The timer starts in an effect, which can run a frame after its digits appear.
  await page.clock.runFor(50);
  await page.clock.fastForward(durationSec * 1000);
}

/** Jumps past the end of the longest possible timeline. */
export function runTimerToEnd(page) {
  return runTimerFor(page, 70 * 60);
}

/** Stops the clock and presses `buttonName`, so that only these steps move the timer. */
export async function startTimerOnStoppedClock(page, buttonName) {
  await locateControl(page, 'button', buttonName).waitFor();
  const timestampMs = await page.evaluate(() => Date.now());
  // The clock still runs during this call, and it cannot be paused in the past.
  await page.clock.pauseAt(timestampMs + 5000);
  await pressButton(page, buttonName);
}

function setPageVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

export async function spendTimeInBackground(page, durationSec) {
  await setPageVisibility(page, 'hidden');
  await page.clock.fastForward(durationSec * 1000);
  await setPageVisibility(page, 'visible');
}
