// These steps need the fake clock of `openPreview`.

import { pressButton, pressControl } from './preview';
import { runTimerFor, runTimerToEnd, tapTimer } from './timerSteps';

// Prepare, then 14 hangs with their rests, then 2 s of the next hang.
const REPEATER_DURATION_SEC = 10 + 14 * 10 + 2;

/** From Onboarding to the safety step, for a 70 kg V6 climber with a 20 mm edge. */
export async function submitProfile(page) {
  await pressControl(page, 'radio', 'V6');
  await pressButton(page, 'Continue to the test');
}

export function confirmSafety(page) {
  return pressButton(page, 'I am 18+ and pain-free');
}

export async function openWarmUp(page) {
  await confirmSafety(page);
  await pressButton(page, 'Continue');
}

export async function openFirstAttempt(page) {
  await openWarmUp(page);
  await pressButton(page, 'Already warm');
}

export async function runHang(page) {
  await pressButton(page, 'Start hang');
  await runTimerToEnd(page);
}

export async function holdAttempt(page, addedWeight) {
  await runHang(page);
  await page.getByLabel('Added weight', { exact: true }).fill(addedWeight);
  await pressButton(page, 'Held 10 s');
}

/** From the safety step to the rest before the repeater, after one held attempt. */
export async function openRepeater(page, addedWeight = '14') {
  await openFirstAttempt(page);
  await holdAttempt(page, addedWeight);
  await pressButton(page, 'That was my best');
  await page.getByText('Next: Repeater').waitFor();
}

export async function runRepeater(page) {
  await pressButton(page, 'Skip rest');
  await pressButton(page, 'Start the repeater');
  await runTimerFor(page, REPEATER_DURATION_SEC);
}

/** From the safety step to the plan preview. */
export async function openPlanPreview(page, addedWeight) {
  await openRepeater(page, addedWeight);
  await runRepeater(page);
  await tapTimer(page);
  await pressButton(page, 'See my plan');
}

/** From Onboarding to Today, with a saved plan for a best hang of +14 kg. */
export async function completeOnboarding(page) {
  await submitProfile(page);
  await openPlanPreview(page);
  await pressButton(page, 'Save my plan');
  await page.getByRole('heading', { name: 'Today', exact: true }).waitFor();
}
