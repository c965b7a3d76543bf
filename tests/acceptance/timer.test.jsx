import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../helpers/renderApp';
import { runTimerFor, tapTimer } from '../helpers/timerSteps';

async function runFirstMaxStrengthHang() {
  const context = await renderApp({ scenario: 'training-day' });
  await pressButton('Start');
  await runTimerFor(20);
  return context;
}

test('check 4: a haptic cue fires when a Max Strength hang ends', async () => {
  const { haptics } = await runFirstMaxStrengthHang();

  expect(haptics.playCue).toHaveBeenLastCalledWith('setEnd');
});

test('check 4: the phase changes to Rest when a Max Strength hang ends', async () => {
  await runFirstMaxStrengthHang();

  expect(screen.getByRole('heading', { name: 'Rest' })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('3:00');
});

test('check 4: a tap anywhere pauses', async () => {
  await runFirstMaxStrengthHang();

  await tapTimer();
  await runTimerFor(30);

  expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('3:00');
});
