import {
  confirmSafety,
  holdAttempt,
  openFirstAttempt,
  openPlanPreview,
  openRepeater,
  openWarmUp,
  runHang,
  runRepeater,
  submitProfile,
} from '../baselineSteps';
import { pressButton, pressControl } from '../preview';
import { openSettingsRow } from '../settingsSteps';
import { runTimerFor, tapTimer } from '../timerSteps';

const NEW_CLIMBER = { scenario: 'subscribed' };
const UNTESTED_CLIMBER = { scenario: 'profile-only' };
const EXPERIENCED_CLIMBER = { scenario: 'plateau' };

async function beginFirstHang(page) {
  await openFirstAttempt(page);
  await pressButton(page, 'Start hang');
  await runTimerFor(page, 10);
}

async function openAttemptRest(page) {
  await openFirstAttempt(page);
  await holdAttempt(page, '0');
  await runTimerFor(page, 45);
}

async function runSecondHang(page) {
  await openFirstAttempt(page);
  await holdAttempt(page, '7');
  await pressButton(page, 'Skip rest');
  await runHang(page);
}

async function openLeaveSheet(page) {
  await openFirstAttempt(page);
  await runHang(page);
  await pressButton(page, 'Back');
}

async function beginRepeater(page) {
  await openRepeater(page);
  await runRepeater(page);
}

async function stopRepeater(page) {
  await beginRepeater(page);
  await tapTimer(page);
}

async function failFiveAttempts(page) {
  await openFirstAttempt(page);
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    if (attemptIndex > 0) await pressButton(page, 'Skip rest');
    await runHang(page);
    await pressButton(page, 'Came off early');
  }
}

async function openRetestPreview(page) {
  await openSettingsRow(page, /^Retest baseline/);
  await openPlanPreview(page, '20');
}

async function openOldestBaseline(page) {
  await pressButton(page, 'History');
  await pressButton(page, /^Baseline test.*12\sDec/);
}

const ONBOARDING_STATES = [
  { name: 'onboarding', options: NEW_CLIMBER, expectedText: 'About you' },
  {
    name: 'onboarding-invalid-weight',
    options: NEW_CLIMBER,
    async prepareState(page) {
      await pressControl(page, 'radio', 'lb');
      await page.getByLabel('Body weight', { exact: true }).fill('500');
      await pressControl(page, 'checkbox', '20 mm');
      await submitProfile(page);
    },
    expectedText: 'Enter a value from',
  },
  {
    name: 'onboarding-missing-grade',
    options: NEW_CLIMBER,
    prepareState: (page) => pressButton(page, 'Continue to the test'),
    expectedText: 'Choose your hardest grade.',
  },
  {
    name: 'baseline-safety-novice',
    options: NEW_CLIMBER,
    async prepareState(page) {
      await page.getByLabel('Years climbing', { exact: true }).fill('0');
      await submitProfile(page);
    },
    expectedText: 'Under a year of climbing',
  },
];

const FIRST_TEST_STATES = [
  { name: 'baseline-safety', expectedText: 'Before you hang' },
  { name: 'baseline-equipment', prepareState: confirmSafety, expectedText: 'Smallest weight step' },
  { name: 'baseline-warm-up', prepareState: openWarmUp, expectedText: 'Warm up first' },
  {
    name: 'baseline-warm-up-timer',
    async prepareState(page) {
      await openWarmUp(page);
      await pressButton(page, 'Start warm-up');
    },
    expectedText: 'Jog or jump',
  },
  { name: 'baseline-attempt-setup', prepareState: openFirstAttempt, expectedText: 'Set your load' },
  { name: 'baseline-attempt-hang', prepareState: beginFirstHang, expectedText: /^Hang$/ },
  { name: 'baseline-attempt-rest', prepareState: openAttemptRest, expectedText: 'Next: Attempt 2' },
  { name: 'baseline-attempt-result', prepareState: runSecondHang, expectedText: 'How did it go?' },
  { name: 'baseline-leave', prepareState: openLeaveSheet, expectedText: 'Leave the test?' },
  { name: 'baseline-no-result', prepareState: failFiveAttempts, expectedText: 'No result yet' },
  { name: 'baseline-repeater-rest', prepareState: openRepeater, expectedText: 'Next: Repeater' },
  {
    name: 'baseline-repeater-setup',
    async prepareState(page) {
      await openRepeater(page);
      await pressButton(page, 'Skip rest');
    },
    expectedText: 'Hang to failure',
  },
  {
    name: 'baseline-repeater-hang',
    prepareState: beginRepeater,
    expectedText: 'Tap when you come off',
  },
  { name: 'baseline-repeater-result', prepareState: stopRepeater, expectedText: 'Your count' },
  { name: 'baseline-plan', prepareState: openPlanPreview, expectedText: 'Save my plan' },
  {
    name: 'baseline-plan-days',
    async prepareState(page) {
      await openPlanPreview(page);
      await pressButton(page, 'Change training days');
    },
    expectedText: 'Done',
  },
].map((state) => ({ ...state, options: UNTESTED_CLIMBER }));

const STATES_WITH_PLAN = [
  {
    name: 'retest-profile',
    async prepareState(page) {
      await openSettingsRow(page, /^Retest baseline/);
      await confirmSafety(page);
    },
    expectedText: 'Still the same?',
  },
  { name: 'retest-plan', prepareState: openRetestPreview, expectedText: 'Your new plan' },
  {
    name: 'retest-plan-in-pounds',
    async prepareState(page) {
      await openSettingsRow(page, /^Units/);
      await pressControl(page, 'radio', 'Pounds');
      await pressButton(page, /^Retest baseline/);
      await openPlanPreview(page, '132.5');
    },
    expectedText: 'Your new plan',
  },
  { name: 'baseline-detail', prepareState: openOldestBaseline, expectedText: 'built on this test' },
  {
    name: 'baseline-detail-delete',
    async prepareState(page) {
      await openRetestPreview(page);
      await pressButton(page, 'Save my plan');
      await openOldestBaseline(page);
      await pressButton(page, 'Delete this test');
    },
    expectedText: 'Delete this test?',
  },
  {
    name: 'equipment',
    options: { scenario: 'extreme-values' },
    prepareState: (page) => openSettingsRow(page, /^Equipment/),
    expectedText: 'Smallest weight step',
  },
  {
    name: 'setup-guide',
    prepareState: (page) => pressButton(page, 'Hang 3 kg on the pulley.'),
    expectedText: 'Your set-up',
  },
].map((state) => ({ options: EXPERIENCED_CLIMBER, ...state }));

export default [...ONBOARDING_STATES, ...FIRST_TEST_STATES, ...STATES_WITH_PLAN];
