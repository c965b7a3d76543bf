import { pressButton, pressControl } from '../preview';
import { openSettings, openSettingsRow } from '../settingsSteps';

const TRAINING_DAY = { scenario: 'training-day' };

async function turnOnCheckInReminder(page) {
  await openSettingsRow(page, /^Check-in reminder/);
  await pressButton(page, 'Turn on reminder');
}

async function turnOnRestReminder(page) {
  await openSettings(page);
  await pressControl(page, 'switch', 'Rest-end reminder');
}

export default [
  {
    name: 'settings-default',
    options: { scenario: 'one-month' },
    prepareState: openSettings,
    expectedText: 'Timer sounds',
  },
  {
    name: 'settings-retest-unavailable',
    options: { scenario: 'active-tweak' },
    prepareState: openSettings,
    expectedText: 'Paused until your tweak',
  },
  {
    name: 'settings-body-weight',
    options: TRAINING_DAY,
    prepareState: (page) => openSettingsRow(page, /^Body weight/),
    expectedText: 'Your total loads stay the same.',
  },
  {
    name: 'settings-body-weight-invalid',
    options: { scenario: 'extreme-values' },
    async prepareState(page) {
      await openSettingsRow(page, /^Body weight/);
      await page.getByRole('textbox', { name: 'Your weight' }).fill('450');
    },
    expectedText: 'Enter a value from',
  },
  {
    name: 'settings-units',
    options: TRAINING_DAY,
    prepareState: (page) => openSettingsRow(page, /^Units/),
    expectedText: 'Kilograms',
  },
  {
    name: 'settings-check-in-reminder',
    options: TRAINING_DAY,
    async prepareState(page) {
      await turnOnCheckInReminder(page);
      await pressButton(page, 'Check-in reminder, 08:00');
    },
    expectedText: 'Turn off reminder',
  },
  {
    name: 'settings-notifications-denied',
    options: { ...TRAINING_DAY, notifications: 'denied' },
    prepareState: turnOnCheckInReminder,
    expectedText: 'Notifications are off',
  },
  {
    name: 'settings-exact-alarms',
    options: TRAINING_DAY,
    prepareState: turnOnRestReminder,
    expectedText: 'Let it arrive on time',
  },
  {
    name: 'settings-rest-reminder-on',
    options: TRAINING_DAY,
    async prepareState(page) {
      await turnOnRestReminder(page);
      await pressButton(page, 'Not now');
    },
    expectedText: 'Alarm permission',
  },
];
