/** A Monday, so the 'training-day' scenario has the default week. */
const PREVIEW_TIMESTAMP = '2027-01-11T09:00:00Z';

/** Opens the browser preview on the real clock. `options` are the launch options of dev/launch.js. */
export function loadPreview(page, options) {
  return page.goto(`/?${new URLSearchParams({ menu: 'hidden', storeDelayMs: 0, ...options })}`);
}

/** Opens the preview on a running clock that starts on a fixed date and that `page.clock` moves. */
export async function openPreview(page, options) {
  await page.clock.install({ time: PREVIEW_TIMESTAMP });
  await loadPreview(page, options);
}

/** Matches the last control, because an open sheet follows its screen in the document. */
export function locateControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).last();
}

export function pressControl(page, role, name) {
  return locateControl(page, role, name).click();
}

export function pressButton(page, name) {
  return pressControl(page, 'button', name);
}

/** Reaches a state of tests/e2e/states and waits until its `expectedText` is visible. */
export async function openState(page, { options, prepareState, expectedText }) {
  await openPreview(page, options);
  await prepareState?.(page);
  await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  await page.evaluate(() => {
    // A phone draws no focus ring.
    document.activeElement.blur();
    const isFinite = (animation) => animation.effect.getTiming().iterations !== Infinity;
    document
      .getAnimations()
      .filter(isFinite)
      .forEach((animation) => animation.finish());
  });
}
