import { screen } from '@testing-library/react-native';
import { getChartSelection } from '../helpers/chartActions';
import { pressButton, renderApp } from '../helpers/renderApp';
import { saveRpe } from '../helpers/sessionSteps';
import { readRecords } from '../helpers/testContext';
import { runTimerToEnd } from '../helpers/timerSteps';

test('check 10: a full session saves offline on a cached entitlement, and the chart shows it', async () => {
  const context = await renderApp({ scenario: 'training-day', entitlement: { state: 'offline' } });
  await pressButton('Progress');
  expect(screen.getByText('Complete sessions to see trends.')).toBeOnTheScreen();
  await pressButton('Back');

  await pressButton('Start');
  await runTimerToEnd();
  await saveRpe(8);
  await pressButton('Back to Today');
  await pressButton('Progress');

  expect((await readRecords(context)).Session).toMatchObject([
    { status: 'completed', completedSets: 5, rpe: 8 },
  ]);
  expect(getChartSelection('Max Strength: Load')).toMatch(/^Today · 67.0 kg/);
});
