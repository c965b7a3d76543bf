import { screen } from '@testing-library/react-native';
import {
  FINISHED_DRAFT,
  holdAttempt,
  openFirstAttempt,
  openWarmUp,
  pressStepAction,
  renderFirstTest,
  runHang,
} from '../helpers/baselineSteps';
import {
  emitLifecycleEvent,
  pressAndroidBack,
  pressButton,
  pressControl,
  relaunchApp,
} from '../helpers/renderApp';
import { readRecords } from '../helpers/testContext';
import { runTimerFor, spendTimeInBackground } from '../helpers/timerSteps';

const HELD_ATTEMPT_LABEL = 'Attempt 1: +14 kg, Held';

async function renderRestAfterAttempt() {
  const context = await renderFirstTest();
  await openFirstAttempt();
  await holdAttempt('14');
  return context;
}

async function expireSubscription(context) {
  context.entitlements.updateSettings({ state: 'expired' });
  await emitLifecycleEvent(context, 'foreground');
}

describe('a kill', () => {
  test('keeps finished attempts', async () => {
    const context = await renderRestAfterAttempt();

    await relaunchApp(context);

    expect(screen.getByLabelText(HELD_ATTEMPT_LABEL)).toBeOnTheScreen();
  });

  test('does not restart the rest', async () => {
    const context = await renderRestAfterAttempt();
    await runTimerFor(60);

    await relaunchApp(context);

    expect(screen.getByRole('timer')).toHaveTextContent('2:00');
  });

  test('still asks about a hang that had no answer', async () => {
    const context = await renderFirstTest();
    await openFirstAttempt();
    await runHang();

    await relaunchApp(context);

    expect(screen.getByRole('heading', { name: 'How did it go?' })).toBeOnTheScreen();
  });

  test('starts the test afresh on the next day', async () => {
    const context = await renderRestAfterAttempt();
    jest.setSystemTime(Date.parse('2027-01-12T00:01:00Z'));

    await relaunchApp(context);

    expect(screen.getByRole('heading', { name: 'Before you hang' })).toBeOnTheScreen();
  });
});

test('a rest has 2:20 left after 40 s in the background', async () => {
  const context = await renderRestAfterAttempt();

  await spendTimeInBackground(context, 40);

  expect(screen.getByRole('timer')).toHaveTextContent('2:20');
});

test('the pain notice offers to leave the test during a rest', async () => {
  await renderRestAfterAttempt();

  await pressButton(/^Sharp pain or a pop/);

  expect(screen.getByRole('heading', { name: 'Leave the test?' })).toBeOnTheScreen();
});

describe('Android Back', () => {
  test('returns to the previous question', async () => {
    await renderFirstTest();
    await openWarmUp();

    await pressAndroidBack();

    expect(screen.getByRole('heading', { name: 'How you remove weight' })).toBeOnTheScreen();
  });

  test('asks before it drops the equipment answers', async () => {
    await renderFirstTest();
    await pressStepAction('I am 18+ and pain-free');
    await pressControl('radio', '2.5 kg');

    await pressAndroidBack();
    await pressAndroidBack();

    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
  });

  test('pauses a running attempt', async () => {
    await renderFirstTest();
    await openFirstAttempt();
    await pressStepAction('Start hang');

    await pressAndroidBack();

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
  });

  test.each([
    ['Leave for now', 1],
    ['Discard this test', 0],
  ])('followed by "%s" leaves %i attempts to resume', async (choice, expectedCount) => {
    await renderRestAfterAttempt();

    await pressAndroidBack();
    await pressButton(choice);
    await pressButton('Continue to the test');

    expect(screen.queryAllByLabelText(HELD_ATTEMPT_LABEL)).toHaveLength(expectedCount);
  });
});

describe('the screen', () => {
  test.each([0, 179, 200])('is awake %i s after an attempt', async (elapsedSec) => {
    const context = await renderRestAfterAttempt();

    await runTimerFor(elapsedSec);

    expect(context.keepAwake.isActive()).toBe(true);
  });

  test('may sleep once the test is finished', async () => {
    const context = await renderFirstTest({ draft: { ...FINISHED_DRAFT, step: 'repeaterResult' } });

    await pressButton('See my plan');

    expect(context.keepAwake.isActive()).toBe(false);
  });

  test('may sleep once the test is abandoned', async () => {
    const context = await renderRestAfterAttempt();

    await pressAndroidBack();
    await pressButton('Discard this test');

    expect(context.keepAwake.isActive()).toBe(false);
  });
});

describe('an expiry', () => {
  test('on the safety step opens the Paywall', async () => {
    const context = await renderFirstTest();

    await expireSubscription(context);

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  test('does not interrupt the attempts', async () => {
    const context = await renderRestAfterAttempt();

    await expireSubscription(context);
    await pressStepAction('Skip rest');

    expect(screen.getByRole('heading', { name: 'Set your load' })).toBeOnTheScreen();
  });

  test('opens the Paywall after the plan is saved', async () => {
    const context = await renderFirstTest({ draft: FINISHED_DRAFT });
    await expireSubscription(context);

    await pressButton('Save my plan');

    expect((await readRecords(context)).Plan).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });
});
