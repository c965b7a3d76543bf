import {
  expectTimerToShow,
  renderRunningSession,
  runTimerFor,
  tapTimer,
} from '../helpers/timerSteps';

const LAST_SECOND_OF_FIRST_HANG = { scenario: 'training-day', elapsedSec: 19 };

test('check 4: a haptic cue fires when a Max Strength hang ends', async () => {
  const { haptics } = await renderRunningSession(LAST_SECOND_OF_FIRST_HANG);

  await runTimerFor(1);

  expect(haptics.playCue).toHaveBeenLastCalledWith('setEnd');
});

test('check 4: the phase changes to Rest when a Max Strength hang ends', async () => {
  await renderRunningSession(LAST_SECOND_OF_FIRST_HANG);

  await runTimerFor(1);

  expectTimerToShow('Rest', '3:00');
});

test('check 4: a tap anywhere pauses', async () => {
  await renderRunningSession({ scenario: 'training-day', elapsedSec: 20 });

  await tapTimer();
  await runTimerFor(30);

  expectTimerToShow('Paused', '3:00');
});
