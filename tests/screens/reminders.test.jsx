import { screen } from '@testing-library/react-native';
import {
  doublePressButton,
  emitLifecycleEvent,
  enterText,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../helpers/renderApp';
import { readProfile, renderSettings } from '../helpers/settingsSteps';
import { failWrites } from '../helpers/testContext';

const DENIED_HINT = 'Notifications are off';
const REMINDER_AT_19 = { profile: { reminderTime: '19:00' }, reminders: { permission: 'granted' } };
const DENYING_USER = { reminders: { promptResponse: 'denied' } };

async function enterReminderHour(hourText) {
  await pressButton(/^Check-in reminder/);
  await enterText('Hour', hourText);
}

async function turnOnCheckInReminder(hourText = '19') {
  await enterReminderHour(hourText);
  await pressButton('Turn on reminder');
}

function toggleRestReminder() {
  return pressControl('switch', 'Rest-end reminder');
}

afterEach(() => jest.restoreAllMocks());

describe('check-in reminder', () => {
  test('requests no permission before it is turned on', async () => {
    const { reminders } = await renderSettings();

    await enterReminderHour('19');

    expect(reminders.permissionRequestCount).toBe(0);
  });

  test('is scheduled at the chosen time', async () => {
    const { reminders } = await renderSettings();

    await turnOnCheckInReminder('7');

    expect(reminders.scheduledTimes).toEqual(['07:00']);
  });

  test('requests permission once on a double tap', async () => {
    const { reminders } = await renderSettings();
    await enterReminderHour('19');

    await doublePressButton('Turn on reminder');

    expect(reminders.permissionRequestCount).toBe(1);
  });

  test('exists once, at 20:00, after a change from 19:00 and two relaunches', async () => {
    const context = await renderSettings();
    await turnOnCheckInReminder('19');
    await enterReminderHour('20');
    await pressButton('Save');

    await relaunchApp(context);
    await relaunchApp(context);

    expect(context.reminders.scheduledTimes).toEqual(['20:00']);
  });

  test('is cancelled when it is turned off', async () => {
    const { reminders } = await renderSettings(REMINDER_AT_19);
    await pressButton('Check-in reminder, 19:00');

    await pressButton('Turn off reminder');

    expect(reminders.scheduledTimes).toEqual([]);
  });

  test.each([
    ['at launch', relaunchApp],
    ['on foreground', (context) => emitLifecycleEvent(context, 'foreground')],
  ])('is scheduled again %s', async (_, triggerSync) => {
    const context = await renderSettings(REMINDER_AT_19);
    await context.reminders.cancel();

    await triggerSync(context);

    expect(context.reminders.scheduledTimes).toEqual(['19:00']);
  });

  test('shows an error and keeps the chosen time when the write fails', async () => {
    const context = await renderSettings(REMINDER_AT_19);
    await enterReminderHour('20');
    failWrites(context);

    await pressButton('Save');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Hour')).toHaveDisplayValue('20');
  });
});

describe('check-in reminder after an expiry', () => {
  async function renderExpiredWithReminder() {
    const context = await renderSettings(REMINDER_AT_19);
    context.entitlements.updateSettings({ state: 'expired' });
    await emitLifecycleEvent(context, 'foreground');
    return context;
  }

  test('is cancelled', async () => {
    const { reminders } = await renderExpiredWithReminder();

    expect(reminders.scheduledTimes).toEqual([]);
  });

  test('is not scheduled at the next launch', async () => {
    const context = await renderExpiredWithReminder();

    await relaunchApp(context);

    expect(context.reminders.scheduledTimes).toEqual([]);
  });

  test('is scheduled at its stored time after a new purchase', async () => {
    const { reminders } = await renderExpiredWithReminder();

    await pressButton('Subscribe');

    expect(reminders.scheduledTimes).toEqual(['19:00']);
  });
});

describe('notification permission', () => {
  test('denial leaves the check-in reminder off with the hint', async () => {
    await renderSettings(DENYING_USER);

    await turnOnCheckInReminder();

    expect(screen.getByRole('button', { name: 'Check-in reminder, Off' })).toBeOnTheScreen();
    expect(screen.getByText(DENIED_HINT)).toBeOnTheScreen();
  });

  test('denial leaves the rest-end reminder off with the hint', async () => {
    await renderSettings(DENYING_USER);

    await toggleRestReminder();

    expect(screen.getByRole('switch', { name: 'Rest-end reminder' })).not.toBeChecked();
    expect(screen.getByText(DENIED_HINT)).toBeOnTheScreen();
  });

  test('the hint leads to the system settings', async () => {
    const { reminders } = await renderSettings(DENYING_USER);
    await turnOnCheckInReminder();

    await pressButton('Open phone settings');

    expect(reminders.openedSettings).toEqual(['notifications']);
  });

  test('revocation turns the reminder off with the hint on foreground', async () => {
    const context = await renderSettings(REMINDER_AT_19);
    context.reminders.permission = 'denied';

    await emitLifecycleEvent(context, 'foreground');

    expect(screen.getByRole('button', { name: 'Check-in reminder, Off' })).toBeOnTheScreen();
    expect(screen.getByText(DENIED_HINT)).toBeOnTheScreen();
  });

  test('a grant in the system settings removes the hint on foreground', async () => {
    const context = await renderSettings(DENYING_USER);
    await turnOnCheckInReminder();
    context.reminders.permission = 'granted';

    await emitLifecycleEvent(context, 'foreground');

    expect(screen.queryByText(DENIED_HINT)).toBeNull();
  });
});

describe('rest-end reminder', () => {
  test('is stored once permission is granted', async () => {
    const context = await renderSettings();

    await toggleRestReminder();

    expect(await readProfile(context)).toMatchObject({ isRestReminderEnabled: true });
  });

  test('leads to the exact-alarm setting where the platform needs it', async () => {
    const { reminders } = await renderSettings({ reminders: { needsExactAlarmAccess: true } });
    await toggleRestReminder();

    await pressButton('Open phone settings');

    expect(reminders.openedSettings).toEqual(['exactAlarms']);
  });

  test('keeps the exact-alarm setting reachable after "Not now"', async () => {
    const { reminders } = await renderSettings({ reminders: { needsExactAlarmAccess: true } });
    await toggleRestReminder();
    await pressButton('Not now');

    await pressButton('Alarm permission');

    expect(reminders.openedSettings).toEqual(['exactAlarms']);
  });

  test('mentions no exact alarms where the platform does not need them', async () => {
    await renderSettings();

    await toggleRestReminder();

    expect(screen.queryByText(/Alarms & reminders/)).toBeNull();
  });

  test('is cancelled at launch when a killed timer left it pending', async () => {
    const context = await renderApp();
    await context.reminders.scheduleRestEnd(Date.parse('2027-01-11T09:02:50Z'));

    await relaunchApp(context);

    expect(context.reminders.restEndTimestampMs).toBeNull();
  });
});
