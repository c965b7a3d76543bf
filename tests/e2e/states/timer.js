import { pressButton } from '../preview';
import {
  holdTimer,
  runTimerFor,
  runTimerToEnd,
  spendTimeInBackground,
  stopClock,
  tapTimer,
} from '../timerSteps';

const MAX_STRENGTH = { scenario: 'training-day' };
const POWER_ENDURANCE = { scenario: 'power-day' };

/** Returns a `prepareState` that presses `buttonName`, stops at `elapsedSec` and runs `nextStep`. */
function createTimerSteps(buttonName, elapsedSec, nextStep) {
  return async (page) => {
    await page.getByRole('button', { name: buttonName, exact: true }).last().waitFor();
    await stopClock(page);
    await pressButton(page, buttonName);
    await runTimerFor(page, elapsedSec);
    await nextStep?.(page);
    await page.clock.runFor(100);
  };
}

export default [
  {
    name: 'timer-1-prepare',
    options: POWER_ENDURANCE,
    prepareState: createTimerSteps('Start', 2),
    expectedText: 'Prepare',
  },
  {
    name: 'timer-2-hang',
    options: POWER_ENDURANCE,
    prepareState: createTimerSteps('Start', 269),
    expectedText: 'Next: rest 3 s',
  },
  {
    name: 'timer-3-rest',
    options: POWER_ENDURANCE,
    prepareState: createTimerSteps('Start', 275),
    expectedText: 'Next: hang 7 s',
  },
  {
    name: 'timer-4-set-rest',
    options: POWER_ENDURANCE,
    prepareState: createTimerSteps('Start', 350),
    expectedText: 'Set rest',
  },
  {
    name: 'timer-5-paused',
    options: POWER_ENDURANCE,
    prepareState: createTimerSteps('Start', 275, tapTimer),
    expectedText: 'Paused',
  },
  {
    name: 'timer-long-press',
    options: MAX_STRENGTH,
    prepareState: createTimerSteps('Start', 60, (page) => holdTimer(page, 700)),
    expectedText: 'Keep holding to end',
  },
  {
    name: 'timer-unconfirmed-hangs',
    options: MAX_STRENGTH,
    prepareState: createTimerSteps('Start', 30, (page) => spendTimeInBackground(page, 400)),
    expectedText: 'Did you do those 2 hangs?',
  },
  {
    name: 'timer-pounds',
    options: { scenario: 'extreme-values' },
    prepareState: createTimerSteps('Start', 0),
    expectedText: 'Pull until the scale reads',
  },
  {
    name: 'timer-save-failed',
    options: { ...MAX_STRENGTH, databaseFault: 'write' },
    prepareState: createTimerSteps('Start', 0, runTimerToEnd),
    expectedText: 'This session is not saved yet',
  },
  {
    name: 'warm-up-step',
    options: MAX_STRENGTH,
    prepareState: createTimerSteps('Warm up', 52),
    expectedText: 'Shoulders',
  },
  {
    name: 'warm-up-weight-change',
    options: MAX_STRENGTH,
    prepareState: createTimerSteps('Warm up', 222),
    expectedText: 'on the pulley',
  },
  {
    name: 'warm-up-done',
    options: MAX_STRENGTH,
    prepareState: createTimerSteps('Warm up', 300),
    expectedText: 'Warm-up done',
  },
];
