import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StatusBar } from 'react-native';
import { pressAndroidBack } from '../helpers/renderApp';
import {
  expectTimerToShow,
  longPressTimer,
  renderRunningSession,
  runTimerFor,
  runTimerToEnd,
  swipeTimerLeft,
  tapTimer,
} from '../helpers/timerSteps';

async function performAccessibilityAction(actionName) {
  fireEvent(screen.getByRole('button', { name: 'Pause' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await runTimerFor(0);
}

describe('the display', () => {
  test.each([
    [2, 'Prepare', '8'],
    [12, 'Hang', '5'],
    [18, 'Rest', '2'],
    [113, 'Set rest', '2:14'],
  ])('%i s into Power Endurance is %s, %s', async (elapsedSec, expectedTitle, expectedDigits) => {
    await renderRunningSession({ scenario: 'power-day', elapsedSec });

    expectTimerToShow(expectedTitle, expectedDigits);
  });

  test('names the set and the rep', async () => {
    await renderRunningSession({ scenario: 'power-day', elapsedSec: 269 });

    expect(screen.getByText('Set 2/3')).toBeOnTheScreen();
    expect(screen.getByText('Rep 3/6')).toBeOnTheScreen();
  });

  test('gives the set-up sentence during Prepare', async () => {
    await renderRunningSession({ scenario: 'power-day' });

    expect(screen.getByText('Hang 19.5 kg on the pulley.')).toBeOnTheScreen();
  });

  test('keeps the set-up sentence when Prepare is paused', async () => {
    await renderRunningSession({ scenario: 'power-day', elapsedSec: 2 });

    await tapTimer();

    expect(screen.getByText('Hang 19.5 kg on the pulley.')).toBeOnTheScreen();
  });

  test.each([
    ['−7 lb · 20 mm', { units: 'lb' }],
    ['+2 kg · 20 mm', { bodyWeightKg: 65 }],
    ['Body weight · 20 mm', { bodyWeightKg: 67 }],
  ])('shows the load as %s', async (expectedText, profileFields) => {
    await renderRunningSession({ profile: profileFields });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['dark-content', 'a hang', 12],
    ['light-content', 'a rest', 22],
  ])('has a %s status bar during %s', async (expectedStyle, _, elapsedSec) => {
    await renderRunningSession({ elapsedSec });

    expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle).toBe(expectedStyle);
  });
});

describe('gestures', () => {
  test('the second tap of a double tap on Start does not pause', async () => {
    await renderRunningSession({ elapsedSec: 0.5 });

    await tapTimer();

    expectTimerToShow('Prepare', '10');
  });

  test('a second tap resumes a hang after a 5 s Prepare', async () => {
    await renderRunningSession({ elapsedSec: 14 });
    await tapTimer();

    await tapTimer();

    expectTimerToShow('Prepare', '5');
  });

  test('a swipe left skips to the last 10 s of a rest', async () => {
    await renderRunningSession({ elapsedSec: 30 });

    await swipeTimerLeft();

    expectTimerToShow('Rest', '10');
  });

  test('Android Back in set 3 pauses, however often it is pressed', async () => {
    await renderRunningSession({ elapsedSec: 394 });

    await pressAndroidBack();
    await pressAndroidBack();

    expectTimerToShow('Paused', '6');
  });
});

describe('a screen reader', () => {
  test('can pause', async () => {
    await renderRunningSession({ elapsedSec: 30 });

    await performAccessibilityAction('activate');

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  test('can pause with the double tap of VoiceOver', async () => {
    await renderRunningSession({ elapsedSec: 30 });

    fireEvent(screen.getByRole('button', { name: 'Pause' }), 'accessibilityTap');

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  test('can skip a rest', async () => {
    await renderRunningSession({ elapsedSec: 30 });

    await performAccessibilityAction('skip');

    expect(screen.getByRole('timer', { name: '10 seconds left' })).toBeOnTheScreen();
  });

  test('can end the session', async () => {
    await renderRunningSession();

    await performAccessibilityAction('end');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  test('hears each phase', async () => {
    await renderRunningSession({ elapsedSec: 10 });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Hang, 10 seconds left',
    );
  });
});

describe('sound', () => {
  test('matches every haptic cue with a tone', async () => {
    const { audio, haptics } = await renderRunningSession({ elapsedSec: 10 });

    const expectedCalls = [['countdown'], ['countdown'], ['countdown'], ['hang']];
    expect(haptics.playCue.mock.calls).toEqual(expectedCalls);
    expect(audio.playCue.mock.calls).toEqual(expectedCalls);
  });

  test('leaves only the haptic cues when it is turned off', async () => {
    const { audio, haptics } = await renderRunningSession({ profile: { isSoundEnabled: false } });

    await runTimerFor(10);

    expect(haptics.playCue).toHaveBeenCalledTimes(4);
    expect(audio.playCue).not.toHaveBeenCalled();
  });
});

describe('screen sleep', () => {
  test('is prevented throughout a 3 min rest', async () => {
    const { keepAwake } = await renderRunningSession({ elapsedSec: 20 });

    await runTimerFor(179);

    expect(keepAwake.isActive()).toBe(true);
    expect(keepAwake.deactivate).not.toHaveBeenCalled();
  });

  test.each([
    ['finishes', runTimerToEnd],
    ['is abandoned', longPressTimer],
  ])('is allowed again when the session %s', async (_, endTimer) => {
    const { keepAwake } = await renderRunningSession({ elapsedSec: 20 });

    await endTimer();

    expect(keepAwake.isActive()).toBe(false);
  });
});
