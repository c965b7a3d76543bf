import { MS_PER_DAY } from '../../../domain/dates';
import { locateControl, pressButton, pressControl } from '../preview';

async function fillCheckIn(page) {
  await pressButton(page, 'Check in');
  await pressControl(page, 'radio', 'Soreness 1, Not at all');
  await pressControl(page, 'radio', 'Sleep 4');
  await pressControl(page, 'radio', 'Energy 4');
}

async function advanceDays(page, dayCount) {
  await locateControl(page, 'heading', 'Today').waitFor();
  await page.clock.fastForward(dayCount * MS_PER_DAY);
}

function openSchedule(page) {
  return pressButton(page, /^This week/);
}

async function openCheckInDetail(page) {
  await pressButton(page, 'History');
  await pressButton(page, /^Check-in\./);
}

/** States that a scenario reaches with no further step, as `[name, scenario, expectedText]`. */
const SCENARIO_STATES = [
  ['today-training-day', 'training-day', "Today's session"],
  ['today-new-plan', 'new-plan', 'You tested today'],
  ['today-day-off', 'day-off', 'Today is a day off'],
  ['today-done', 'done-today', 'Done for today'],
  ['today-rpe-pending', 'rpe-pending', 'Rate session'],
  ['today-interrupted', 'interrupted-session', 'Session interrupted'],
  ['today-sore-fingers', 'sore-fingers', 'For sore fingers'],
  ['today-rest-readiness', 'low-readiness', 'Rest today'],
  ['today-rest-pain', 'active-tweak', 'Rest today'],
  ['today-rest-warning-signs', 'warning-signs', 'Rest today'],
  ['today-three-tweaks-in-pounds', 'extreme-values', 'lb assisted'],
  ['today-suggestion-layoff', 'layoff', 'Ease back in'],
  ['today-suggestion-recovery', 'resolved-tweak', 'Build back up'],
  ['today-suggestion-retest', 'retest-due', 'Time to retest'],
  ['today-suggestion-plateau', 'plateau', 'Break the plateau'],
  ['today-suggestion-deload', 'strained-plateau', 'Step back to rebuild'],
];

export default [
  ...SCENARIO_STATES.map(([name, scenario, expectedText]) => ({
    name,
    options: { scenario },
    expectedText,
  })),
  {
    name: 'today-checked-in',
    options: { scenario: 'day-off' },
    async prepareState(page) {
      await advanceDays(page, 1);
      await fillCheckIn(page);
      await pressButton(page, 'Save check-in');
    },
    expectedText: 'Ready to train',
  },
  {
    name: 'today-rpe-overdue-and-missed-day',
    options: { scenario: 'rpe-pending' },
    prepareState: (page) => advanceDays(page, 3),
    expectedText: 'One session to rate',
  },
  {
    name: 'today-hard-days',
    options: { scenario: 'training-day' },
    async prepareState(page) {
      await pressButton(page, 'Move session');
      await pressButton(page, 'Move to Tue 12 Jan');
    },
    expectedText: 'Hard days close together',
  },
  {
    name: 'today-sore-fingers-switched',
    options: { scenario: 'sore-fingers' },
    prepareState: (page) => pressButton(page, 'Switch to Max Strength'),
    expectedText: 'Switch to Capacity',
  },
  {
    name: 'today-sheet-hard-day',
    options: { scenario: 'new-plan' },
    prepareState: (page) => pressButton(page, 'Start'),
    expectedText: 'Two hard efforts close together',
  },
  {
    name: 'today-sheet-override',
    options: { scenario: 'low-readiness' },
    prepareState: (page) => pressButton(page, 'Train lighter anyway'),
    expectedText: 'Warm up first',
  },
  {
    name: 'today-sheet-warning-signs',
    options: { scenario: 'warning-signs' },
    async prepareState(page) {
      await pressButton(page, 'Train lighter anyway');
      await pressButton(page, 'Train anyway');
    },
    expectedText: 'I accept the risk',
  },
  {
    name: 'today-sheet-move',
    options: { scenario: 'new-plan' },
    prepareState: (page) => pressButton(page, 'Move session'),
    expectedText: 'Only this session moves',
  },
  {
    name: 'check-in-empty',
    options: { scenario: 'training-day' },
    prepareState: (page) => pressButton(page, 'Check in'),
    expectedText: 'How did you sleep?',
  },
  {
    name: 'check-in-filled',
    options: { scenario: 'training-day' },
    prepareState: fillCheckIn,
    expectedText: '83',
  },
  {
    name: 'check-in-incomplete',
    options: { scenario: 'training-day' },
    async prepareState(page) {
      await pressButton(page, 'Check in');
      await pressControl(page, 'radio', 'Soreness 2');
      await pressButton(page, 'Save check-in');
    },
    expectedText: 'Choose a number',
  },
  {
    name: 'check-in-discard',
    options: { scenario: 'training-day' },
    async prepareState(page) {
      await fillCheckIn(page);
      await pressButton(page, 'Back');
    },
    expectedText: 'Leave without saving?',
  },
  {
    name: 'check-in-save-failed',
    options: { scenario: 'training-day', databaseFault: 'write' },
    async prepareState(page) {
      await fillCheckIn(page);
      await pressButton(page, 'Save check-in');
    },
    expectedText: 'could not be saved',
  },
  {
    name: 'check-in-detail',
    options: { scenario: 'low-readiness' },
    prepareState: openCheckInDetail,
    expectedText: 'Your answers',
  },
  {
    name: 'check-in-delete',
    options: { scenario: 'done-today' },
    async prepareState(page) {
      await openCheckInDetail(page);
      await pressButton(page, 'Delete check-in');
    },
    expectedText: 'Delete check-in?',
  },
  {
    name: 'schedule-week',
    options: { scenario: 'training-day' },
    prepareState: openSchedule,
    expectedText: 'Your week',
  },
  {
    name: 'schedule-hard-days',
    options: { scenario: 'training-day' },
    async prepareState(page) {
      await openSchedule(page);
      await pressControl(page, 'radio', 'Thursday: Max Strength');
    },
    expectedText: 'are both hard',
  },
  {
    name: 'schedule-paused',
    options: { scenario: 'low-readiness' },
    prepareState: openSchedule,
    expectedText: 'Paused while rest is recommended',
  },
  {
    name: 'schedule-no-free-day',
    options: { scenario: 'training-day' },
    async prepareState(page) {
      await openSchedule(page);
      await pressControl(page, 'radio', 'Tuesday: Capacity');
      await pressControl(page, 'radio', 'Thursday: Capacity');
      await pressButton(page, 'Save week');
      await pressButton(page, 'Max Strength, Today');
    },
    expectedText: 'There is no free day',
  },
  {
    name: 'schedule-last-day',
    options: { scenario: 'training-day' },
    async prepareState(page) {
      await openSchedule(page);
      await pressControl(page, 'radio', 'Friday: Off');
      await pressControl(page, 'radio', 'Wednesday: Off');
      await pressControl(page, 'radio', 'Monday: Off');
    },
    expectedText: 'at least one training day',
  },
];
