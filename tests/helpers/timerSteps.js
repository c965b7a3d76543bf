import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { saveProfile } from '../../services/profile';
import { advanceTime, emitLifecycleEvent, launchApp, pressButton } from './renderApp';
import { createTestContext } from './testContext';

const MAX_SEGMENT_COUNT = 200;

async function fireTimerGesture(testId) {
  act(() => fireGestureHandler(getByGestureTestId(testId)));
  await advanceTime();
}

export function tapTimer() {
  return fireTimerGesture('timer-tap');
}

export function longPressTimer() {
  return fireTimerGesture('timer-long-press');
}

export function swipeTimerLeft() {
  return fireTimerGesture('timer-swipe');
}

/** Advances the clock without yielding at each tick, which is much faster than `advanceTime`. */
export async function runTimerFor(durationSec) {
  act(() => jest.advanceTimersByTime(durationSec * 1000));
  await advanceTime();
}

/** Runs phase after phase until no timer is on screen. */
export async function runTimerToEnd() {
  for (let segmentCount = 0; segmentCount <= MAX_SEGMENT_COUNT; segmentCount += 1) {
    const digits = screen.queryByRole('timer');
    if (digits === null) return;
    await runTimerFor(parseInt(digits.props['aria-label'], 10));
  }
  throw new Error(`the timer is still on screen after ${MAX_SEGMENT_COUNT} segments`);
}

export async function spendTimeInBackground(context, durationSec) {
  await emitLifecycleEvent(context, 'background');
  await runTimerFor(durationSec);
  await emitLifecycleEvent(context, 'foreground');
}

/**
 * Launches the app and runs today's session for `elapsedSec`. `profile` overrides fields of the
 * scenario's profile. Other options go to `createTestContext`.
 */
export async function renderRunningSession({ elapsedSec = 0, profile = {}, ...options } = {}) {
  const context = await createTestContext(options);
  await saveProfile(context, profile);
  await launchApp(context);
  await pressButton('Start');
  await runTimerFor(elapsedSec);
  return context;
}

export function expectTimerToShow(title, digits) {
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(digits);
}
