import { screen } from '@testing-library/react-native';
import { emitLifecycleEvent, pressButton } from '../helpers/renderApp';
import { readRecords } from '../helpers/testContext';
import {
  expectTimerToShow,
  longPressTimer,
  renderRunningSession,
  runTimerFor,
  runTimerToEnd,
  spendTimeInBackground,
  tapTimer,
} from '../helpers/timerSteps';

afterEach(() => jest.restoreAllMocks());

test('2:20 remains 40 s after locking the phone at 3:00 of a rest', async () => {
  const context = await renderRunningSession({ elapsedSec: 20 });

  await spendTimeInBackground(context, 40);

  expectTimerToShow('Rest', '2:20');
});

describe('20 min in the background after set 1', () => {
  async function renderLongAbsence() {
    const context = await renderRunningSession({ elapsedSec: 20 });
    context.haptics.playCue.mockClear();
    await spendTimeInBackground(context, 1200);
    return context;
  }

  test('plays no burst of cues', async () => {
    const { haptics } = await renderLongAbsence();

    expect(haptics.playCue).not.toHaveBeenCalled();
  });

  test('asks about the other hangs', async () => {
    await renderLongAbsence();

    expect(screen.getByRole('heading', { name: 'Did you do those 4 hangs?' })).toBeOnTheScreen();
  });

  test('counts no hang when the session is ended without an answer', async () => {
    const context = await renderLongAbsence();
    await pressButton('Close');

    await longPressTimer();

    expect((await readRecords(context)).Session).toMatchObject([
      { status: 'abandoned', completedSets: 1 },
    ]);
  });

  test('completes the session when the hangs are confirmed', async () => {
    const context = await renderLongAbsence();

    await pressButton('Yes, count them');

    expect((await readRecords(context)).Session).toMatchObject([
      { status: 'completed', completedSets: 5 },
    ]);
  });

  test('can go back to set 2', async () => {
    await renderLongAbsence();

    await pressButton('No, go back to the first');

    expectTimerToShow('Prepare', '10');
    expect(screen.getByText('Set 2/5')).toBeOnTheScreen();
  });
});

describe('the rest-end reminder', () => {
  const ENABLED = {
    profile: { isRestReminderEnabled: true },
    reminders: { permission: 'granted' },
  };

  test('is scheduled for 10 s before the next hang', async () => {
    const context = await renderRunningSession({ ...ENABLED, elapsedSec: 45.5 });

    await emitLifecycleEvent(context, 'background');

    expect(context.reminders.restEndTimestampMs).toBe(Date.parse('2027-01-11T09:03:10Z'));
  });

  test.each([
    ['it is turned off', { elapsedSec: 45 }],
    ['the next hang is 8 s away', { ...ENABLED, elapsedSec: 192 }],
    ['no hang is left', { ...ENABLED, elapsedSec: 772 }],
  ])('is not scheduled when %s', async (_, options) => {
    const context = await renderRunningSession(options);

    await emitLifecycleEvent(context, 'background');

    expect(context.reminders.restEndTimestampMs).toBeNull();
  });

  test('is not scheduled while paused', async () => {
    const context = await renderRunningSession({ ...ENABLED, elapsedSec: 45 });
    await tapTimer();

    await emitLifecycleEvent(context, 'background');

    expect(context.reminders.restEndTimestampMs).toBeNull();
  });

  test('is cancelled on return', async () => {
    const context = await renderRunningSession({ ...ENABLED, elapsedSec: 45 });

    await spendTimeInBackground(context, 30);

    expect(context.reminders.restEndTimestampMs).toBeNull();
  });

  test('does not disturb the timer when scheduling fails', async () => {
    const context = await renderRunningSession({ ...ENABLED, elapsedSec: 20 });
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(context.reminders, 'scheduleRestEnd').mockRejectedValue(new Error('refused'));

    await spendTimeInBackground(context, 40);

    expectTimerToShow('Rest', '2:20');
  });
});

describe('an expiry during the timer', () => {
  async function renderExpiredSession() {
    const context = await renderRunningSession({ elapsedSec: 20 });
    context.entitlements.updateSettings({ state: 'expired' });
    await spendTimeInBackground(context, 10);
  }

  test('leaves it running', async () => {
    await renderExpiredSession();

    await runTimerFor(10);

    expectTimerToShow('Rest', '2:40');
  });

  test('still leads to RPE entry', async () => {
    await renderExpiredSession();

    await runTimerToEnd();

    expect(screen.getByRole('heading', { name: 'How hard was that?' })).toBeOnTheScreen();
  });
});
