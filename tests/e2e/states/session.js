import { expect } from '@playwright/test';
import { pressButton, pressControl } from '../preview';
import { longPressTimer, runTimerFor, runTimerToEnd } from '../timerSteps';
import { saveTweak } from '../tweakSteps';

const NUMBER_ANIMATION_MS = 700;
const MID_SECOND_REST_SEC = 300;
const MID_THIRD_REST_SEC = 490;

const RPE_PENDING = { scenario: 'rpe-pending' };
const TRAINING_DAY = { scenario: 'training-day' };
const EXTREME_VALUES = { scenario: 'extreme-values' };

function selectRpe(page, rpe) {
  return pressControl(page, 'radio', new RegExp(`^RPE ${rpe},`));
}

async function waitForResult(page) {
  await page.getByRole('heading', { name: 'Unchanged' }).waitFor();
  await page.clock.runFor(NUMBER_ANIMATION_MS);
}

async function saveRpe(page, rpe) {
  await selectRpe(page, rpe);
  await pressButton(page, 'Save session');
  await waitForResult(page);
}

async function ratePendingSession(page, rpe) {
  await pressButton(page, 'Rate session');
  await saveRpe(page, rpe);
}

async function enterActualResult(page, label, text) {
  await pressButton(page, 'Rate session');
  await pressButton(page, /Change what you did/);
  await page.getByRole('textbox', { name: label }).fill(text);
}

async function rateWithHeavierLoad(page) {
  await enterActualResult(page, 'Removed weight', '15');
  await pressButton(page, 'Done');
  await saveRpe(page, 8);
}

async function rateSecondHardSession(page, rpe) {
  await pressButton(page, 'Protocols');
  await pressButton(page, 'Start Max Strength');
  await pressButton(page, 'Start anyway');
  await runTimerToEnd(page);
  await saveRpe(page, rpe);
}

async function completeCapacitySession(page) {
  await pressButton(page, 'Protocols');
  await pressButton(page, 'Start Capacity');
  await runTimerToEnd(page);
}

async function endSessionAfter(page, durationSec) {
  await pressButton(page, 'Start');
  await runTimerFor(page, durationSec);
  await longPressTimer(page);
}

async function openSessionDetail(page, rowName) {
  await pressButton(page, 'History');
  await pressControl(page, 'radio', 'Sessions');
  await page.getByRole('button', { name: rowName }).first().click();
}

export default [
  {
    name: 'rpe-unselected',
    options: RPE_PENDING,
    prepareState: (page) => pressButton(page, 'Rate session'),
    expectedText: 'Pick the number',
  },
  {
    name: 'rpe-selected',
    options: RPE_PENDING,
    async prepareState(page) {
      await pressButton(page, 'Rate session');
      await selectRpe(page, 8);
    },
    expectedText: '8: you had about 3 s left',
  },
  {
    name: 'rpe-actual-results',
    options: RPE_PENDING,
    prepareState: (page) => enterActualResult(page, 'Missed hangs', '2'),
    expectedText: 'Load you used',
  },
  {
    name: 'rpe-invalid-load',
    options: RPE_PENDING,
    prepareState: (page) => enterActualResult(page, 'Removed weight', '80'),
    expectedText: 'Enter a value from 0 to 67.5.',
  },
  {
    name: 'rpe-invalid-summary',
    options: RPE_PENDING,
    async prepareState(page) {
      await enterActualResult(page, 'Removed weight', '80');
      await pressButton(page, 'Close');
    },
    expectedText: 'Something here needs fixing',
  },
  {
    name: 'rpe-ended-late',
    options: TRAINING_DAY,
    prepareState: (page) => endSessionAfter(page, MID_THIRD_REST_SEC),
    expectedText: 'Skip the rating',
  },
  {
    name: 'result-advance',
    options: RPE_PENDING,
    prepareState: (page) => ratePendingSession(page, 5),
    expectedText: 'Load goes up',
  },
  {
    name: 'result-reverted',
    options: RPE_PENDING,
    async prepareState(page) {
      await ratePendingSession(page, 10);
      await pressButton(page, 'Keep my previous numbers');
    },
    expectedText: 'You kept your previous numbers.',
  },
  {
    name: 'result-actual-load-offer',
    options: RPE_PENDING,
    prepareState: rateWithHeavierLoad,
    expectedText: 'You used a different load',
  },
  {
    name: 'result-ended-early',
    options: TRAINING_DAY,
    async prepareState(page) {
      await endSessionAfter(page, MID_SECOND_REST_SEC);
      await waitForResult(page);
    },
    expectedText: 'Did something hurt?',
  },
  {
    name: 'result-after-tweak',
    options: TRAINING_DAY,
    async prepareState(page) {
      await endSessionAfter(page, MID_SECOND_REST_SEC);
      await saveTweak(page);
      await pressButton(page, 'Done');
      await waitForResult(page);
    },
    expectedText: 'Max Strength is paused',
  },
  {
    name: 'result-personal-best',
    options: { scenario: 'done-today' },
    prepareState: (page) => rateSecondHardSession(page, 8),
    expectedText: 'New personal best',
  },
  {
    name: 'result-pounds',
    options: EXTREME_VALUES,
    prepareState: (page) => rateSecondHardSession(page, 3),
    expectedText: 'Load goes up',
  },
  {
    name: 'result-longer-hangs',
    options: TRAINING_DAY,
    async prepareState(page) {
      await completeCapacitySession(page);
      await saveRpe(page, 3);
    },
    expectedText: 'Longer hangs',
  },
  {
    name: 'result-two-changes',
    options: TRAINING_DAY,
    async prepareState(page) {
      await completeCapacitySession(page);
      await pressButton(page, /Change what you did/);
      await pressButton(page, 'Decrease Removed weight');
      await pressButton(page, 'Done');
      await saveRpe(page, 3);
      await pressButton(page, 'Use 34.0 kg next time');
      await expect(page.getByText('New numbers')).toBeInViewport();
      await waitForResult(page);
    },
    expectedText: 'New numbers',
  },
  {
    name: 'session-detail-unrated',
    options: RPE_PENDING,
    prepareState: (page) => openSessionDetail(page, /^Power Endurance\./),
    expectedText: 'Rate this session',
  },
  {
    name: 'session-detail',
    options: { scenario: 'done-today' },
    prepareState: (page) => openSessionDetail(page, /^Max Strength\./),
    expectedText: 'What it changed',
  },
  {
    name: 'session-detail-long-note',
    options: EXTREME_VALUES,
    prepareState: (page) => openSessionDetail(page, /^Power Endurance\./),
    expectedText: 'What it changed',
  },
  {
    name: 'session-detail-edited',
    options: { scenario: 'done-today' },
    async prepareState(page) {
      await openSessionDetail(page, /^Max Strength\./);
      await pressButton(page, 'Edit session');
      await selectRpe(page, 8);
      await pressButton(page, 'Save changes');
    },
    expectedText: 'Changes saved',
  },
  {
    name: 'session-edit-ended-early',
    options: { scenario: 'interrupted-session' },
    async prepareState(page) {
      await openSessionDetail(page, /^Max Strength\./);
      await pressButton(page, 'Edit session');
    },
    expectedText: 'Load you used',
  },
  {
    name: 'session-delete-confirmation',
    options: { scenario: 'interrupted-session' },
    async prepareState(page) {
      await openSessionDetail(page, /^Max Strength\./);
      await pressButton(page, 'Delete session');
    },
    expectedText: 'Delete this session?',
  },
];
