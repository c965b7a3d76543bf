import { screen } from '@testing-library/react-native';
import { doublePressButton, pressAndroidBack, pressButton, renderApp } from '../helpers/renderApp';
import { readRecords } from '../helpers/testContext';
import {
  expectTimerToShow,
  longPressTimer,
  runTimerFor,
  runTimerToEnd,
  swipeTimerLeft,
} from '../helpers/timerSteps';

async function renderWarmUp(elapsedSec = 0) {
  const context = await renderApp({ scenario: 'training-day' });
  await pressButton('Warm up');
  await runTimerFor(elapsedSec);
  return context;
}

test.each([
  [0, 'Jog or jump on the spot.'],
  [120, 'Feet down, pull gently.'],
  [165, 'Hang 23 kg on the pulley.'],
  [210, 'Hang 16.5 kg on the pulley.'],
  [255, 'Hang 9.5 kg on the pulley.'],
])('at %i s the instruction is "%s"', async (elapsedSec, expectedText) => {
  await renderWarmUp(elapsedSec);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a swipe left skips a step', async () => {
  await renderWarmUp();

  await swipeTimerLeft();

  expectTimerToShow('Shoulders', '30');
});

test('a long-press skips the whole warm-up', async () => {
  await renderWarmUp();

  await longPressTimer();

  expect(screen.getByRole('heading', { name: 'Warm-up skipped' })).toBeOnTheScreen();
});

test('Android Back pauses', async () => {
  await renderWarmUp(5);

  await pressAndroidBack();

  expectTimerToShow('Paused', '40');
});

test('Back leaves a finished warm-up', async () => {
  await renderWarmUp(300);

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('waits for a tap when it is finished', async () => {
  await renderWarmUp(300);

  await runTimerFor(600);

  expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
});

test('stores nothing', async () => {
  const context = await renderWarmUp();
  const expectedRecords = await readRecords(context);

  await runTimerToEnd();

  expect(await readRecords(context)).toEqual(expectedRecords);
});

test('a double tap on Start session starts the planned session once', async () => {
  const context = await renderWarmUp(300);

  await doublePressButton('Start session');
  await runTimerFor(10);

  expect((await readRecords(context)).Session).toMatchObject([
    { protocolId: 'max', plannedDate: '2027-01-11' },
  ]);
});

test.each([
  [299, true],
  [300, false],
])('at %i s keep-awake is %s', async (elapsedSec, expected) => {
  const { keepAwake } = await renderWarmUp(elapsedSec);

  expect(keepAwake.isActive()).toBe(expected);
});
