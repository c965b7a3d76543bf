import { DOUBLE_TAP_WINDOW_MS } from '../../components/baseline/StepActions';
import { SAMPLE_PROFILE } from '../../dev/scenarios/actions';
import { createDraft } from '../../domain/baselineDraft';
import { saveBaselineDraft } from '../../services/baseline';
import { saveProfile } from '../../services/profile';
import { advanceTime, enterText, launchApp, pressButton } from './renderApp';
import { createTestContext } from './testContext';
import { runTimerFor, tapTimer } from './timerSteps';

/** The fields of a draft that has reached the plan preview with a best hang of +14 kg. */
export const FINISHED_DRAFT = {
  step: 'plan',
  attempts: [{ addedKg: 14, isHeld: true }],
  repeaterReps: 14,
};

/** Launches into a first test, with the fields `draft` stored as if its last hang just ended. */
export async function renderFirstTest({ profile, draft } = {}) {
  const context = await createTestContext({ scenario: 'subscribed' });
  await saveProfile(context, { ...SAMPLE_PROFILE, ...profile });
  if (draft) {
    await saveBaselineDraft(context, { ...createDraft(null), lastHangEndMs: Date.now(), ...draft });
  }
  await launchApp(context);
  await waitForStepActions();
  return context;
}

function waitForStepActions() {
  return advanceTime(DOUBLE_TAP_WINDOW_MS);
}

export async function pressStepAction(name) {
  await waitForStepActions();
  await pressButton(name);
}

export async function openWarmUp() {
  await pressStepAction('I am 18+ and pain-free');
  await pressStepAction('Continue');
}

export async function openFirstAttempt() {
  await openWarmUp();
  await pressStepAction('Already warm');
}

export async function runHang() {
  await pressStepAction('Start hang');
  await runTimerFor(20);
}

export async function holdAttempt(addedWeight) {
  await runHang();
  await enterText('Added weight', addedWeight);
  await pressStepAction('Held 10 s');
}

/** From the rest before the repeater: runs it for `durationSec`, Prepare included, then taps. */
export async function runRepeater(durationSec) {
  await pressStepAction('Skip rest');
  await pressStepAction('Start the repeater');
  await runTimerFor(durationSec);
  await tapTimer();
}

/** From the rest after a held attempt to the plan preview, with 3 repeater reps. */
export async function finishTest() {
  await pressStepAction('That was my best');
  await runRepeater(42);
  await pressStepAction('See my plan');
}
