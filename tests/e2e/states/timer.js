import {
  longPressTimer,
  runTimerFor,
  runTimerToEnd,
  spendTimeInBackground,
  startTimerOnStoppedClock,
  tapTimer,
} from '../timerSteps';

const MAX_STRENGTH = { scenario: 'training-day' };
const POWER_ENDURANCE = { scenario: 'power-day' };

/** Returns a `prepareState` that presses `buttonName`, jumps to `elapsedSec` and runs `nextStep`. */
function createTimerSteps(buttonName, elapsedSec, nextStep) {
  return async (page) => {
    await startTimerOnStoppedClock(page, buttonName);
    await runTimerFor(page, elapsedSec);
    await nextStep?.(page);
    // Layout callbacks and axe both wait on timeouts.
    await page.clock.resume();
  };
}

export default [
  {
    name: 'timer-prepare',
    options: POWER_ENDURANCE,
    prepareState: createTimerSteps('Start', 2),
    expectedText: 'Prepare',
  },
  {
    name: 'timer-hang',
    options: POWER_ENDURANCE,
    prepareState: createTimerSteps('Start', 269),
    expectedText: 'Next: rest 3 s',
  },
  {
    name: 'timer-rest',
    options: POWER_ENDURANCE,
    prepareState: createTimerSteps('Start', 275),
    expectedText: 'Next: hang 7 s',
  },
  {
    name: 'timer-set-rest',
    options: POWER_ENDURANCE,
    prepareState: createTimerSteps('Start', 350),
    expectedText: 'Set rest',
  },
  {
    name: 'timer-paused',
    options: POWER_ENDURANCE,
    prepareState: createTimerSteps('Start', 275, tapTimer),
    expectedText: 'Paused',
  },
  {
    name: 'timer-paused-in-prepare',
    options: MAX_STRENGTH,
    prepareState: createTimerSteps('Start', 2, tapTimer),
    expectedText: 'Paused',
  },
  {
    name: 'timer-max-rest',
    options: MAX_STRENGTH,
    prepareState: createTimerSteps('Start', 30),
    expectedText: 'Next: one hang of 10 s',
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
    name: 'warm-up-hang',
    options: MAX_STRENGTH,
    prepareState: createTimerSteps('Warm up', 160),
    expectedText: 'Hang 1 of 4',
  },
  {
    name: 'warm-up-skipped',
    options: { scenario: 'extreme-values' },
    prepareState: createTimerSteps('Warm up', 2, longPressTimer),
    expectedText: 'Warm-up skipped',
  },
  {
    name: 'warm-up-done',
    options: MAX_STRENGTH,
    prepareState: createTimerSteps('Warm up', 300),
    expectedText: 'Warm-up done',
  },
];
