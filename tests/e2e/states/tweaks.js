import { pressButton, pressControl } from '../preview';
import { fillTweakForm, saveTweak } from '../tweakSteps';

async function openTweak(page) {
  await pressButton(page, 'History');
  await pressControl(page, 'radio', 'Tweaks');
  await page
    .getByRole('button', { name: /^Left ring finger, A2/ })
    .first()
    .click();
}

function createTweakActionState({ name, buttonName, expectedText }) {
  return {
    name,
    options: { scenario: 'active-tweak' },
    async prepareState(page) {
      await openTweak(page);
      await pressButton(page, buttonName);
    },
    expectedText,
  };
}

export default [
  {
    name: 'tweak-entry-empty',
    options: { scenario: 'training-day' },
    prepareState: (page) => pressButton(page, 'Log a tweak'),
    expectedText: 'Palm facing you',
  },
  {
    name: 'tweak-entry-missing-location',
    options: { scenario: 'training-day' },
    async prepareState(page) {
      await pressButton(page, 'Log a tweak');
      await pressButton(page, 'Save tweak');
    },
    expectedText: 'Choose the finger and the spot first.',
  },
  {
    name: 'tweak-entry-discard',
    options: { scenario: 'training-day' },
    async prepareState(page) {
      await fillTweakForm(page);
      await pressButton(page, 'Back');
    },
    expectedText: 'Leave without saving?',
  },
  {
    name: 'tweak-entry-filled',
    options: { scenario: 'training-day' },
    prepareState: fillTweakForm,
    expectedText: 'Rest advised',
  },
  {
    name: 'tweak-entry-warning-signs',
    options: { scenario: 'training-day' },
    async prepareState(page) {
      await fillTweakForm(page);
      await pressControl(page, 'radio', 'Right hand');
      await pressControl(page, 'switch', 'Any warning signs?');
    },
    expectedText: 'Stop training and have it looked at',
  },
  {
    name: 'tweak-entry-duplicate',
    options: { scenario: 'active-tweak' },
    prepareState: saveTweak,
    expectedText: 'Is this the same tweak?',
  },
  {
    name: 'tweak-entry-failed-write',
    options: { scenario: 'training-day', databaseFault: 'write' },
    prepareState: saveTweak,
    expectedText: 'could not be saved',
  },
  {
    name: 'tweak-detail-new',
    options: { scenario: 'training-day' },
    prepareState: saveTweak,
    expectedText: 'Loads cut by 10%',
  },
  {
    name: 'tweak-detail-active',
    options: { scenario: 'active-tweak' },
    prepareState: openTweak,
    expectedText: 'Pain over time',
  },
  {
    name: 'tweak-detail-warning-signs',
    options: { scenario: 'warning-signs' },
    prepareState: openTweak,
    expectedText: 'Pain over time',
  },
  {
    name: 'tweak-detail-resolved',
    options: { scenario: 'resolved-tweak' },
    prepareState: openTweak,
    expectedText: 'Pain over time',
  },
  {
    name: 'tweak-detail-extreme-values',
    options: { scenario: 'extreme-values' },
    prepareState: openTweak,
    expectedText: 'Pain over time',
  },
  createTweakActionState({
    name: 'tweak-resolve',
    buttonName: 'Mark as resolved',
    expectedText: 'Is the finger back to normal?',
  }),
  createTweakActionState({
    name: 'tweak-delete',
    buttonName: 'Delete tweak',
    expectedText: 'Delete this tweak?',
  }),
  createTweakActionState({
    name: 'tweak-edit',
    buttonName: 'Edit tweak',
    expectedText: 'Save tweak',
  }),
];
