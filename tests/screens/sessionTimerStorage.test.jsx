import { screen } from '@testing-library/react-native';
import {
  doublePressButton,
  pressAndroidBack,
  pressButton,
  relaunchApp,
} from '../helpers/renderApp';
import { failWrites, readRecords } from '../helpers/testContext';
import {
  expectTimerToShow,
  longPressTimer,
  renderRunningSession,
  runTimerFor,
  runTimerToEnd,
  tapTimer,
} from '../helpers/timerSteps';

async function readSessions(context) {
  return (await readRecords(context)).Session;
}

function restoreWrites(context) {
  context.sqlite.failStatements(() => false);
}

afterEach(() => jest.restoreAllMocks());

describe('a running session', () => {
  test.each([
    ['nothing during Prepare', 9, []],
    ['its row when the first hang begins', 10, [{ status: 'in_progress', completedSets: 0 }]],
    ['completedSets after each set', 210, [{ status: 'in_progress', completedSets: 2 }]],
  ])('stores %s', async (_, elapsedSec, expectedSessions) => {
    const context = await renderRunningSession({ elapsedSec });

    expect(await readSessions(context)).toMatchObject(expectedSessions);
  });

  test('is abandoned with its 2 finished sets after a kill', async () => {
    const context = await renderRunningSession({ elapsedSec: 215 });

    await relaunchApp(context);

    expect(await readSessions(context)).toMatchObject([{ status: 'abandoned', completedSets: 2 }]);
  });
});

describe('the last hang', () => {
  test('completes the session', async () => {
    const context = await renderRunningSession({ elapsedSec: 780 });

    expect(await readSessions(context)).toMatchObject([
      { status: 'completed', completedSets: 5, rpe: null },
    ]);
  });

  test('leads to RPE entry', async () => {
    await renderRunningSession({ elapsedSec: 780 });

    expect(screen.getByRole('heading', { name: 'How hard was that?' })).toBeOnTheScreen();
  });

  test('counts on the start date when midnight fell during Prepare', async () => {
    const context = await renderRunningSession({ timestamp: '2027-01-11T23:59:55.000Z' });

    await runTimerToEnd();

    expect(await readSessions(context)).toMatchObject([
      { status: 'completed', localDate: '2027-01-11' },
    ]);
  });
});

describe('a long-press', () => {
  test.each([
    ['before the first hang', 5, 'Today'],
    ['after 2 of 5 sets', 215, 'Load eases off'],
    ['after 3 of 5 sets', 405, 'How hard was that?'],
  ])('%s (%i s) leads to "%s"', async (_, elapsedSec, expectedHeading) => {
    await renderRunningSession({ elapsedSec });

    await longPressTimer();

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  test('before the first hang stores nothing', async () => {
    const context = await renderRunningSession({ elapsedSec: 5 });

    await longPressTimer();

    expect(await readSessions(context)).toEqual([]);
  });

  test('in the Prepare of a resumed first hang abandons the session', async () => {
    const context = await renderRunningSession({ elapsedSec: 10 });
    await tapTimer();
    await tapTimer();

    await longPressTimer();

    expect(await readSessions(context)).toMatchObject([{ status: 'abandoned', completedSets: 0 }]);
  });
});

describe('a failed write', () => {
  async function renderSessionWithFailingWrites(elapsedSec) {
    const context = await renderRunningSession();
    failWrites(context);
    await runTimerFor(elapsedSec);
    return context;
  }

  test('does not stop the timer', async () => {
    await renderSessionWithFailingWrites(10);

    await runTimerFor(20);

    expectTimerToShow('Rest', '2:50');
  });

  test('is made up for by the next write', async () => {
    const context = await renderSessionWithFailingWrites(20);
    restoreWrites(context);

    await runTimerFor(190);

    expect(await readSessions(context)).toMatchObject([
      { date: '2027-01-11T09:00:00.000Z', completedSets: 2 },
    ]);
  });

  test('at the end stores one session after a double tap on Retry', async () => {
    const context = await renderSessionWithFailingWrites(780);
    restoreWrites(context);

    await doublePressButton('Retry');

    expect(await readSessions(context)).toMatchObject([{ status: 'completed', completedSets: 5 }]);
  });

  test('at the end leads to RPE entry once a Retry succeeds', async () => {
    const context = await renderSessionWithFailingWrites(780);
    await pressButton('Retry');
    restoreWrites(context);

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'How hard was that?' })).toBeOnTheScreen();
  });

  test('at the end asks before Back discards the session', async () => {
    await renderSessionWithFailingWrites(780);

    await pressAndroidBack();

    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
  });
});
